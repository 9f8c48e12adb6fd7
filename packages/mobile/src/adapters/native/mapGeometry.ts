// Converts between the app's coordinates and those of react-native-maps.
import type { LatLng, Region } from 'react-native-maps';
import type { Coordinates, MapRegion } from '../dependencies';

// About 550 m: fitting a single point would otherwise zoom to the maximum.
const MINIMUM_SPAN_DEGREES = 0.005;

export function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function fromLatLng({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

export function toRegion(region: MapRegion): Region {
  return {
    ...toLatLng(region),
    latitudeDelta: region.latDelta,
    longitudeDelta: region.lngDelta,
  };
}

export function fromRegion(region: Region): MapRegion {
  return {
    ...fromLatLng(region),
    latDelta: region.latitudeDelta,
    lngDelta: region.longitudeDelta,
  };
}

function getRange(degrees: number[]): [number, number] {
  const minimum = Math.min(...degrees);
  const maximum = Math.max(...degrees);
  const margin = Math.max(0, MINIMUM_SPAN_DEGREES - (maximum - minimum)) / 2;
  return [minimum - margin, maximum + margin];
}

/** Returns the south-west and north-east corners around `points`, which must not be empty. */
export function getBounds(points: Coordinates[]): [LatLng, LatLng] {
  const [south, north] = getRange(points.map(point => point.lat));
  const [west, east] = getRange(points.map(point => point.lng));
  return [
    { latitude: south, longitude: west },
    { latitude: north, longitude: east },
  ];
}
