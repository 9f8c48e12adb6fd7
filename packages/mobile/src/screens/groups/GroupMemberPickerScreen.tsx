// Searches all participants; each tap adds one to the group or removes them at once.
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { NoSearchResults } from '../../components/feedback/NoSearchResults';
import { SearchField } from '../../components/inputs/SearchField';
import { useParticipants } from '../../hooks/organizer/useParticipants';
import type { ScreenProps } from '../../navigation/types';
import { ListScreen } from '../common/ListScreen';
import { GroupMemberRow } from './GroupMemberRow';

export function GroupMemberPickerScreen({
  navigation,
  route,
}: ScreenProps<'GroupMemberPicker'>): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const participants = useParticipants(search);

  return (
    <ListScreen
      title={t('participants.groups.addMembers')}
      query={participants}
      getKey={participant => participant.id}
      renderRow={participant => (
        <GroupMemberRow
          key={participant.id}
          hasCheckMark
          groupId={route.params.groupId}
          participant={participant}
        />
      )}
      emptyState={<NoSearchResults />}
      footer={
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      }
      onEndReached={participants.loadNextPage}
    >
      <SearchField
        value={search}
        placeholder={t('participants.search')}
        onChangeText={setSearch}
      />
    </ListScreen>
  );
}
