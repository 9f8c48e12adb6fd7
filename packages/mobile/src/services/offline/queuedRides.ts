// Shows rides as they will be once the queued taps have reached the server.
import {
  compareByRequestedTime,
  isOpenRide,
  isReadableRide,
} from '../../helpers/rides';
import type { Ride, RideStatus, Vehicle } from '../api/types';
import { buildRideReference, type KnownRide } from '../rides/rideVersions';
import {
  isPendingItem,
  isRideItem,
  type QueueItem,
  type RideOperation,
} from './queueItems';

function listPendingRideItems(items: QueueItem[]): QueueItem<RideOperation>[] {
  return items.filter(isPendingItem).filter(isRideItem);
}

/** Without `rideId`, lists the refused items of every ride. */
export function listRefusedItems(
  items: QueueItem[],
  rideId?: string,
): QueueItem[] {
  return items
    .filter(item => !isPendingItem(item))
    .filter(item => rideId === undefined || item.operation.ride.id === rideId);
}

export function hasQueuedAction(items: QueueItem[], rideId: string): boolean {
  return listPendingRideItems(items).some(
    item => item.operation.ride.id === rideId,
  );
}

/** Returns the ride as it was when its pending claim was tapped. */
export function findClaimedRide(
  items: QueueItem[],
  rideId: string,
): Ride | undefined {
  return listClaimedRides(items).find(ride => ride.id === rideId);
}

export function applyQueueToRide(
  ride: KnownRide,
  items: QueueItem[],
): KnownRide {
  // The winner of a claim can hear that the ride left the Available list before the claim's response.
  const readableRide = isReadableRide(ride)
    ? ride
    : findClaimedRide(items, ride.id);
  const reportedStatus = findLostClaimStatus(ride, items);
  if (reportedStatus !== undefined) {
    return { ...buildRideReference(ride), status: reportedStatus };
  }
  return readableRide ? applyQueuedActions(readableRide, items) : ride;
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
  const claimedRides = listClaimedRides(items).filter(
    ride => ride.eventId === eventId,
  );
  const ridesById = new Map(
    [...claimedRides, ...rides].map(ride => [ride.id, ride]),
  );
  return [...ridesById.values()]
    .map(ride => applyQueuedActions(ride, pendingItems))
    .filter(isOpenRide)
    .sort(compareByRequestedTime);
}

/** Keeps the available rides that fit `freeSeatCount` and have no pending or lost claim. */
export function listClaimableRides(
  rides: Ride[],
  items: QueueItem[],
  freeSeatCount: number,
): Ride[] {
  return rides.filter(
    ride =>
      ride.passengers <= freeSeatCount &&
      applyQueueToRide(ride, items).status === 'requested',
  );
}

/** `openRides` are the driver's rides on the server, and `queuedRides` the same with the queue applied. */
export function getQueuedLoad(
  vehicle: Vehicle,
  openRides: Ride[],
  queuedRides: Ride[],
): number {
  // A queued claim has no vehicle yet.
  const countPassengers = (rides: Ride[]) =>
    rides
      .filter(ride => (ride.vehicle ?? vehicle).id === vehicle.id)
      .reduce((count, ride) => count + ride.passengers, 0);
  // `vehicle.load` arrives later than the ride that changed it, so it can be too low.
  const otherDriversLoad = Math.max(
    vehicle.load - countPassengers(openRides),
    0,
  );
  return otherDriversLoad + countPassengers(queuedRides);
}

function listClaimedRides(items: QueueItem[]): Ride[] {
  return listPendingRideItems(items)
    .filter(({ operation }) => operation.action === 'claim')
    .map(({ operation }) => operation.ride);
}

/** A refused claim reports the ride's status before the batched event does. */
function findLostClaimStatus(
  ride: KnownRide,
  items: QueueItem[],
): RideStatus | undefined {
  return listRefusedItems(items, ride.id)
    .filter(isRideItem)
    .filter(
      ({ operation }) =>
        operation.action === 'claim' && operation.ride.version === ride.version,
    )
    .map(({ refusal }) => refusal?.details.status as RideStatus | undefined)
    .find(status => status !== undefined);
}

function applyQueuedActions(ride: Ride, items: QueueItem[]): Ride {
  return listPendingRideItems(items)
    .filter(item => item.operation.ride.id === ride.id)
    .reduce(applyAction, ride);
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
