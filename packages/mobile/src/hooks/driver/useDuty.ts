// The driver's duty state, and starting and ending it.
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getDutyQueryOptions } from '../../services/api/duty';
import type {
  Duty,
  DutyEndInput,
  DutyStartInput,
} from '../../services/api/types';
import { useEventServices } from '../useEventServices';

/** Off duty, `startedAt` is null and `vehicle` is the driver's default vehicle, if any. */
export function useDuty(): UseQueryResult<Duty> {
  const { api, eventId } = useEventServices();
  return useQuery(getDutyQueryOptions(api, eventId));
}

/** Also changes the vehicle of a driver who is on duty. */
export function useStartDuty(): UseMutationResult<Duty, Error, DutyStartInput> {
  const { api, path } = useEventServices();
  return useDutyMutation(body =>
    api.post('/events/{event_id}/duty/start', { path, body }),
  );
}

export function useEndDuty(): UseMutationResult<Duty, Error, DutyEndInput> {
  const { api, path } = useEventServices();
  return useDutyMutation(body =>
    api.post('/events/{event_id}/duty/end', { path, body }),
  );
}

function useDutyMutation<Input>(
  mutationFn: (input: Input) => Promise<Duty>,
): UseMutationResult<Duty, Error, Input> {
  const { api, eventId, queryClient } = useEventServices();
  const { queryKey } = getDutyQueryOptions(api, eventId);
  return useMutation({
    mutationFn,
    onSuccess: async duty => {
      // A read that started before the change would restore the previous state.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, duty);
    },
  });
}
