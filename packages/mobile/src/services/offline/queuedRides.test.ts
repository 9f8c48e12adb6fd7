import { buildApiError } from '../../../testing/buildApiError';
import { buildRide } from '../../../testing/buildRide';
import type { ApiError } from '../api/errors';
import type { Ride, Vehicle } from '../api/types';
import { buildRideReference } from '../rides/rideVersions';
import {
  applyQueuedActionsToList,
  applyQueueToRide,
  getQueuedLoad,
  listClaimableRides,
} from './queuedRides';
import type { QueuedRideAction, QueueItem } from './queueItems';

const TAP_TIME = '2027-07-13T12:30:00Z';
const TAKEN_ERROR = buildApiError(409, 'ride_already_taken', {
  status: 'assigned',
});
const requestedRide = buildRide({ passengers: 3, rider: null });
const assignedRide = buildRide({
  passengers: 3,
  status: 'assigned',
  version: 2,
});

function buildItem(
  action: QueuedRideAction,
  ride: Ride,
  error?: ApiError,
): QueueItem {
  return {
    clientId: action,
    occurredAt: TAP_TIME,
    operation: { type: 'ride', action, ride },
    serverErrorCount: 0,
    refusal: error?.body ?? null,
  };
}

describe('applyQueueToRide', () => {
  test('applies consecutive taps with their times', () => {
    const items = [
      buildItem('claim', requestedRide),
      buildItem('pick-up', requestedRide),
    ];

    expect(applyQueueToRide(requestedRide, items)).toMatchObject({
      status: 'picked_up',
      pickedUpAt: TAP_TIME,
    });
  });

  test('ignores a tap that no longer fits the status', () => {
    const cancelledRide = buildRide({ status: 'cancelled', version: 3 });
    const items = [buildItem('pick-up', assignedRide)];

    expect(applyQueueToRide(cancelledRide, items)).toBe(cancelledRide);
  });

  test('keeps a ride readable until its claim is answered', () => {
    const items = [buildItem('claim', requestedRide)];

    expect(
      applyQueueToRide(buildRideReference(assignedRide), items),
    ).toMatchObject({ status: 'assigned', passengers: 3 });
  });

  test('reduces the ride of a lost claim to a reference', () => {
    const items = [buildItem('claim', requestedRide, TAKEN_ERROR)];

    expect(applyQueueToRide(requestedRide, items)).toEqual({
      ...buildRideReference(requestedRide),
      status: 'assigned',
    });
  });
});

describe('applyQueuedActionsToList', () => {
  test('adds the queued claims of the event only', () => {
    const items = [
      buildItem('claim', requestedRide),
      buildItem('claim', buildRide({ id: 'other', eventId: 'other' })),
    ];

    expect(applyQueuedActionsToList([], items, 'event')).toMatchObject([
      { id: requestedRide.id, status: 'assigned' },
    ]);
  });

  test('drops a ride that a queued tap ends', () => {
    const items = [buildItem('no-show', assignedRide)];

    expect(applyQueuedActionsToList([assignedRide], items, 'event')).toEqual(
      [],
    );
  });
});

describe('listClaimableRides', () => {
  test.each([
    ['lists a ride that fills the free seats', [], 3, 1],
    ['omits a ride that exceeds the free seats', [], 2, 0],
    [
      'omits a ride with a pending claim',
      [buildItem('claim', requestedRide)],
      8,
      0,
    ],
    [
      'omits a ride that another driver won',
      [buildItem('claim', requestedRide, TAKEN_ERROR)],
      8,
      0,
    ],
    [
      'lists a ride whose claim failed for another reason',
      [buildItem('claim', requestedRide, buildApiError(409, 'not_on_duty'))],
      8,
      1,
    ],
  ])('%s', (_, items, freeSeatCount, expectedCount) => {
    expect(
      listClaimableRides([requestedRide], items, freeSeatCount),
    ).toHaveLength(expectedCount);
  });

  test('lists a lost ride that was unassigned since', () => {
    const ride = { ...requestedRide, version: 3 };
    const items = [buildItem('claim', requestedRide, TAKEN_ERROR)];

    expect(listClaimableRides([ride], items, 8)).toEqual([ride]);
  });
});

describe('getQueuedLoad', () => {
  test.each([
    [
      'adds a queued claim to the load of other drivers',
      2,
      [],
      [assignedRide],
      5,
    ],
    ['subtracts a ride that a queued tap ends', 5, [assignedRide], [], 2],
    [
      'counts a claimed ride before the vehicle update arrives',
      0,
      [assignedRide],
      [assignedRide],
      3,
    ],
  ])('%s', (_, load, openRides, queuedRides, expectedLoad) => {
    const vehicle = { id: 'van', load } as Vehicle;

    expect(getQueuedLoad(vehicle, openRides, queuedRides)).toBe(expectedLoad);
  });
});
