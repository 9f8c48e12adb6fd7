import { getHourRange, getInnerLabelHour } from './hourlyChart';

function buildRideCounts(busyHours: number[]) {
  return Array.from({ length: 24 }, (_, hour) =>
    Number(busyHours.includes(hour)),
  );
}

test.each([
  { busyHours: [8, 15, 21], firstHour: 8, hourCount: 14 },
  { busyHours: [0, 23], firstHour: 0, hourCount: 24 },
  { busyHours: [13, 14], firstHour: 8, hourCount: 12 },
  { busyHours: [1], firstHour: 0, hourCount: 12 },
  { busyHours: [23], firstHour: 12, hourCount: 12 },
])(
  'rides at $busyHours give $hourCount bars from hour $firstHour',
  ({ busyHours, ...expectedRange }) => {
    expect(getHourRange(buildRideCounts(busyHours))).toEqual(expectedRange);
  },
);

test('the inner label names the highlighted hour', () => {
  expect(getInnerLabelHour(13, { firstHour: 8, hourCount: 14 })).toBe(13);
});

test.each([9, 20])(
  'the inner label stays in the middle for hour %i, near an end',
  hour => {
    expect(getInnerLabelHour(hour, { firstHour: 8, hourCount: 14 })).toBe(15);
  },
);
