// Requests data deletion after a confirmation.
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { useRequestDeletion } from '../../hooks/useAccountSettings';
import { describeError } from '../../services/api/errorMessages';

export function RequestDeletionButton(): ReactNode {
  const { t } = useTranslation();
  const request = useRequestDeletion();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleCancel(): void {
    setIsConfirming(false);
    request.reset();
  }

  return (
    <>
      <Button
        variant="danger"
        label={t('settings.deletion.request')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        icon={Trash}
        title={t('settings.deletion.confirmTitle')}
        body={t('settings.deletion.confirmBody')}
        confirmLabel={t('settings.deletion.confirm')}
        isLoading={request.isPending}
        error={describeError(request.error)}
        onConfirm={() => request.mutate()}
        onCancel={handleCancel}
      />
    </>
  );
}
