// Adds, changes or deletes a match.
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateTimeField } from '../../../components/form/FormDateTimeField';
import { FormMultiSelectField } from '../../../components/form/FormMultiSelectField';
import { FormSelectField } from '../../../components/form/FormSelectField';
import { FormTextField } from '../../../components/form/FormTextField';
import { STOP_ICONS } from '../../../components/ride/stopIcons';
import { useMembership } from '../../../context/ActiveEventContext';
import {
  formatEventTime,
  getEventDate,
  getTimezoneCity,
  parseEventTime,
} from '../../../helpers/eventTime';
import { useGroups } from '../../../hooks/event/useGroups';
import { useStops } from '../../../hooks/event/useStops';
import { useDiscardGuard } from '../../../hooks/forms/useDiscardGuard';
import {
  useDeleteMatch,
  useMatchSchedule,
  useSaveMatch,
} from '../../../hooks/organizer/useMatchSchedule';
import { useEventClock } from '../../../hooks/useEventClock';
import type { ScreenProps } from '../../../navigation/types';
import { describeError } from '../../../services/api/errorMessages';
import {
  buildTextRules,
  inputLimits,
  showFieldViolations,
} from '../../../services/api/formRules';
import type { Match } from '../../../services/api/types';
import { DeleteButton } from '../../common/DeleteButton';
import { FormScreen } from '../../common/FormScreen';
import { FieldOptions } from '../FieldOptions';

const DEFAULT_START_TIME = '18:00';

export function MatchFormScreen({
  route,
}: ScreenProps<'MatchForm'>): ReactNode {
  const { t } = useTranslation();
  const { startDate } = useMembership().event;
  const { timezone, today } = useEventClock();
  const stops = useStops();
  const groups = useGroups();
  const matches = useMatchSchedule().data;
  const [match] = useState(
    matches?.find(({ id }) => id === route.params?.matchId),
  );
  const defaultDate = today < startDate ? startDate : today;
  const form = useForm({
    defaultValues: {
      title: match?.title ?? '',
      stopId: match?.stop.id ?? '',
      date: match ? getEventDate(match.startsAt, timezone) : defaultDate,
      time: match
        ? formatEventTime(match.startsAt, timezone)
        : DEFAULT_START_TIME,
      groupIds: match?.groupIds ?? [],
    },
  });
  const guard = useDiscardGuard(form.formState.isDirty);
  const saveMatch = useSaveMatch(match?.id);

  const handleSubmit = form.handleSubmit(({ date, time, ...values }) =>
    saveMatch.mutate(
      { ...values, startsAt: parseEventTime(date, time, timezone) },
      {
        onSuccess: () => guard.leaveForm(),
        onError: error => showFieldViolations(form, error),
      },
    ),
  );

  return (
    <FormScreen
      title={t(match ? 'organizer.matches.edit' : 'organizer.matches.new')}
      guard={guard}
      isSubmitting={saveMatch.isPending}
      error={describeError(saveMatch.error)}
      onSubmit={handleSubmit}
    >
      <FormTextField
        control={form.control}
        name="title"
        label={t('organizer.matches.name')}
        placeholder={t('organizer.matches.nameExample')}
        {...buildTextRules(inputLimits.MatchInput.title)}
      />
      <FieldOptions query={stops}>
        {items => (
          <FormSelectField
            control={form.control}
            name="stopId"
            label={t('organizer.matches.stop')}
            options={items.map(({ id, name, kind }) => ({
              value: id,
              label: name,
              icon: STOP_ICONS[kind],
            }))}
            emptyMessage={t('organizer.matches.noStops')}
            rules={{ required: t('organizer.matches.stopRequired') }}
          />
        )}
      </FieldOptions>
      <FormDateTimeField
        control={form.control}
        name="date"
        mode="date"
        label={t('organizer.date')}
      />
      <FormDateTimeField
        control={form.control}
        name="time"
        mode="time"
        label={t('organizer.matches.time')}
        hint={t('organizer.localTime', { city: getTimezoneCity(timezone) })}
      />
      <FieldOptions query={groups}>
        {items => (
          <FormMultiSelectField
            control={form.control}
            name="groupIds"
            label={t('organizer.matches.groups')}
            placeholder={t('organizer.matches.everyone')}
            hint={t('organizer.matches.groupsHint')}
            options={items.map(({ id, name }) => ({ value: id, label: name }))}
            emptyMessage={t('organizer.matches.noGroups')}
          />
        )}
      </FieldOptions>
      {match && <DeleteMatchButton match={match} onDeleted={guard.leaveForm} />}
    </FormScreen>
  );
}

function DeleteMatchButton({
  match,
  onDeleted,
}: {
  match: Match;
  onDeleted: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <DeleteButton
      label={t('organizer.matches.delete')}
      recordName={match.title}
      consequence={t('organizer.matches.deleteBody')}
      deletion={useDeleteMatch(match.id)}
      onDeleted={onDeleted}
    />
  );
}
