// The offline queue, for components.
import { useUserServices } from '../../context/SessionContext';
import type { Ride } from '../../services/api/types';
import { hasQueuedAction } from '../../services/offline/queuedRides';
import type {
  QueuedRideAction,
  QueueItem,
} from '../../services/offline/queueItems';
import { useSubjectValue } from '../useSubjectValue';

export function useQueueItems(): QueueItem[] {
  return useSubjectValue(useUserServices().queue.items$);
}

/** The tap shows at once, and reaches the server as soon as there is a connection. */
export function useQueueRideAction(): (
  ride: Ride,
  action: QueuedRideAction,
) => void {
  const { queue } = useUserServices();
  return (ride, action) =>
    void queue.addOperation({ type: 'ride', action, ride });
}

export function useRemoveQueueItem(): (clientId: string) => void {
  const { queue } = useUserServices();
  return clientId => void queue.removeItem(clientId);
}

export function useHasQueuedAction(rideId: string): boolean {
  return hasQueuedAction(useQueueItems(), rideId);
}
