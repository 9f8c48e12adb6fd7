// The event's participants, as its organizers search and change them.
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { MINUTE_MS } from '../../helpers/durations';
import { loadNextPage } from '../../services/api/pagination';
import { getEventKey } from '../../services/api/queryKeys';
import type {
  Participant,
  ParticipantDetail,
  ParticipantInput,
  ParticipantListQuery,
} from '../../services/api/types';
import { useDebouncedValue } from '../ui/useDebouncedValue';
import { useEventServices } from '../useEventServices';
import { useSetupMutation } from './useSetupMutation';

const PARTICIPANTS_PATH = '/events/{event_id}/participants';
const PARTICIPANT_PATH = `${PARTICIPANTS_PATH}/{membership_id}` as const;
const UNSENT_PATH = `${PARTICIPANTS_PATH}/unsent-invitations` as const;

export type ParticipantFilters = Pick<
  ParticipantListQuery,
  'role' | 'status' | 'groupId'
>;

type ParticipantAction =
  'deactivate' | 'reactivate' | `${'issue' | 'resend' | 'revoke'}-invitation`;

interface ParticipantList extends Pick<
  UseQueryResult<Participant[]>,
  'data' | 'error' | 'fetchStatus'
> {
  totalCount: number;
  refetch: () => Promise<unknown>;
  loadNextPage: () => void;
}

export function useParticipants(
  search: string,
  filters: ParticipantFilters = {},
): ParticipantList {
  const { api, eventId, path } = useEventServices();
  const parameters = { ...filters, search: useDebouncedValue(search.trim()) };
  const query = useInfiniteQuery({
    queryKey: getEventKey(eventId, 'participants', 'list', parameters),
    queryFn: ({ pageParam, signal }) =>
      api.get(PARTICIPANTS_PATH, {
        path,
        query: { ...parameters, cursor: pageParam },
        signal,
      }),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepPreviousData,
    gcTime: 5 * MINUTE_MS,
  });
  // Offline, the previous search's rows would pass for the result of the current one.
  const isUnanswered = query.isPlaceholderData && query.isPaused;
  const pages = isUnanswered ? undefined : query.data?.pages;

  return {
    data: pages?.flatMap(page => page.items),
    totalCount: pages?.[0]?.totalCount ?? 0,
    error: query.error,
    fetchStatus: query.fetchStatus,
    refetch: query.refetch,
    loadNextPage: () => loadNextPage(query),
  };
}

export function useParticipant(
  participantId: string,
): UseQueryResult<ParticipantDetail> {
  const { api, eventId, path } = useEventServices();
  return useQuery({
    queryKey: getEventKey(eventId, 'participants', 'detail', participantId),
    queryFn: () =>
      api.get(PARTICIPANT_PATH, {
        path: { ...path, membership_id: participantId },
      }),
  });
}

/** Without `participantId` it invites one person, however often the request is repeated. */
export function useSaveParticipant(
  participantId?: string,
): UseMutationResult<ParticipantDetail, Error, ParticipantInput> {
  const { api, path } = useEventServices();
  const [clientId] = useState(() => createUuid());
  return useSetupMutation('participants', (body: ParticipantInput) =>
    participantId
      ? api.put(PARTICIPANT_PATH, {
          path: { ...path, membership_id: participantId },
          body,
        })
      : api.post(PARTICIPANTS_PATH, { path, body: { ...body, clientId } }),
  );
}

export function useParticipantAction(
  participantId: string,
  action: ParticipantAction,
): UseMutationResult<unknown, Error, void> {
  const { api, path } = useEventServices();
  return useSetupMutation('participants', () =>
    api.post(`${PARTICIPANT_PATH}/${action}`, {
      path: { ...path, membership_id: participantId },
    }),
  );
}

export function useUnsentInvitationCount(): number {
  const { api, eventId, path } = useEventServices();
  const query = useQuery({
    queryKey: getEventKey(eventId, 'participants', 'unsentInvitations'),
    queryFn: () => api.get(UNSENT_PATH, { path }),
  });
  return query.data?.invitationCount ?? 0;
}

export function useSendUnsentInvitations(): UseMutationResult<
  unknown,
  Error,
  void
> {
  const { api, path } = useEventServices();
  return useSetupMutation('participants', () =>
    api.post(`${UNSENT_PATH}/send`, { path }),
  );
}

export function useEraseParticipant(
  participantId: string,
): UseMutationResult<unknown, Error, void> {
  const { api, path } = useEventServices();
  return useSetupMutation('participants', () =>
    api.delete(PARTICIPANT_PATH, {
      path: { ...path, membership_id: participantId },
    }),
  );
}
