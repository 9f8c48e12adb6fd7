// The event's groups.
import Plus from 'lucide-react-native/icons/plus';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListRow } from '../../components/lists/ListRow';
import { useGroups } from '../../hooks/event/useGroups';
import type { ScreenProps } from '../../navigation/types';
import { SearchableListScreen } from '../organizer/SearchableListScreen';

export function GroupsScreen({ navigation }: ScreenProps<'Groups'>): ReactNode {
  const { t } = useTranslation();
  const groups = useGroups();
  const addAction = {
    icon: Plus,
    label: t('participants.groups.add'),
    onPress: () => navigation.navigate('GroupForm'),
  };

  return (
    <SearchableListScreen
      title={t('participants.groups.title')}
      query={groups}
      getKey={group => group.id}
      getSearchText={group => group.name}
      renderRow={group => (
        <ListRow
          icon={Shield}
          title={group.name}
          subtitle={t('participants.groups.memberCount', {
            count: group.memberCount,
          })}
          onPress={() => navigation.navigate('Group', { groupId: group.id })}
        />
      )}
      emptyState={
        <EmptyState
          icon={Shield}
          title={t('participants.groups.emptyTitle')}
          body={t('participants.groups.emptyBody')}
          action={addAction}
        />
      }
      footer={<Button {...addAction} />}
    />
  );
}
