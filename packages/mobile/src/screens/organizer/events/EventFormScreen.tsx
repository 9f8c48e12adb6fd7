// Creates an event and opens it, or changes or deletes one.
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateTimeField } from '../../../components/form/FormDateTimeField';
import { FormSelectField } from '../../../components/form/FormSelectField';
import { FormStepperField } from '../../../components/form/FormStepperField';
import { FormTextField } from '../../../components/form/FormTextField';
import type { Option } from '../../../components/sheets/OptionSheet';
import {
  useActiveEvent,
  useMembership,
} from '../../../context/ActiveEventContext';
import { getTimezoneCity } from '../../../helpers/eventTime';
import { useDiscardGuard } from '../../../hooks/forms/useDiscardGuard';
import {
  useDeleteEvent,
  useOrganizedEvents,
  useSaveEvent,
} from '../../../hooks/organizer/useEvents';
import { useTimezones } from '../../../hooks/organizer/useTimezones';
import { useEventClock } from '../../../hooks/useEventClock';
import type { ScreenProps } from '../../../navigation/types';
import { describeError } from '../../../services/api/errorMessages';
import {
  buildTextRules,
  inputLimits,
  showFieldViolations,
} from '../../../services/api/formRules';
import type { Event, Timezone } from '../../../services/api/types';
import { DeleteButton } from '../../common/DeleteButton';
import { FormScreen } from '../../common/FormScreen';
import { FieldOptions } from '../FieldOptions';
import { EventCodeCard } from './EventCodeCard';

export function EventFormScreen({
  route,
}: ScreenProps<'EventForm'>): ReactNode {
  const { t } = useTranslation();
  const { selectEvent } = useActiveEvent();
  const { today } = useEventClock();
  const openedEvent = useMembership().event;
  const timezones = useTimezones();
  const events = useOrganizedEvents();
  const [event] = useState(
    events.find(({ id }) => id === route.params?.eventId),
  );
  const { timezone, maxPassengersPerRequest } = event ?? openedEvent;
  const form = useForm({
    defaultValues: {
      name: event?.name ?? '',
      startDate: event?.startDate ?? today,
      endDate: event?.endDate ?? today,
      timezone,
      maxPassengersPerRequest,
    },
  });
  const startDate = useWatch({ control: form.control, name: 'startDate' });
  const guard = useDiscardGuard(form.formState.isDirty);
  const saveEvent = useSaveEvent(event?.id);

  function keepDatesInOrder(): void {
    const values = form.getValues();
    if (values.endDate < values.startDate) {
      form.setValue('endDate', values.startDate);
    }
  }

  const handleSubmit = form.handleSubmit(values =>
    saveEvent.mutate(values, {
      onSuccess: ({ id }) =>
        guard.leaveForm(event ? undefined : () => selectEvent(id)),
      onError: error => showFieldViolations(form, error),
    }),
  );

  return (
    <FormScreen
      title={t(event ? 'organizer.events.edit' : 'organizer.events.new')}
      guard={guard}
      submitLabel={event ? undefined : t('organizer.events.create')}
      isSubmitting={saveEvent.isPending}
      error={describeError(saveEvent.error)}
      onSubmit={handleSubmit}
    >
      {event && <EventCodeCard event={event} />}
      <FormTextField
        control={form.control}
        name="name"
        label={t('organizer.events.name')}
        autoCapitalize="words"
        {...buildTextRules(inputLimits.EventInput.name)}
      />
      <FormDateTimeField
        control={form.control}
        name="startDate"
        mode="date"
        label={t('organizer.events.startDate')}
        rules={{ onChange: keepDatesInOrder }}
      />
      <FormDateTimeField
        control={form.control}
        name="endDate"
        mode="date"
        label={t('organizer.events.endDate')}
        minimumDate={startDate}
      />
      <FieldOptions query={timezones}>
        {items => (
          <FormSelectField
            control={form.control}
            name="timezone"
            label={t('organizer.events.timezone')}
            hint={t('organizer.events.timezoneHint')}
            // An event from the command line can have a timezone without a city, such as UTC.
            placeholder={timezone}
            options={items.map(buildTimezoneOption)}
          />
        )}
      </FieldOptions>
      <FormStepperField
        control={form.control}
        name="maxPassengersPerRequest"
        label={t('organizer.events.passengerLimit')}
        limits={inputLimits.EventInput.maxPassengersPerRequest}
      />
      {event && <DeleteEventButton event={event} onDeleted={guard.leaveForm} />}
    </FormScreen>
  );
}

function buildTimezoneOption({ name }: Timezone): Option<string> {
  return { value: name, label: getTimezoneCity(name), subtitle: name };
}

function DeleteEventButton({
  event,
  onDeleted,
}: {
  event: Event;
  onDeleted: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <DeleteButton
      label={t('organizer.events.delete')}
      recordName={event.name}
      consequence={t('organizer.events.deleteBody')}
      deletion={useDeleteEvent(event.id)}
      onDeleted={onDeleted}
    />
  );
}
