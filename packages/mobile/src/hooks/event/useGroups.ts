// The event's groups, and changes to them and their members.
import {
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getEventKey } from '../../services/api/queryKeys';
import type { Group, GroupInput } from '../../services/api/types';
import { useSetupMutation } from '../organizer/useSetupMutation';
import { useEventServices } from '../useEventServices';

const GROUPS_PATH = '/events/{event_id}/groups';
const GROUP_PATH = `${GROUPS_PATH}/{group_id}` as const;
const MEMBER_PATH = `${GROUP_PATH}/members/{membership_id}` as const;

export function useGroups(): UseQueryResult<Group[]> {
  const { api, eventId, path } = useEventServices();
  return useQuery({
    queryKey: getEventKey(eventId, 'groups'),
    queryFn: async () => (await api.get(GROUPS_PATH, { path })).items,
  });
}

export function useGroupName(groupId?: string): string {
  return useGroups().data?.find(({ id }) => id === groupId)?.name ?? '';
}

/** Without `groupId` it creates a group. */
export function useSaveGroup(
  groupId?: string,
): UseMutationResult<Group, Error, GroupInput> {
  const { api, path } = useEventServices();
  return useSetupMutation('groups', (body: GroupInput) =>
    groupId
      ? api.put(GROUP_PATH, { path: { ...path, group_id: groupId }, body })
      : api.post(GROUPS_PATH, { path, body }),
  );
}

export function useDeleteGroup(
  groupId: string,
): UseMutationResult<unknown, Error, void> {
  const { api, path } = useEventServices();
  return useSetupMutation('groups', () =>
    api.delete(GROUP_PATH, { path: { ...path, group_id: groupId } }),
  );
}

/** The mutation takes whether the participant is to be a member. */
export function useSetGroupMember(
  groupId: string,
  participantId: string,
): UseMutationResult<unknown, Error, boolean> {
  const { api, path } = useEventServices();
  const options = {
    path: { ...path, group_id: groupId, membership_id: participantId },
  };
  return useSetupMutation('groups', (isMember: boolean) =>
    isMember ? api.put(MEMBER_PATH, options) : api.delete(MEMBER_PATH, options),
  );
}
