// The riders for whom a dispatcher can book.
import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getEventKey } from '../../services/api/queryKeys';
import type { Rider } from '../../services/api/types';
import { useEventServices } from '../useEventServices';

export function useRiderSearch(search: string): UseQueryResult<Rider[]> {
  const { api, eventId, path } = useEventServices();
  return useQuery({
    queryKey: getEventKey(eventId, 'riders', search),
    queryFn: async ({ signal }) =>
      (
        await api.get('/events/{event_id}/riders', {
          path,
          query: { search },
          signal,
        })
      ).items,
    placeholderData: keepPreviousData,
    // `hasOpenRide` is soon out of date.
    gcTime: 0,
  });
}
