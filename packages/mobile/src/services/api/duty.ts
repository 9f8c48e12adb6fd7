// The query of a driver's duty state, shared by the screens and location tracking.
import type { UseQueryOptions } from '@tanstack/react-query';
import type { ApiClient } from './client';
import { getEventKey } from './queryKeys';
import type { Duty } from './types';

export function getDutyQueryOptions(
  api: ApiClient,
  eventId: string,
): UseQueryOptions<Duty> {
  return {
    queryKey: getEventKey(eventId, 'duty'),
    queryFn: () =>
      api.get('/events/{event_id}/duty', { path: { event_id: eventId } }),
    meta: { isPersisted: true },
  };
}
