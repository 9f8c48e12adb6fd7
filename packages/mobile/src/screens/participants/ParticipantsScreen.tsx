// The event's participants, with search and filters.
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { SearchField } from '../../components/inputs/SearchField';
import { RolePill } from '../../components/organizer/RolePill';
import {
  useParticipants,
  type ParticipantFilters,
} from '../../hooks/organizer/useParticipants';
import type { ScreenProps } from '../../navigation/types';
import { ImportButton, useImportAction } from '../imports/ImportButton';
import { ListScreen } from '../common/ListScreen';
import { ParticipantFilterBar } from './ParticipantFilterBar';
import { ParticipantRow } from './ParticipantRow';
import { UnsentInvitationsNotice } from './UnsentInvitationsNotice';

export function ParticipantsScreen({
  navigation,
}: ScreenProps<'Participants'>): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState<ParticipantFilters>({});
  const participants = useParticipants(search, filters);
  const importAction = useImportAction('participants');
  const isOrganizerAlone = useParticipants('').totalCount === 1;

  function handleReset(): void {
    setSearch('');
    setFilters({});
  }

  return (
    <ListScreen
      title={t('participants.title')}
      headerTrailing={<ImportButton kind="participants" />}
      query={participants}
      getKey={participant => participant.id}
      getSectionTitle={() =>
        t('participants.count', { count: participants.totalCount })
      }
      renderRow={participant => (
        <ParticipantRow
          participant={participant}
          trailing={<RolePill role={participant.role} />}
          onPress={() =>
            navigation.navigate('Participant', {
              participantId: participant.id,
            })
          }
        />
      )}
      emptyState={
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t('common.noResults')}
          body={t('participants.noResults')}
          action={{
            label: t('participants.showEveryone'),
            variant: 'tinted',
            onPress: handleReset,
          }}
        />
      }
      footer={
        <>
          {isOrganizerAlone && (
            <Notice
              tone="info"
              title={t('participants.emptyTitle')}
              message={t('participants.emptyBody')}
            />
          )}
          {isOrganizerAlone && <Button {...importAction} />}
          <Button
            icon={UserPlus}
            label={t('participants.invite')}
            onPress={() => navigation.navigate('InviteParticipant')}
          />
        </>
      }
      onEndReached={participants.loadNextPage}
    >
      <SearchField
        value={search}
        placeholder={t('participants.search')}
        onChangeText={setSearch}
      />
      <ParticipantFilterBar filters={filters} onChange={setFilters} />
      {search === '' && <UnsentInvitationsNotice />}
    </ListScreen>
  );
}
