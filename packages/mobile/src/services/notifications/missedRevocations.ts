// Tells a driver of a ride that left their list while the socket was down.
import { filter, map, type Observable } from 'rxjs';
import { formatRoute } from '../../helpers/rides';
import type { UserNotification } from '../api/types';
import { hasQueuedAction } from '../offline/queuedRides';
import type { UserServices } from '../userServices';

export function observeMissedRevocations(
  { queue, rideCache }: Pick<UserServices, 'queue' | 'rideCache'>,
  membershipIds: string[],
): Observable<UserNotification> {
  return rideCache.missingRides$.pipe(
    filter(ride => membershipIds.some(id => id === ride.driver?.membershipId)),
    // A queued tap has either finished the ride, or is about to be refused visibly.
    filter(ride => !hasQueuedAction(queue.items$.value, ride.id)),
    map(ride => ({
      kind: 'ride_revoked',
      eventId: ride.eventId,
      subjectId: ride.id,
      body: formatRoute(ride),
    })),
  );
}
