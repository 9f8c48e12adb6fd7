import { screen } from '@testing-library/react-native';
import { StyleSheet, type ViewStyle } from 'react-native';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { lightPalette } from '../../theme/palettes';
import { CapacityBar } from './CapacityBar';

const {
  primary: taken,
  primaryMuted: added,
  border: free,
  danger: over,
} = lightPalette;

function getSegmentStyles(property: keyof ViewStyle) {
  return screen
    .getAllByTestId('segment')
    .map(
      (segment: { props: { style?: ViewStyle } }) =>
        StyleSheet.flatten(segment.props.style)?.[property],
    );
}

test('draws taken, added and free seats in that order', () => {
  renderWithProviders(<CapacityBar capacity={4} load={1} addedLoad={2} />);

  expect(getSegmentStyles('backgroundColor')).toEqual([
    taken,
    added,
    added,
    free,
  ]);
});

test('draws one segment a seat for 12 seats', () => {
  renderWithProviders(<CapacityBar capacity={12} load={3} />);

  expect(screen.getAllByTestId('segment')).toHaveLength(12);
});

test('draws a continuous proportional bar for 13 seats', () => {
  renderWithProviders(<CapacityBar capacity={13} load={3} />);

  expect(getSegmentStyles('flex')).toEqual([3, 10]);
});

test('marks a load above the capacity by colour and by label', () => {
  renderWithProviders(<CapacityBar capacity={2} load={3} />);

  expect(getSegmentStyles('backgroundColor')).toEqual([over, over, over]);
  expect(screen.getByLabelText('Over capacity: 3 of 2')).toBeOnTheScreen();
});

test('draws an empty track for a capacity of 0', () => {
  renderWithProviders(<CapacityBar capacity={0} load={0} />);

  expect(getSegmentStyles('backgroundColor')).toEqual([free]);
});
