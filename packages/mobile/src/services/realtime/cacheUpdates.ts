// Writes socket events into the query cache, so that an event causes no request.
import type { QueryClient } from '@tanstack/react-query';
import { merge, tap, type Subscription } from 'rxjs';
import { getAccountKey, getEventKey } from '../api/queryKeys';
import type { Duty, Vehicle, VehiclesUpdated } from '../api/types';
import { updateQueryData } from '../api/updateQueryData';
import { applyMessages } from '../chat/threadCache';
import type { RideCache } from '../rides/RideCache';
import type { RealtimeClient } from './RealtimeClient';

export function applySocketEvents(
  realtime: RealtimeClient,
  queryClient: QueryClient,
  rideCache: RideCache,
): Subscription {
  return merge(
    realtime
      .observeEvent('ride.updated')
      .pipe(tap(({ ride }) => rideCache.applyRide(ride))),
    realtime
      .observeEvent('ride.revoked')
      .pipe(tap(({ ride }) => rideCache.applyRide(ride))),
    realtime
      .observeEvent('available.changed')
      .pipe(
        tap(({ rides, removed }) =>
          [...rides, ...removed].forEach(ride => rideCache.applyRide(ride)),
        ),
      ),
    realtime
      .observeEvent('message.new')
      .pipe(
        tap(({ message }) =>
          applyMessages(queryClient, message.rideId, [message]),
        ),
      ),
    realtime
      .observeEvent('account.updated')
      .pipe(
        tap(({ account }) =>
          updateQueryData(queryClient, getAccountKey(), () => account),
        ),
      ),
    realtime
      .observeEvent('duty.updated')
      .pipe(
        tap(({ eventId, duty }) =>
          updateQueryData(
            queryClient,
            getEventKey(eventId, 'duty'),
            () => duty,
          ),
        ),
      ),
    realtime
      .observeEvent('vehicles.updated')
      .pipe(tap(update => applyVehicleUpdate(queryClient, update))),
  ).subscribe();
}

export function applyVehicleUpdate(
  queryClient: QueryClient,
  { eventId, vehicles, removedIds }: VehiclesUpdated,
): void {
  updateQueryData<Vehicle[]>(
    queryClient,
    getEventKey(eventId, 'vehicles'),
    cachedVehicles => {
      const vehiclesById = new Map(
        [...cachedVehicles, ...vehicles].map(vehicle => [vehicle.id, vehicle]),
      );
      removedIds.forEach(id => vehiclesById.delete(id));
      return [...vehiclesById.values()];
    },
  );
  updateQueryData<Duty>(queryClient, getEventKey(eventId, 'duty'), duty => {
    const vehicle = vehicles.find(({ id }) => id === duty.vehicle?.id);
    return vehicle ? { ...duty, vehicle } : duty;
  });
}
