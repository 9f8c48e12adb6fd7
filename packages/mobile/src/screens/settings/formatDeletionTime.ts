// A deletion belongs to no event, so its time is shown in the device's timezone.
import {
  formatEventTime,
  getDeviceTimezone,
  getEventDate,
} from '../../helpers/eventTime';
import { formatLocalizedDate } from '../../i18n/formats';

export function formatDeletionTime(dueAt: string): {
  date: string;
  time: string;
} {
  const timezone = getDeviceTimezone();
  return {
    date: formatLocalizedDate(getEventDate(dueAt, timezone), 'full'),
    time: formatEventTime(dueAt, timezone),
  };
}
