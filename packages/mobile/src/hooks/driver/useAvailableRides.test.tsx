import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { buildRide } from '../../../testing/buildRide';
import { useUserServices } from '../../context/SessionContext';
import { MINUTE_MS } from '../../helpers/durations';
import { getEventKey } from '../../services/api/queryKeys';
import { OfflineQueue } from '../../services/offline/OfflineQueue';
import { getRideListKey, RideCache } from '../../services/rides/RideCache';
import type { UserServices } from '../../services/userServices';
import { useAvailableRides } from './useAvailableRides';

jest.mock('../../context/SessionContext', () => ({
  useUserServices: jest.fn(),
}));
jest.mock('../../context/ActiveEventContext', () => ({
  useMembership: () => ({ role: 'driver', event: { id: 'event' } }),
}));

const PAGE_RIDES = Array.from({ length: 10 }, (_, index) =>
  buildRide({ id: `ride-${index}`, passengers: 2, rider: null }),
);
const TAKEN_RIDE = {
  id: 'ride-0',
  eventId: 'event',
  version: 2,
  status: 'assigned',
} as const;

/** Applies `change`, then lets the renders and the timers that they set complete. */
async function applyChange(change: () => unknown) {
  await act(async () => {
    await change();
    await jest.advanceTimersByTimeAsync(1);
  });
  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));
}

/** The vehicle has 3 of 8 seats free. */
async function renderList({ isOnDuty = true, isTruncated = false } = {}) {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { staleTime: Infinity } },
  });
  const setDuty = (isStarted: boolean, load: number) =>
    queryClient.setQueryData(getEventKey('event', 'duty'), {
      startedAt: isStarted ? '2027-07-13T06:00:00Z' : null,
      vehicle: { id: 'van', capacity: 8, load },
    });
  setDuty(isOnDuty, 5);
  queryClient.setQueryData(getRideListKey('event', 'open'), []);
  const requestPage = jest.fn().mockResolvedValue({
    items: PAGE_RIDES,
    nextCursor: isTruncated ? 'cursor' : null,
  });
  const rideCache = new RideCache(queryClient);
  const queue = new OfflineQueue('marko', () => new Promise(jest.fn()));
  jest.mocked(useUserServices).mockReturnValue({
    api: { get: requestPage },
    queue,
    rideCache,
  } as unknown as UserServices);
  const { result } = renderHook(useAvailableRides, {
    wrapper: ({ children }: { children: ReactNode }) => (
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    ),
  });
  await applyChange(() => requestPage.mockClear());
  return { result, requestPage, queue, rideCache, setDuty };
}

beforeEach(() => jest.useFakeTimers());

test('a queued claim takes its seats from the list', async () => {
  const { result, queue } = await renderList();

  await applyChange(() =>
    queue.addOperation({ type: 'ride', action: 'claim', ride: PAGE_RIDES[0]! }),
  );

  expect(result.current.data).toEqual([]);
});

test('an event that all drivers get updates the list without a request', async () => {
  const { result, requestPage, rideCache } = await renderList();

  await applyChange(() => rideCache.applyRide(TAKEN_RIDE));

  expect(result.current.data).toHaveLength(9);
  expect(requestPage).not.toHaveBeenCalled();
});

test('a truncated page is refetched when it runs low, despite later additions', async () => {
  const { requestPage, rideCache } = await renderList({ isTruncated: true });
  const laterRide = buildRide({
    requestedFor: '2027-07-13T18:00:00Z',
    rider: null,
  });

  await applyChange(() =>
    [laterRide, TAKEN_RIDE].forEach(ride => rideCache.applyRide(ride)),
  );

  expect(requestPage).toHaveBeenCalledTimes(1);
});

test.each([
  ['more free seats', true, 4, 1],
  ['fewer free seats', true, 6, 0],
  ['the start of duty', false, 5, 1],
])('request count after %s', async (_, isOnDuty, load, expectedCount) => {
  const { requestPage, setDuty } = await renderList({ isOnDuty });

  await applyChange(() => setDuty(true, load));

  expect(requestPage).toHaveBeenCalledTimes(expectedCount);
});
