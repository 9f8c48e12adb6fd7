// Shows the system's notification prompt once on a device. After that, only Settings asks.
import type { Notifications } from '../../adapters/dependencies';
import { readJson, writeJson } from '../storage';

const PERMISSION_REQUESTED_KEY = 'hasRequestedNotificationPermission';

export async function requestPermissionOnce(
  notifications: Notifications,
): Promise<void> {
  if (!(await readJson<boolean>(PERMISSION_REQUESTED_KEY))) {
    await writeJson(PERMISSION_REQUESTED_KEY, true);
    await notifications.requestPermission();
  }
}
