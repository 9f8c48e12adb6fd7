// The estimated time until a ride's vehicle reaches its next stop.
import { getArrivalMinutes } from '../../helpers/location/arrivalEstimate';
import type { Ride } from '../../services/api/types';
import { getServerTime } from '../../services/serverClock';
import { useRideTracking } from './useRideTracking';

/** Returns minutes; null without a recent position, or long before a scheduled pickup. */
export function useArrivalEstimate(ride: Ride): number | null {
  return useRideTracking(ride, tracking =>
    getArrivalMinutes(ride, tracking, getServerTime()),
  ).value;
}
