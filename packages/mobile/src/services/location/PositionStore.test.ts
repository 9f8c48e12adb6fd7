import type { RideTracking, Vehicle } from '../api/types';
import { PositionStore } from './PositionStore';

function buildPosition(seconds: number, vehicleId = 'van') {
  const at = new Date(seconds * 1000).toISOString();
  return { vehicleId, driverMembershipId: 'driver', lat: 45, lng: 16, at };
}

function buildTracking(rideVersion: number, seconds: number): RideTracking {
  return {
    rideId: 'ride',
    rideVersion,
    driverMembershipId: 'driver',
    driverPosition: buildPosition(seconds),
    riderPosition: null,
    minutesToPickup: 4,
    minutesToDestination: 9,
  };
}

test('an older position moves no vehicle', () => {
  const store = new PositionStore();
  store.applyVehiclePositions([buildPosition(20)]);

  store.applyVehiclePositions([buildPosition(10)]);

  expect(store.vehicles$.value.get('van')).toEqual(buildPosition(20));
});

test('a fetched list removes the vehicles that it omits', () => {
  const store = new PositionStore();
  store.applyVehiclePositions([buildPosition(10, 'bus')]);

  store.replaceVehiclePositions([buildPosition(20, 'van')]);

  expect([...store.vehicles$.value.keys()]).toEqual(['van']);
});

test.each([
  [{ membershipId: 'driver' }, true],
  [{ membershipId: 'other driver' }, false],
  [null, false],
])(
  'a vehicle with the duty driver %j keeps its position: %s',
  (dutyDriver, expected) => {
    const store = new PositionStore();
    store.applyVehiclePositions([buildPosition(10)]);

    store.removeOffDutyPositions({
      vehicles: [{ id: 'van', dutyDriver } as Vehicle],
    });

    expect(store.vehicles$.value.has('van')).toBe(expected);
  },
);

test.each([
  ['an older position', buildTracking(2, 10)],
  ['an older ride version', buildTracking(1, 30)],
])('ride tracking with %s is ignored', (_, update) => {
  const store = new PositionStore();

  store.applyRideTracking([buildTracking(2, 20), update]);

  expect(store.rides$.value.get('ride')).toEqual(buildTracking(2, 20));
});

test('a newer ride version applies even with an older position', () => {
  const store = new PositionStore();

  store.applyRideTracking([buildTracking(2, 20), buildTracking(3, 10)]);

  expect(store.rides$.value.get('ride')).toEqual(buildTracking(3, 10));
});
