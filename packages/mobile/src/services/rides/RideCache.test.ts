import { QueryClient } from '@tanstack/react-query';
import { buildApiError } from '../../../testing/buildApiError';
import { buildRide } from '../../../testing/buildRide';
import { NetworkError } from '../api/errors';
import { getRideKey } from '../api/queryKeys';
import type { Ride } from '../api/types';
import { getRideListKey, RideCache } from './RideCache';
import { buildRideReference } from './rideVersions';

const OPEN_KEY = getRideListKey('event', 'open');
const AVAILABLE_KEY = getRideListKey('event', 'available');
const DETAIL_KEY = getRideKey('ride', 'detail');

const availableRide = buildRide({ rider: null });
const assignedRide = buildRide({ status: 'assigned', version: 2 });
const pickedUpRide = buildRide({ status: 'picked_up', version: 3 });
const unassignedRide = buildRide({ rider: null, version: 3 });

function createCache({
  open = [],
  available = [],
  detail,
}: { open?: Ride[]; available?: Ride[]; detail?: Ride } = {}) {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity } },
  });
  queryClient.setQueryData(OPEN_KEY, open);
  queryClient.setQueryData(AVAILABLE_KEY, available);
  queryClient.setQueryData(DETAIL_KEY, detail);
  return { queryClient, cache: new RideCache(queryClient) };
}

test('a claim moves the ride between the lists and updates its detail', () => {
  const { queryClient, cache } = createCache({
    available: [availableRide],
    detail: availableRide,
  });

  cache.applyRide(assignedRide);

  expect(queryClient.getQueryData(AVAILABLE_KEY)).toEqual([]);
  expect(queryClient.getQueryData(OPEN_KEY)).toEqual([assignedRide]);
  expect(queryClient.getQueryData(DETAIL_KEY)).toEqual(assignedRide);
});

test.each([
  ['a late event', availableRide],
  ['a repeated event', { ...assignedRide }],
  ['a reference of the same version', buildRideReference(assignedRide)],
])('%s changes nothing', (_, ride) => {
  const { queryClient, cache } = createCache({ detail: availableRide });
  cache.applyRide(assignedRide);
  const onCacheChange = jest.fn();
  queryClient.getQueryCache().subscribe(onCacheChange);

  cache.applyRide(ride);

  expect(onCacheChange).not.toHaveBeenCalled();
});

test('a late event does not offer a ride that a fetched list shows as assigned', () => {
  const { queryClient, cache } = createCache({ open: [assignedRide] });

  cache.applyRide(availableRide);

  expect(queryClient.getQueryData(AVAILABLE_KEY)).toEqual([]);
});

test('the winner of a claim gets the ride after its removal from Available', () => {
  const { queryClient, cache } = createCache({ available: [availableRide] });
  cache.applyRide(buildRideReference(assignedRide));

  cache.applyRide(assignedRide);

  expect(queryClient.getQueryData(OPEN_KEY)).toEqual([assignedRide]);
});

test('a changed ride keeps its index among rides with the same time', () => {
  const secondRide = { ...assignedRide, id: 'second' };
  const { queryClient, cache } = createCache({
    open: [assignedRide, secondRide],
  });

  cache.applyRide(pickedUpRide);

  expect(queryClient.getQueryData(OPEN_KEY)).toEqual([
    pickedUpRide,
    secondRide,
  ]);
});

describe('fetchList', () => {
  test.each([
    ['an addition', [], assignedRide, [assignedRide]],
    ['an update', [assignedRide], pickedUpRide, [pickedUpRide]],
    ['a removal', [assignedRide], buildRideReference(unassignedRide), []],
  ])(
    'keeps %s that arrives during the request',
    async (_, response, change, expectedRides) => {
      const { cache } = createCache();
      const request = cache.fetchList('event', 'open', () =>
        Promise.resolve(response),
      );

      cache.applyRide(change);

      expect(await request).toEqual(expectedRides);
    },
  );

  test('updates a detail that missed an event', async () => {
    const { queryClient, cache } = createCache({ detail: assignedRide });

    await cache.fetchList('event', 'open', () =>
      Promise.resolve([pickedUpRide]),
    );

    expect(queryClient.getQueryData(DETAIL_KEY)).toEqual(pickedUpRide);
  });
});

describe('fetchRide', () => {
  test('prefers a change that arrives during the request', async () => {
    const { cache } = createCache();
    const request = cache.fetchRide('event', 'ride', () =>
      Promise.resolve(assignedRide),
    );

    cache.applyRide(pickedUpRide);

    expect(await request).toEqual(pickedUpRide);
  });

  test('reduces a known ride to a reference on a 404', async () => {
    const { queryClient, cache } = createCache({ open: [assignedRide] });

    const ride = await cache.fetchRide('event', 'ride', () =>
      Promise.reject(buildApiError(404, 'not_found')),
    );

    expect(ride).toEqual(buildRideReference(assignedRide));
    expect(queryClient.getQueryData(OPEN_KEY)).toEqual([]);
  });

  test('keeps a known ride on a network error', async () => {
    const { cache } = createCache({ open: [assignedRide] });

    const request = cache.fetchRide('event', 'ride', () =>
      Promise.reject(new NetworkError()),
    );

    await expect(request).rejects.toThrow(NetworkError);
    expect(cache.findRide('event', 'ride')).toEqual(assignedRide);
  });
});

describe('revokedRideIds$', () => {
  test.each([
    [
      'lists a held ride that is available again',
      [assignedRide, buildRideReference(unassignedRide), unassignedRide],
      ['ride'],
    ],
    [
      'omits a ride that the driver never held',
      [availableRide, buildRideReference(assignedRide)],
      [],
    ],
    [
      'omits a ride that the driver holds again',
      [assignedRide, unassignedRide, { ...assignedRide, version: 4 }],
      [],
    ],
  ])('%s', (_, changes, expectedIds) => {
    const { cache } = createCache();

    changes.forEach(ride => cache.applyRide(ride));

    expect(cache.revokedRideIds$.value).toEqual(expectedIds);
  });
});
