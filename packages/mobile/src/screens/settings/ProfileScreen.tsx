// Edits the name, phone number and photo that others see on the user's rides.
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/common/Avatar';
import { FormTextField } from '../../components/form/FormTextField';
import { useActiveEvent } from '../../context/ActiveEventContext';
import { useUpdateProfile } from '../../hooks/account/useAccountSettings';
import { useProfilePhoto } from '../../hooks/account/usePhotos';
import { useDiscardGuard } from '../../hooks/forms/useDiscardGuard';
import { formatName } from '../../i18n/formats';
import { describeError } from '../../services/api/errorMessages';
import {
  buildTextRules,
  inputLimits,
  showFieldViolations,
} from '../../services/api/formRules';
import { FormScreen } from '../common/FormScreen';
import { PHOTO_PREVIEW_SIZE, PhotoField } from '../common/PhotoField';

interface ProfileValues {
  displayName: string;
  phone: string;
}

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useActiveEvent().account;
  const form = useForm<ProfileValues>({
    defaultValues: {
      displayName: user.displayName ?? '',
      phone: user.phone ?? '',
    },
  });
  const photo = useProfilePhoto(user.photoId);
  const guard = useDiscardGuard(form.formState.isDirty || photo.isDirty);
  const update = useUpdateProfile();

  async function savePhotoAndLeave(): Promise<void> {
    if (await photo.savePhoto()) {
      guard.leaveForm();
    }
  }

  function saveProfile({ displayName, phone }: ProfileValues): void {
    update.mutate(
      { displayName, phone: phone.trim() || null },
      {
        onSuccess: () => void savePhotoAndLeave(),
        onError: error =>
          showFieldViolations(form, error, {
            phone: t('settings.profile.phoneInvalid'),
          }),
      },
    );
  }

  return (
    <FormScreen
      title={t('settings.profile.title')}
      guard={guard}
      isSubmitting={update.isPending || photo.isSaving}
      error={describeError(update.error)}
      onSubmit={form.handleSubmit(saveProfile)}
    >
      <PhotoField
        label={t('settings.profile.photo')}
        hint={t('settings.profile.photoHint')}
        photo={photo}
        preview={
          <Avatar
            name={formatName(user.displayName)}
            source={photo.source}
            size={PHOTO_PREVIEW_SIZE}
            tone="primary"
          />
        }
      />
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('settings.profile.name')}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('phone')}
        {...buildTextRules(inputLimits.ProfileInput.displayName)}
      />
      <FormTextField
        control={form.control}
        name="phone"
        label={t('settings.profile.phone')}
        hint={t('settings.profile.phoneHint')}
        autoComplete="tel"
        inputMode="tel"
        {...buildTextRules(inputLimits.ProfileInput.phone)}
      />
    </FormScreen>
  );
}
