// The form with which a ride is requested, booked for a participant, or edited.
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { useStops } from '../../../hooks/event/useStops';
import { RideForm, type RideFormProps } from './RideForm';
import { RideFormFallback } from './RideFormFallback';

const MIN_STOP_COUNT = 2;

export function RideFormScreen(
  formProps: Omit<RideFormProps, 'stops'>,
): ReactNode {
  const { t } = useTranslation();
  const stopsQuery = useStops();
  const stops = stopsQuery.data ?? [];

  if (stops.length >= MIN_STOP_COUNT) {
    return <RideForm {...formProps} stops={stops} />;
  }
  return (
    <RideFormFallback title={formProps.title} query={stopsQuery}>
      <EmptyState
        icon={MapPinOff}
        title={t('ride.form.noStopsTitle')}
        body={t('ride.form.noStopsBody')}
        action={{
          label: t('ride.form.checkAgain'),
          isLoading: stopsQuery.isFetching,
          onPress: () => void stopsQuery.refetch(),
        }}
      />
    </RideFormFallback>
  );
}
