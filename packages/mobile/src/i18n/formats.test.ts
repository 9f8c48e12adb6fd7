import { applyLanguage } from '.';
import {
  formatLocalizedDate,
  formatDateRange,
  formatDayAndTime,
  formatDayHeading,
  formatFirstName,
  formatMinutes,
} from './formats';

const TODAY = '2027-07-13';

beforeEach(() => applyLanguage('en'));

describe('formatLocalizedDate', () => {
  test.each([
    ['en', 'Tue 13 July'],
    ['hr', 'uto. 13. srpnja'],
    ['de', 'Di., 13. Juli'],
  ] as const)('writes a date in %s as %s', (language, expectedText) => {
    applyLanguage(language);

    expect(formatLocalizedDate(TODAY)).toBe(expectedText);
  });
});

describe('formatDateRange', () => {
  test.each([
    ['en', '12–18 July 2027'],
    ['hr', '12.–18. srpnja 2027.'],
    ['de', '12.–18. Juli 2027'],
  ] as const)('names a shared month once in %s', (language, expectedText) => {
    applyLanguage(language);

    expect(formatDateRange('2027-07-12', '2027-07-18')).toBe(expectedText);
  });

  test.each([
    ['2027-07-12', '2027-07-12', '12 July 2027'],
    ['2027-07-30', '2027-08-02', '30 July – 2 August 2027'],
    ['2027-12-30', '2028-01-02', '30 December 2027 – 2 January 2028'],
  ])('writes %s to %s as %s', (startDate, endDate, expectedText) => {
    expect(formatDateRange(startDate, endDate)).toBe(expectedText);
  });
});

describe('formatDayHeading', () => {
  test.each([
    ['2027-07-12', 'Yesterday'],
    [TODAY, 'Today · Tue 13 July'],
    ['2027-07-14', 'Tomorrow'],
    ['2027-07-15', 'Thu 15 July'],
  ])('writes %s as %s', (date, expectedText) => {
    expect(formatDayHeading(date, TODAY)).toBe(expectedText);
  });
});

describe('formatDayAndTime', () => {
  test('takes the day from the event’s timezone', () => {
    const clock = { timezone: 'Europe/Zagreb', today: TODAY };

    expect(formatDayAndTime('2027-07-13T22:15:00Z', clock)).toBe(
      'Tomorrow, 00:15',
    );
  });
});

describe('formatMinutes', () => {
  test.each([
    [45, '45 min'],
    [59.6, '1 h'],
    [65, '1 h 5 min'],
  ])('writes %d as %s', (minutes, expectedText) => {
    expect(formatMinutes(minutes)).toBe(expectedText);
  });
});

describe('formatFirstName', () => {
  test.each([
    ['Ana Marija Kovač', 'Ana'],
    [null, 'Unnamed participant'],
  ])('writes %s as %s', (name, expectedText) => {
    expect(formatFirstName(name)).toBe(expectedText);
  });
});
