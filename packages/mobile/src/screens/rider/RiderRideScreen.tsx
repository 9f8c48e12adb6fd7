// A ride as its rider sees it: the map, and a sheet with the driver, the timeline and the actions.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Notice } from '../../components/feedback/Notice';
import { isReadableRide } from '../../helpers/rides';
import { useRide } from '../../hooks/rides/useRides';
import type { ScreenProps } from '../../navigation/types';
import { QueryContent } from '../common/QueryContent';
import { RideMapLayout } from '../common/RideMapLayout';
import { RiderRideActions } from './RiderRideActions';
import { RiderRideSheet } from './RiderRideSheet';

export function RiderRideScreen({
  navigation,
  route,
}: ScreenProps<'RideDetail'>): ReactNode {
  const { t } = useTranslation();
  const rideQuery = useRide(route.params.rideId);
  const ride = rideQuery.data;
  const handleBack = () => navigation.goBack();

  if (!ride || !isReadableRide(ride)) {
    return (
      <Screen
        header={
          <ScreenHeader title={t('rider.yourRide')} onBack={handleBack} />
        }
      >
        <QueryContent query={rideQuery}>
          {() => <Notice tone="neutral" message={t('errors.not_found')} />}
        </QueryContent>
      </Screen>
    );
  }

  return (
    <RideMapLayout
      ride={ride}
      footer={ride.status !== 'picked_up' && <RiderRideActions ride={ride} />}
    >
      <RiderRideSheet ride={ride} />
    </RideMapLayout>
  );
}
