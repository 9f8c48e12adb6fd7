// Ride queries. Socket events keep them current, and queued taps are already applied.
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { catchError, defer, EMPTY, switchMap } from 'rxjs';
import { useMembership } from '../../context/ActiveEventContext';
import { getRideKey } from '../../services/api/queryKeys';
import type { Ride, Vehicle } from '../../services/api/types';
import {
  applyQueuedActionsToList,
  applyQueueToRide,
  findClaimedRide,
  getQueuedLoad,
} from '../../services/offline/queuedRides';
import { getOpenRidesQueryOptions } from '../../services/rides/openRides';
import { getRideListKey } from '../../services/rides/RideCache';
import type { KnownRide } from '../../services/rides/rideVersions';
import { useQueueItems } from '../connection/useQueue';
import { useDuty } from '../driver/useDuty';
import { useEventServices } from '../useEventServices';
import { useSubjectValue } from '../useSubjectValue';

/** The data is only a reference once the member may no longer read the ride. */
export function useRide(rideId: string): UseQueryResult<KnownRide> {
  const { api, eventId, rideCache } = useEventServices();
  const queueItems = useQueueItems();
  useRideSubscription(rideId);
  return useQuery({
    queryKey: getRideKey(rideId, 'detail'),
    queryFn: () =>
      rideCache.fetchRide(eventId, rideId, () =>
        api.get('/rides/{ride_id}', { path: { ride_id: rideId } }),
      ),
    initialData: () =>
      rideCache.findRide(eventId, rideId) ??
      findClaimedRide(queueItems, rideId),
    initialDataUpdatedAt: 0,
    select: useCallback(
      (ride: KnownRide) => applyQueueToRide(ride, queueItems),
      [queueItems],
    ),
  });
}

/** Whether the ride was taken from this driver, even if it is available again. */
export function useIsRideRevoked(rideId: string): boolean {
  const { rideCache } = useEventServices();
  return useSubjectValue(rideCache.revokedRideIds$).includes(rideId);
}

/** A rider's own open ride, a driver's assigned rides, or all open rides for a dispatcher; oldest first. */
export function useOpenRides(): UseQueryResult<Ride[]> {
  const { eventId } = useEventServices();
  const queueItems = useQueueItems();
  return useOpenRidesQuery(
    useCallback(
      (rides: Ride[]) => applyQueuedActionsToList(rides, queueItems, eventId),
      [queueItems, eventId],
    ),
  );
}

/** The driver's current or default vehicle, with the queued taps counted in its load. */
export function useDriverVehicle(): Vehicle | null {
  const { eventId } = useEventServices();
  const queueItems = useQueueItems();
  const vehicle = useDuty().data?.vehicle;
  const rides = useOpenRidesQuery().data ?? [];
  const queuedRides = applyQueuedActionsToList(rides, queueItems, eventId);
  return vehicle
    ? { ...vehicle, load: getQueuedLoad(vehicle, rides, queuedRides) }
    : null;
}

function useOpenRidesQuery(
  select?: (rides: Ride[]) => Ride[],
): UseQueryResult<Ride[]> {
  const { api, eventId, rideCache } = useEventServices();
  const { role } = useMembership();
  return useQuery({
    ...getOpenRidesQueryOptions({ api, rideCache }, eventId, role),
    select,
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
