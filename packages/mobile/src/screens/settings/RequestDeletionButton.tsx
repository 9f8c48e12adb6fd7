// Requests data deletion after a confirmation.
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useRequestDeletion } from '../../hooks/account/useAccountSettings';
import { useConfirmedMutation } from '../../hooks/forms/useConfirmedMutation';

export function RequestDeletionButton(): ReactNode {
  const { t } = useTranslation();
  const { askForConfirmation, sheetProps } =
    useConfirmedMutation(useRequestDeletion());

  return (
    <>
      <Button
        variant="danger"
        label={t('settings.deletion.request')}
        onPress={askForConfirmation}
      />
      <ConfirmSheet
        {...sheetProps}
        isDestructive
        icon={Trash}
        title={t('settings.deletion.confirmTitle')}
        body={t('settings.deletion.confirmBody')}
        confirmLabel={t('settings.deletion.confirm')}
      />
    </>
  );
}
