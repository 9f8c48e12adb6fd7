import {
  fitCamera,
  getCoordinates,
  getScreenPoint,
  zoomCamera,
} from './mapCamera';

const NORTH = { lat: 45.85, lng: 15.97 };
const SOUTH = { lat: 45.75, lng: 15.96 };
const VIEWPORT = { width: 390, height: 844, padding: { top: 68, bottom: 480 } };

test('fitCamera puts every point between the top and bottom padding', () => {
  const camera = fitCamera([NORTH, SOUTH], VIEWPORT);

  expect(getScreenPoint(camera, NORTH).y).toBeGreaterThan(68);
  expect(getScreenPoint(camera, SOUTH).y).toBeLessThan(844 - 480);
});

test('zoomCamera keeps the coordinates under the anchor', () => {
  const camera = fitCamera([NORTH, SOUTH], VIEWPORT);
  const anchor = getScreenPoint(camera, NORTH);

  const coordinates = getCoordinates(zoomCamera(camera, 3, anchor), anchor);

  expect(coordinates.lat).toBeCloseTo(NORTH.lat, 6);
  expect(coordinates.lng).toBeCloseTo(NORTH.lng, 6);
});
