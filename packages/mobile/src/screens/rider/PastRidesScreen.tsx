// All finished rides of the rider by day, loaded a page at a time.
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { formatEventTime } from '../../helpers/eventTime';
import { useEventClock } from '../../hooks/useEventClock';
import { FinishedRideListScreen } from '../common/FinishedRideListScreen';
import { PastRideRow } from './PastRideRow';

export function PastRidesScreen(): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useEventClock();

  return (
    <FinishedRideListScreen
      title={t('rider.pastRides.title')}
      renderRow={ride => (
        <PastRideRow
          ride={ride}
          timeText={formatEventTime(ride.requestedFor, timezone)}
        />
      )}
      emptyState={
        <EmptyState
          icon={Route}
          title={t('rider.pastRides.emptyTitle')}
          body={t('rider.pastRides.emptyBody')}
        />
      }
    />
  );
}
