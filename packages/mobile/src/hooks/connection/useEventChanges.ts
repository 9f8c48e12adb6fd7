// Brings an organizer's changes into the open app.
import { useEffect } from 'react';
import { delayWhen, timer } from 'rxjs';
import { useUserServices } from '../../context/SessionContext';
import { invalidateResources } from '../../services/realtime/eventChanges';

export function useEventChanges(): void {
  const { queryClient, realtime } = useUserServices();
  useEffect(() => {
    const subscription = realtime
      .observeEvent('event.changed')
      // Thousands of phones receive the same event, and must not all refetch at once.
      .pipe(delayWhen(({ maxDelayMs }) => timer(Math.random() * maxDelayMs)))
      .subscribe(
        ({ eventId, resources }) =>
          void invalidateResources(queryClient, eventId, resources),
      );
    return () => subscription.unsubscribe();
  }, [queryClient, realtime]);
}
