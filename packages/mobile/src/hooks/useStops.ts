// The event's stops.
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getEventKey } from '../services/api/queryKeys';
import type { Stop } from '../services/api/types';
import { useEventServices } from './useEventServices';

export function useStops(): UseQueryResult<Stop[]> {
  const { api, eventId, path } = useEventServices();
  return useQuery({
    queryKey: getEventKey(eventId, 'stops'),
    queryFn: async () =>
      (await api.get('/events/{event_id}/stops', { path })).items,
    meta: { isPersisted: true },
  });
}
