import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { ModalSheet } from './ModalSheet';

test('opening a sheet dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  renderWithProviders(
    <ModalSheet isVisible title="Role" onClose={jest.fn()} />,
  );
  await screen.findByText('Role');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
