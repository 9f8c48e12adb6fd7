// A dispatcher's actions on a vehicle and its driver.
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Vehicle } from '../../services/api/types';
import { applyVehicleUpdate } from '../../services/realtime/cacheUpdates';
import { useEventServices } from '../useEventServices';

/** Null clears the override, and 0 takes the vehicle out of service. */
export function useSetCapacityOverride(
  vehicleId: string,
): UseMutationResult<Vehicle, Error, number | null> {
  const { api, eventId, path, queryClient } = useEventServices();
  return useMutation({
    mutationFn: capacityOverride =>
      api.put('/events/{event_id}/vehicles/{vehicle_id}/capacity', {
        path: { ...path, vehicle_id: vehicleId },
        body: { capacityOverride },
      }),
    onSuccess: vehicle =>
      applyVehicleUpdate(queryClient, {
        eventId,
        vehicles: [vehicle],
        removedIds: [],
      }),
  });
}

export function useEndDriverDuty(
  membershipId: string,
): UseMutationResult<undefined, Error, void> {
  const { api, path } = useEventServices();
  return useMutation({
    mutationFn: () =>
      api.delete('/events/{event_id}/drivers/{membership_id}/duty', {
        path: { ...path, membership_id: membershipId },
      }),
  });
}
