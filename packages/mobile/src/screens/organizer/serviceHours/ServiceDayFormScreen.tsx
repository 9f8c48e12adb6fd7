// Sets or deletes the service hours of one day, and can copy them to every day of the event.
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { FormDateTimeField } from '../../../components/form/FormDateTimeField';
import { SwitchRow } from '../../../components/inputs/SwitchRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { SectionHeading } from '../../../components/lists/SectionHeading';
import { ServiceWindowFields } from '../../../components/organizer/ServiceWindowFields';
import { useMembership } from '../../../context/ActiveEventContext';
import { getTimezoneCity } from '../../../helpers/eventTime';
import { findDateWithoutService } from '../../../helpers/organizer/eventSetup';
import { useDiscardGuard } from '../../../hooks/forms/useDiscardGuard';
import {
  useDeleteServiceDay,
  useSaveServiceDay,
  useServiceDays,
} from '../../../hooks/organizer/useServiceDays';
import { formatLocalizedDate, formatDateRange } from '../../../i18n/formats';
import type { ScreenProps } from '../../../navigation/types';
import { describeError } from '../../../services/api/errorMessages';
import {
  inputLimits,
  showFieldViolations,
} from '../../../services/api/formRules';
import type { ServiceDayInput } from '../../../services/api/types';
import { DeleteButton } from '../../common/DeleteButton';
import { FormScreen } from '../../common/FormScreen';

const DEFAULT_WINDOW = { start: '08:00', end: '20:00' };

export function ServiceDayFormScreen({
  route,
}: ScreenProps<'ServiceDayForm'>): ReactNode {
  const { t } = useTranslation();
  const { event } = useMembership();
  const days = useServiceDays().data ?? [];
  const serviceDates = days.map(({ date }) => date);
  const [day] = useState(days.find(({ date }) => date === route.params?.date));
  const form = useForm<ServiceDayInput>({
    defaultValues: {
      date:
        route.params?.date ??
        findDateWithoutService(event.startDate, serviceDates),
      windows: day?.windows ?? [DEFAULT_WINDOW],
      copyToEveryDay: false,
    },
  });
  const guard = useDiscardGuard(form.formState.isDirty);
  const saveDay = useSaveServiceDay();

  const handleSubmit = form.handleSubmit(values =>
    saveDay.mutate(values, {
      onSuccess: () => guard.leaveForm(),
      onError: error => showFieldViolations(form, error),
    }),
  );

  return (
    <FormScreen
      title={
        day ? formatLocalizedDate(day.date) : t('organizer.serviceHours.new')
      }
      guard={guard}
      isSubmitting={saveDay.isPending}
      error={describeError(saveDay.error)}
      onSubmit={handleSubmit}
    >
      {!day && (
        <FormDateTimeField
          control={form.control}
          name="date"
          mode="date"
          label={t('organizer.date')}
          hint={t('organizer.serviceHours.dateHint')}
          rules={{
            validate: date =>
              !serviceDates.includes(date) ||
              t('organizer.serviceHours.dateTaken'),
          }}
        />
      )}
      <SectionHeading
        title={t('organizer.localTime', {
          city: getTimezoneCity(event.timezone),
        })}
      />
      <ServiceWindowFields
        control={form.control}
        maxWindowCount={inputLimits.ServiceDayInput.windows.maxItems}
      />
      <RowGroup>
        <Controller
          control={form.control}
          name="copyToEveryDay"
          render={({ field }) => (
            <SwitchRow
              title={t('organizer.serviceHours.copy')}
              subtitle={t('organizer.serviceHours.copyHint', {
                dates: formatDateRange(event.startDate, event.endDate),
              })}
              value={field.value === true}
              onChange={field.onChange}
            />
          )}
        />
      </RowGroup>
      <Notice tone="neutral" message={t('organizer.serviceHours.effect')} />
      {day && (
        <DeleteServiceDayButton
          date={day.date}
          isOnlyDay={serviceDates.every(date => date === day.date)}
          onDeleted={guard.leaveForm}
        />
      )}
    </FormScreen>
  );
}

function DeleteServiceDayButton({
  date,
  isOnlyDay,
  onDeleted,
}: {
  date: string;
  isOnlyDay: boolean;
  onDeleted: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <DeleteButton
      label={t('organizer.serviceHours.delete')}
      recordName={formatLocalizedDate(date)}
      consequence={t(
        isOnlyDay
          ? 'organizer.serviceHours.deleteOnlyDayBody'
          : 'organizer.serviceHours.deleteBody',
      )}
      deletion={useDeleteServiceDay(date)}
      onDeleted={onDeleted}
    />
  );
}
