// The event's active drivers, for coordinators and organizers.
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchAllItems, FLEET_PAGE_SIZE } from '../../services/api/pages';
import { getEventKey } from '../../services/api/queryKeys';
import type { Driver } from '../../services/api/types';
import { useEventServices } from '../useEventServices';

export function useDrivers(): UseQueryResult<Driver[]> {
  const { api, eventId, path } = useEventServices();
  return useQuery({
    queryKey: getEventKey(eventId, 'drivers'),
    queryFn: () =>
      fetchAllItems(cursor =>
        api.get('/events/{event_id}/drivers', {
          path,
          query: { limit: FLEET_PAGE_SIZE, cursor },
        }),
      ),
    // No socket event updates the duty fields, so each use reads them again.
    staleTime: 0,
  });
}
