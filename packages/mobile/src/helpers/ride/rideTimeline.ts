// The steps of a ride's timeline.
import type { TimelineStepState } from '../../components/ride/TimelineDot';
import type { Ride, RideStatus } from '../../services/api/types';

interface RideStep {
  status: RideStatus;
  state: TimelineStepState;
  reachedAt: string | null;
}

/** A cancellation or a no-show replaces the steps that the ride never reached. */
export function listRideSteps(ride: Ride): RideStep[] {
  const steps = [
    buildStep(ride, 'requested', ride.createdAt),
    buildStep(ride, 'assigned', ride.assignedAt),
    buildStep(ride, 'picked_up', ride.pickedUpAt),
    buildStep(ride, 'arrived', ride.arrivedAt),
  ];
  const { status, statusChangedAt } = ride;
  if (status !== 'cancelled' && status !== 'no_show') {
    return steps;
  }
  return [
    ...steps.filter(step => step.reachedAt !== null),
    { status, state: status, reachedAt: statusChangedAt },
  ];
}

function buildStep(
  ride: Ride,
  status: RideStatus,
  reachedAt: string | null,
): RideStep {
  if (reachedAt === null) {
    return { status, state: 'upcoming', reachedAt };
  }
  const isCurrent = status === ride.status && status !== 'arrived';
  return { status, state: isCurrent ? 'current' : 'done', reachedAt };
}
