// The chat thread of a ride.
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMembership } from '../context/ActiveEventContext';
import { useUserServices } from '../context/SessionContext';
import type { ChatThread } from '../helpers/chatThread';
import { DAY_MS } from '../helpers/durations';
import { isDispatchRole } from '../helpers/roles';
import type { MessagePage } from '../services/api/types';
import {
  applyMessages,
  fetchThread,
  getThreadKey,
} from '../services/chat/threadCache';

export function useChatThread(rideId: string): UseQueryResult<ChatThread> {
  const { api, queryClient } = useUserServices();
  const { role } = useMembership();
  const queryKey = getThreadKey(rideId);
  return useQuery({
    queryKey,
    queryFn: () => fetchThread(api, rideId, queryClient.getQueryData(queryKey)),
    gcTime: DAY_MS,
    // A dispatcher opens too many threads to keep them in storage.
    meta: { isPersisted: !isDispatchRole(role) },
  });
}

/** Adds the page before a sequence number to the cached thread. */
export function useLoadOlderMessages(
  rideId: string,
): UseMutationResult<MessagePage, Error, number> {
  const { api, queryClient } = useUserServices();
  return useMutation({
    mutationFn: before =>
      api.get('/rides/{ride_id}/messages', {
        path: { ride_id: rideId },
        query: { before },
      }),
    onSuccess: page => applyMessages(queryClient, rideId, page.items),
  });
}
