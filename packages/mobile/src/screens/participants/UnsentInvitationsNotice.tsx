// Counts the invitations that have not been mailed, and sends them after a confirmation.
import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useShowBanner } from '../../context/BannerContext';
import { useConfirmedMutation } from '../../hooks/forms/useConfirmedMutation';
import {
  useSendUnsentInvitations,
  useUnsentInvitationCount,
} from '../../hooks/organizer/useParticipants';

export function UnsentInvitationsNotice(): ReactNode {
  const { t } = useTranslation();
  const showBanner = useShowBanner();
  const count = useUnsentInvitationCount();
  // The sheet keeps its number while it closes, when `count` is already 0.
  const [sheetCount, setSheetCount] = useState(count);
  if (count > 0 && count !== sheetCount) {
    setSheetCount(count);
  }
  const sending = useSendUnsentInvitations();
  const { askForConfirmation, sheetProps } = useConfirmedMutation(sending, () =>
    showBanner({
      icon: Send,
      tone: 'success',
      title: t('participants.unsent.sent'),
    }),
  );

  return (
    <>
      {count > 0 && (
        <Notice
          icon={Mail}
          message={t('participants.unsent.count', { count })}
          action={{
            label: t('participants.unsent.send'),
            onPress: askForConfirmation,
          }}
        />
      )}
      <ConfirmSheet
        {...sheetProps}
        icon={Send}
        tone="primary"
        title={t('participants.unsent.confirmTitle', { count: sheetCount })}
        body={t('participants.unsent.confirmBody')}
        confirmLabel={t('participants.unsent.confirm')}
      />
    </>
  );
}
