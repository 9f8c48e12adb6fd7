// Puts the server's codes and values of an import into the current language.
import { formatEventTime, getEventDate } from '../../helpers/eventTime';
import { i18next } from '../../i18n';
import { formatLocalizedDate } from '../../i18n/formats';
import { LANGUAGE_NAMES, type Language } from '../../i18n/languages';
import type {
  ImportChange,
  ImportColumn,
  ImportKind,
  ImportProblem,
  ImportQuestion,
  ImportRefusal,
  Role,
  StopKind,
} from '../../services/api/types';

/** Croatian has different words for the name of a person and that of a place. */
function formatColumn(column: ImportColumn | null, kind: ImportKind): string {
  const key = column === 'name' && kind === 'stops' ? 'stopName' : column;
  return key ? i18next.t(`imports.columns.${key}`) : '';
}

export function formatValue(
  column: ImportColumn,
  value: string,
  timezone: string,
): string {
  switch (column) {
    case 'role':
      return i18next.t(`people.roles.${value as Role}`);
    case 'kind':
      return i18next.t(`ride.stopKinds.${value as StopKind}`);
    case 'locale':
      return LANGUAGE_NAMES[value as Language];
    case 'seats':
      return i18next.t('organizer.vehicles.seatCount', {
        count: Number(value),
      });
    case 'starts_at':
      return `${formatLocalizedDate(getEventDate(value, timezone), 'full')}, ${formatEventTime(value, timezone)}`;
    default:
      return value;
  }
}

export function describeChange(
  { column, previousValue, value }: ImportChange,
  kind: ImportKind,
  timezone: string,
): string {
  const values = [previousValue, value]
    .filter(Boolean)
    .map(text => formatValue(column, text, timezone));
  return `${formatColumn(column, kind)}: ${values.join(' → ')}`;
}

export function describeProblem(
  { cause, column, value }: ImportProblem,
  kind: ImportKind,
): string {
  // A catalog can word a cause for each column, as in `invalid_value_email`.
  return i18next.t(`imports.problems.${cause}`, {
    replace: { column: formatColumn(column, kind), value },
    context: (column ?? undefined) as undefined,
  });
}

export function describeQuestion(
  question: ImportQuestion,
  kind: ImportKind,
): string {
  const { column, subject } = question;
  const key = question.kind === 'stop' && !subject ? 'noVenue' : question.kind;
  return i18next.t(`imports.questions.${key}`, {
    column: formatColumn(column, kind),
    subject,
  });
}

export function describeRefusal(
  refusal: ImportRefusal | null | undefined,
): string | null {
  return refusal
    ? i18next.t(`imports.refusals.${refusal.cause}`, { replace: refusal })
    : null;
}
