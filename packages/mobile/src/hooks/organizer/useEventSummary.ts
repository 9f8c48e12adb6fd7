// The figures of the organizer's menu.
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { auditTime, merge } from 'rxjs';
import { SECOND_MS } from '../../helpers/durations';
import { getEventKey } from '../../services/api/queryKeys';
import type { EventSummary } from '../../services/api/types';
import { useEventServices } from '../useEventServices';

const MIN_REFETCH_INTERVAL_MS = 3 * SECOND_MS;

/** Follows changes of rides and duty, at a limited rate. */
export function useEventSummary(): UseQueryResult<EventSummary> {
  const { api, eventId, path, realtime } = useEventServices();
  const query = useQuery({
    queryKey: getEventKey(eventId, 'summary'),
    queryFn: () => api.get('/events/{event_id}/summary', { path }),
    meta: { isPersisted: true },
  });
  const { refetch } = query;

  useEffect(() => {
    const subscription = merge(
      realtime.observeEvent('ride.updated'),
      realtime.observeEvent('vehicles.updated'),
    )
      .pipe(auditTime(MIN_REFETCH_INTERVAL_MS))
      .subscribe(() => void refetch({ cancelRefetch: false }));
    return () => subscription.unsubscribe();
  }, [realtime, refetch]);

  return query;
}
