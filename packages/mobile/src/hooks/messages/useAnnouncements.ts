// The event's announcements, which socket events keep current, and which of them were read.
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useMembership } from '../../context/ActiveEventContext';
import {
  addAnnouncement,
  countUnreadAnnouncements,
  listUnexpiredAnnouncements,
  removeAnnouncement,
} from '../../helpers/announcements';
import { getEventKey } from '../../services/api/queryKeys';
import type { Announcement, AnnouncementInput } from '../../services/api/types';
import { updateQueryData } from '../../services/api/updateQueryData';
import { buildUserKey, readJson, writeJson } from '../../services/storage';
import { useSocketEvent } from '../connection/useSocket';
import { useNow } from '../ui/useNow';
import { useEventServices } from '../useEventServices';

/** Newest first. An announcement leaves the list when it expires. */
export function useAnnouncements(): UseQueryResult<Announcement[]> {
  const { api, eventId, path } = useEventServices();
  const now = useNow();
  return useQuery({
    queryKey: getEventKey(eventId, 'announcements'),
    queryFn: async () =>
      (await api.get('/events/{event_id}/announcements', { path })).items,
    select: announcements => listUnexpiredAnnouncements(announcements, now),
    meta: { isPersisted: true },
  });
}

export function useAnnouncementSync(): void {
  const { applyAddition, applyRemoval } = useAnnouncementCache();
  useSocketEvent('announcement.new', ({ announcement }) =>
    applyAddition(announcement),
  );
  useSocketEvent('announcement.withdrawn', applyRemoval);
}

export function useSendAnnouncement(): UseMutationResult<
  Announcement,
  Error,
  AnnouncementInput
> {
  const { api, path } = useEventServices();
  const { applyAddition } = useAnnouncementCache();
  return useMutation({
    mutationFn: body =>
      api.post('/events/{event_id}/announcements', { path, body }),
    onSuccess: applyAddition,
  });
}

export function useWithdrawAnnouncement(): UseMutationResult<
  undefined,
  Error,
  Announcement
> {
  const { api, path } = useEventServices();
  const { applyRemoval } = useAnnouncementCache();
  return useMutation({
    mutationFn: ({ id }) =>
      api.delete('/events/{event_id}/announcements/{announcement_id}', {
        path: { ...path, announcement_id: id },
      }),
    onSuccess: (_, announcement) => applyRemoval(announcement),
  });
}

export function useUnreadAnnouncementCount(): number {
  const membershipId = useMembership().id;
  const storageKey = useReadIdsKey();
  const { data: announcements = [] } = useAnnouncements();
  const { data: readIds } = useQuery({
    queryKey: [storageKey],
    queryFn: async () => (await readJson<string[]>(storageKey)) ?? [],
    networkMode: 'always',
  });
  return readIds
    ? countUnreadAnnouncements(announcements, readIds, membershipId)
    : 0;
}

/** The read state stays on the device. `announcements` is undefined while they load. */
export function useMarkAnnouncementsRead(
  announcements: Announcement[] | undefined,
): void {
  const { queryClient } = useEventServices();
  const storageKey = useReadIdsKey();
  useEffect(() => {
    if (announcements) {
      const readIds = announcements.map(({ id }) => id);
      void writeJson(storageKey, readIds).then(() =>
        queryClient.setQueryData([storageKey], readIds),
      );
    }
  }, [announcements, queryClient, storageKey]);
}

function useReadIdsKey(): string {
  const { eventId, session } = useEventServices();
  return buildUserKey(session.userId, `readAnnouncementIds/${eventId}`);
}

function useAnnouncementCache() {
  const { queryClient } = useEventServices();
  return {
    applyAddition: (announcement: Announcement) =>
      updateQueryData<Announcement[]>(
        queryClient,
        getEventKey(announcement.eventId, 'announcements'),
        announcements => addAnnouncement(announcements, announcement),
      ),
    applyRemoval: ({ eventId, id }: Pick<Announcement, 'eventId' | 'id'>) =>
      updateQueryData<Announcement[]>(
        queryClient,
        getEventKey(eventId, 'announcements'),
        announcements => removeAnnouncement(announcements, id),
      ),
  };
}
