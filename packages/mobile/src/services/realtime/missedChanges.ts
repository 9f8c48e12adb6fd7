// Refetches what may have changed while the socket was closed.
import type { QueryClient } from '@tanstack/react-query';
import { EMPTY, tap, timer, type Observable } from 'rxjs';
import { MINUTE_MS } from '../../helpers/durations';
import { getAllRidesKey } from '../api/queryKeys';
import type { OpenRideVersions, Ride } from '../api/types';
import { getRideListKey } from '../rides/RideCache';

interface ServerState extends OpenRideVersions {
  isServerBusy: boolean;
}

/**
 * After an outage every phone reconnects, and would overload the server by refetching everything.
 * While it is busy, only chats and changed rides are refetched at once, and the rest one to five
 * minutes later, unless the returned observable is unsubscribed first.
 */
export function refetchMissedChanges(
  queryClient: QueryClient,
  eventId: string,
  { isServerBusy, versionsByRideId }: ServerState,
): Observable<unknown> {
  const refetchAll = () => void queryClient.invalidateQueries();
  if (!isServerBusy) {
    refetchAll();
    return EMPTY;
  }
  const listKey = getRideListKey(eventId, 'open');
  const hasRideChanged = !haveVersions(
    queryClient.getQueryData<Ride[]>(listKey) ?? [],
    versionsByRideId,
  );
  if (hasRideChanged) {
    void queryClient.invalidateQueries({ queryKey: listKey });
  }
  void queryClient.invalidateQueries({
    queryKey: getAllRidesKey(),
    predicate: ({ queryKey: [, , name] }) =>
      hasRideChanged || name === 'messages',
  });
  return timer((1 + 4 * Math.random()) * MINUTE_MS).pipe(tap(refetchAll));
}

function haveVersions(
  rides: Ride[],
  versionsByRideId: OpenRideVersions['versionsByRideId'],
): boolean {
  return (
    rides.length === Object.keys(versionsByRideId).length &&
    rides.every(({ id, version }) => versionsByRideId[id] === version)
  );
}
