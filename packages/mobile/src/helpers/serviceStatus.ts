// Whether transport runs at a given moment.
import type { ServiceSchedule } from '../services/api/types';
import { MINUTE_MS } from './durations';

type ServiceStatus =
  | { state: 'unrestricted' | 'ended' }
  | { state: 'running' | 'paused'; changesAt: string };

export function getServiceStatus(
  { isRestricted, windows }: ServiceSchedule,
  now: number,
): ServiceStatus {
  if (!isRestricted) {
    return { state: 'unrestricted' };
  }
  // A window includes the whole minute in which it ends.
  const nextWindow = windows.find(
    ({ endsAt }) => now < Date.parse(endsAt) + MINUTE_MS,
  );
  if (nextWindow === undefined) {
    return { state: 'ended' };
  }
  return Date.parse(nextWindow.startsAt) <= now
    ? { state: 'running', changesAt: nextWindow.endsAt }
    : { state: 'paused', changesAt: nextWindow.startsAt };
}
