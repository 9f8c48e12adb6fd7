// The Android foreground service that keeps positions and timers running in the background.
import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from '@notifee/react-native';
import { AppState, Platform } from 'react-native';
import { i18next } from '../../i18n';
import type { PositionWatchOptions } from '../dependencies';
import { ANDROID_NOTIFICATION_DEFAULTS } from './notifications';

type Notice = PositionWatchOptions['notice'];

let isRunning = false;
let lastOperation = Promise.resolve();

/** Serializes starts and stops: a stop that overtook its start would leave the service running. */
function enqueueOperation(operation: () => Promise<void>): void {
  lastOperation = lastOperation.then(operation).catch((error: unknown) => {
    console.warn('The location foreground service call failed.', error);
  });
}

export function registerLocationService(): void {
  // The service lasts while this promise is pending, until stopForegroundService.
  notifee.registerForegroundService(() => new Promise(() => {}));
}

/** Requires a granted location permission: without it, Android crashes the app. */
export function startLocationService(notice: Notice): void {
  enqueueOperation(async () => {
    if (Platform.OS !== 'android' || isRunning) {
      return;
    }
    const channelId = await notifee.createChannel({
      id: 'location',
      name: i18next.t('device.channels.location'),
      importance: AndroidImportance.LOW,
    });
    // A start from the background also crashes the app.
    if (AppState.currentState !== 'active') {
      return;
    }
    await notifee.displayNotification({
      id: 'location-service',
      ...notice,
      android: {
        ...ANDROID_NOTIFICATION_DEFAULTS,
        channelId,
        ongoing: true,
        autoCancel: false,
        asForegroundService: true,
        foregroundServiceTypes: [
          AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
        ],
      },
    });
    isRunning = true;
  });
}

export function stopLocationService(): void {
  enqueueOperation(async () => {
    if (isRunning) {
      isRunning = false;
      await notifee.stopForegroundService();
    }
  });
}
