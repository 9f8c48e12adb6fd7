// Deactivates or reactivates a participant, and erases one who has not joined.
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useConfirmedMutation } from '../../hooks/forms/useConfirmedMutation';
import {
  useEraseParticipant,
  useParticipantAction,
} from '../../hooks/organizer/useParticipants';
import { formatName } from '../../i18n/formats';
import type { ParticipantDetail } from '../../services/api/types';
import { DeleteButton } from '../common/DeleteButton';
import { ErrorNotice } from '../common/ErrorNotice';

interface AccessActionsProps {
  participant: ParticipantDetail;
  onErased: () => void;
}

export function AccessActions({
  participant: { id, active, name, role, user },
  onErased,
}: AccessActionsProps): ReactNode {
  const { t } = useTranslation();
  const deactivation = useParticipantAction(id, 'deactivate');
  const reactivation = useParticipantAction(id, 'reactivate');
  const erasure = useEraseParticipant(id);
  const { askForConfirmation, sheetProps } = useConfirmedMutation(deactivation);

  return (
    <>
      <ErrorNotice error={reactivation.error} />
      {active ? (
        <Button
          variant="neutral"
          icon={UserX}
          label={t('participants.access.deactivate')}
          onPress={askForConfirmation}
        />
      ) : (
        <Button
          icon={UserCheck}
          label={t('participants.access.reactivate')}
          isLoading={reactivation.isPending}
          onPress={() => reactivation.mutate()}
        />
      )}
      {user === null && (
        <DeleteButton
          label={t('participants.access.erase')}
          recordName={formatName(name)}
          consequence={t('participants.access.eraseBody')}
          deletion={erasure}
          onDeleted={onErased}
        />
      )}
      <ConfirmSheet
        {...sheetProps}
        isDestructive
        icon={UserX}
        title={t('participants.access.deactivateTitle', {
          name: formatName(name),
        })}
        body={t(`participants.access.consequences.${role}`)}
        confirmLabel={t('participants.access.deactivate')}
      />
    </>
  );
}
