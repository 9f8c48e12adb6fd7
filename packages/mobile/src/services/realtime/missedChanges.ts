// Refetches what may have changed while the socket was closed.
import type { QueryClient } from '@tanstack/react-query';
import { EMPTY, tap, timer, type Observable } from 'rxjs';
import { MINUTE_MS } from '../../helpers/durations';
import { getAllRidesKey } from '../api/queryKeys';
import { getRideListKey } from '../rides/RideCache';

/**
 * After an outage every phone reconnects, and would overload the server by refetching everything.
 * While it is busy, only rides and chats are refetched at once, and the rest one to five minutes
 * later, unless the returned observable is unsubscribed first.
 */
export function refetchMissedChanges(
  queryClient: QueryClient,
  eventId: string,
  isServerBusy: boolean,
): Observable<unknown> {
  const refetchAll = () => void queryClient.invalidateQueries();
  if (!isServerBusy) {
    refetchAll();
    return EMPTY;
  }
  for (const queryKey of [getAllRidesKey(), getRideListKey(eventId, 'open')]) {
    void queryClient.invalidateQueries({ queryKey });
  }
  return timer((1 + 4 * Math.random()) * MINUTE_MS).pipe(tap(refetchAll));
}
