// Keeps each ride's thread complete in the query cache, and fetches only what it lacks.
import type { QueryClient } from '@tanstack/react-query';
import {
  getLastContiguousSequence,
  mergeMessages,
  type ChatThread,
} from '../../helpers/chatThread';
import type { ApiClient } from '../api/client';
import { getRideKey } from '../api/queryKeys';
import type { Message } from '../api/types';
import { updateQueryData } from '../api/updateQueryData';

export function getThreadKey(rideId: string): readonly unknown[] {
  return getRideKey(rideId, 'messages');
}

/** Fetches the newest page, or with a cached thread the messages after its last contiguous one. */
export async function fetchThread(
  api: ApiClient,
  rideId: string,
  cachedThread: ChatThread | undefined,
): Promise<ChatThread> {
  const page = await api.get('/rides/{ride_id}/messages', {
    path: { ride_id: rideId },
    query: { after: cachedThread && getLastContiguousSequence(cachedThread) },
  });
  const thread = mergeMessages(cachedThread, page.items);
  return cachedThread && page.hasMore
    ? fetchThread(api, rideId, thread)
    : thread;
}

/** Adds messages to a cached thread, and fetches any that their sequence numbers show to be missing. */
export function applyMessages(
  queryClient: QueryClient,
  rideId: string,
  messages: Message[],
): void {
  const queryKey = getThreadKey(rideId);
  updateQueryData<ChatThread>(queryClient, queryKey, thread =>
    mergeMessages(thread, messages),
  );
  const thread = queryClient.getQueryData<ChatThread>(queryKey);
  if (
    thread &&
    messages.some(
      ({ sequence }) => sequence > getLastContiguousSequence(thread),
    )
  ) {
    void queryClient.invalidateQueries({ queryKey });
  }
}
