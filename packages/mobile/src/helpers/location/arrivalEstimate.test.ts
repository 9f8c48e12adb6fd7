import type { RideStatus, RideTracking } from '../../services/api/types';
import { MINUTE_MS } from '../durations';
import { getArrivalMinutes } from './arrivalEstimate';

const TRACKING = {
  driverPosition: { lat: 45, lng: 16, at: new Date(0).toISOString() },
  minutesToPickup: 4,
  minutesToDestination: 9,
} as RideTracking;

function buildRide(status: RideStatus, minutesUntilPickup = 0) {
  return {
    status,
    requestedFor: new Date(minutesUntilPickup * MINUTE_MS).toISOString(),
  };
}

test.each([
  ['assigned', 4],
  ['picked_up', 9],
  ['arrived', null],
] as const)('a ride with status %s has the estimate %s', (status, expected) => {
  expect(getArrivalMinutes(buildRide(status), TRACKING, 0)).toBe(expected);
});

test('an unavailable position gives no estimate', () => {
  expect(
    getArrivalMinutes(buildRide('assigned'), TRACKING, 3 * MINUTE_MS),
  ).toBeNull();
});

test.each([
  [19, 4],
  [20, null],
])(
  '%d minutes before a scheduled pickup the estimate is %s',
  (minutes, expected) => {
    expect(getArrivalMinutes(buildRide('assigned', minutes), TRACKING, 0)).toBe(
      expected,
    );
  },
);
