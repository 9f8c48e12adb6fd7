// Danger marks a ride that cannot proceed without a dispatcher.
import type { RideFlag } from '../../helpers/dispatch/rideFlags';

export const FLAG_TONES: Record<RideFlag, 'warning' | 'danger'> = {
  noVehicleLargeEnough: 'danger',
  waitingTooLong: 'danger',
  driverDeactivated: 'danger',
  driverOffDuty: 'warning',
  positionStale: 'warning',
  pickupOverdue: 'warning',
};
