// Compares copies of one ride.
import { isReadableRide } from '../../helpers/rides';
import type { Ride, RideReference } from '../api/types';

export type KnownRide = Ride | RideReference;

/** At equal versions a readable ride wins: the winner of a claim also hears that the ride left the Available list. */
export function getNewerRide(
  knownRide: KnownRide | undefined,
  ride: KnownRide,
): KnownRide {
  if (knownRide === undefined || ride.version > knownRide.version) {
    return ride;
  }
  return ride.version === knownRide.version && isReadableRide(ride)
    ? ride
    : knownRide;
}

/** The server omits the rider for a driver who does not hold the ride. */
export function hasFullAccess(ride: KnownRide): boolean {
  return isReadableRide(ride) && ride.rider !== null;
}

export function buildRideReference({
  id,
  eventId,
  version,
  status,
}: KnownRide): RideReference {
  return { id, eventId, version, status };
}
