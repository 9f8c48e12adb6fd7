// Revokes a personal code after a confirmation.
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useConfirmedMutation } from '../../hooks/forms/useConfirmedMutation';
import { useParticipantAction } from '../../hooks/organizer/useParticipants';

interface RevokeCodeButtonProps {
  participantId: string;
  code: string;
}

export function RevokeCodeButton({
  participantId,
  code,
}: RevokeCodeButtonProps): ReactNode {
  const { t } = useTranslation();
  const revocation = useParticipantAction(participantId, 'revoke-invitation');
  const { askForConfirmation, sheetProps } = useConfirmedMutation(revocation);
  const label = t('participants.invitation.revoke');

  return (
    <>
      <Button
        variant="neutral"
        size="small"
        label={label}
        onPress={askForConfirmation}
      />
      <ConfirmSheet
        {...sheetProps}
        isDestructive
        icon={Ban}
        title={t('participants.invitation.revokeTitle', { code })}
        body={t('participants.invitation.revokeBody')}
        confirmLabel={label}
      />
    </>
  );
}
