// The live positions of the event's vehicles, for dispatchers.
import { useQuery } from '@tanstack/react-query';
import { fetchAllItems, FLEET_PAGE_SIZE } from '../../services/api/pages';
import { getEventKey } from '../../services/api/queryKeys';
import type { VehiclePosition } from '../../services/api/types';
import type { VehiclePositions } from '../../services/location/PositionStore';
import { syncServerClock } from '../../services/serverClock';
import { useEventServices } from '../useEventServices';
import { usePositionSelector } from './usePositionSelector';

/** Maps vehicle ids to positions, and renders again for each batch of pings. */
export function useVehiclePositions(): VehiclePositions {
  useVehiclePositionsQuery();
  return usePositionSelector(({ vehicles$ }) => vehicles$.value);
}

export function useVehiclePosition(vehicleId: string): VehiclePosition | null {
  useVehiclePositionsQuery();
  return usePositionSelector(
    ({ vehicles$ }) => vehicles$.value.get(vehicleId) ?? null,
  );
}

/** The query only schedules the requests; their data goes to the position store. */
export function useVehiclePositionsQuery(): { isSuccess: boolean } {
  const { api, eventId, path, positionStore } = useEventServices();
  return useQuery({
    queryKey: getEventKey(eventId, 'vehiclePositions'),
    queryFn: async ({ signal }) => {
      const items = await fetchAllItems(async cursor => {
        const page = await api.get('/events/{event_id}/vehicle-positions', {
          path,
          query: { limit: FLEET_PAGE_SIZE, cursor },
          signal,
        });
        syncServerClock(page.serverTime);
        return page;
      });
      positionStore.replaceVehiclePositions(items);
      return null;
    },
    // The store holds one event's vehicles, so a return from another event must fetch again.
    gcTime: 0,
    notifyOnChangeProps: ['isSuccess'],
  });
}
