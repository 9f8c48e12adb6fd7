import { QueryClient } from '@tanstack/react-query';
import { MINUTE_MS } from '../../helpers/durations';
import { getEventKey, getRideKey } from '../api/queryKeys';
import { getRideListKey } from '../rides/RideCache';
import { refetchMissedChanges } from './missedChanges';

const QUERY_KEYS = {
  chat: getRideKey('ride', 'messages'),
  openRides: getRideListKey('event', 'open'),
  stops: getEventKey('event', 'stops'),
};

let queryClient: QueryClient;

function listInvalidatedQueries() {
  return Object.entries(QUERY_KEYS)
    .filter(([, key]) => queryClient.getQueryState(key)?.isInvalidated)
    .map(([name]) => name);
}

beforeEach(() => {
  jest.useFakeTimers();
  queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity } },
  });
  Object.values(QUERY_KEYS).forEach(key => queryClient.setQueryData(key, []));
});

afterEach(() => jest.useRealTimers());

test('refetches everything at once unless the server is busy', () => {
  refetchMissedChanges(queryClient, 'event', false).subscribe();

  expect(listInvalidatedQueries()).toEqual(['chat', 'openRides', 'stops']);
});

test('refetches only rides and chats at once from a busy server', () => {
  refetchMissedChanges(queryClient, 'event', true).subscribe();

  expect(listInvalidatedQueries()).toEqual(['chat', 'openRides']);
});

test('refetches the rest from a busy server within five minutes', () => {
  refetchMissedChanges(queryClient, 'event', true).subscribe();

  jest.advanceTimersByTime(5 * MINUTE_MS);

  expect(listInvalidatedQueries()).toContain('stops');
});
