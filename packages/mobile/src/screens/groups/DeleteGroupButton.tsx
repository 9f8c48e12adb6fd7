// Deletes a group after a confirmation.
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteGroup, useGroupName } from '../../hooks/event/useGroups';
import { DeleteButton } from '../common/DeleteButton';

interface DeleteGroupButtonProps {
  groupId: string;
  onDeleted: () => void;
}

export function DeleteGroupButton({
  groupId,
  onDeleted,
}: DeleteGroupButtonProps): ReactNode {
  const { t } = useTranslation();
  const deletion = useDeleteGroup(groupId);
  // The confirmation is still open when the group leaves the list.
  const [name] = useState(useGroupName(groupId));
  return (
    <DeleteButton
      label={t('participants.groups.delete')}
      recordName={name}
      consequence={t('participants.groups.deleteBody')}
      deletion={deletion}
      onDeleted={onDeleted}
    />
  );
}
