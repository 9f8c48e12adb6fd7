import { buildRide } from '../../../testing/buildRide';
import { getHeadlineKey } from './rideHeadline';

describe('getHeadlineKey', () => {
  test('distinguishes a scheduled request from one for now', () => {
    expect(
      getHeadlineKey(buildRide({ status: 'requested', isScheduled: true })),
    ).toBe('scheduled');
  });

  test.each([
    ['the rider', buildRide().rider?.membershipId, 'cancelledByRider'],
    ['another member', 'coordinator', 'cancelledByDispatch'],
    ['a queued tap', null, 'cancelled'],
  ])('words a cancellation by %s', (_actor, cancelledBy, expectedKey) => {
    expect(
      getHeadlineKey(buildRide({ status: 'cancelled', cancelledBy })),
    ).toBe(expectedKey);
  });
});
