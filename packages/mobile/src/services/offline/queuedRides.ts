// Shows rides as they will be once the queued taps have reached the server.
import { compareByRequestedTime, isOpenRide } from '../../helpers/rides';
import type { Ride } from '../api/types';
import {
  isPendingItem,
  isRideItem,
  type QueueItem,
  type RideOperation,
} from './queueItems';

function listPendingRideItems(items: QueueItem[]): QueueItem<RideOperation>[] {
  return items.filter(isPendingItem).filter(isRideItem);
}

/** Without `rideId`, lists the refused actions of every ride. */
export function listRefusedRideItems(
  items: QueueItem[],
  rideId?: string,
): QueueItem<RideOperation>[] {
  return items
    .filter(isRideItem)
    .filter(item => !isPendingItem(item))
    .filter(item => rideId === undefined || item.operation.ride.id === rideId);
}

export function hasQueuedAction(items: QueueItem[], rideId: string): boolean {
  return listPendingRideItems(items).some(
    item => item.operation.ride.id === rideId,
  );
}

export function applyQueuedActions(ride: Ride, items: QueueItem[]): Ride {
  return listPendingRideItems(items)
    .filter(item => item.operation.ride.id === ride.id)
    .reduce(applyAction, ride);
}

/** Adds the event's queued claims to a list of open rides, and drops rides that a queued tap ends. */
export function applyQueuedActionsToList(
  rides: Ride[],
  items: QueueItem[],
  eventId: string,
): Ride[] {
  const pendingItems = listPendingRideItems(items);
  if (pendingItems.length === 0) {
    return rides;
  }
  const claimedRides = pendingItems
    .filter(
      ({ operation }) =>
        operation.action === 'claim' && operation.ride.eventId === eventId,
    )
    .map(({ operation }) => operation.ride);
  const ridesById = new Map(
    [...claimedRides, ...rides].map(ride => [ride.id, ride]),
  );
  return [...ridesById.values()]
    .map(ride => applyQueuedActions(ride, pendingItems))
    .filter(isOpenRide)
    .sort(compareByRequestedTime);
}

/** An action that no longer fits the ride's status changes nothing; the server will refuse or has applied it. */
function applyAction(
  ride: Ride,
  { operation, occurredAt }: QueueItem<RideOperation>,
): Ride {
  const changedRide = { ...ride, statusChangedAt: occurredAt };
  switch (`${ride.status} ${operation.action}` as const) {
    case 'requested claim':
      return { ...changedRide, status: 'assigned', assignedAt: occurredAt };
    case 'assigned pick-up':
      return { ...changedRide, status: 'picked_up', pickedUpAt: occurredAt };
    case 'picked_up arrive':
      return { ...changedRide, status: 'arrived', arrivedAt: occurredAt };
    case 'assigned no-show':
      return { ...changedRide, status: 'no_show' };
    case 'requested cancel':
    case 'assigned cancel':
      return { ...changedRide, status: 'cancelled' };
    default:
      return ride;
  }
}
