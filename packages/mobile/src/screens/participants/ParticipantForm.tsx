// The roster entry, role and groups of a new or existing participant.
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormMultiSelectField } from '../../components/form/FormMultiSelectField';
import { FormSelectField } from '../../components/form/FormSelectField';
import { FormTextField } from '../../components/form/FormTextField';
import { useDiscardGuard } from '../../hooks/forms/useDiscardGuard';
import { useSaveParticipant } from '../../hooks/organizer/useParticipants';
import { getLanguage } from '../../i18n';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/languages';
import { describeError } from '../../services/api/errorMessages';
import {
  buildTextRules,
  inputLimits,
  showFieldViolations,
} from '../../services/api/formRules';
import type { Locale, ParticipantDetail, Role } from '../../services/api/types';
import { FormScreen } from '../common/FormScreen';
import { useGroupOptions, useRoleOptions } from './participantOptions';

const LIMITS = inputLimits.ParticipantInput;

interface ParticipantValues {
  name: string;
  email: string;
  phone: string;
  locale: Locale;
  role: Role;
  groupIds: string[];
}

interface ParticipantFormProps {
  /** Without it, the form invites a new participant. */
  participant?: ParticipantDetail;
  initialRole?: Role;
  onSaved: (participantId: string) => void;
}

export function ParticipantForm({
  participant,
  initialRole = 'rider',
  onSaved,
}: ParticipantFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: buildDefaultValues(participant, initialRole),
  });
  const { control } = form;
  const guard = useDiscardGuard(form.formState.isDirty);
  const saving = useSaveParticipant(participant?.id);
  const roleOptions = useRoleOptions();
  const groupOptions = useGroupOptions();
  const hasEmail = useWatch({ control, name: 'email' }).trim() !== '';
  const inviteLabel = t(`participants.form.${hasEmail ? 'send' : 'create'}`);
  const emailHint = t(
    `participants.form.${participant?.email ? 'emailChangeHint' : 'emailHint'}`,
  );

  function handleSave({ email, phone, ...values }: ParticipantValues): void {
    saving.mutate(
      { ...values, email: email.trim() || null, phone: phone.trim() || null },
      {
        onSuccess: ({ id }) => guard.leaveForm(() => onSaved(id)),
        onError: error =>
          showFieldViolations(form, error, {
            email: t('participants.form.emailInvalid'),
            phone: t('settings.profile.phoneInvalid'),
          }),
      },
    );
  }

  return (
    <FormScreen
      title={t(
        participant ? 'participants.form.editTitle' : 'participants.invite',
      )}
      guard={guard}
      submitLabel={participant ? undefined : inviteLabel}
      isSubmitting={saving.isPending}
      error={describeError(saving.error)}
      onSubmit={form.handleSubmit(handleSave)}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('participants.fields.name')}
        autoCapitalize="words"
        autoCorrect={false}
        {...buildTextRules(LIMITS.name)}
      />
      <FormSelectField
        control={control}
        name="role"
        label={t('participants.fields.role')}
        options={roleOptions}
      />
      {groupOptions.length > 0 && (
        <FormMultiSelectField
          control={control}
          name="groupIds"
          label={t('participants.fields.groups')}
          placeholder={t('participants.noGroups')}
          options={groupOptions}
        />
      )}
      <FormTextField
        control={control}
        name="email"
        label={t('participants.fields.email')}
        placeholder={t('participants.form.optional')}
        hint={!participant || participant.invitation ? emailHint : undefined}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...buildTextRules(LIMITS.email)}
      />
      {!participant?.user && (
        <FormSelectField
          control={control}
          name="locale"
          label={t('participants.fields.locale')}
          options={LANGUAGES.map(language => ({
            value: language,
            label: LANGUAGE_NAMES[language],
          }))}
        />
      )}
      <FormTextField
        control={control}
        name="phone"
        label={t('participants.fields.phone')}
        placeholder={t('participants.form.optional')}
        inputMode="tel"
        {...buildTextRules(LIMITS.phone)}
      />
    </FormScreen>
  );
}

function buildDefaultValues(
  participant: ParticipantDetail | undefined,
  initialRole: Role,
): ParticipantValues {
  if (!participant) {
    return {
      name: '',
      email: '',
      phone: '',
      locale: getLanguage(),
      role: initialRole,
      groupIds: [],
    };
  }
  return {
    name: participant.name ?? '',
    email: participant.email ?? '',
    phone: participant.phone ?? '',
    locale: participant.locale,
    role: participant.role,
    groupIds: participant.groups.map(group => group.id),
  };
}
