// Sends one queued item, and writes the server's answer into the cache.
import type { UserServices } from '../userServices';
import type { QueueItem } from './queueItems';

export async function sendQueueItem(
  { api, rideCache }: UserServices,
  { clientId, occurredAt, operation }: QueueItem,
): Promise<void> {
  const ride = await api.post(`/rides/{ride_id}/${operation.action}`, {
    path: { ride_id: operation.ride.id },
    body: { clientId, occurredAt },
  });
  rideCache.applyRide(ride);
}
