// The event's groups.
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getEventKey } from '../services/api/queryKeys';
import type { Group } from '../services/api/types';
import { useEventServices } from './useEventServices';

export function useGroups(): UseQueryResult<Group[]> {
  const { api, eventId, path } = useEventServices();
  return useQuery({
    queryKey: getEventKey(eventId, 'groups'),
    queryFn: async () =>
      (await api.get('/events/{event_id}/groups', { path })).items,
  });
}
