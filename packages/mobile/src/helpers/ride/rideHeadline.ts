// Selects the headline that a rider reads for a ride.
import type { Ride, RideStatus } from '../../services/api/types';

type HeadlineKey =
  RideStatus | 'scheduled' | 'cancelledByRider' | 'cancelledByDispatch';

export function getHeadlineKey(ride: Ride): HeadlineKey {
  if (ride.status === 'requested' && ride.isScheduled) {
    return 'scheduled';
  }
  // `cancelledBy` is null while the cancellation is still in the offline queue.
  if (ride.status === 'cancelled' && ride.cancelledBy !== null) {
    return ride.cancelledBy === ride.rider?.membershipId
      ? 'cancelledByRider'
      : 'cancelledByDispatch';
  }
  return ride.status;
}
