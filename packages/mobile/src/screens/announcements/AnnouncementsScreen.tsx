// The current announcements. Dispatchers also write and withdraw them here.
import Bell from 'lucide-react-native/icons/bell';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useMembership } from '../../context/ActiveEventContext';
import { getEventDate } from '../../helpers/eventTime';
import { isDispatchRole } from '../../helpers/roles';
import {
  useAnnouncements,
  useMarkAnnouncementsRead,
  useWithdrawAnnouncement,
} from '../../hooks/messages/useAnnouncements';
import { useEventClock } from '../../hooks/useEventClock';
import { formatDayHeading } from '../../i18n/formats';
import type { ScreenProps } from '../../navigation/types';
import { describeError } from '../../services/api/errorMessages';
import type { Announcement } from '../../services/api/types';
import { ListScreen } from '../common/ListScreen';
import { AnnouncementRow } from './AnnouncementRow';

export function AnnouncementsScreen({
  navigation,
}: ScreenProps<'Announcements'>): ReactNode {
  const { t } = useTranslation();
  const { timezone, today } = useEventClock();
  const isDispatcher = isDispatchRole(useMembership().role);
  const query = useAnnouncements();
  const withdrawal = useWithdrawAnnouncement();
  const [selected, setSelected] = useState<Announcement | null>(null);
  useMarkAnnouncementsRead(query.data);

  const composeAction = {
    label: t('announcements.compose'),
    icon: Plus,
    onPress: () => navigation.navigate('ComposeAnnouncement'),
  };

  function closeConfirmation(): void {
    setSelected(null);
    withdrawal.reset();
  }

  function handleWithdraw(): void {
    if (selected) {
      withdrawal.mutate(selected, { onSuccess: closeConfirmation });
    }
  }

  return (
    <ListScreen
      title={t('announcements.title')}
      query={query}
      getKey={({ id }) => id}
      getSectionTitle={({ createdAt }) =>
        formatDayHeading(getEventDate(createdAt, timezone), today)
      }
      renderRow={announcement => (
        <AnnouncementRow
          announcement={announcement}
          onWithdraw={isDispatcher ? setSelected : undefined}
        />
      )}
      emptyState={
        isDispatcher ? (
          <EmptyState
            icon={Megaphone}
            title={t('announcements.emptyTitle')}
            body={t('announcements.emptyBodyForDispatcher')}
            action={composeAction}
          />
        ) : (
          <EmptyState
            icon={Bell}
            title={t('announcements.emptyTitle')}
            body={t('announcements.emptyBody')}
          />
        )
      }
      footer={isDispatcher && <Button {...composeAction} />}
    >
      <ConfirmSheet
        isVisible={selected !== null}
        isDestructive
        icon={MegaphoneOff}
        title={t('announcements.withdrawTitle')}
        body={t('announcements.withdrawBody')}
        confirmLabel={t('announcements.confirmWithdrawal')}
        isLoading={withdrawal.isPending}
        error={describeError(withdrawal.error)}
        onConfirm={handleWithdraw}
        onCancel={closeConfirmation}
      >
        {selected && (
          <Notice
            tone="neutral"
            icon={Megaphone}
            message={selected.body}
            numberOfLines={3}
          />
        )}
      </ConfirmSheet>
    </ListScreen>
  );
}
