// A Google map that fills its parent. Mount it only in a build that has a Maps key.
import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import NativeMapView, {
  PROVIDER_GOOGLE,
  type MapPressEvent,
} from 'react-native-maps';
import { useDesignTokens } from '../../context/AppearanceContext';
import { darkMapStyle, lightMapStyle } from '../../theme/mapStyles';
import type { Coordinates, MapViewProps } from '../dependencies';
import { GoogleMapMarker } from './GoogleMapMarker';
import { GoogleMapPath } from './GoogleMapPath';
import { fromLatLng, fromRegion, getBounds, toRegion } from './mapGeometry';

// Added to the map's padding, so that the outermost markers show whole.
const FIT_PADDING = { top: 56, right: 72, bottom: 32, left: 72 };

export function GoogleMapView({
  ref,
  initialRegion,
  padding,
  markers,
  path = [],
  onPress,
  onRegionChange,
  onTilesLoaded,
}: MapViewProps): ReactNode {
  const { isDark } = useDesignTokens();
  const mapRef = useRef<NativeMapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [hasLayout, setHasLayout] = useState(false);
  const [fittedPoints, setFittedPoints] = useState<Coordinates[]>([]);

  useImperativeHandle(
    ref,
    // The copy makes a repeated call with the same array move the camera again.
    () => ({ fitToCoordinates: points => setFittedPoints([...points]) }),
    [],
  );

  // onMapReady can precede layout, and Android throws when it fits a map of size zero.
  useEffect(() => {
    if (isReady && hasLayout && fittedPoints.length > 0) {
      mapRef.current?.fitToCoordinates(getBounds(fittedPoints), {
        edgePadding: FIT_PADDING,
      });
    }
  }, [isReady, hasLayout, fittedPoints]);

  const handlePress = ({ nativeEvent }: MapPressEvent) => {
    // A marker's press event bubbles to the map.
    if (nativeEvent.action !== 'marker-press') {
      onPress?.(fromLatLng(nativeEvent.coordinate));
    }
  };

  return (
    <NativeMapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={isDark ? darkMapStyle : lightMapStyle}
      initialRegion={toRegion(initialRegion)}
      mapPadding={{ ...padding, left: 0, right: 0 }}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      showsIndoors={false}
      toolbarEnabled={false}
      onLayout={({ nativeEvent }) =>
        setHasLayout(nativeEvent.layout.height > 0)
      }
      onMapReady={() => setIsReady(true)}
      onMapLoaded={() => onTilesLoaded()}
      onPress={handlePress}
      onPoiClick={({ nativeEvent }) =>
        onPress?.(fromLatLng(nativeEvent.coordinate))
      }
      onRegionChangeComplete={region => onRegionChange?.(fromRegion(region))}
    >
      {path.length > 1 && <GoogleMapPath path={path} />}
      {markers.map(marker => (
        // A change of appearance needs a new bitmap.
        <GoogleMapMarker key={`${marker.key}/${isDark}`} marker={marker} />
      ))}
    </NativeMapView>
  );
}
