import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import { setPlatform } from '../../../testing/nativeAdapters';
import { applyLanguage } from '../../i18n';
import { notifications } from './notifications';

jest.mock('@notifee/react-native', () =>
  jest.requireActual<object>('@notifee/react-native/jest-mock'),
);

const displayNotification = jest.spyOn(notifee, 'displayNotification');
const notification = {
  id: 'ride-1',
  title: 'Marko Babić',
  body: 'Gate <B> & 2',
  target: { screen: 'ride' as const, eventId: 'event-1', rideId: 'ride-1' },
};

test.each([
  [AuthorizationStatus.AUTHORIZED, true],
  [AuthorizationStatus.DENIED, false],
])(
  'requestPermission maps status %d to %s',
  async (authorizationStatus, expected) => {
    jest
      .spyOn(notifee, 'requestPermission')
      .mockResolvedValue({ authorizationStatus } as NotificationSettings);

    expect(await notifications.requestPermission()).toBe(expected);
  },
);

test('names the channel in the language of the app', async () => {
  const createChannel = jest.spyOn(notifee, 'createChannel');
  applyLanguage('hr');

  await notifications.displayNotification(notification);

  expect(createChannel.mock.lastCall?.[0].name).toBe('Vožnje i poruke');
});

test('displays a notification that opens the app with its target', async () => {
  await notifications.displayNotification(notification);

  expect(displayNotification.mock.lastCall?.[0]).toMatchObject({
    id: 'ride-1',
    data: notification.target,
    android: { channelId: 'rides', pressAction: { id: 'default' } },
  });
});

test.each([
  ['android', 'Gate &lt;B> &amp; 2'],
  ['ios', 'Gate <B> & 2'],
] as const)(
  'keeps markup in a message literal on %s',
  async (platform, expected) => {
    setPlatform(platform);

    await notifications.displayNotification(notification);

    expect(displayNotification.mock.lastCall?.[0].body).toBe(expected);
  },
);

test('schedules with an alarm that needs no exact-alarm permission', async () => {
  const createTrigger = jest.spyOn(notifee, 'createTriggerNotification');

  await notifications.scheduleNotification(notification, 1_900_000_000_000);

  expect(createTrigger.mock.lastCall?.[1]).toEqual({
    type: TriggerType.TIMESTAMP,
    timestamp: 1_900_000_000_000,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});
