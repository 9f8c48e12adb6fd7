// The event's stops.
import {
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getEventKey } from '../../services/api/queryKeys';
import type { Stop, StopInput } from '../../services/api/types';
import { useSetupMutation } from '../organizer/useSetupMutation';
import { useEventServices } from '../useEventServices';

export function useStops(): UseQueryResult<Stop[]> {
  const { api, eventId, path } = useEventServices();
  return useQuery({
    queryKey: getEventKey(eventId, 'stops'),
    queryFn: async () =>
      (await api.get('/events/{event_id}/stops', { path })).items,
    meta: { isPersisted: true },
  });
}

/** Adds a stop when `stopId` is undefined. */
export function useSaveStop(
  stopId: string | undefined,
): UseMutationResult<Stop, Error, StopInput> {
  const { api, path } = useEventServices();
  return useSetupMutation('stops', body =>
    stopId === undefined
      ? api.post('/events/{event_id}/stops', { path, body })
      : api.put('/events/{event_id}/stops/{stop_id}', {
          path: { ...path, stop_id: stopId },
          body,
        }),
  );
}

export function useDeleteStop(
  stopId: string,
): UseMutationResult<unknown, Error, void> {
  const { api, path } = useEventServices();
  return useSetupMutation('stops', () =>
    api.delete('/events/{event_id}/stops/{stop_id}', {
      path: { ...path, stop_id: stopId },
    }),
  );
}
