import { buildRide } from '../../../testing/buildRide';
import type { Ride } from '../../services/api/types';
import { listRideSteps } from './rideTimeline';

const assignedAt = '2027-07-13T12:02:00Z';
const pickedUpAt = '2027-07-13T12:10:00Z';
const finishedAt = '2027-07-13T12:25:00Z';

function listStates(overrides: Partial<Ride>) {
  return listRideSteps(buildRide(overrides)).map(step => step.state);
}

describe('listRideSteps', () => {
  test('marks the status of an open ride as the current step', () => {
    expect(listStates({ status: 'assigned', assignedAt })).toEqual([
      'done',
      'current',
      'upcoming',
      'upcoming',
    ]);
  });

  test('marks every step of an arrived ride as done', () => {
    expect(
      listStates({
        status: 'arrived',
        assignedAt,
        pickedUpAt,
        arrivedAt: finishedAt,
      }),
    ).toEqual(['done', 'done', 'done', 'done']);
  });

  test('replaces the unreached steps with the no-show', () => {
    expect(listStates({ status: 'no_show', assignedAt })).toEqual([
      'done',
      'done',
      'no_show',
    ]);
  });

  test('ends a cancelled ride at the time of the cancellation', () => {
    const ride = buildRide({
      status: 'cancelled',
      assignedAt: null,
      statusChangedAt: finishedAt,
    });

    expect(listRideSteps(ride)).toEqual([
      { status: 'requested', state: 'done', reachedAt: ride.createdAt },
      { status: 'cancelled', state: 'cancelled', reachedAt: finishedAt },
    ]);
  });
});
