import {
  addDays,
  countDaysBetween,
  formatEventTime,
  formatPeriodEnd,
  getEventDate,
  getTimezoneCity,
  parseEventTime,
} from './eventTime';

const ZAGREB = 'Europe/Zagreb';

// Zagreb changes its clocks on 28 March and 31 October 2027; the device on 14 March and 7 November.
const WALL_CLOCK_TIMES = [
  ['2027-03-14', '02:30', '2027-03-14T01:30:00.000Z'],
  ['2027-03-28', '01:59', '2027-03-28T00:59:00.000Z'],
  ['2027-03-28', '03:00', '2027-03-28T01:00:00.000Z'],
  ['2027-03-28', '20:00', '2027-03-28T18:00:00.000Z'],
  ['2027-10-31', '00:00', '2027-10-30T22:00:00.000Z'],
  ['2027-10-31', '01:59', '2027-10-30T23:59:00.000Z'],
  ['2027-10-31', '03:00', '2027-10-31T02:00:00.000Z'],
  ['2027-11-07', '01:30', '2027-11-07T00:30:00.000Z'],
];

afterEach(() => jest.restoreAllMocks());

test('runs on a device that is west of UTC', () => {
  expect(new Date().getTimezoneOffset()).toBeGreaterThan(0);
});

describe('formatPeriodEnd', () => {
  test.each([
    ['00:00', '24:00'],
    ['00:30', '00:30'],
  ])('formats %s as %s', (time, expected) => {
    expect(formatPeriodEnd(time)).toBe(expected);
  });
});

describe('parseEventTime', () => {
  test.each(WALL_CLOCK_TIMES)('reads %s %s as %s', (date, time, instant) => {
    expect(parseEventTime(date, time, ZAGREB)).toBe(instant);
  });

  test('moves a time that the clocks skip one hour ahead', () => {
    expect(
      formatEventTime(parseEventTime('2027-03-28', '02:30', ZAGREB), ZAGREB),
    ).toBe('03:30');
  });

  test('keeps the wall clock of a time that occurs twice', () => {
    expect(
      formatEventTime(parseEventTime('2027-10-31', '02:30', ZAGREB), ZAGREB),
    ).toBe('02:30');
  });
});

describe('formatEventTime and getEventDate', () => {
  test.each(WALL_CLOCK_TIMES)('show %s %s for %s', (date, time, instant) => {
    expect([
      getEventDate(instant, ZAGREB),
      formatEventTime(instant, ZAGREB),
    ]).toEqual([date, time]);
  });

  test('keeps the minute when the formatter labels the digit of GMT+2 as a minute, as Hermes on iOS does', () => {
    const { prototype } = Intl.DateTimeFormat;
    const formatToParts = Reflect.get(prototype, 'formatToParts');
    jest.spyOn(prototype, 'formatToParts').mockImplementation(function (
      this: Intl.DateTimeFormat,
      date,
    ) {
      return formatToParts
        .call(this, date)
        .map(part =>
          part.type === 'timeZoneName' ? { type: 'minute', value: '2' } : part,
        );
    });

    expect(formatEventTime('2027-07-13T12:45:00Z', ZAGREB)).toBe('14:45');
  });
});

describe('calendar arithmetic', () => {
  test('adds a day that has 25 hours', () => {
    expect(addDays('2027-10-31', 1)).toBe('2027-11-01');
  });

  test('counts days that have 23 hours', () => {
    expect(countDaysBetween('2027-03-13', '2027-03-29')).toBe(16);
  });
});

describe('getTimezoneCity', () => {
  test('returns the last segment with spaces', () => {
    expect(getTimezoneCity('America/Argentina/Buenos_Aires')).toBe(
      'Buenos Aires',
    );
  });
});
