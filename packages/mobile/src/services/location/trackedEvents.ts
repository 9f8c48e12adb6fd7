// Derives from server state the events in which the account reports its position.
import {
  QueryObserver,
  type QueryClient,
  type QueryObserverOptions,
} from '@tanstack/react-query';
import { combineLatest, defaultIfEmpty, map, Observable, of } from 'rxjs';
import { getDutyQueryOptions } from '../api/duty';
import type { Membership } from '../api/types';
import { applyQueuedActionsToList } from '../offline/queuedRides';
import { getOpenRidesQueryOptions } from '../rides/openRides';
import type { ApiClient } from '../api/client';
import type { OfflineQueue } from '../offline/OfflineQueue';
import type { RideCache } from '../rides/RideCache';

export interface TrackingServices {
  api: ApiClient;
  queryClient: QueryClient;
  queue: OfflineQueue;
  rideCache: RideCache;
}

export function observeTrackedEventIds(
  services: TrackingServices,
  memberships: Membership[],
): Observable<string[]> {
  return combineLatest(
    memberships.map(membership => observeIsTracked(services, membership)),
  ).pipe(
    map(flags =>
      memberships
        .filter((_, index) => flags[index])
        .map(({ event }) => event.id),
    ),
    defaultIfEmpty([]),
  );
}

function observeIsTracked(
  services: TrackingServices,
  { active, event, role }: Membership,
): Observable<boolean> {
  const { api, queryClient, queue } = services;
  if (active && role === 'driver') {
    return observeQueryData(
      queryClient,
      getDutyQueryOptions(api, event.id),
    ).pipe(map(duty => Boolean(duty?.startedAt)));
  }
  if (active && role === 'rider') {
    const options = getOpenRidesQueryOptions(services, event.id, role);
    return combineLatest([
      observeQueryData(queryClient, options),
      queue.items$,
    ]).pipe(
      map(([rides = [], items]) =>
        applyQueuedActionsToList(rides, items, event.id).some(
          ride => ride.shareLocation,
        ),
      ),
    );
  }
  return of(false);
}

/** Like `useQuery`, a subscription keeps the query active, so that it is fetched and refetched. */
function observeQueryData<Data>(
  queryClient: QueryClient,
  options: QueryObserverOptions<Data>,
): Observable<Data | undefined> {
  return new Observable(subscriber => {
    const observer = new QueryObserver(queryClient, options);
    subscriber.next(observer.getCurrentResult().data);
    return observer.subscribe(({ data }) => subscriber.next(data));
  });
}
