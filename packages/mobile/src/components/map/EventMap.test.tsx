import { act, fireEvent, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import type { MapViewProps } from '../../adapters/dependencies';
import { EventMap } from './EventMap';

const HOTEL = { lat: 45.81, lng: 15.97 };
const ARENA = { lat: 45.77, lng: 15.94 };
const fitToCoordinates = jest.fn();

function FakeMapView({ ref }: MapViewProps) {
  useImperativeHandle(ref, () => ({ fitToCoordinates }));
  return <View testID="map" />;
}

function advancePastTileTimeout() {
  act(() => {
    jest.advanceTimersByTime(10_000);
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  fitToCoordinates.mockClear();
});

afterEach(() => {
  jest.useRealTimers();
});

test('a build without a map shows the unavailable state', () => {
  renderWithProviders(<EventMap markers={[]} />, { MapView: null });

  expect(screen.getByText('Map unavailable')).toBeOnTheScreen();
});

test('a tile timeout adds a notice and keeps the map mounted', () => {
  renderWithProviders(<EventMap markers={[]} />, { MapView: FakeMapView });

  advancePastTileTimeout();

  expect(screen.getByText('Map unavailable')).toBeOnTheScreen();
  expect(screen.getByTestId('map')).toBeOnTheScreen();
});

test('tiles that load after the timeout remove the notice', () => {
  renderWithProviders(<EventMap markers={[]} />, { MapView: FakeMapView });
  advancePastTileTimeout();

  fireEvent(screen.getByTestId('map'), 'tilesLoaded');

  expect(screen.queryByText('Map unavailable')).toBeNull();
});

test('isOffline shows a notice before the timeout', () => {
  renderWithProviders(<EventMap markers={[]} isOffline />, {
    MapView: FakeMapView,
  });

  expect(screen.getByText('Map may be out of date')).toBeOnTheScreen();
});

test('moving fitPoints leaves the camera unchanged', () => {
  renderWithProviders(<EventMap markers={[]} fitPoints={[HOTEL]} />, {
    MapView: FakeMapView,
  });

  screen.rerender(<EventMap markers={[]} fitPoints={[ARENA]} />);

  expect(fitToCoordinates.mock.calls).toEqual([[[HOTEL]]]);
});

test('a new fitKey frames the current fitPoints', () => {
  renderWithProviders(
    <EventMap markers={[]} fitPoints={[HOTEL]} fitKey="assigned" />,
    { MapView: FakeMapView },
  );

  screen.rerender(
    <EventMap markers={[]} fitPoints={[ARENA]} fitKey="picked_up" />,
  );

  expect(fitToCoordinates).toHaveBeenLastCalledWith([ARENA]);
});
