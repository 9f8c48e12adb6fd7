// Sends one queued item, and writes the server's answer into the cache.
import type { Message } from '../api/types';
import { applyMessages } from '../chat/threadCache';
import type { UserServices } from '../userServices';
import type { MessageOperation, QueueItem } from './queueItems';

export async function sendQueueItem(
  services: UserServices,
  { clientId, occurredAt, operation }: QueueItem,
): Promise<void> {
  const { api, queryClient, rideCache } = services;
  if (operation.type === 'message') {
    const message = await sendMessage(services, clientId, operation);
    applyMessages(queryClient, message.rideId, [message]);
    return;
  }
  const ride = await api.post(`/rides/{ride_id}/${operation.action}`, {
    path: { ride_id: operation.ride.id },
    body: { clientId, occurredAt },
  });
  rideCache.applyRide(ride);
}

/** Uses HTTP while the socket is down, so that a message does not block the taps behind it. */
function sendMessage(
  { api, realtime }: UserServices,
  clientId: string,
  { ride, body, quickReply }: MessageOperation,
): Promise<Message> {
  const input = { clientId, body, quickReply };
  return realtime.status$.value === 'connected'
    ? realtime.sendEvent('message.send', { ...input, rideId: ride.id })
    : api.post('/rides/{ride_id}/messages', {
        path: { ride_id: ride.id },
        body: input,
      });
}
