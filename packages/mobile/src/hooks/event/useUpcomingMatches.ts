// The next matches of the rider's groups, earliest first.
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getEventKey } from '../../services/api/queryKeys';
import type { Match } from '../../services/api/types';
import { useNow } from '../ui/useNow';
import { useEventServices } from '../useEventServices';

export function useUpcomingMatches(): UseQueryResult<Match[]> {
  const { api, eventId, path } = useEventServices();
  const now = useNow();
  return useQuery({
    queryKey: getEventKey(eventId, 'matches', 'upcoming'),
    queryFn: async () =>
      (await api.get('/events/{event_id}/upcoming-matches', { path })).items,
    // The cached list can hold matches that have started since it was fetched.
    select: matches =>
      matches.filter(match => Date.parse(match.startsAt) >= now),
    meta: { isPersisted: true },
  });
}
