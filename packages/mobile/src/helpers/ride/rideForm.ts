// The values of the ride form, and how they are prefilled.
import type { Match, Ride, Stop } from '../../services/api/types';
import { MINUTE_MS } from '../durations';

export interface RideFormValues {
  fromStopId: string | null;
  toStopId: string | null;
  passengers: number;
  /** An ISO timestamp, or null for now. */
  requestedFor: string | null;
  note: string;
}

export const EMPTY_RIDE_VALUES: RideFormValues = {
  fromStopId: null,
  toStopId: null,
  passengers: 1,
  requestedFor: null,
  note: '',
};

const MATCH_LEAD_TIME_MS = 60 * MINUTE_MS;
const SCHEDULE_LEAD_TIME_MS = 30 * MINUTE_MS;
const SCHEDULE_STEP_MS = 15 * MINUTE_MS;

export function getRideValues(ride: Ride): RideFormValues {
  return {
    fromStopId: ride.fromStop.id,
    toStopId: ride.toStop.id,
    passengers: ride.passengers,
    requestedFor: ride.isScheduled ? ride.requestedFor : null,
    note: ride.note,
  };
}

/** Repeats `ride` now, or at its scheduled time if that is still ahead. */
export function buildRepeatValues(
  ride: Ride,
  passengerLimit: number,
  now: number,
): RideFormValues {
  const isAhead = ride.isScheduled && Date.parse(ride.requestedFor) > now;
  return {
    ...getRideValues(ride),
    passengers: Math.min(ride.passengers, passengerLimit),
    requestedFor: isAhead ? ride.requestedFor : null,
  };
}

/** `pastRides` is ordered newest first. */
export function buildMatchValues(
  match: Match,
  pastRides: Ride[],
  now: number,
): RideFormValues {
  const pickupTime = Date.parse(match.startsAt) - MATCH_LEAD_TIME_MS;
  return {
    ...EMPTY_RIDE_VALUES,
    fromStopId: findUsualOrigin(pastRides, match.stop.id)?.id ?? null,
    toStopId: match.stop.id,
    requestedFor: pickupTime > now ? new Date(pickupTime).toISOString() : null,
  };
}

/** Returns the first quarter of an hour that is at least 30 minutes ahead. */
export function getDefaultScheduledTime(now: number): string {
  const stepCount = Math.ceil((now + SCHEDULE_LEAD_TIME_MS) / SCHEDULE_STEP_MS);
  return new Date(stepCount * SCHEDULE_STEP_MS).toISOString();
}

/**
 * Returns the most used stop; a tie goes to a hotel, then to the latest origin.
 * Destinations count too, so that one transfer from the airport yields the hotel.
 */
function findUsualOrigin(
  pastRides: Ride[],
  destinationId: string,
): Stop | undefined {
  const stops = pastRides
    .flatMap(ride => [ride.fromStop, ride.toStop])
    .filter(stop => stop.id !== destinationId);
  const countUses = (stop: Stop) =>
    stops.filter(({ id }) => id === stop.id).length;
  return [...stops].sort(
    (first, second) =>
      countUses(second) - countUses(first) ||
      Number(second.kind === 'hotel') - Number(first.kind === 'hotel'),
  )[0];
}
