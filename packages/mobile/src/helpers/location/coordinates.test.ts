import { formatDegrees, parseDegrees } from './coordinates';

const LATITUDE_LIMITS = { minimum: -90, maximum: 90 };

test.each([
  ['45.8052', 45.8052],
  [' 45,8052 ', 45.8052],
  ['-0,5', -0.5],
  ['−33.9', -33.9],
  ['0', 0],
  ['90', 90],
])('parseDegrees reads %j', (text, expectedDegrees) => {
  expect(parseDegrees(text, LATITUDE_LIMITS)).toBe(expectedDegrees);
});

test.each(['', '-', '90.1', '-91', '1e1', '0x10', '45.8, 15.9', '33.9 S'])(
  'parseDegrees rejects %j',
  text => {
    expect(parseDegrees(text, LATITUDE_LIMITS)).toBeNull();
  },
);

test.each([
  [45.80523456789, '45.805235'],
  [15.9, '15.9'],
  [0.00000001, '0'],
])('formatDegrees writes %d as %j', (degrees, expectedText) => {
  expect(formatDegrees(degrees)).toBe(expectedText);
});
