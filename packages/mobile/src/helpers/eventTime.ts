// Converts between instants and the event's wall clock. No other module handles timezones.
import dayjs from 'dayjs';
import timezonePlugin from 'dayjs/plugin/timezone';
import utcPlugin from 'dayjs/plugin/utc';

dayjs.extend(utcPlugin);
dayjs.extend(timezonePlugin);

/** An ISO timestamp or epoch milliseconds. */
export type Instant = string | number;

const DATE_FORMAT = 'YYYY-MM-DD';

/** Returns `HH:mm`. */
export function formatEventTime(instant: Instant, timezone: string): string {
  return dayjs(instant).tz(timezone).format('HH:mm');
}

/** Formats the `HH:mm` end of a period, so that a whole day reads 00:00–24:00. */
export function formatPeriodEnd(time: string): string {
  return time === '00:00' ? '24:00' : time;
}

/** Returns `YYYY-MM-DD`, the form of every `date` parameter here. */
export function getEventDate(instant: Instant, timezone: string): string {
  return dayjs(instant).tz(timezone).format(DATE_FORMAT);
}

/** Returns the ISO timestamp of `time` (`HH:mm`) on `date`. */
export function parseEventTime(
  date: string,
  time: string,
  timezone: string,
): string {
  return dayjs.tz(`${date} ${time}`, timezone).toISOString();
}

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

export function countDaysBetween(fromDate: string, toDate: string): number {
  return dayjs.utc(toDate).diff(dayjs.utc(fromDate), 'day');
}

/** `pattern` uses dayjs tokens; `language` must be a loaded dayjs locale. */
export function formatCalendarDate(
  date: string,
  pattern: string,
  language: string,
): string {
  return dayjs.utc(date).locale(language).format(pattern);
}

/** Returns "New York" for America/New_York. */
export function getTimezoneCity(timezone: string): string {
  return timezone.replace(/.*\//, '').replace(/_/g, ' ');
}

export function getDeviceTimezone(): string {
  return dayjs.tz.guess();
}
