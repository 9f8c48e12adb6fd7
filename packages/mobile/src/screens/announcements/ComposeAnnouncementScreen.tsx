// Writes an announcement, and chooses its audience and how long it shows.
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormTextField } from '../../components/form/FormTextField';
import { Chip } from '../../components/inputs/Chip';
import { SectionHeading } from '../../components/lists/SectionHeading';
import { useShowBanner } from '../../context/BannerContext';
import { useClientAction } from '../../hooks/forms/useClientAction';
import { useDiscardGuard } from '../../hooks/forms/useDiscardGuard';
import { useSendAnnouncement } from '../../hooks/messages/useAnnouncements';
import { describeError } from '../../services/api/errorMessages';
import { buildTextRules, inputLimits } from '../../services/api/formRules';
import { createStyles } from '../../theme/createStyles';
import { FormScreen } from '../common/FormScreen';
import { AudienceField, type Audience } from './AudienceField';

interface AnnouncementFormValues {
  body: string;
  audience: Audience;
  durationHours: number;
}

const HOURS_PER_DAY = 24;
const DURATIONS_IN_HOURS = [1, 4, 12, 24, 72, 168];
const DEFAULT_VALUES: AnnouncementFormValues = {
  body: '',
  audience: { role: null, groupId: null },
  durationHours: 4,
};

export function ComposeAnnouncementScreen(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const showBanner = useShowBanner();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: DEFAULT_VALUES,
  });
  const guard = useDiscardGuard(formState.isDirty);
  const submission = useSendAnnouncement();
  const getClientAction = useClientAction();

  function sendAnnouncement({
    audience,
    ...values
  }: AnnouncementFormValues): void {
    const input = { ...values, ...audience };
    const { clientId } = getClientAction(input);
    submission.mutate({ ...input, clientId }, { onSuccess: handleSent });
  }

  function handleSent(): void {
    showBanner({
      tone: 'success',
      icon: Megaphone,
      title: t('announcements.sent'),
    });
    guard.leaveForm();
  }

  function formatDurationHours(hours: number): string {
    return hours < HOURS_PER_DAY
      ? t('time.hours', { hours })
      : t('announcements.dayCount', { count: hours / HOURS_PER_DAY });
  }

  return (
    <FormScreen
      title={t('announcements.compose')}
      guard={guard}
      submitLabel={t('announcements.send')}
      isSubmitting={submission.isPending}
      error={describeError(submission.error)}
      onSubmit={handleSubmit(sendAnnouncement)}
    >
      <FormTextField
        control={control}
        name="body"
        label={t('announcements.body')}
        hint={t('announcements.bodyHint')}
        multiline
        hasCounter
        {...buildTextRules(inputLimits.AnnouncementInput.body)}
      />
      <Controller
        control={control}
        name="audience"
        render={({ field }) => (
          <AudienceField value={field.value} onChange={field.onChange} />
        )}
      />
      <SectionHeading title={t('announcements.duration')} />
      <Controller
        control={control}
        name="durationHours"
        render={({ field }) => (
          <View style={styles.durations}>
            {DURATIONS_IN_HOURS.map(hours => (
              <Chip
                key={hours}
                label={formatDurationHours(hours)}
                isSelected={hours === field.value}
                onPress={() => field.onChange(hours)}
              />
            ))}
          </View>
        )}
      />
    </FormScreen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  durations: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
