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
import type { ApiClient } from '../services/api/client';
import { getRideKey } from '../services/api/queryKeys';
import type { Ride, RidePage } from '../services/api/types';
import {
  applyQueuedActions,
  applyQueuedActionsToList,
} from '../services/offline/queuedRides';
import { getRideListKey, type KnownRide } from '../services/rides/RideCache';
import { useEventServices } from './useEventServices';
import { useQueueItems } from './useQueue';

const MAX_PAGE_SIZE = 200;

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
    queryKey: getRideListKey(eventId, 'open'),
    queryFn: () =>
      rideCache.fetchList(eventId, 'open', () => fetchOpenRides(api, eventId)),
    select: useCallback(
      (rides: Ride[]) => applyQueuedActionsToList(rides, queueItems, eventId),
      [queueItems, eventId],
    ),
    // Sharing compares by index, so an insertion would copy every later ride and re-render its row.
    structuralSharing: false,
    // A dispatcher's list can exceed what Android reads from storage as one value.
    meta: { isPersisted: role === 'rider' || role === 'driver' },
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

async function fetchOpenRides(
  api: ApiClient,
  eventId: string,
): Promise<Ride[]> {
  const rides: Ride[] = [];
  let cursor: string | null = null;
  do {
    const page: RidePage = await api.get('/events/{event_id}/rides', {
      path: { event_id: eventId },
      query: { state: 'open', limit: MAX_PAGE_SIZE, cursor },
    });
    rides.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return rides;
}
