import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildRide } from '../../../testing/buildRide';
import { createFakeDependencies } from '../../../testing/createFakeDependencies';
import type { Ride } from '../api/types';
import {
  buildPickupReminders,
  replacePickupReminders,
} from './pickupReminders';

const ride = buildRide({
  isScheduled: true,
  requestedFor: '2027-07-13T14:00:00Z',
});

/** Each call uses new adapters, as after a restart. */
async function syncReminders(rides: Ride[]) {
  const notifications = jest.mocked(createFakeDependencies().notifications);
  await replacePickupReminders(
    notifications,
    'user',
    buildPickupReminders(rides, 'Europe/Zagreb'),
  );
  return {
    scheduled: notifications.scheduleNotification.mock.calls.map(
      ([{ id, title }, timestamp]) => ({
        id,
        title,
        time: new Date(timestamp).toISOString(),
      }),
    ),
    cancelledIds: notifications.cancelNotification.mock.calls.flat(),
  };
}

beforeEach(async () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-07-13T12:00:00Z'));
  await AsyncStorage.clear();
});

test('schedules a reminder 15 minutes ahead, worded in event time', async () => {
  const { scheduled } = await syncReminders([ride]);

  expect(scheduled).toMatchObject([
    {
      title: 'Reminder: ride booked for 16:00',
      time: '2027-07-13T13:45:00.000Z',
    },
  ]);
});

test.each<[string, Partial<Ride>]>([
  ['for now', { isScheduled: false }],
  ['that is picked up', { status: 'picked_up' }],
  ['in 10 minutes', { requestedFor: '2027-07-13T12:10:00Z' }],
])('schedules nothing for a ride %s', async (_description, overrides) => {
  const { scheduled } = await syncReminders([{ ...ride, ...overrides }]);

  expect(scheduled).toEqual([]);
});

test('a moved pickup replaces its reminder', async () => {
  const [previous] = (await syncReminders([ride])).scheduled;

  const result = await syncReminders([
    { ...ride, requestedFor: '2027-07-13T15:00:00Z' },
  ]);

  expect(result).toMatchObject({
    cancelledIds: [previous?.id],
    scheduled: [{ time: '2027-07-13T14:45:00.000Z' }],
  });
});

test('a ride that left the list loses its reminder', async () => {
  const [previous] = (await syncReminders([ride])).scheduled;

  expect(await syncReminders([])).toEqual({
    cancelledIds: [previous?.id],
    scheduled: [],
  });
});
