// Proves the dayjs patch against a model of Intl.DateTimeFormat in Hermes on iOS.
import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);
dayjs.extend(timezone);

/** Hermes splits "GMT+2" and labels its digit with the previous field's type. */
class HermesDateTimeFormat extends Intl.DateTimeFormat {
  override formatToParts(date?: Date | number): Intl.DateTimeFormatPart[] {
    return super
      .formatToParts(date)
      .map(part =>
        part.type === 'timeZoneName'
          ? { type: 'minute', value: part.value.replace('GMT+', '') }
          : part,
      );
  }
}

beforeAll(() => {
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) => new HermesDateTimeFormat(locale, options),
    );
});

test('formats an instant in Zagreb time', () => {
  const time = dayjs('2027-07-12T12:45:00Z').tz('Europe/Zagreb');

  expect(time.format('HH:mm Z')).toBe('14:45 +02:00');
});

test('parses a wall-clock time in Zagreb', () => {
  const time = dayjs.tz('2027-07-12 14:45', 'Europe/Zagreb');

  expect(time.toISOString()).toBe('2027-07-12T12:45:00.000Z');
});
