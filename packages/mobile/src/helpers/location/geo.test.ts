import { getDistanceKm } from './geo';

test('the distance from Zagreb to Berlin is 769 km', () => {
  const distanceKm = getDistanceKm(
    { lat: 45.815, lng: 15.982 },
    { lat: 52.52, lng: 13.405 },
  );

  expect(distanceKm).toBeCloseTo(769, 0);
});
