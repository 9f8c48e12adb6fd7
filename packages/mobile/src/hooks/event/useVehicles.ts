// The event's vehicles. For dispatchers, socket events keep their load and drivers current.
import {
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { fetchAllItems, FLEET_PAGE_SIZE } from '../../services/api/pages';
import { getEventKey } from '../../services/api/queryKeys';
import type { Vehicle, VehicleInput } from '../../services/api/types';
import { useSetupMutation } from '../organizer/useSetupMutation';
import { useEventServices } from '../useEventServices';

export function useVehicles(): UseQueryResult<Vehicle[]> {
  const { api, eventId, path } = useEventServices();
  return useQuery({
    queryKey: getEventKey(eventId, 'vehicles'),
    queryFn: () =>
      fetchAllItems(cursor =>
        api.get('/events/{event_id}/vehicles', {
          path,
          query: { limit: FLEET_PAGE_SIZE, cursor },
        }),
      ),
  });
}

/** Adds a vehicle when `vehicleId` is undefined. */
export function useSaveVehicle(
  vehicleId: string | undefined,
): UseMutationResult<Vehicle, Error, VehicleInput> {
  const { api, path } = useEventServices();
  return useSetupMutation('vehicles', body =>
    vehicleId === undefined
      ? api.post('/events/{event_id}/vehicles', { path, body })
      : api.put('/events/{event_id}/vehicles/{vehicle_id}', {
          path: { ...path, vehicle_id: vehicleId },
          body,
        }),
  );
}

export function useDeleteVehicle(
  vehicleId: string,
): UseMutationResult<unknown, Error, void> {
  const { api, path } = useEventServices();
  return useSetupMutation('vehicles', () =>
    api.delete('/events/{event_id}/vehicles/{vehicle_id}', {
      path: { ...path, vehicle_id: vehicleId },
    }),
  );
}
