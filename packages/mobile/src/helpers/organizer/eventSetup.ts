// What an event's set-up still lacks.
import type { Event, EventSummary, ServiceDay } from '../../services/api/types';
import { addDays, countDaysBetween } from '../eventTime';

type EventDates = Pick<Event, 'startDate' | 'endDate'>;

export type SetupStep =
  | { name: 'stops' | 'vehicles' | 'drivers' | 'riders' | 'serviceHours' }
  | { name: 'serviceDay'; date: string };

export function listEventDates({ startDate, endDate }: EventDates): string[] {
  return Array.from(
    { length: countDaysBetween(startDate, endDate) + 1 },
    (_, index) => addDays(startDate, index),
  );
}

/** Returns the first date from `fromDate` on that is not in `serviceDates`. */
export function findDateWithoutService(
  fromDate: string,
  serviceDates: string[],
): string {
  let date = fromDate;
  while (serviceDates.includes(date)) {
    date = addDays(date, 1);
  }
  return date;
}

/** Adds the event's days that have no windows. An unrestricted event stays without days. */
export function addDaysWithoutService(
  event: EventDates,
  days: ServiceDay[],
): ServiceDay[] {
  if (days.length === 0) {
    return days;
  }
  const emptyDays = listEventDates(event)
    .filter(date => !days.some(day => day.date === date))
    .map(date => ({ date, windows: [] }));
  return [...days, ...emptyDays].sort((a, b) => (a.date < b.date ? -1 : 1));
}

export function findNextSetupStep(
  event: EventDates,
  summary: EventSummary,
  today: string,
): SetupStep | null {
  if (summary.stopCount < 2) {
    return { name: 'stops' };
  }
  if (summary.vehicleCount === 0) {
    return { name: 'vehicles' };
  }
  if (summary.driverCount === 0) {
    return { name: 'drivers' };
  }
  if (summary.riderCount === 0) {
    return { name: 'riders' };
  }
  if (summary.serviceDates.length === 0) {
    return { name: 'serviceHours' };
  }
  const fromDate = today < event.startDate ? event.startDate : today;
  const date = findDateWithoutService(fromDate, summary.serviceDates);
  return date <= event.endDate ? { name: 'serviceDay', date } : null;
}
