import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { Stepper } from './Stepper';

function renderStepper(props: { value: number }) {
  const onChange = jest.fn();
  renderWithProviders(
    <Stepper label="Seats" min={1} max={8} onChange={onChange} {...props} />,
  );
  return onChange;
}

test.each([
  ['Increase: Seats', 4],
  ['Decrease: Seats', 2],
])('"%s" changes 3 to %d', (name, expectedValue) => {
  const onChange = renderStepper({ value: 3 });

  fireEvent.press(screen.getByRole('button', { name }));

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

test.each([
  ['Increase: Seats', 8],
  ['Decrease: Seats', 1],
])('"%s" is disabled at %d', (name, value) => {
  renderStepper({ value });

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('a value above the maximum decreases to the maximum', () => {
  const onChange = renderStepper({ value: 12 });

  fireEvent.press(screen.getByRole('button', { name: 'Decrease: Seats' }));

  expect(onChange).toHaveBeenCalledWith(8);
});
