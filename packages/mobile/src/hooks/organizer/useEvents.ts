// The events that the user organizes, which need not be the opened one.
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useActiveEvent } from '../../context/ActiveEventContext';
import { useUserServices } from '../../context/SessionContext';
import { getAccountKey, getEventKey } from '../../services/api/queryKeys';
import type { Event, EventCode, EventInput } from '../../services/api/types';
import { invalidateResources } from '../../services/realtime/eventChanges';

export type EventCodeAction = 'rotate' | 'disable';

export function useOrganizedEvents(): Event[] {
  return useActiveEvent()
    .account.memberships.filter(
      ({ active, role }) => active && role === 'organizer',
    )
    .map(({ event }) => event);
}

/** Creates an event when `eventId` is undefined. */
export function useSaveEvent(
  eventId: string | undefined,
): UseMutationResult<Event, Error, EventInput> {
  const { api, queryClient } = useUserServices();
  return useMutation({
    mutationFn: async body =>
      eventId === undefined
        ? (await api.post('/events', { body })).event
        : api.put('/events/{event_id}', { path: { event_id: eventId }, body }),
    onSuccess: event => invalidateResources(queryClient, event.id, ['event']),
  });
}

export function useDeleteEvent(
  eventId: string,
): UseMutationResult<unknown, Error, void> {
  const { api, queryClient } = useUserServices();
  return useMutation({
    mutationFn: () =>
      api.delete('/events/{event_id}', { path: { event_id: eventId } }),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: getAccountKey() }),
  });
}

export function useEventCode(eventId: string): UseQueryResult<EventCode> {
  const { api } = useUserServices();
  return useQuery({
    queryKey: getEventKey(eventId, 'eventCode'),
    queryFn: () =>
      api.get('/events/{event_id}/code', { path: { event_id: eventId } }),
  });
}

export function useChangeEventCode(
  eventId: string,
  action: EventCodeAction,
): UseMutationResult<EventCode, Error, void> {
  const { api, queryClient } = useUserServices();
  const path = { event_id: eventId };
  return useMutation({
    mutationFn: () =>
      action === 'rotate'
        ? api.post('/events/{event_id}/code', { path })
        : api.delete('/events/{event_id}/code', { path }),
    onSuccess: code =>
      queryClient.setQueryData(getEventKey(eventId, 'eventCode'), code),
  });
}
