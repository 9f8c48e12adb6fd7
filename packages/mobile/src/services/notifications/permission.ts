// Shows the system's notification prompt once on a device. After that, only Settings asks.
import type { Notifications } from '../../adapters/dependencies';
import { readJson, writeJson } from '../storage';

const STORAGE_KEY = 'hasRequestedNotificationPermission';

export async function requestPermissionOnce(
  notifications: Notifications,
): Promise<void> {
  if (!(await readJson<boolean>(STORAGE_KEY))) {
    await writeJson(STORAGE_KEY, true);
    await notifications.requestPermission();
  }
}
