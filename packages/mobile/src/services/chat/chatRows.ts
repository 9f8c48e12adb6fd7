// Interleaves a ride's status changes, its messages, and the messages that are still queued.
import { hasOlderMessages, type ChatThread } from '../../helpers/chatThread';
import { isOpenRide } from '../../helpers/rides';
import type { Message, Ride, RideStatus } from '../api/types';
import {
  isMessageItem,
  type MessageOperation,
  type QueueItem,
} from '../offline/queueItems';

/** A message keeps its key when it leaves the queue. */
export type ChatRow = { key: string; time: string } & (
  | { type: 'status'; status: RideStatus }
  | { type: 'message'; message: Message }
  | { type: 'queued'; item: QueueItem<MessageOperation> }
);

/** Returns the rows oldest first. Queued messages come last, where the server will put them. */
export function buildChatRows(
  ride: Ride,
  thread: ChatThread,
  queueItems: QueueItem[],
): ChatRow[] {
  let statusRows = buildStatusRows(ride);
  const rows: ChatRow[] = [];
  for (const message of thread.messages) {
    const earlierRows = statusRows.filter(
      ({ time }) => Date.parse(time) <= Date.parse(message.sentAt),
    );
    statusRows = statusRows.filter(row => !earlierRows.includes(row));
    // Above the first loaded message, the position of a status row is not known yet.
    if (rows.length > 0 || !hasOlderMessages(thread)) {
      rows.push(...earlierRows);
    }
    rows.push({
      type: 'message',
      key: message.clientId,
      time: message.sentAt,
      message,
    });
  }
  return [...rows, ...statusRows, ...buildQueuedRows(ride, thread, queueItems)];
}

function buildStatusRows(ride: Ride): ChatRow[] {
  const changes: [RideStatus, string | null][] = [
    ['requested', ride.createdAt],
    ['assigned', ride.assignedAt],
    ['picked_up', ride.pickedUpAt],
    [ride.status, isOpenRide(ride) ? null : ride.statusChangedAt],
  ];
  return changes.flatMap(([status, time]) =>
    time === null ? [] : { type: 'status', key: status, time, status },
  );
}

/** A message whose acknowledgement was lost is in the thread and still in the queue. */
function buildQueuedRows(
  ride: Ride,
  { messages }: ChatThread,
  queueItems: QueueItem[],
): ChatRow[] {
  const storedClientIds = new Set(messages.map(({ clientId }) => clientId));
  return queueItems
    .filter(isMessageItem)
    .filter(
      ({ clientId, operation }) =>
        operation.ride.id === ride.id && !storedClientIds.has(clientId),
    )
    .map(item => ({
      type: 'queued',
      key: item.clientId,
      time: item.occurredAt,
      item,
    }));
}
