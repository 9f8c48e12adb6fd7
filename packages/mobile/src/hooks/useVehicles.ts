// The event's vehicles. For dispatchers, socket events keep their load and drivers current.
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getEventKey } from '../services/api/queryKeys';
import type { Vehicle } from '../services/api/types';
import { useEventServices } from './useEventServices';

export function useVehicles(): UseQueryResult<Vehicle[]> {
  const { api, eventId, path } = useEventServices();
  return useQuery({
    queryKey: getEventKey(eventId, 'vehicles'),
    queryFn: async () =>
      (await api.get('/events/{event_id}/vehicles', { path })).items,
  });
}
