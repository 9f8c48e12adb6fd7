// The periods in which rides can still be requested.
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getEventKey } from '../../services/api/queryKeys';
import type { ServiceSchedule } from '../../services/api/types';
import { useEventServices } from '../useEventServices';

export function useServiceSchedule(): UseQueryResult<ServiceSchedule> {
  const { api, eventId, path } = useEventServices();
  return useQuery({
    queryKey: getEventKey(eventId, 'serviceHours', 'schedule'),
    queryFn: () => api.get('/events/{event_id}/service-schedule', { path }),
    meta: { isPersisted: true },
  });
}
