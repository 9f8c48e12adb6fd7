// Dates, durations and names in the current language. Dates are `YYYY-MM-DD`.
import 'dayjs/locale/de';
import 'dayjs/locale/hr';
import {
  countDaysBetween,
  formatCalendarDate,
  formatEventTime,
  getEventDate,
  type Instant,
} from '../helpers/eventTime';
import { getLanguage, i18next } from '.';
import type { time } from './en/time';

type DateStyle = keyof typeof time.patterns;

const RELATIVE_DAY_KEYS = new Map([
  [-1, 'time.yesterday'],
  [0, 'time.today'],
  [1, 'time.tomorrow'],
] as [number, `time.${'yesterday' | 'today' | 'tomorrow'}`][]);

export function formatLocalizedDate(
  date: string,
  style: DateStyle = 'weekdayDayMonth',
): string {
  return formatCalendarDate(
    date,
    i18next.t(`time.patterns.${style}`),
    getLanguage(),
  );
}

/** Returns "Today", "Tomorrow", "Yesterday" or "Tue 13 July". */
export function formatRelativeDay(date: string, today: string): string {
  const key = RELATIVE_DAY_KEYS.get(countDaysBetween(today, date));
  return key ? i18next.t(key) : formatLocalizedDate(date);
}

/** Like `formatRelativeDay`, but today also shows its date: "Today · Tue 13 July". */
export function formatDayHeading(date: string, today: string): string {
  const relativeDay = formatRelativeDay(date, today);
  return date === today
    ? `${relativeDay} · ${formatLocalizedDate(date)}`
    : relativeDay;
}

/** Returns "Today, 14:30" or "Tue 13 July, 14:30". */
export function formatDayAndTime(
  instant: Instant,
  { timezone, today }: { timezone: string; today: string },
): string {
  const day = formatRelativeDay(getEventDate(instant, timezone), today);
  return `${day}, ${formatEventTime(instant, timezone)}`;
}

/** Omits what both dates share, as in "12–18 July 2027". */
export function formatDateRange(startDate: string, endDate: string): string {
  const end = formatLocalizedDate(endDate, 'full');
  if (startDate === endDate) {
    return end;
  }
  if (startDate.slice(0, 7) === endDate.slice(0, 7)) {
    return `${formatLocalizedDate(startDate, 'day')}–${end}`;
  }
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return `${formatLocalizedDate(startDate, isSameYear ? 'dayMonth' : 'full')} – ${end}`;
}

/** Returns "45 min", "2 h" or "1 h 5 min". */
export function formatMinutes(totalMinutes: number): string {
  const roundedMinutes = Math.round(totalMinutes);
  const hours = Math.floor(roundedMinutes / 60);
  const minutes = roundedMinutes % 60;
  const hoursText = i18next.t('time.hours', { hours });
  const minutesText = i18next.t('time.minutes', { minutes });
  if (hours === 0) {
    return minutesText;
  }
  return minutes === 0 ? hoursText : `${hoursText} ${minutesText}`;
}

/** `name` is null for a person whose data was erased, or who never gave one. */
export function formatName(name: string | null): string {
  return name ?? i18next.t('people.unnamed');
}

export function formatFirstName(name: string | null): string {
  return name?.split(' ')[0] ?? formatName(null);
}
