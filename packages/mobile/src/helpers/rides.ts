// Facts about a ride that follow from its fields.
import type {
  Ride,
  RideReference,
  RideStatus,
  Vehicle,
} from '../services/api/types';

const OPEN_STATUSES: RideStatus[] = ['requested', 'assigned', 'picked_up'];

/** A member who may no longer read a ride has only a reference to it. */
export function isReadableRide(ride: Ride | RideReference): ride is Ride {
  return 'fromStop' in ride;
}

export function isOpenRide(ride: RideReference): boolean {
  return OPEN_STATUSES.includes(ride.status);
}

export function isAwaitingPickup(ride: RideReference): boolean {
  return ride.status === 'requested' || ride.status === 'assigned';
}

/** Ties go by id, as on the server, so that an update does not reorder a list. */
export function compareByRequestedTime(first: Ride, second: Ride): number {
  return (
    Date.parse(first.requestedFor) - Date.parse(second.requestedFor) ||
    Number(first.id > second.id) - Number(first.id < second.id)
  );
}

export function formatRoute(ride: Ride): string {
  return `${ride.fromStop.name} → ${ride.toStop.name}`;
}

export function countFreeSeats(vehicle: Vehicle): number {
  return Math.max(vehicle.capacity - vehicle.load, 0);
}
