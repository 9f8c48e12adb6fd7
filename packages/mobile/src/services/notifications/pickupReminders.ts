// Local reminders before scheduled pickups. They fire even when the app is closed.
import type {
  LocalNotification,
  Notifications,
} from '../../adapters/dependencies';
import { MINUTE_MS } from '../../helpers/durations';
import { formatEventTime } from '../../helpers/eventTime';
import { formatRoute, isAwaitingPickup } from '../../helpers/rides';
import { i18next } from '../../i18n';
import type { Ride } from '../api/types';
import { buildUserKey, readJson, writeJson } from '../storage';

export interface PickupReminder extends LocalNotification {
  timestamp: number;
}

const LEAD_TIME_MS = 15 * MINUTE_MS;
// Android allows an app 50 scheduled notifications.
const MAX_REMINDER_COUNT = 50;

/** A closed app cannot learn of a cancellation, so the text only states what was booked. */
export function buildPickupReminders(
  rides: Ride[],
  timezone: string,
): PickupReminder[] {
  return rides
    .filter(ride => ride.isScheduled && isAwaitingPickup(ride))
    .map(ride => ({
      id: `reminder/${ride.id}/${ride.requestedFor}`,
      title: i18next.t('notifications.reminderTitle', {
        time: formatEventTime(ride.requestedFor, timezone),
      }),
      body: i18next.t('notifications.reminderBody', {
        route: formatRoute(ride),
      }),
      target: { screen: 'ride', eventId: ride.eventId, rideId: ride.id },
      timestamp: Date.parse(ride.requestedFor) - LEAD_TIME_MS,
    }));
}

/** Makes `reminders` the user's only ones. Their ids are stored, because they outlive the app's process. */
export async function replacePickupReminders(
  notifications: Notifications,
  userId: string,
  reminders: PickupReminder[],
): Promise<void> {
  const storageKey = buildUserKey(userId, 'reminderIds');
  const ids = reminders.map(({ id }) => id);
  const previousIds = (await readJson<string[]>(storageKey)) ?? [];
  await Promise.all(
    previousIds
      .filter(id => !ids.includes(id))
      .map(id => notifications.cancelNotification(id)),
  );
  await writeJson(storageKey, ids);
  await Promise.all(
    reminders
      .filter(({ timestamp }) => timestamp > Date.now())
      .sort((first, second) => first.timestamp - second.timestamp)
      .slice(0, MAX_REMINDER_COUNT)
      .map(({ timestamp, ...notification }) =>
        notifications.scheduleNotification(notification, timestamp),
      ),
  );
}
