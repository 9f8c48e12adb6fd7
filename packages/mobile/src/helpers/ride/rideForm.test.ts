import { buildRide, buildStop } from '../../../testing/buildRide';
import {
  buildMatchValues,
  buildRepeatValues,
  getDefaultScheduledTime,
} from './rideForm';

const NOW = Date.parse('2027-07-13T12:00:00Z');
const hotel = buildStop('hotel', 'hotel');
const arena = buildStop('arena', 'venue');
const airport = buildStop('airport', 'airport');
const campus = buildStop('campus', 'other');
const match = {
  id: 'match',
  title: 'Final',
  startsAt: '2027-07-13T14:30:00Z',
  stop: arena,
  groupIds: [],
};

describe('buildMatchValues', () => {
  test('leads to the venue one hour before the match', () => {
    expect(buildMatchValues(match, [], NOW)).toMatchObject({
      toStopId: arena.id,
      requestedFor: '2027-07-13T13:30:00.000Z',
    });
  });

  test('uses Now once the pickup time has passed', () => {
    const now = Date.parse('2027-07-13T13:31:00Z');

    expect(buildMatchValues(match, [], now).requestedFor).toBeNull();
  });

  test('leaves the origin empty without an earlier ride', () => {
    expect(buildMatchValues(match, [], NOW).fromStopId).toBeNull();
  });

  test('starts at the most used stop other than the venue', () => {
    const rides = [
      buildRide({ fromStop: hotel, toStop: arena }),
      buildRide({ fromStop: arena, toStop: campus }),
      buildRide({ fromStop: campus, toStop: arena }),
    ];

    expect(buildMatchValues(match, rides, NOW).fromStopId).toBe(campus.id);
  });

  test('starts at the hotel after a single transfer from the airport', () => {
    const rides = [buildRide({ fromStop: airport, toStop: hotel })];

    expect(buildMatchValues(match, rides, NOW).fromStopId).toBe(hotel.id);
  });
});

describe('buildRepeatValues', () => {
  test('keeps the stops, the passenger count and the note', () => {
    const ride = buildRide({
      fromStop: airport,
      toStop: hotel,
      passengers: 3,
      note: 'Two bags',
    });

    expect(buildRepeatValues(ride, 8, NOW)).toEqual({
      fromStopId: airport.id,
      toStopId: hotel.id,
      passengers: 3,
      requestedFor: null,
      note: 'Two bags',
    });
  });

  test('keeps a scheduled time that is still ahead', () => {
    const ride = buildRide({
      isScheduled: true,
      requestedFor: '2027-07-13T15:00:00Z',
    });

    expect(buildRepeatValues(ride, 8, NOW).requestedFor).toBe(
      ride.requestedFor,
    );
  });

  test('uses Now for a scheduled time that has passed', () => {
    const ride = buildRide({
      isScheduled: true,
      requestedFor: '2027-07-13T09:00:00Z',
    });

    expect(buildRepeatValues(ride, 8, NOW).requestedFor).toBeNull();
  });

  test('lowers the passenger count to the current limit', () => {
    expect(
      buildRepeatValues(buildRide({ passengers: 6 }), 4, NOW).passengers,
    ).toBe(4);
  });
});

describe('getDefaultScheduledTime', () => {
  test('rounds up to a quarter of an hour at least 30 minutes ahead', () => {
    expect(getDefaultScheduledTime(Date.parse('2027-07-13T12:01:20Z'))).toBe(
      '2027-07-13T12:45:00.000Z',
    );
  });
});
