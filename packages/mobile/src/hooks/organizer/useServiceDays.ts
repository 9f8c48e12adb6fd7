// The event's service hours by day, for its organizers.
import {
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getEventKey } from '../../services/api/queryKeys';
import type { ServiceDay, ServiceDayInput } from '../../services/api/types';
import { useEventServices } from '../useEventServices';
import { useSetupMutation } from './useSetupMutation';

const ROUTE = '/events/{event_id}/service-hours';

export function useServiceDays(): UseQueryResult<ServiceDay[]> {
  const { api, eventId, path } = useEventServices();
  return useQuery({
    queryKey: getEventKey(eventId, 'serviceHours', 'days'),
    queryFn: async () => (await api.get(ROUTE, { path })).items,
  });
}

export function useSaveServiceDay(): UseMutationResult<
  unknown,
  Error,
  ServiceDayInput
> {
  const { api, path } = useEventServices();
  return useSetupMutation('serviceHours', body =>
    api.put(ROUTE, { path, body }),
  );
}

export function useDeleteServiceDay(
  date: string,
): UseMutationResult<unknown, Error, void> {
  const { api, path } = useEventServices();
  return useSetupMutation('serviceHours', () =>
    api.delete(ROUTE, { path, query: { date } }),
  );
}
