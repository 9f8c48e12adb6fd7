// A group's members.
import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { NoSearchResults } from '../../components/feedback/NoSearchResults';
import { SearchField } from '../../components/inputs/SearchField';
import { useGroupName } from '../../hooks/event/useGroups';
import { useParticipants } from '../../hooks/organizer/useParticipants';
import type { ScreenProps } from '../../navigation/types';
import { ListScreen } from '../common/ListScreen';
import { GroupMemberRow } from './GroupMemberRow';

export function GroupScreen({
  navigation,
  route,
}: ScreenProps<'Group'>): ReactNode {
  const { t } = useTranslation();
  const { groupId } = route.params;
  const name = useGroupName(groupId);
  const [search, setSearch] = useState('');
  const members = useParticipants(search, { groupId });
  const isEmptyGroup = useParticipants('', { groupId }).data?.length === 0;
  const addAction = {
    icon: UserPlus,
    label: t('participants.groups.addMembers'),
    onPress: () => navigation.navigate('GroupMemberPicker', { groupId }),
  };

  return (
    <ListScreen
      title={name}
      headerTrailing={
        <IconButton
          icon={Pencil}
          label={t('participants.groups.edit')}
          onPress={() => navigation.navigate('GroupForm', { groupId })}
        />
      }
      query={members}
      getKey={member => member.id}
      getSectionTitle={() =>
        t('participants.groups.memberCount', { count: members.totalCount })
      }
      renderRow={member => (
        <GroupMemberRow
          key={member.id}
          groupId={groupId}
          participant={member}
        />
      )}
      emptyState={
        isEmptyGroup ? (
          <EmptyState
            icon={Users}
            title={t('participants.groups.noMembersTitle')}
            body={t('participants.groups.noMembersBody')}
            action={addAction}
          />
        ) : (
          <NoSearchResults />
        )
      }
      footer={<Button {...addAction} />}
      onEndReached={members.loadNextPage}
    >
      {!isEmptyGroup && (
        <SearchField
          value={search}
          placeholder={t('participants.search')}
          onChangeText={setSearch}
        />
      )}
    </ListScreen>
  );
}
