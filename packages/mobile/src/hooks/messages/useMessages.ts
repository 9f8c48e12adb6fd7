// The chat thread of a ride.
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMembership } from '../../context/ActiveEventContext';
import { useUserServices } from '../../context/SessionContext';
import type { ChatThread } from '../../helpers/chatThread';
import { DAY_MS } from '../../helpers/durations';
import { isOpenRide } from '../../helpers/rides';
import { isDispatchRole } from '../../helpers/roles';
import type { MessagePage, Ride } from '../../services/api/types';
import {
  applyMessages,
  fetchThread,
  getThreadKey,
} from '../../services/chat/threadCache';

export function useChatThread(ride: Ride): UseQueryResult<ChatThread> {
  const { api, queryClient } = useUserServices();
  const { role } = useMembership();
  const queryKey = getThreadKey(ride.id);
  return useQuery({
    queryKey,
    queryFn: () =>
      fetchThread(api, ride.id, queryClient.getQueryData(queryKey)),
    gcTime: DAY_MS,
    // A dispatcher opens too many threads to keep them in storage.
    meta: { isPersisted: isOpenRide(ride) && !isDispatchRole(role) },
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
