import { QueryClient } from '@tanstack/react-query';
import { buildRide } from '../../../testing/buildRide';
import { MINUTE_MS } from '../../helpers/durations';
import { getEventKey, getRideKey } from '../api/queryKeys';
import { getRideListKey } from '../rides/RideCache';
import { refetchMissedChanges } from './missedChanges';

const QUERY_KEYS = {
  chat: getRideKey('ride', 'messages'),
  detail: getRideKey('ride', 'detail'),
  openRides: getRideListKey('event', 'open'),
  stops: getEventKey('event', 'stops'),
};

let queryClient: QueryClient;

function listInvalidatedQueries() {
  return Object.entries(QUERY_KEYS)
    .filter(([, key]) => queryClient.getQueryState(key)?.isInvalidated)
    .map(([name]) => name);
}

function reconnect(
  isServerBusy: boolean,
  versionsByRideId: Record<string, number> = { ride: 1 },
) {
  refetchMissedChanges(queryClient, 'event', {
    isServerBusy,
    versionsByRideId,
  }).subscribe();
}

beforeEach(() => {
  jest.useFakeTimers();
  queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity } },
  });
  Object.values(QUERY_KEYS).forEach(key => queryClient.setQueryData(key, []));
  queryClient.setQueryData(QUERY_KEYS.openRides, [
    buildRide({ id: 'ride', version: 1 }),
  ]);
});

afterEach(() => jest.useRealTimers());

test('refetches everything at once unless the server is busy', () => {
  reconnect(false);

  expect(listInvalidatedQueries()).toEqual(Object.keys(QUERY_KEYS));
});

test('refetches only chats from a busy server if no ride changed', () => {
  reconnect(true);

  expect(listInvalidatedQueries()).toEqual(['chat']);
});

test.each([
  ['changed', { ride: 2 }],
  ['ended', {}],
  ['was added', { ride: 1, other: 1 }],
])('refetches rides from a busy server if one %s', (_, versionsByRideId) => {
  reconnect(true, versionsByRideId);

  expect(listInvalidatedQueries()).toEqual(['chat', 'detail', 'openRides']);
});

test('refetches the rest from a busy server within five minutes', () => {
  reconnect(true);

  jest.advanceTimersByTime(5 * MINUTE_MS);

  expect(listInvalidatedQueries()).toContain('stops');
});
