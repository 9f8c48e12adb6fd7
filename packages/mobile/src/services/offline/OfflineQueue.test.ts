import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildApiError } from '../../../testing/buildApiError';
import { buildRide } from '../../../testing/buildRide';
import { MINUTE_MS, SECOND_MS } from '../../helpers/durations';
import { NetworkError } from '../api/errors';
import { OfflineQueue } from './OfflineQueue';
import {
  isDiscardableItem,
  type QueuedRideAction,
  type QueueItem,
} from './queueItems';

async function startQueue(userId = 'marko') {
  const sendItem = jest.fn<Promise<void>, [QueueItem]>().mockResolvedValue();
  const queue = new OfflineQueue(userId, sendItem);
  await queue.restoreItems();
  return { queue, sendItem };
}

async function addAction(queue: OfflineQueue, action: QueuedRideAction) {
  await queue.addOperation({ type: 'ride', action, ride: buildRide() });
  await flushPromises();
}

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Leaves a pickup at 12:00 and an arrival at 12:20 in storage. */
async function storeOfflineTaps() {
  const { queue, sendItem } = await startQueue();
  sendItem.mockRejectedValue(new NetworkError());
  await addAction(queue, 'pick-up');
  jest.setSystemTime(Date.now() + 20 * MINUTE_MS);
  await addAction(queue, 'arrive');
  queue.stop();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-07-13T12:00:00Z') });
  await AsyncStorage.clear();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

test('after a restart, stored taps are sent in order with their tap times', async () => {
  await storeOfflineTaps();
  const { queue, sendItem } = await startQueue();

  await Promise.all([queue.sendPendingItems(), queue.sendPendingItems()]);

  expect(sendItem.mock.calls.flat()).toMatchObject([
    {
      operation: { action: 'pick-up' },
      occurredAt: '2027-07-13T12:00:00.000Z',
    },
    { operation: { action: 'arrive' }, occurredAt: '2027-07-13T12:20:00.000Z' },
  ]);
});

test('a sent tap is not restored again', async () => {
  await storeOfflineTaps();
  await (await startQueue()).queue.sendPendingItems();
  await flushPromises();

  const { queue } = await startQueue();

  expect(queue.items$.value).toEqual([]);
});

test('another user does not get the stored taps', async () => {
  await storeOfflineTaps();

  const { queue } = await startQueue('josip');

  expect(queue.items$.value).toEqual([]);
});

test.each([
  ['401', buildApiError(401, 'unauthenticated')],
  ['408', buildApiError(408, 'malformed_body')],
  ['429', buildApiError(429, 'rate_limited')],
  ['500', buildApiError(500, 'internal_error')],
  ['503', buildApiError(503, 'service_unavailable')],
  ['network error', new NetworkError()],
])(
  'a %s keeps the item, and the retry has the same client id',
  async (_, error) => {
    const { queue, sendItem } = await startQueue();
    sendItem.mockRejectedValueOnce(error);
    await addAction(queue, 'pick-up');
    const { clientId } = queue.items$.value[0]!;

    await jest.advanceTimersByTimeAsync(SECOND_MS);

    expect(sendItem.mock.calls.flat()).toMatchObject([
      { clientId },
      { clientId },
    ]);
  },
);

test('a refused item stays failed across a restart, and is not sent again', async () => {
  const firstRun = await startQueue();
  firstRun.sendItem.mockRejectedValue(buildApiError(409, 'ride_already_taken'));
  await addAction(firstRun.queue, 'claim');
  const { queue, sendItem } = await startQueue();

  await queue.sendPendingItems();

  expect(queue.items$.value).toMatchObject([
    { refusal: { code: 'ride_already_taken' } },
  ]);
  expect(sendItem).not.toHaveBeenCalled();
});

test('a refused item does not block later items', async () => {
  await storeOfflineTaps();
  const { queue, sendItem } = await startQueue();
  sendItem.mockRejectedValueOnce(buildApiError(409, 'invalid_ride_status'));

  await queue.sendPendingItems();

  expect(queue.items$.value).toMatchObject([
    { operation: { action: 'pick-up' } },
  ]);
});

test.each([
  [4, 500, 'internal_error', false],
  [5, 500, 'internal_error', true],
  [5, 503, 'service_unavailable', false],
] as const)(
  'after %i responses of %i %s, discardable is %s',
  async (attemptCount, status, code, expected) => {
    await storeOfflineTaps();
    const { queue, sendItem } = await startQueue();
    sendItem.mockRejectedValue(buildApiError(status, code));

    for (let attempt = 0; attempt < attemptCount; attempt++) {
      await queue.sendPendingItems();
    }

    expect(queue.items$.value.map(isDiscardableItem)).toEqual([
      expected,
      false,
    ]);
  },
);

test('discarding the blocking item sends the next one', async () => {
  await storeOfflineTaps();
  const { queue, sendItem } = await startQueue();

  await queue.removeItem(queue.items$.value[0]!.clientId);

  expect(sendItem.mock.calls.flat()).toMatchObject([
    { operation: { action: 'arrive' } },
  ]);
});

test('a reconnection during a failing request retries without backoff', async () => {
  await storeOfflineTaps();
  const { queue, sendItem } = await startQueue();
  sendItem.mockRejectedValueOnce(new NetworkError());

  await Promise.all([queue.sendPendingItems(), queue.sendPendingItems()]);

  expect(queue.items$.value).toEqual([]);
});

test('a tap that cannot be stored is still sent', async () => {
  const { queue, sendItem } = await startQueue();
  jest
    .spyOn(AsyncStorage, 'setItem')
    .mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(addAction(queue, 'pick-up')).rejects.toThrow('ENOSPC');

  expect(sendItem).toHaveBeenCalledTimes(1);
});

test('a queue that is stopped during a request does not retry', async () => {
  await storeOfflineTaps();
  const { queue, sendItem } = await startQueue();
  sendItem.mockRejectedValue(buildApiError(401, 'unauthenticated'));
  void queue.sendPendingItems();

  queue.stop();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(sendItem).toHaveBeenCalledTimes(1);
});
