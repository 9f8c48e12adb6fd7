import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppearanceProvider } from '../../context/AppearanceContext';
import { applyLanguage } from '../../i18n';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock(
  '@react-native-community/datetimepicker',
  () => 'NativeDateTimePicker',
);

async function renderPicker(onConfirm = jest.fn()) {
  applyLanguage('de');
  render(
    <AppearanceProvider appearance="dark">
      <IosDateTimePicker
        mode="date"
        title="Datum"
        value="2027-07-12"
        onConfirm={onConfirm}
        onDismiss={jest.fn()}
      />
    </AppearanceProvider>,
  );
  await screen.findByText('Datum');
  return screen.UNSAFE_getByType(NativeDateTimePicker);
}

test('confirms the selected date when Done is pressed', async () => {
  const onConfirm = jest.fn();
  const picker = await renderPicker(onConfirm);
  fireEvent(picker, 'valueChange', {}, new Date('2027-07-14T00:00:00Z'));

  fireEvent.press(screen.getByRole('button', { name: 'Fertig' }));

  expect(onConfirm.mock.calls).toEqual([['2027-07-14']]);
});

test('follows the language and appearance of the app', async () => {
  const picker = await renderPicker();

  expect(picker.props).toMatchObject({ locale: 'de', themeVariant: 'dark' });
});
