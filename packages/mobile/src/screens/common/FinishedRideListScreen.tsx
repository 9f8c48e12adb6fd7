// The frame of a rider's or driver's finished rides: by day, loaded a page at a time.
import type { ComponentProps, ReactNode } from 'react';
import { getEventDate } from '../../helpers/eventTime';
import { useFinishedRides } from '../../hooks/rides/useRides';
import { useEventClock } from '../../hooks/useEventClock';
import { formatDayHeading } from '../../i18n/formats';
import { loadNextPage } from '../../services/api/pagination';
import type { Ride } from '../../services/api/types';
import { ListScreen } from './ListScreen';

type FinishedRideListScreenProps = Pick<
  ComponentProps<typeof ListScreen<Ride>>,
  'title' | 'renderRow' | 'emptyState'
>;

export function FinishedRideListScreen(
  listProps: FinishedRideListScreenProps,
): ReactNode {
  const { timezone, today } = useEventClock();
  const query = useFinishedRides();

  return (
    <ListScreen
      {...listProps}
      query={query}
      getKey={ride => ride.id}
      getSectionTitle={ride =>
        formatDayHeading(getEventDate(ride.requestedFor, timezone), today)
      }
      onEndReached={() => loadNextPage(query)}
    />
  );
}
