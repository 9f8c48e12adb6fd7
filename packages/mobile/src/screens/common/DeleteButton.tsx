// Deletes a record after a confirmation that names it, and shows a refusal in that confirmation.
import type { UseMutationResult } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useConfirmedMutation } from '../../hooks/forms/useConfirmedMutation';

interface DeleteButtonProps {
  label: string;
  recordName: string;
  /** Says what the deletion affects. */
  consequence: string;
  deletion: UseMutationResult<unknown, Error, void>;
  onDeleted: () => void;
}

export function DeleteButton({
  label,
  recordName,
  consequence,
  deletion,
  onDeleted,
}: DeleteButtonProps): ReactNode {
  const { t } = useTranslation();
  const { askForConfirmation, sheetProps } = useConfirmedMutation(
    deletion,
    onDeleted,
  );

  return (
    <>
      <Button
        variant="danger"
        icon={Trash}
        label={label}
        onPress={askForConfirmation}
      />
      <ConfirmSheet
        {...sheetProps}
        isDestructive
        icon={Trash}
        title={t('forms.deleteTitle', { name: recordName })}
        body={consequence}
        confirmLabel={t('forms.delete')}
      />
    </>
  );
}
