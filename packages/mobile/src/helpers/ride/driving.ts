// What a driver does next on a ride, and when an action needs a confirmation.
import type { Ride, RideStatus, Stop } from '../../services/api/types';
import { HOUR_MS } from '../durations';

type DriverStep = 'claim' | 'pick-up' | 'arrive';
export type DriverAction = DriverStep | 'no-show';

export const NEXT_STEPS: Partial<Record<RideStatus, DriverStep>> = {
  requested: 'claim',
  assigned: 'pick-up',
  picked_up: 'arrive',
};

export function getNextStop(ride: Ride): Stop {
  return ride.status === 'picked_up' ? ride.toStop : ride.fromStop;
}

/** An early claim or pickup reserves the seats long before the rider needs them. */
export function isEarlyForRide(ride: Ride, now: number): boolean {
  return ride.isScheduled && Date.parse(ride.requestedFor) - now > HOUR_MS;
}

export type UnavailableReason = 'taken' | 'cancelled' | 'revoked' | 'unknown';

/** Explains a ride that the driver can no longer read, from its last known `status`. */
export function getUnavailableReason(status: RideStatus): UnavailableReason {
  if (status === 'cancelled') {
    return 'cancelled';
  }
  return status === 'requested' ? 'unknown' : 'taken';
}
