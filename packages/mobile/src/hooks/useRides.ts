// Ride queries. Socket events keep them current, and queued taps are already applied.
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { catchError, defer, EMPTY, switchMap } from 'rxjs';
import { useMembership } from '../context/ActiveEventContext';
import { isReadableRide } from '../helpers/rides';
import { getRideKey } from '../services/api/queryKeys';
import type { Ride } from '../services/api/types';
import {
  applyQueuedActions,
  applyQueuedActionsToList,
} from '../services/offline/queuedRides';
import { getOpenRidesQueryOptions } from '../services/rides/openRides';
import { getRideListKey, type KnownRide } from '../services/rides/RideCache';
import { useEventServices } from './useEventServices';
import { useQueueItems } from './useQueue';

/** The data is only a reference once the member may no longer read the ride. */
export function useRide(rideId: string): UseQueryResult<KnownRide> {
  const { api, eventId, rideCache } = useEventServices();
  const queueItems = useQueueItems();
  useRideSubscription(rideId);
  return useQuery({
    queryKey: getRideKey(rideId, 'detail'),
    queryFn: async () =>
      rideCache.reconcileRide(
        await api.get('/rides/{ride_id}', { path: { ride_id: rideId } }),
      ),
    initialData: () => rideCache.findRide(eventId, rideId),
    initialDataUpdatedAt: 0,
    select: useCallback(
      (ride: KnownRide) =>
        isReadableRide(ride) ? applyQueuedActions(ride, queueItems) : ride,
      [queueItems],
    ),
  });
}

/** A rider's own open ride, a driver's assigned rides, or all open rides for a dispatcher; oldest first. */
export function useOpenRides(): UseQueryResult<Ride[]> {
  const { api, eventId, rideCache } = useEventServices();
  const { role } = useMembership();
  const queueItems = useQueueItems();
  return useQuery({
    ...getOpenRidesQueryOptions({ api, rideCache }, eventId, role),
    select: useCallback(
      (rides: Ride[]) => applyQueuedActionsToList(rides, queueItems, eventId),
      [queueItems, eventId],
    ),
  });
}

/** Finished rides, newest first; with `date`, only those of that day in the event's timezone. */
export function useFinishedRides(
  date?: string,
): UseInfiniteQueryResult<Ride[]> {
  const { api, eventId, path } = useEventServices();
  const { role } = useMembership();
  return useInfiniteQuery({
    queryKey: [...getRideListKey(eventId, 'finished'), date],
    queryFn: ({ pageParam: cursor }) =>
      api.get('/events/{event_id}/rides', {
        path,
        query: { state: 'finished', date, cursor },
      }),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages.flatMap(page => page.items),
    meta: { isPersisted: role === 'rider' },
  });
}

function useRideSubscription(rideId: string): void {
  const { realtime, rideCache } = useEventServices();
  useEffect(() => {
    // The ride's query reports a refusal, and the next connection repeats a lost request.
    const subscribe$ = defer(() =>
      realtime.sendEvent('ride.subscribe', { rideId }),
    ).pipe(catchError(() => EMPTY));
    const subscription = realtime
      .observeConnections()
      .pipe(switchMap(() => subscribe$))
      .subscribe(ride => rideCache.applyRide(ride));
    return () => subscription.unsubscribe();
  }, [realtime, rideCache, rideId]);
}
