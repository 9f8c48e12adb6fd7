import { QueryClient } from '@tanstack/react-query';
import { buildRide } from '../../../testing/buildRide';
import { DRIVER } from '../../../testing/buildVehicle';
import { OfflineQueue } from '../offline/OfflineQueue';
import { getRideListKey, RideCache } from '../rides/RideCache';
import { observeMissedRevocations } from './missedRevocations';

const RIDE = buildRide({ status: 'assigned', driver: DRIVER });

function observeAsMember(membershipId: string) {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity } },
  });
  queryClient.setQueryData(getRideListKey('event', 'open'), [RIDE]);
  const rideCache = new RideCache(queryClient);
  const queue = new OfflineQueue('marko', () => new Promise(jest.fn()));
  const onNotification = jest.fn();
  observeMissedRevocations({ queue, rideCache }, [membershipId]).subscribe(
    onNotification,
  );
  return { onNotification, queue, rideCache };
}

function fetchEmptyList(rideCache: RideCache) {
  return rideCache.fetchList('event', 'open', () => Promise.resolve([]));
}

test('a driver is told of a ride that a refetch removes', async () => {
  const { onNotification, rideCache } = observeAsMember('driver');

  await fetchEmptyList(rideCache);

  expect(onNotification).toHaveBeenCalledWith(
    expect.objectContaining({ kind: 'ride_revoked', body: 'hotel → arena' }),
  );
});

test('a rider gets no such notification', async () => {
  const { onNotification, rideCache } = observeAsMember('rider');

  await fetchEmptyList(rideCache);

  expect(onNotification).not.toHaveBeenCalled();
});

test('a ride that an event removed is not reported again', async () => {
  const { onNotification, rideCache } = observeAsMember('driver');
  rideCache.applyRide({ ...RIDE, status: 'cancelled', version: 2 });

  await fetchEmptyList(rideCache);

  expect(onNotification).not.toHaveBeenCalled();
});

test('a ride that a queued tap may have finished is not reported', async () => {
  const { onNotification, queue, rideCache } = observeAsMember('driver');
  await queue.addOperation({ type: 'ride', action: 'no-show', ride: RIDE });

  await fetchEmptyList(rideCache);

  expect(onNotification).not.toHaveBeenCalled();
});
