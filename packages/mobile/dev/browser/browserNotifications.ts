// Stands in for local notifications: logs each one, and shows it where the browser allows.
import type {
  LocalNotification,
  Notifications,
  NotificationTarget,
} from '../../src/adapters/dependencies';

// setTimeout fires immediately for a longer delay.
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

const cancelFunctionsById = new Map<string, () => void>();
const pressListeners = new Set<(target: NotificationTarget) => void>();

function cancelNotification(id: string): void {
  cancelFunctionsById.get(id)?.();
  cancelFunctionsById.delete(id);
}

function displayNotification({
  id,
  title,
  body,
  target,
}: LocalNotification): void {
  cancelNotification(id);
  console.info(`Notification: ${title}: ${body}`);
  const notification = new Notification(title, { body, tag: id });
  notification.onclick = () => {
    window.focus();
    pressListeners.forEach(listener => listener(target));
  };
  cancelFunctionsById.set(id, () => notification.close());
}

function scheduleNotification(
  notification: LocalNotification,
  timestamp: number,
): void {
  cancelNotification(notification.id);
  const timer = setTimeout(
    () => displayNotification(notification),
    Math.min(timestamp - Date.now(), MAX_TIMEOUT_MS),
  );
  cancelFunctionsById.set(notification.id, () => clearTimeout(timer));
}

export const browserNotifications: Notifications = {
  requestPermission: () => {
    void Notification.requestPermission();
    // The console log needs no permission.
    return Promise.resolve(true);
  },
  hasPermission: () => Promise.resolve(true),
  displayNotification: notification =>
    Promise.resolve(displayNotification(notification)),
  scheduleNotification: (notification, timestamp) =>
    Promise.resolve(scheduleNotification(notification, timestamp)),
  cancelNotification: id => Promise.resolve(cancelNotification(id)),
  cancelAllNotifications: () =>
    Promise.resolve(
      [...cancelFunctionsById.keys()].forEach(cancelNotification),
    ),
  addPressListener: listener => {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};
