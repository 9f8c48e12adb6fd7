import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { AppearanceProvider } from '../../context/AppearanceContext';
import { applyLanguage } from '../../i18n';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);

function buildPicker(onConfirm = jest.fn()) {
  return (
    <AppearanceProvider appearance="light">
      <AndroidDateTimePicker
        mode="time"
        title="Pickup"
        value="08:00"
        onConfirm={onConfirm}
        onDismiss={jest.fn()}
      />
    </AppearanceProvider>
  );
}

beforeEach(() => jest.clearAllMocks());

test('confirms wall-clock text through the latest callback', () => {
  const onConfirm = jest.fn();
  const date = new Date('2027-07-12T21:15:00Z');
  render(buildPicker());
  screen.rerender(buildPicker(onConfirm));

  openDialog.mock.lastCall?.[0].onValueChange?.(
    { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } },
    date,
  );

  expect(onConfirm).toHaveBeenCalledWith('21:15');
});

test('does not reopen the dialog on a render', () => {
  render(buildPicker());

  screen.rerender(buildPicker());

  expect(openDialog).toHaveBeenCalledTimes(1);
});

test('closes the dialog on unmount', () => {
  render(buildPicker());

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});

test('labels the buttons in the language of the app', () => {
  applyLanguage('de');

  render(buildPicker());

  expect(openDialog.mock.lastCall?.[0].negativeButton?.label).toBe('Abbrechen');
});
