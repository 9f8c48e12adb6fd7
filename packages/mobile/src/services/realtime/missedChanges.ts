// Refetches what may have changed while the socket was closed.
import type { QueryClient } from '@tanstack/react-query';
import { EMPTY, tap, timer, type Observable } from 'rxjs';
import { MINUTE_MS } from '../../helpers/durations';
import { getAllRidesKey } from '../api/queryKeys';
import { getRideListKey } from '../rides/RideCache';

/**
 * A server that restarts disconnects every phone, and would be overloaded if they all refetched
 * everything. Then only rides and chats are refetched at once, and the rest one to three minutes
 * later, unless the returned observable is unsubscribed first.
 */
export function refetchMissedChanges(
  queryClient: QueryClient,
  eventId: string,
  wasDisconnectedByServer: boolean,
): Observable<unknown> {
  const refetchAll = () => void queryClient.invalidateQueries();
  if (!wasDisconnectedByServer) {
    refetchAll();
    return EMPTY;
  }
  for (const queryKey of [getAllRidesKey(), getRideListKey(eventId, 'open')]) {
    void queryClient.invalidateQueries({ queryKey });
  }
  return timer((1 + 2 * Math.random()) * MINUTE_MS).pipe(tap(refetchAll));
}
