import type { Event } from '../services/api/types';
import { getEventPhase, getEventProgress } from './eventPhase';

const event = {
  startDate: '2027-10-28',
  endDate: '2027-10-31',
  timezone: 'Europe/Zagreb',
} as Event;

describe('getEventPhase', () => {
  test.each([
    ['upcoming', '2027-10-27T21:59:00Z'],
    ['current', '2027-10-27T22:00:00Z'],
    ['current', '2027-10-31T22:59:00Z'],
    ['past', '2027-10-31T23:00:00Z'],
  ])(
    'is %s at %s, by midnight in the event’s timezone',
    (expectedPhase, now) => {
      expect(getEventPhase(event, now)).toBe(expectedPhase);
    },
  );
});

describe('getEventProgress', () => {
  test('counts both the first and the last day', () => {
    expect(getEventProgress(event, '2027-10-28T22:30:00Z')).toEqual({
      dayNumber: 2,
      dayCount: 4,
    });
  });
});
