// Web Mercator camera arithmetic for the preview map.
import type {
  Coordinates,
  MapRegion,
  MapViewProps,
} from '../../src/adapters/dependencies';

export interface Point {
  x: number;
  y: number;
}

export interface Viewport {
  width: number;
  height: number;
  padding: MapViewProps['padding'];
}

export interface Camera {
  /** The width of the whole world in points. */
  worldSize: number;
  /** The screen position of the world's top left corner. */
  origin: Point;
}

// The world is 256 points wide at zoom level 0, and doubles with each level.
const MIN_WORLD_SIZE = 256 * 2 ** 2;
const MAX_FIT_WORLD_SIZE = 256 * 2 ** 17;
const MAX_WORLD_SIZE = 256 * 2 ** 20;
const FIT_MARGIN = { x: 80, y: 44 };
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the position in a world of size 1. */
function projectCoordinates({ lat, lng }: Coordinates): Point {
  return {
    x: 0.5 + lng / 360,
    y: 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

export function getScreenPoint(
  { origin, worldSize }: Camera,
  coordinates: Coordinates,
): Point {
  const { x, y } = projectCoordinates(coordinates);
  return { x: origin.x + x * worldSize, y: origin.y + y * worldSize };
}

export function getCoordinates(
  { origin, worldSize }: Camera,
  screenPoint: Point,
): Coordinates {
  const x = (screenPoint.x - origin.x) / worldSize;
  const y = (screenPoint.y - origin.y) / worldSize;
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: (x - 0.5) * 360,
  };
}

export function panCamera({ origin, worldSize }: Camera, delta: Point): Camera {
  return {
    worldSize,
    origin: { x: origin.x + delta.x, y: origin.y + delta.y },
  };
}

/** Scales by `factor`, keeping the coordinates under `anchor` in position. */
export function zoomCamera(
  camera: Camera,
  factor: number,
  anchor: Point,
): Camera {
  const worldSize = Math.min(
    Math.max(camera.worldSize * factor, MIN_WORLD_SIZE),
    MAX_WORLD_SIZE,
  );
  const ratio = worldSize / camera.worldSize;
  return {
    worldSize,
    origin: {
      x: anchor.x + (camera.origin.x - anchor.x) * ratio,
      y: anchor.y + (camera.origin.y - anchor.y) * ratio,
    },
  };
}

/** Centres `points`, which must not be empty, in the area that the padding leaves. */
export function fitCamera(
  points: Coordinates[],
  { width, height, padding }: Viewport,
  margin = FIT_MARGIN,
): Camera {
  const projectedPoints = points.map(projectCoordinates);
  const xRange = getRange(projectedPoints.map(point => point.x));
  const yRange = getRange(projectedPoints.map(point => point.y));
  const visibleHeight = height - padding.top - padding.bottom;
  const worldSize = Math.min(
    Math.max(width - 2 * margin.x, 1) / xRange.extent,
    Math.max(visibleHeight - 2 * margin.y, 1) / yRange.extent,
    MAX_FIT_WORLD_SIZE,
  );
  return {
    worldSize,
    origin: {
      x: width / 2 - xRange.midpoint * worldSize,
      y: padding.top + visibleHeight / 2 - yRange.midpoint * worldSize,
    },
  };
}

function getRange(values: number[]): { midpoint: number; extent: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { midpoint: (min + max) / 2, extent: max - min };
}

export function fitCameraToRegion(
  { lat, lng, latDelta, lngDelta }: MapRegion,
  viewport: Viewport,
): Camera {
  const corners = [
    { lat: lat - latDelta / 2, lng: lng - lngDelta / 2 },
    { lat: lat + latDelta / 2, lng: lng + lngDelta / 2 },
  ];
  return fitCamera(corners, viewport, { x: 0, y: 0 });
}

export function getRegion(
  camera: Camera,
  { width, height }: Viewport,
): MapRegion {
  const northWest = getCoordinates(camera, { x: 0, y: 0 });
  const southEast = getCoordinates(camera, { x: width, y: height });
  return {
    lat: (northWest.lat + southEast.lat) / 2,
    lng: (northWest.lng + southEast.lng) / 2,
    latDelta: northWest.lat - southEast.lat,
    lngDelta: southEast.lng - northWest.lng,
  };
}
