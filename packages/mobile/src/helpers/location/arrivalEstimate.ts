// Chooses which of the server's travel estimates applies to a ride, if any.
import type { Ride, RideTracking } from '../../services/api/types';
import { MINUTE_MS } from '../durations';
import { getPositionFreshness } from './positionAge';

// A driver who would arrive earlier than this for a scheduled pickup is not yet on the way.
const MAX_EARLY_ARRIVAL_MS = 15 * MINUTE_MS;

export function getArrivalMinutes(
  ride: Pick<Ride, 'status' | 'requestedFor'>,
  tracking: RideTracking | null,
  serverNow: number,
): number | null {
  if (
    tracking === null ||
    getPositionFreshness(tracking.driverPosition, serverNow) === 'unavailable'
  ) {
    return null;
  }
  const { minutesToPickup, minutesToDestination } = tracking;
  if (ride.status === 'assigned' && minutesToPickup !== null) {
    const arrivalTime = serverNow + minutesToPickup * MINUTE_MS;
    const earlyMs = Date.parse(ride.requestedFor) - arrivalTime;
    return earlyMs > MAX_EARLY_ARRIVAL_MS ? null : minutesToPickup;
  }
  return ride.status === 'picked_up' ? minutesToDestination : null;
}
