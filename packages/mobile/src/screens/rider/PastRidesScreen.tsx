// All finished rides of the rider by day, loaded a page at a time.
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { formatEventTime, getEventDate } from '../../helpers/eventTime';
import { useEventClock } from '../../hooks/useEventClock';
import { useFinishedRides } from '../../hooks/useRides';
import { formatDayHeading } from '../../i18n/formats';
import { ListScreen } from '../shared/ListScreen';
import { PastRideRow } from './PastRideRow';

export function PastRidesScreen(): ReactNode {
  const { t } = useTranslation();
  const { timezone, today } = useEventClock();
  const query = useFinishedRides();

  function handleEndReached(): void {
    if (query.hasNextPage) {
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }

  return (
    <ListScreen
      title={t('rider.pastRides.title')}
      query={query}
      getKey={ride => ride.id}
      getSectionTitle={ride =>
        formatDayHeading(getEventDate(ride.requestedFor, timezone), today)
      }
      renderRow={ride => (
        <PastRideRow
          ride={ride}
          timeText={formatEventTime(ride.requestedFor, timezone)}
        />
      )}
      onEndReached={handleEndReached}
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
