// Creates, renames or deletes a group.
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/form/FormTextField';
import { useGroupName, useSaveGroup } from '../../hooks/event/useGroups';
import { useDiscardGuard } from '../../hooks/forms/useDiscardGuard';
import type { ScreenProps } from '../../navigation/types';
import { describeError } from '../../services/api/errorMessages';
import { hasErrorCode } from '../../services/api/errors';
import { buildTextRules, inputLimits } from '../../services/api/formRules';
import type { GroupInput } from '../../services/api/types';
import { FormScreen } from '../common/FormScreen';
import { DeleteGroupButton } from './DeleteGroupButton';

export function GroupFormScreen({
  navigation,
  route,
}: ScreenProps<'GroupForm'>): ReactNode {
  const { t } = useTranslation();
  const groupId = route.params?.groupId;
  const name = useGroupName(groupId);
  const form = useForm<GroupInput>({ defaultValues: { name } });
  const guard = useDiscardGuard(form.formState.isDirty);
  const saving = useSaveGroup(groupId);
  const isNameTaken = hasErrorCode(saving.error, 'group_name_taken');

  function handleSave(values: GroupInput): void {
    saving.mutate(values, {
      // For a new group, popTo replaces the form with the group's screen.
      onSuccess: ({ id }) =>
        guard.leaveForm(() => navigation.popTo('Group', { groupId: id })),
      onError: error => {
        if (hasErrorCode(error, 'group_name_taken')) {
          form.setError('name', { message: describeError(error) });
        }
      },
    });
  }

  return (
    <FormScreen
      title={t(`participants.groups.${groupId ? 'edit' : 'add'}`)}
      guard={guard}
      isSubmitting={saving.isPending}
      error={isNameTaken ? null : describeError(saving.error)}
      onSubmit={form.handleSubmit(handleSave)}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('participants.groups.name')}
        autoFocus={!groupId}
        {...buildTextRules(inputLimits.GroupInput.name)}
      />
      {groupId !== undefined && (
        <DeleteGroupButton
          groupId={groupId}
          onDeleted={() => guard.leaveForm(() => navigation.popTo('Groups'))}
        />
      )}
    </FormScreen>
  );
}
