// A change of the opened event's set-up.
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { EventResource } from '../../services/api/types';
import { invalidateResources } from '../../services/realtime/eventChanges';
import { useEventServices } from '../useEventServices';

/** Stays pending until the lists of `resource` show the change. */
export function useSetupMutation<Result, Input = void>(
  resource: EventResource,
  mutationFn: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const { eventId, queryClient } = useEventServices();
  return useMutation({
    mutationFn,
    onSuccess: () => invalidateResources(queryClient, eventId, [resource]),
  });
}
