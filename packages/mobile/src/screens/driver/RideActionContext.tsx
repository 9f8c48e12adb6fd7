// Queues a driver's taps, after a confirmation where one is due, and guards against a double tap.
import { useEffect, useState, type ReactNode } from 'react';
import { createRequiredContext } from '../../context/createRequiredContext';
import { SECOND_MS } from '../../helpers/durations';
import { isEarlyForRide, type DriverAction } from '../../helpers/ride/driving';
import { useQueueRideAction } from '../../hooks/connection/useQueue';
import type { Ride } from '../../services/api/types';
import { getServerTime } from '../../services/serverClock';
import { RideActionSheet, type ConfirmedAction } from './RideActionSheet';

const LOCK_DURATION_MS = 2 * SECOND_MS;

interface ActionRequest<Action = DriverAction> {
  ride: Ride;
  action: Action;
  onQueued?: () => void;
}

interface RideActionContextValue {
  /** True just after a tap, on every screen: a claim opens the ride, whose next action may lie under the finger. */
  isLocked: boolean;
  requestAction: (request: ActionRequest) => void;
}

const [RideActionContext, useRideActions] =
  createRequiredContext<RideActionContextValue>('RideActionProvider');

export { useRideActions };

export function RideActionProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const queueRideAction = useQueueRideAction();
  const [isLocked, setIsLocked] = useState(false);
  const [unconfirmedRequest, setUnconfirmedRequest] =
    useState<ActionRequest<ConfirmedAction> | null>(null);

  useEffect(() => {
    if (!isLocked) {
      return;
    }
    const timer = setTimeout(() => setIsLocked(false), LOCK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isLocked]);

  function queueAction({ ride, action, onQueued }: ActionRequest): void {
    setUnconfirmedRequest(null);
    setIsLocked(true);
    queueRideAction(ride, action);
    onQueued?.();
  }

  function requestAction(request: ActionRequest): void {
    const { ride, action } = request;
    if (
      action === 'no-show' ||
      (action !== 'arrive' && isEarlyForRide(ride, getServerTime()))
    ) {
      setUnconfirmedRequest({ ...request, action });
    } else {
      queueAction(request);
    }
  }

  return (
    <RideActionContext value={{ isLocked, requestAction }}>
      {children}
      {unconfirmedRequest && (
        <RideActionSheet
          ride={unconfirmedRequest.ride}
          action={unconfirmedRequest.action}
          onConfirm={() => queueAction(unconfirmedRequest)}
          onCancel={() => setUnconfirmedRequest(null)}
        />
      )}
    </RideActionContext>
  );
}
