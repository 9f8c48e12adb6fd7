// Unread chat messages: one request covers all rides, and socket events keep it current.
import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { useMembership } from '../../context/ActiveEventContext';
import type { ApiClient } from '../../services/api/client';
import { fetchAllPages, FLEET_PAGE_SIZE } from '../../services/api/pages';
import { getEventKey } from '../../services/api/queryKeys';
import type { RideAction, UnreadMessages } from '../../services/api/types';
import { updateQueryData } from '../../services/api/updateQueryData';
import { useSocketEvent } from '../connection/useSocket';
import { useEventServices } from '../useEventServices';

const DRIVER_CHANGE_ACTIONS: (RideAction | null)[] = [
  'claim',
  'assign',
  'reassign',
];

function buildUnreadQuery(api: ApiClient, eventId: string) {
  return queryOptions({
    queryKey: getEventKey(eventId, 'unreadMessages'),
    queryFn: () => fetchUnreadSequences(api, eventId),
  });
}

async function fetchUnreadSequences(
  api: ApiClient,
  eventId: string,
): Promise<UnreadMessages['sequencesByRideId']> {
  const pages = await fetchAllPages(cursor =>
    api.get('/events/{event_id}/unread-messages', {
      path: { event_id: eventId },
      query: { limit: FLEET_PAGE_SIZE, cursor },
    }),
  );
  return Object.fromEntries(
    pages.flatMap(page => Object.entries(page.sequencesByRideId)),
  );
}

/** Only reads the cache, so that each row of a long list can call it. */
export function useUnreadCount(rideId: string): number {
  const { api, eventId } = useEventServices();
  const { data: unreadCount = 0 } = useQuery({
    ...buildUnreadQuery(api, eventId),
    enabled: false,
    select: sequencesByRideId => sequencesByRideId[rideId]?.length,
  });
  return unreadCount;
}

/** Fetches the opened event's unread messages, and adds those that arrive. */
export function useUnreadCountSync(): void {
  const { api, eventId } = useEventServices();
  const membershipId = useMembership().id;
  const updateSequences = useUpdateUnreadSequences();
  const { refetch } = useQuery({
    ...buildUnreadQuery(api, eventId),
    notifyOnChangeProps: [],
  });
  // A ride's new driver received no event for its earlier messages.
  useSocketEvent('ride.updated', ({ ride, action }) => {
    if (
      ride.driver?.membershipId === membershipId &&
      DRIVER_CHANGE_ACTIONS.includes(action)
    ) {
      void refetch();
    }
  });
  useSocketEvent('message.new', ({ message }) => {
    if (message.sender.membershipId !== membershipId) {
      updateSequences(message.rideId, sequences => [
        ...new Set([...sequences, message.sequence]),
      ]);
    }
  });
}

/** Returns a function that marks the ride's messages as read, up to a sequence number. */
export function useMoveReadMarker(rideId: string): (sequence: number) => void {
  const { api } = useEventServices();
  const updateSequences = useUpdateUnreadSequences();

  function removeReadSequences(readSequence: number): void {
    updateSequences(rideId, sequences =>
      sequences.filter(sequence => sequence > readSequence),
    );
  }

  return useMutation({
    mutationFn: (sequence: number) =>
      api.put('/rides/{ride_id}/read-marker', {
        path: { ride_id: rideId },
        body: { sequence },
      }),
    onMutate: removeReadSequences,
    // A refetch can restore the count before the server has stored the marker.
    onSuccess: (_, sequence) => removeReadSequences(sequence),
    networkMode: 'online',
  }).mutate;
}

function useUpdateUnreadSequences() {
  const { api, eventId, queryClient } = useEventServices();
  return (rideId: string, update: (sequences: number[]) => number[]) =>
    updateQueryData<UnreadMessages['sequencesByRideId']>(
      queryClient,
      buildUnreadQuery(api, eventId).queryKey,
      sequencesByRideId => ({
        ...sequencesByRideId,
        [rideId]: update(sequencesByRideId[rideId] ?? []),
      }),
    );
}
