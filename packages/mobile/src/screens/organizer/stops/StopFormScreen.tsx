// Adds, changes or deletes a stop.
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSelectField } from '../../../components/form/FormSelectField';
import { FormTextField } from '../../../components/form/FormTextField';
import { SectionHeading } from '../../../components/lists/SectionHeading';
import { STOP_ICONS } from '../../../components/ride/stopIcons';
import { useStopPhoto } from '../../../hooks/account/usePhotos';
import {
  useDeleteStop,
  useSaveStop,
  useStops,
} from '../../../hooks/event/useStops';
import { useDiscardGuard } from '../../../hooks/forms/useDiscardGuard';
import type { ScreenProps } from '../../../navigation/types';
import { describeError } from '../../../services/api/errorMessages';
import { hasErrorCode } from '../../../services/api/errors';
import {
  buildTextRules,
  inputLimits,
  showFieldViolations,
} from '../../../services/api/formRules';
import type { Stop, StopKind } from '../../../services/api/types';
import { DeleteButton } from '../../common/DeleteButton';
import { FormScreen } from '../../common/FormScreen';
import { PhotoField } from '../../common/PhotoField';
import {
  buildStopFormValues,
  parseLocation,
  type StopFormValues,
} from './stopFormValues';
import { StopLocationFields } from './StopLocationFields';

const STOP_KINDS: StopKind[] = ['hotel', 'venue', 'airport', 'other'];

export function StopFormScreen({ route }: ScreenProps<'StopForm'>): ReactNode {
  const { t } = useTranslation();
  const stops = useStops().data;
  const [stop, setStop] = useState(
    stops?.find(({ id }) => id === route.params?.stopId),
  );
  const form = useForm({ defaultValues: buildStopFormValues(stop) });
  const photo = useStopPhoto(stop?.photoId ?? null);
  const guard = useDiscardGuard(form.formState.isDirty || photo.isDirty);
  const saveStop = useSaveStop(stop?.id);

  async function handleSaved(savedStop: Stop): Promise<void> {
    if (await photo.savePhoto(savedStop.id)) {
      guard.leaveForm();
    } else {
      // The next Save must change this stop instead of adding it again.
      setStop(savedStop);
    }
  }

  function handleError(error: Error): void {
    showFieldViolations(form, error);
    if (hasErrorCode(error, 'stop_name_taken')) {
      form.setError(
        'name',
        { message: describeError(error) },
        { shouldFocus: true },
      );
    }
  }

  function handleSubmit({ lat, lng, ...values }: StopFormValues): void {
    const location = parseLocation(lat, lng);
    if (location) {
      saveStop.mutate(
        { ...values, ...location },
        { onSuccess: saved => void handleSaved(saved), onError: handleError },
      );
    }
  }

  return (
    <FormScreen
      title={t(stop ? 'organizer.stops.edit' : 'organizer.stops.new')}
      guard={guard}
      isSubmitting={saveStop.isPending || photo.isSaving}
      error={
        hasErrorCode(saveStop.error, 'stop_name_taken')
          ? null
          : describeError(saveStop.error ?? photo.error)
      }
      onSubmit={form.handleSubmit(handleSubmit)}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('organizer.stops.name')}
        autoCapitalize="words"
        {...buildTextRules(inputLimits.StopInput.name)}
      />
      <FormSelectField
        control={form.control}
        name="kind"
        label={t('organizer.stops.kind')}
        options={STOP_KINDS.map(kind => ({
          value: kind,
          label: t(`ride.stopKinds.${kind}`),
          icon: STOP_ICONS[kind],
        }))}
      />
      <SectionHeading title={t('organizer.stops.location')} />
      <StopLocationFields form={form} stopId={stop?.id ?? saveStop.data?.id} />
      <SectionHeading title={t('photos.meetingPoint')} />
      <FormTextField
        control={form.control}
        name="meetingNote"
        label={t('organizer.stops.meetingNote')}
        placeholder={t('organizer.stops.meetingNoteExample')}
        multiline
        hasCounter
        {...buildTextRules(inputLimits.StopInput.meetingNote)}
      />
      <PhotoField
        label={t('organizer.stops.photo')}
        hint={t('organizer.stops.photoHint')}
        photo={photo}
      />
      {stop && <DeleteStopButton stop={stop} onDeleted={guard.leaveForm} />}
    </FormScreen>
  );
}

function DeleteStopButton({
  stop,
  onDeleted,
}: {
  stop: Stop;
  onDeleted: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <DeleteButton
      label={t('organizer.stops.delete')}
      recordName={stop.name}
      consequence={t('organizer.stops.deleteBody')}
      deletion={useDeleteStop(stop.id)}
      onDeleted={onDeleted}
    />
  );
}
