import { QueryClient } from '@tanstack/react-query';
import type { Subscription } from 'rxjs';
import type { PositionWatchOptions } from '../../adapters/dependencies';
import { MINUTE_MS } from '../../helpers/durations';
import type { ApiClient } from '../api/client';
import { NetworkError } from '../api/errors';
import { getEventKey } from '../api/queryKeys';
import type { Membership, PingInput, Ride, Role } from '../api/types';
import { OfflineQueue } from '../offline/OfflineQueue';
import { RideCache } from '../rides/RideCache';
import { syncServerClock } from '../serverClock';
import { LocationTracker } from './LocationTracker';

const NOW = '2027-07-13T12:00:00.000Z';
const DRIVER = buildMembership('cup', 'driver');
const RIDER = buildMembership('open', 'rider');
const DUTY_KEY = getEventKey('cup', 'duty');
const RIDE = {
  id: 'ride',
  eventId: 'open',
  version: 1,
  status: 'assigned',
  shareLocation: true,
} as Ride;

let subscription: Subscription;

function buildMembership(eventId: string, role: Role) {
  return { role, active: true, event: { id: eventId } } as Membership;
}

function flushRequests() {
  return jest.advanceTimersByTimeAsync(0);
}

function createTracker() {
  const server = {
    startedAt: NOW as string | null,
    rides: [RIDE],
    isReachable: true,
  };
  const pings: PingInput[] = [];
  const watches = new Set<PositionWatchOptions>();
  const sendResponse = (body: object) =>
    server.isReachable
      ? Promise.resolve(body)
      : Promise.reject(new NetworkError());
  const api = {
    get: (path: string) =>
      sendResponse(
        path.endsWith('/duty')
          ? { startedAt: server.startedAt }
          : { items: server.rides, nextCursor: null },
      ),
    post: (_path: string, { body }: { body: PingInput }) => {
      pings.push(body);
      return sendResponse({
        isTracked: server.startedAt !== null,
        serverTime: NOW,
      });
    },
  } as unknown as ApiClient;
  const queryClient = new QueryClient();
  const rideCache = new RideCache(queryClient);
  const queue = new OfflineQueue('user', () =>
    Promise.reject(new NetworkError()),
  );
  const tracker = new LocationTracker(
    { api, queryClient, queue, rideCache },
    {
      requestPermission: jest.fn(),
      watchPosition: options => {
        watches.add(options);
        return () => watches.delete(options);
      },
    },
  );
  subscription = tracker.followServerState();

  async function setMemberships(...memberships: Membership[]) {
    tracker.setMemberships(memberships);
    await flushRequests();
  }

  async function emitPosition() {
    const position = {
      lat: 45.8,
      lng: 15.9,
      accuracyM: 8,
      timestamp: Date.now(),
    };
    watches.forEach(watch => watch.onPosition(position));
    await flushRequests();
  }

  return {
    server,
    pings,
    watches,
    queryClient,
    queue,
    rideCache,
    tracker,
    setMemberships,
    emitPosition,
  };
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse(NOW) });
  syncServerClock(NOW);
});

afterEach(() => {
  subscription.unsubscribe();
  jest.useRealTimers();
});

test('sends each position of one watch to every event that tracks the account', async () => {
  const { pings, setMemberships, emitPosition } = createTracker();
  await setMemberships(DRIVER, RIDER, buildMembership('games', 'coordinator'));

  await emitPosition();

  const position = { lat: 45.8, lng: 15.9, accuracyM: 8, at: NOW };
  expect(pings).toEqual([
    { eventId: 'cup', ...position },
    { eventId: 'open', ...position },
  ]);
});

test('starts no watch off duty and with sharing off', async () => {
  const { server, watches, setMemberships } = createTracker();
  server.startedAt = null;
  server.rides = [{ ...RIDE, shareLocation: false }];

  await setMemberships(DRIVER, RIDER);

  expect(watches.size).toBe(0);
});

test('resumes from the restored duty state without a network', async () => {
  const { server, watches, queryClient, setMemberships } = createTracker();
  server.isReachable = false;
  queryClient.setQueryData(DUTY_KEY, { startedAt: NOW });

  await setMemberships(DRIVER);

  expect(watches.size).toBe(1);
});

test('keeps the same watch when the memberships change', async () => {
  const { watches, setMemberships } = createTracker();
  await setMemberships(DRIVER);
  const [firstWatch] = watches;

  await setMemberships(RIDER, DRIVER);

  expect([...watches]).toEqual([firstWatch]);
});

test('stops and forgets the position when duty ends', async () => {
  const { watches, queryClient, tracker, setMemberships, emitPosition } =
    createTracker();
  await setMemberships(DRIVER);
  await emitPosition();

  queryClient.setQueryData(DUTY_KEY, { startedAt: null });

  expect([
    watches.size,
    tracker.status$.value,
    tracker.position$.value,
  ]).toEqual([0, 'off', null]);
});

test('stops when a ping response reports that duty has ended', async () => {
  const { server, watches, setMemberships, emitPosition } = createTracker();
  await setMemberships(DRIVER);
  server.startedAt = null;

  await emitPosition();

  expect(watches.size).toBe(0);
});

test.each([{ status: 'arrived' }, { shareLocation: false }] as const)(
  'stops when the ride changes to %j',
  async change => {
    const { watches, rideCache, setMemberships } = createTracker();
    await setMemberships(RIDER);

    rideCache.applyRide({ ...RIDE, ...change, version: 2 });

    expect(watches.size).toBe(0);
  },
);

test('stops when a cancellation is queued', async () => {
  const { watches, queue, setMemberships } = createTracker();
  await setMemberships(RIDER);

  await queue.addOperation({ type: 'ride', action: 'cancel', ride: RIDE });

  expect(watches.size).toBe(0);
});

test.each([
  ['deactivated', [{ ...DRIVER, active: false }]],
  ['removed', []],
])('stops when the membership is %s', async (_, memberships) => {
  const { watches, setMemberships } = createTracker();
  await setMemberships(DRIVER);

  await setMemberships(...memberships);

  expect(watches.size).toBe(0);
});

test('stops when the subscription ends at sign-out', async () => {
  const { watches, setMemberships } = createTracker();
  await setMemberships(DRIVER);

  subscription.unsubscribe();

  expect(watches.size).toBe(0);
});

test('does not repeat a failed ping', async () => {
  const { server, pings, setMemberships, emitPosition } = createTracker();
  await setMemberships(DRIVER);
  server.isReachable = false;
  await emitPosition();

  server.isReachable = true;
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(pings).toHaveLength(1);
});

test.each([-5, 5])(
  'corrects a device clock that is %d minutes off after one ping',
  async minutes => {
    const { pings, setMemberships, emitPosition } = createTracker();
    jest.setSystemTime(Date.parse(NOW) + minutes * MINUTE_MS);
    await setMemberships(DRIVER);
    await emitPosition();

    await emitPosition();

    expect(pings[1]?.at).toBe(NOW);
  },
);

test('reports a denied permission until a position arrives', async () => {
  const { watches, tracker, setMemberships, emitPosition } = createTracker();
  const statuses: string[] = [];
  tracker.status$.subscribe(status => statuses.push(status));
  await setMemberships(DRIVER);

  watches.forEach(watch => watch.onError('denied'));
  await emitPosition();

  expect(statuses).toEqual(['off', 'waiting', 'denied', 'sharing']);
});
