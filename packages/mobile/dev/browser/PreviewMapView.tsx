// Stands in for the Google map: real positions over a decorative street pattern.
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import type {
  Coordinates,
  MapViewProps,
} from '../../src/adapters/dependencies';
import { StreetPattern } from '../../src/components/map/StreetPattern';
import { useDesignTokens } from '../../src/context/AppearanceContext';
import {
  fitCamera,
  fitCameraToRegion,
  getCoordinates,
  getRegion,
  getScreenPoint,
  panCamera,
  zoomCamera,
  type Camera,
} from './mapCamera';
import { MapGestureArea } from './MapGestureArea';
import { PreviewMarker } from './PreviewMarker';

const CAMERA_IDLE_DELAY_MS = 150;
// Brings the pattern's parks and river into the area above the sheet.
const PATTERN_ORIGIN = { x: 0, y: -70 };

export function PreviewMapView({
  ref,
  initialRegion,
  padding,
  markers,
  path = [],
  onPress,
  onRegionChange,
  onTilesLoaded,
}: MapViewProps): ReactNode {
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState<{ width: number; height: number }>(
    windowSize,
  );
  const [startRegion] = useState(initialRegion);
  const [fittedPoints, setFittedPoints] = useState<Coordinates[]>([]);
  const [gestureCamera, setGestureCamera] = useState<Camera | null>(null);

  const viewport = { ...size, padding };
  const fittedCamera =
    fittedPoints.length > 0
      ? fitCamera(fittedPoints, viewport)
      : fitCameraToRegion(startRegion, viewport);
  const camera = gestureCamera ?? fittedCamera;

  useImperativeHandle(
    ref,
    () => ({
      fitToCoordinates: points => {
        setFittedPoints(points);
        setGestureCamera(null);
      },
    }),
    [],
  );

  const handleCameraIdle = useEffectEvent(() => {
    onTilesLoaded();
    onRegionChange?.(getRegion(camera, viewport));
  });
  useEffect(() => {
    const timer = setTimeout(() => handleCameraIdle(), CAMERA_IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera.worldSize, camera.origin.x, camera.origin.y, size]);

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      <MapGestureArea
        onTap={point => onPress?.(getCoordinates(camera, point))}
        onPan={delta =>
          setGestureCamera(current => panCamera(current ?? camera, delta))
        }
        onZoom={(factor, anchor) =>
          setGestureCamera(current =>
            zoomCamera(current ?? camera, factor, anchor),
          )
        }
      >
        <Streets
          camera={camera}
          anchor={getCoordinates(fittedCamera, PATTERN_ORIGIN)}
        />
        <DottedPath camera={camera} path={path} />
        {markers.map(marker => (
          <PreviewMarker
            key={marker.key}
            marker={marker}
            point={getScreenPoint(camera, marker.coordinates)}
          />
        ))}
      </MapGestureArea>
    </View>
  );
}

function Streets({
  camera,
  anchor,
}: {
  camera: Camera;
  anchor: Coordinates;
}): ReactNode {
  const { x, y } = getScreenPoint(camera, anchor);
  // Like map tiles, the pattern scales within a zoom level and restarts at the next.
  const zoomLevel = Math.log2(camera.worldSize);
  return (
    <StreetPattern
      offsetX={x}
      offsetY={y}
      scale={2 ** (zoomLevel - Math.round(zoomLevel))}
    />
  );
}

function DottedPath({
  camera,
  path,
}: {
  camera: Camera;
  path: Coordinates[];
}): ReactNode {
  const { colors } = useDesignTokens();
  const points = path.map(coordinates => getScreenPoint(camera, coordinates));
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={colors.primary}
        strokeWidth={3.5}
        strokeDasharray="1 8"
        strokeLinecap="round"
      />
    </Svg>
  );
}
