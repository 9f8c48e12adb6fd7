import { getPositionFreshness } from './positionAge';

const POSITION = { lat: 45, lng: 16, at: new Date(0).toISOString() };

test.each([
  [30, 'fresh'],
  [31, 'aged'],
  [120, 'aged'],
  [121, 'unavailable'],
])('a position that is %d seconds old is %s', (seconds, expected) => {
  expect(getPositionFreshness(POSITION, seconds * 1000)).toBe(expected);
});

test('a missing position is unavailable', () => {
  expect(getPositionFreshness(null, 0)).toBe('unavailable');
});
