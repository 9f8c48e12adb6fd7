import { buildRide } from '../../../testing/buildRide';
import { buildVehicle, DRIVER } from '../../../testing/buildVehicle';
import type { Ride } from '../../services/api/types';
import { MINUTE_MS } from '../durations';
import { buildFleetState, getRideFlag, getWaitMinutes } from './rideFlags';

const NOW = Date.parse('2027-07-13T12:00:00Z');
const VAN = buildVehicle();
const FLEET = buildFleetState([VAN], []);
const STALE_FLEET = buildFleetState([VAN], [VAN.id]);

function addMinutes(minuteCount: number) {
  return new Date(NOW + minuteCount * MINUTE_MS).toISOString();
}

function buildAssignedRide(overrides: Partial<Ride> = {}) {
  return buildRide({
    status: 'assigned',
    driver: DRIVER,
    vehicle: VAN,
    requestedFor: addMinutes(0),
    assignedAt: addMinutes(0),
    ...overrides,
  });
}

describe('a pending ride', () => {
  test.each([
    [9, null],
    [10, 'waitingTooLong'],
  ])('has after %d minutes the flag %s', (waitMinutes, expectedFlag) => {
    const ride = buildRide({ requestedFor: addMinutes(-waitMinutes) });

    expect(getRideFlag(ride, FLEET, NOW)).toBe(expectedFlag);
  });

  test('is not waiting before its scheduled time', () => {
    const ride = buildRide({
      createdAt: addMinutes(-300),
      requestedFor: addMinutes(30),
    });

    expect(getWaitMinutes(ride, NOW)).toBe(0);
  });

  test('is flagged when the only large vehicle is out of service', () => {
    const fleet = buildFleetState(
      [VAN, buildVehicle({ seats: 50, capacity: 0 })],
      [],
    );

    expect(getRideFlag(buildRide({ passengers: 9 }), fleet, NOW)).toBe(
      'noVehicleLargeEnough',
    );
  });

  test('is not flagged when a large enough vehicle is only full', () => {
    const fleet = buildFleetState([buildVehicle({ load: 8 })], []);

    expect(getRideFlag(buildRide({ passengers: 8 }), fleet, NOW)).toBeNull();
  });
});

describe('an active ride', () => {
  test('is flagged when its driver was deactivated', () => {
    const ride = buildAssignedRide({
      status: 'picked_up',
      driver: { ...DRIVER, active: false },
    });

    expect(getRideFlag(ride, buildFleetState([], []), NOW)).toBe(
      'driverDeactivated',
    );
  });

  test('is flagged when another driver took over only its vehicle', () => {
    const fleet = buildFleetState(
      [buildVehicle({ dutyDriver: { ...DRIVER, membershipId: 'other' } })],
      [],
    );

    expect(getRideFlag(buildAssignedRide(), fleet, NOW)).toBe('driverOffDuty');
  });

  test.each([
    ['assigned', 60, 'positionStale'],
    ['assigned', 61, null],
    ['picked_up', 61, 'positionStale'],
  ] as const)(
    'that is %s, due in %d minutes and without a position has the flag %s',
    (status, minuteCount, expectedFlag) => {
      const ride = buildAssignedRide({
        status,
        requestedFor: addMinutes(minuteCount),
      });

      expect(getRideFlag(ride, STALE_FLEET, NOW)).toBe(expectedFlag);
    },
  );

  test.each([
    [19, null],
    [20, 'pickupOverdue'],
  ])(
    'that is due and was assigned %d minutes ago has the flag %s',
    (minuteCount, expectedFlag) => {
      const ride = buildAssignedRide({
        requestedFor: addMinutes(-40),
        assignedAt: addMinutes(-minuteCount),
      });

      expect(getRideFlag(ride, FLEET, NOW)).toBe(expectedFlag);
    },
  );
});

test('does not flag a finished ride', () => {
  expect(
    getRideFlag(buildAssignedRide({ status: 'arrived' }), STALE_FLEET, NOW),
  ).toBeNull();
});
