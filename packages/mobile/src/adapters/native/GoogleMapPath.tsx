// A dotted line on the map.
import type { ReactNode } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';
import { useDesignTokens } from '../../context/AppearanceContext';
import type { Coordinates } from '../dependencies';
import { getBounds, toLatLng } from './mapGeometry';

const LINE_WIDTH = 3;
const METERS_PER_DEGREE = 111_320;
const IOS_SEGMENT_COUNT = 80;

/** Android measures the pattern in pixels, and iOS in metres on the ground. */
function getDashPattern(path: Coordinates[]): number[] {
  if (Platform.OS === 'android') {
    const dotSize = PixelRatio.getPixelSizeForLayoutSize(LINE_WIDTH);
    return [dotSize, dotSize * 2];
  }
  const [southWest, northEast] = getBounds(path);
  const diagonalDegrees = Math.hypot(
    northEast.latitude - southWest.latitude,
    northEast.longitude - southWest.longitude,
  );
  const dashLength = (diagonalDegrees * METERS_PER_DEGREE) / IOS_SEGMENT_COUNT;
  return [dashLength, dashLength];
}

export function GoogleMapPath({ path }: { path: Coordinates[] }): ReactNode {
  const { colors } = useDesignTokens();
  return (
    <Polyline
      coordinates={path.map(toLatLng)}
      lineCap="round"
      lineDashPattern={getDashPattern(path)}
      strokeColor={colors.primary}
      strokeWidth={LINE_WIDTH}
    />
  );
}
