import notifee, { EventType } from '@notifee/react-native';
import { flushPromises, setPlatform } from '../../../testing/nativeAdapters';
import { addPressListener, registerPressHandlers } from './notificationPresses';

jest.mock('@notifee/react-native', () =>
  jest.requireActual<object>('@notifee/react-native/jest-mock'),
);

const onForegroundEvent = jest.spyOn(notifee, 'onForegroundEvent');
const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
const getInitialNotification = jest.spyOn(notifee, 'getInitialNotification');
const target = { screen: 'ride', eventId: 'event-1', rideId: 'ride-1' };
const detail = {
  notification: { data: target },
  pressAction: { id: 'default' },
};
const pressEvent = { type: EventType.PRESS, detail };
const listener = jest.fn();
let unsubscribe: () => void;

async function subscribe() {
  unsubscribe = addPressListener(listener);
  await flushPromises();
}

beforeEach(() => {
  listener.mockClear();
  getInitialNotification.mockResolvedValue(null);
  setPlatform('android');
  registerPressHandlers();
});

afterEach(() => unsubscribe());

test('reports a press in the foreground', async () => {
  await subscribe();

  onForegroundEvent.mock.lastCall?.[0](pressEvent);

  expect(listener.mock.calls).toEqual([[target]]);
});

test('keeps a background press until a listener subscribes', async () => {
  await onBackgroundEvent.mock.lastCall?.[0](pressEvent);

  await subscribe();

  expect(listener.mock.calls).toEqual([[target]]);
});

test('reports the launching press once when Android delivers it both ways', async () => {
  getInitialNotification.mockResolvedValue(detail);
  await onBackgroundEvent.mock.lastCall?.[0](pressEvent);

  await subscribe();

  expect(listener.mock.calls).toEqual([[target]]);
});

test('reports the launching press to the first subscription only', async () => {
  getInitialNotification.mockResolvedValue(detail);
  await subscribe();
  unsubscribe();

  await subscribe();

  expect(listener.mock.calls).toEqual([[target]]);
});

test.each([
  ['a dismissal', { type: EventType.DISMISSED, detail }],
  ['a press without a target', { ...pressEvent, detail: { notification: {} } }],
])('ignores %s', async (_description, event) => {
  await subscribe();

  onForegroundEvent.mock.lastCall?.[0](event);

  expect(listener).not.toHaveBeenCalled();
});
