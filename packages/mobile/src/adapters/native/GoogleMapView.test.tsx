import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text } from 'react-native';
import { AppearanceProvider } from '../../context/AppearanceContext';
import { darkMapStyle } from '../../theme/mapStyles';
import type { MapHandle, MapViewProps } from '../dependencies';
import { GoogleMapView } from './GoogleMapView';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
  PROVIDER_GOOGLE: 'google',
}));
jest.useFakeTimers();

const HOTEL = { lat: 45.8, lng: 15.97 };
const ARENA = { lat: 45.77, lng: 15.94 };
const LAYOUT_EVENT = { nativeEvent: { layout: { width: 390, height: 844 } } };
const MARKER = {
  key: 'van',
  coordinates: HOTEL,
  content: <Text>Van 4</Text>,
  accessibilityLabel: 'Vehicle',
};
const fitNativeMap = jest.fn();
const mapRef = createRef<MapHandle>();

function renderMap(props: Partial<MapViewProps> = {}) {
  render(
    <AppearanceProvider appearance="dark">
      <GoogleMapView
        ref={mapRef}
        initialRegion={{ ...HOTEL, latDelta: 0.1, lngDelta: 0.1 }}
        padding={{ top: 100, bottom: 400 }}
        markers={[MARKER]}
        onTilesLoaded={jest.fn()}
        {...props}
      />
    </AppearanceProvider>,
    { createNodeMock: () => ({ fitToCoordinates: fitNativeMap }) },
  );
}

function initializeMap() {
  fireEvent(screen.root, 'mapReady');
  fireEvent(screen.root, 'layout', LAYOUT_EVENT);
}

beforeEach(() => fitNativeMap.mockClear());

test('draws a Google map in the style of the appearance', () => {
  renderMap();

  expect(screen.root).toHaveProp('provider', 'google');
  expect(screen.root).toHaveProp('customMapStyle', darkMapStyle);
});

test.each(['mapReady', 'layout'])('does not fit after %s alone', eventName => {
  renderMap();
  act(() => mapRef.current?.fitToCoordinates([HOTEL, ARENA]));

  fireEvent(screen.root, eventName, LAYOUT_EVENT);

  expect(fitNativeMap).not.toHaveBeenCalled();
});

test('applies a deferred fit once the map is ready and laid out', () => {
  renderMap();
  act(() => mapRef.current?.fitToCoordinates([HOTEL, ARENA]));

  initializeMap();

  expect(fitNativeMap).toHaveBeenCalledWith(
    [
      { latitude: 45.77, longitude: 15.94 },
      { latitude: 45.8, longitude: 15.97 },
    ],
    expect.anything(),
  );
});

test('shows the surroundings of a single point', () => {
  renderMap();
  initializeMap();

  act(() => mapRef.current?.fitToCoordinates([{ lat: 0, lng: 0 }]));

  expect(fitNativeMap).toHaveBeenCalledWith(
    [
      { latitude: -0.0025, longitude: -0.0025 },
      { latitude: 0.0025, longitude: 0.0025 },
    ],
    expect.anything(),
  );
});

test.each([
  ['press', [[HOTEL]]],
  ['marker-press', []],
])('the action %s gives the onPress calls %j', (action, expectedCalls) => {
  const onPress = jest.fn();
  renderMap({ onPress });

  fireEvent.press(screen.root, {
    nativeEvent: { action, coordinate: { latitude: 45.8, longitude: 15.97 } },
  });

  expect(onPress.mock.calls).toEqual(expectedCalls);
});

test('keeps redrawing a marker that has no layout yet', () => {
  renderMap();

  act(() => {
    jest.runAllTimers();
  });

  expect(screen.getByLabelText('Vehicle')).toHaveProp(
    'tracksViewChanges',
    true,
  );
});

test('stops redrawing a marker shortly after its layout', () => {
  renderMap();

  fireEvent(screen.getByText('Van 4'), 'layout', LAYOUT_EVENT);
  act(() => {
    jest.runAllTimers();
  });

  expect(screen.getByLabelText('Vehicle')).toHaveProp(
    'tracksViewChanges',
    false,
  );
});
