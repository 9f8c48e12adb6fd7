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
  queryClient = new QueryClient();
  Object.values(QUERY_KEYS).forEach(key => queryClient.setQueryData(key, []));
});

afterEach(() => jest.useRealTimers());

test('refetches everything at once after an ordinary disconnect', () => {
  refetchMissedChanges(queryClient, 'event', false).subscribe();

  expect(listInvalidatedQueries()).toEqual(['chat', 'openRides', 'stops']);
});

test('refetches only rides and chats at once after a server disconnect', () => {
  refetchMissedChanges(queryClient, 'event', true).subscribe();

  expect(listInvalidatedQueries()).toEqual(['chat', 'openRides']);
});

test('refetches the rest within three minutes of a server disconnect', () => {
  refetchMissedChanges(queryClient, 'event', true).subscribe();

  jest.advanceTimersByTime(3 * MINUTE_MS);

  expect(listInvalidatedQueries()).toContain('stops');
});
