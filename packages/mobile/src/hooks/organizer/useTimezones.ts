// The timezones that an event can have.
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useUserServices } from '../../context/SessionContext';
import type { Timezone } from '../../services/api/types';

export function useTimezones(): UseQueryResult<Timezone[]> {
  const { api } = useUserServices();
  return useQuery({
    queryKey: ['timezones'],
    queryFn: async () => (await api.get('/timezones', {})).items,
    staleTime: Infinity,
    refetchInterval: false,
  });
}
