// All of the event's matches, for its organizers.
import {
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getEventKey } from '../../services/api/queryKeys';
import type { Match, MatchInput } from '../../services/api/types';
import { useEventServices } from '../useEventServices';
import { useSetupMutation } from './useSetupMutation';

export function useMatchSchedule(): UseQueryResult<Match[]> {
  const { api, eventId, path } = useEventServices();
  return useQuery({
    queryKey: getEventKey(eventId, 'matches', 'all'),
    queryFn: async () =>
      (await api.get('/events/{event_id}/matches', { path })).items,
  });
}

/** Adds a match when `matchId` is undefined. */
export function useSaveMatch(
  matchId: string | undefined,
): UseMutationResult<Match, Error, MatchInput> {
  const { api, path } = useEventServices();
  return useSetupMutation('matches', body =>
    matchId === undefined
      ? api.post('/events/{event_id}/matches', { path, body })
      : api.put('/events/{event_id}/matches/{match_id}', {
          path: { ...path, match_id: matchId },
          body,
        }),
  );
}

export function useDeleteMatch(
  matchId: string,
): UseMutationResult<unknown, Error, void> {
  const { api, path } = useEventServices();
  return useSetupMutation('matches', () =>
    api.delete('/events/{event_id}/matches/{match_id}', {
      path: { ...path, match_id: matchId },
    }),
  );
}
