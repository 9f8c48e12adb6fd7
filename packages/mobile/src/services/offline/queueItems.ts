// What the offline queue stores. Items survive app updates, so their shape is a stored format.
import type {
  ErrorBody,
  QuickReply,
  Ride,
  RideActionInput,
} from '../api/types';

export type QueuedRideAction =
  'claim' | 'pick-up' | 'arrive' | 'no-show' | 'cancel';

export interface RideOperation {
  type: 'ride';
  action: QueuedRideAction;
  /** The ride as it was shown at the tap, so that a failure can name it. */
  ride: Ride;
}

export interface MessageOperation {
  type: 'message';
  body: string;
  quickReply: QuickReply | null;
  ride: Ride;
}

export type QueuedOperation = RideOperation | MessageOperation;

export interface QueueItem<
  Operation = QueuedOperation,
> extends RideActionInput {
  operation: Operation;
  serverErrorCount: number;
  /** Set when the server refused the item. It is then shown, not sent, until it is dismissed. */
  refusal: ErrorBody | null;
}

const DISCARDABLE_SERVER_ERROR_COUNT = 5;

export function isPendingItem(item: QueueItem): boolean {
  return item.refusal === null;
}

/** An item that the server keeps failing on blocks the rest, so the user may discard it. */
export function isDiscardableItem(item: QueueItem): boolean {
  return (
    isPendingItem(item) &&
    item.serverErrorCount >= DISCARDABLE_SERVER_ERROR_COUNT
  );
}

export function isRideItem(item: QueueItem): item is QueueItem<RideOperation> {
  return item.operation.type === 'ride';
}

export function isMessageItem(
  item: QueueItem,
): item is QueueItem<MessageOperation> {
  return item.operation.type === 'message';
}
