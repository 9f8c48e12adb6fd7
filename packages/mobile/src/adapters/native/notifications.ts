// Local notifications through Notifee.
import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { i18next } from '../../i18n';
import { lightPalette } from '../../theme/palettes';
import type { LocalNotification, Notifications } from '../dependencies';
import { addPressListener } from './notificationPresses';

export const ANDROID_NOTIFICATION_DEFAULTS = {
  smallIcon: 'ic_notification',
  color: lightPalette.primary,
  // Without a press action, a press does not open the app.
  pressAction: { id: 'default' },
};

/** Notifee renders titles and bodies as HTML on Android only. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}

async function buildNotification({
  id,
  title,
  body,
  target,
}: LocalNotification): Promise<Notification> {
  // Creating an existing channel renames it, so its name follows the language.
  const channelId = await notifee.createChannel({
    id: 'rides',
    name: i18next.t('device.channels.rides'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { ...target },
    android: { ...ANDROID_NOTIFICATION_DEFAULTS, channelId },
    ios: {
      sound: 'default',
      threadId: 'rideId' in target ? target.rideId : target.eventId,
    },
  };
}

export const notifications: Notifications = {
  async requestPermission() {
    const { authorizationStatus } = await notifee.requestPermission();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },

  async hasPermission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },

  async displayNotification(notification) {
    await notifee.displayNotification(await buildNotification(notification));
  },

  async scheduleNotification(notification, timestamp) {
    await notifee.createTriggerNotification(
      await buildNotification(notification),
      {
        type: TriggerType.TIMESTAMP,
        timestamp,
        // This alarm type fires in Doze and needs no exact-alarm permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  },

  cancelNotification: id => notifee.cancelNotification(id),
  cancelAllNotifications: () => notifee.cancelAllNotifications(),
  addPressListener,
};
