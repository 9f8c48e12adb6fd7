// The event's active drivers, for coordinators and organizers.
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getEventKey } from '../../services/api/queryKeys';
import type { Driver } from '../../services/api/types';
import { useEventServices } from '../useEventServices';

export function useDrivers(): UseQueryResult<Driver[]> {
  const { api, eventId, path } = useEventServices();
  return useQuery({
    queryKey: getEventKey(eventId, 'drivers'),
    queryFn: async () =>
      (await api.get('/events/{event_id}/drivers', { path })).items,
    // No socket event updates the duty fields, so each use reads them again.
    staleTime: 0,
  });
}
