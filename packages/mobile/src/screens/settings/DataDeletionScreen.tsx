// Explains data deletion, and requests or withdraws it.
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Route from 'lucide-react-native/icons/route';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { useActiveEvent } from '../../context/ActiveEventContext';
import type { ScreenProps } from '../../navigation/types';
import { formatDeletionTime } from './formatDeletionTime';
import { RequestDeletionButton } from './RequestDeletionButton';
import { WithdrawDeletionButton } from './WithdrawDeletionButton';

export function DataDeletionScreen({
  navigation,
}: ScreenProps<'DataDeletion'>): ReactNode {
  const { t } = useTranslation();
  const { user, memberships } = useActiveEvent().account;
  const isOrganizer = memberships.some(
    ({ active, role }) => active && role === 'organizer',
  );

  return (
    <Screen
      isScrollable
      header={
        <ScreenHeader
          title={t('settings.deletion.title')}
          onBack={() => navigation.goBack()}
        />
      }
      footer={
        user.deletionDueAt ? (
          <WithdrawDeletionButton />
        ) : (
          <RequestDeletionButton />
        )
      }
    >
      {user.deletionDueAt ? (
        <EmptyState
          isCompact
          icon={CalendarClock}
          tone="warning"
          title={t(
            'settings.deletion.dueTitle',
            formatDeletionTime(user.deletionDueAt),
          )}
          body={t('settings.deletion.dueBody')}
        />
      ) : (
        <EmptyState
          isCompact
          icon={Trash}
          tone="danger"
          title={t('settings.deletion.introTitle')}
          body={t('settings.deletion.introBody')}
        />
      )}
      {isOrganizer && (
        <Notice
          tone="warning"
          message={t('settings.deletion.organizerWarning')}
        />
      )}
      <RowGroup>
        <ListRow
          icon={UserRound}
          title={t('settings.deletion.account')}
          subtitle={t('settings.deletion.accountDetail')}
        />
        <ListRow
          icon={MessageSquare}
          title={t('settings.deletion.activity')}
          subtitle={t('settings.deletion.activityDetail')}
        />
        <ListRow
          icon={Route}
          title={t('settings.deletion.rides')}
          subtitle={t('settings.deletion.ridesDetail')}
        />
      </RowGroup>
    </Screen>
  );
}
