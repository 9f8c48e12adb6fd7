// Requests data deletion after a confirmation.
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { useRequestDeletion } from '../../hooks/useAccountSettings';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';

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
