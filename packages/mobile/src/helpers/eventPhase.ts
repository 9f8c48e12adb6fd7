// Where an event stands in time, by the date in its own timezone.
import type { Event } from '../services/api/types';
import { countDaysBetween, getEventDate, type Instant } from './eventTime';

export const EVENT_PHASES = ['current', 'upcoming', 'past'] as const;

export function getEventPhase(
  event: Event,
  now: Instant,
): (typeof EVENT_PHASES)[number] {
  const today = getEventDate(now, event.timezone);
  if (today < event.startDate) {
    return 'upcoming';
  }
  return today > event.endDate ? 'past' : 'current';
}

/** `dayNumber` counts from 1. */
export function getEventProgress(
  event: Event,
  now: Instant,
): { dayNumber: number; dayCount: number } {
  return {
    dayNumber:
      countDaysBetween(event.startDate, getEventDate(now, event.timezone)) + 1,
    dayCount: countDaysBetween(event.startDate, event.endDate) + 1,
  };
}
