import { buildPickerOptions, formatPickerValue } from './pickerValues';

test.each([
  ['date', '2027-03-28'],
  ['time', '00:00'],
  ['time', '02:30'],
  ['time', '23:59'],
] as const)('the %s %s survives a round trip', (mode, value) => {
  const options = buildPickerOptions({ mode, value });

  expect(formatPickerValue(mode, options.value)).toBe(value);
});

test('expresses the value and the minimum in UTC', () => {
  const options = buildPickerOptions({
    mode: 'date',
    value: '2027-07-14',
    minimumDate: '2027-07-12',
  });

  expect(options).toMatchObject({
    value: new Date('2027-07-14T00:00:00Z'),
    minimumDate: new Date('2027-07-12T00:00:00Z'),
    timeZoneName: 'UTC',
  });
});

test('raises a date before the minimum to the minimum', () => {
  const options = buildPickerOptions({
    mode: 'date',
    value: '2027-07-01',
    minimumDate: '2027-07-12',
  });

  expect(formatPickerValue('date', options.value)).toBe('2027-07-12');
});
