// Decides which open rides need a dispatcher's attention.
import type { Ride, Vehicle } from '../../services/api/types';
import { HOUR_MS, MINUTE_MS } from '../durations';

export type RideFlag =
  | 'noVehicleLargeEnough'
  | 'waitingTooLong'
  | 'driverDeactivated'
  | 'driverOffDuty'
  | 'positionStale'
  | 'pickupOverdue';

interface FleetState {
  largestCapacity: number;
  onDutyDriverIds: ReadonlySet<string>;
  /** Vehicles without a usable position. */
  staleVehicleIds: ReadonlySet<string>;
}

const WARNING_WAIT_MINUTES = 5;
const MAX_PENDING_WAIT_MINUTES = 10;
const MAX_ASSIGNED_WAIT_MINUTES = 20;

export function buildFleetState(
  vehicles: Vehicle[],
  staleVehicleIds: string[],
): FleetState {
  return {
    largestCapacity: Math.max(0, ...vehicles.map(({ capacity }) => capacity)),
    onDutyDriverIds: new Set(
      vehicles.flatMap(({ dutyDriver }) => dutyDriver?.membershipId ?? []),
    ),
    staleVehicleIds: new Set(staleVehicleIds),
  };
}

/** Returns the whole minutes since a pending ride was due; 0 before that, and for any other ride. */
export function getWaitMinutes(ride: Ride, now: number): number {
  return ride.status === 'requested'
    ? countMinutesSince(ride.requestedFor, now)
    : 0;
}

export function getWaitTone(
  waitMinutes: number,
): 'neutral' | 'warning' | 'danger' {
  if (waitMinutes >= MAX_PENDING_WAIT_MINUTES) {
    return 'danger';
  }
  return waitMinutes >= WARNING_WAIT_MINUTES ? 'warning' : 'neutral';
}

/** Returns the most severe flag that applies. */
export function getRideFlag(
  ride: Ride,
  fleet: FleetState,
  now: number,
): RideFlag | null {
  switch (ride.status) {
    case 'requested':
      return getPendingFlag(ride, fleet, now);
    case 'assigned':
      return getDriverFlag(ride, fleet, now) ?? getPickupFlag(ride, now);
    case 'picked_up':
      return getDriverFlag(ride, fleet, now);
    default:
      return null;
  }
}

function getPendingFlag(
  ride: Ride,
  fleet: FleetState,
  now: number,
): RideFlag | null {
  if (ride.passengers > fleet.largestCapacity) {
    return 'noVehicleLargeEnough';
  }
  return getWaitMinutes(ride, now) >= MAX_PENDING_WAIT_MINUTES
    ? 'waitingTooLong'
    : null;
}

function getDriverFlag(
  { driver, vehicle, status, requestedFor }: Ride,
  fleet: FleetState,
  now: number,
): RideFlag | null {
  if (!driver?.active) {
    return 'driverDeactivated';
  }
  if (!fleet.onDutyDriverIds.has(driver.membershipId)) {
    return 'driverOffDuty';
  }
  const isUnderWay =
    status === 'picked_up' || Date.parse(requestedFor) - now <= HOUR_MS;
  return isUnderWay && vehicle && fleet.staleVehicleIds.has(vehicle.id)
    ? 'positionStale'
    : null;
}

/** A late assignment restarts the interval, since its driver still has to get there. */
function getPickupFlag(
  { requestedFor, assignedAt }: Ride,
  now: number,
): RideFlag | null {
  const waitMinutes = Math.min(
    countMinutesSince(requestedFor, now),
    countMinutesSince(assignedAt ?? requestedFor, now),
  );
  return waitMinutes >= MAX_ASSIGNED_WAIT_MINUTES ? 'pickupOverdue' : null;
}

function countMinutesSince(timestamp: string, now: number): number {
  return Math.max(Math.floor((now - Date.parse(timestamp)) / MINUTE_MS), 0);
}
