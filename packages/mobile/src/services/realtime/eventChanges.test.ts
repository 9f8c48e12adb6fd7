import { QueryClient } from '@tanstack/react-query';
import { getAccountKey, getEventKey, getRideKey } from '../api/queryKeys';
import type { EventResource } from '../api/types';
import { getRideListKey } from '../rides/RideCache';
import { invalidateResources } from './eventChanges';

const QUERY_KEYS = {
  account: getAccountKey(),
  stops: getEventKey('event', 'stops'),
  otherEventStops: getEventKey('other', 'stops'),
  matches: getEventKey('event', 'matches', 'upcoming'),
  vehicles: getEventKey('event', 'vehicles'),
  openRides: getRideListKey('event', 'open'),
  ride: getRideKey('ride', 'detail'),
  rideMessages: getRideKey('ride', 'messages'),
};

async function listInvalidatedQueries(resource: EventResource) {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity } },
  });
  Object.values(QUERY_KEYS).forEach(key => queryClient.setQueryData(key, []));
  await invalidateResources(queryClient, 'event', [resource]);
  return Object.entries(QUERY_KEYS)
    .filter(([, key]) => queryClient.getQueryState(key)?.isInvalidated)
    .map(([name]) => name);
}

test.each<[EventResource, string[]]>([
  ['stops', ['stops', 'matches', 'openRides', 'ride']],
  ['vehicles', ['vehicles', 'openRides', 'ride']],
  ['participants', ['vehicles']],
  ['matches', ['matches']],
  ['event', ['account']],
])('a change of %s invalidates %j', async (resource, expectedNames) => {
  expect(await listInvalidatedQueries(resource)).toEqual(expectedNames);
});
