// The socket, for components.
import { useEffect, useEffectEvent } from 'react';
import { defer, EMPTY, merge, retry, switchMap, timer } from 'rxjs';
import { useUserServices } from '../../context/SessionContext';
import { getBackoffDelay } from '../../helpers/backoff';
import { isDefinitiveRefusal } from '../../services/api/errors';
import { getAccountKey } from '../../services/api/queryKeys';
import type { ServerEvents } from '../../services/api/types';
import { foreground$, hasNetwork$ } from '../../services/deviceState';
import { refetchMissedChanges } from '../../services/realtime/missedChanges';
import { useSubjectValue } from '../useSubjectValue';

/** Whether the device has no network, or the server cannot be reached through it. */
export function useIsOffline(): boolean {
  const hasNetwork = useSubjectValue(hasNetwork$);
  const status = useSubjectValue(useUserServices().realtime.status$);
  return !hasNetwork || status === 'unreachable';
}

export function useSocketEvent<Name extends keyof ServerEvents>(
  name: Name,
  onEvent: (payload: ServerEvents[Name]) => void,
): void {
  const { realtime } = useUserServices();
  const handleEvent = useEffectEvent(onEvent);
  useEffect(() => {
    const subscription = realtime
      .observeEvent(name)
      .subscribe(payload => handleEvent(payload));
    return () => subscription.unsubscribe();
  }, [realtime, name]);
}

/** Subscribes after each connection and each return to the foreground, then refetches what was missed. */
export function useEventSubscription(eventId: string): void {
  const { queryClient, realtime } = useUserServices();
  useEffect(() => {
    const subscribe$ = defer(() =>
      realtime.sendEvent('event.subscribe', { eventId }),
    ).pipe(
      retry({
        delay: (error, failureCount) => {
          if (!isDefinitiveRefusal(error)) {
            return timer(getBackoffDelay(failureCount));
          }
          void queryClient.invalidateQueries({ queryKey: getAccountKey() });
          return EMPTY;
        },
      }),
    );
    const synchronizeEvent = (isServerBusy: boolean) =>
      subscribe$.pipe(
        switchMap(versions =>
          refetchMissedChanges(queryClient, eventId, {
            ...versions,
            isServerBusy,
          }),
        ),
      );
    const subscription = merge(realtime.observeConnections(), foreground$)
      .pipe(
        switchMap(connection =>
          synchronizeEvent(connection?.isServerBusy ?? false),
        ),
      )
      .subscribe();
    return () => subscription.unsubscribe();
  }, [eventId, queryClient, realtime]);
}
