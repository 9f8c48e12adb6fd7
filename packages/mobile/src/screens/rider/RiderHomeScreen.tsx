// The rider's home: the open ride or the way to request one, the matches and the past rides.
import type { ReactNode } from 'react';
import { Screen } from '../../components/common/Screen';
import { ListSkeleton } from '../../components/feedback/ListSkeleton';
import { Skeleton } from '../../components/feedback/Skeleton';
import { useOpenRides } from '../../hooks/rides/useRides';
import { usePullToRefresh } from '../../hooks/ui/usePullToRefresh';
import { useEventServices } from '../../hooks/useEventServices';
import { getEventKey } from '../../services/api/queryKeys';
import { AnnouncementNotice } from '../announcements/AnnouncementNotice';
import { EventHomeHeader } from '../common/EventHomeHeader';
import { QueryContent } from '../common/QueryContent';
import { QueueFailureNotices } from '../common/QueueFailureNotices';
import { ActiveRideCard } from './ActiveRideCard';
import { RecentRides } from './RecentRides';
import { RequestCard } from './RequestCard';
import { UpcomingMatches } from './UpcomingMatches';

export function RiderHomeScreen(): ReactNode {
  const { eventId, queryClient } = useEventServices();
  const openRidesQuery = useOpenRides();
  const refetch = () =>
    queryClient.invalidateQueries({ queryKey: getEventKey(eventId) });
  const refresh = usePullToRefresh(refetch);

  return (
    // The key resets the scroll offset, so that a new ride's card is in view.
    <Screen
      key={openRidesQuery.data?.[0]?.id}
      header={<EventHomeHeader />}
      isScrollable
      {...refresh}
    >
      <QueueFailureNotices />
      <QueryContent
        query={{ ...openRidesQuery, refetch }}
        skeleton={
          <>
            <Skeleton height={160} />
            <ListSkeleton rowCount={2} />
          </>
        }
      >
        {([ride]) => (
          <>
            {ride ? <ActiveRideCard ride={ride} /> : <RequestCard />}
            <AnnouncementNotice />
            <UpcomingMatches hasOpenRide={ride !== undefined} />
            <RecentRides />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
