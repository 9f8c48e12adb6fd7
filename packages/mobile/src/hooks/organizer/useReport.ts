// The figures of the organizer's report.
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { MINUTE_MS } from '../../helpers/durations';
import { getEventKey } from '../../services/api/queryKeys';
import type { Report } from '../../services/api/types';
import { useEventServices } from '../useEventServices';

/** A null `date` selects the whole event. */
export function useReport(date: string | null): UseQueryResult<Report> {
  const { api, eventId, path } = useEventServices();
  return useQuery({
    queryKey: getEventKey(eventId, 'report', date),
    queryFn: ({ signal }) =>
      api.get('/events/{event_id}/report', { path, query: { date }, signal }),
    // No socket event updates the figures, so each use reads them again.
    staleTime: 0,
    gcTime: 30 * MINUTE_MS,
  });
}
