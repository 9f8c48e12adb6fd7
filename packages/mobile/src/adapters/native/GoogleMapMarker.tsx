// A custom marker. The Maps SDK draws it from a bitmap, which is costly to keep refreshing.
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarker } from '../dependencies';
import { toLatLng } from './mapGeometry';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
// Text and icons draw a few frames after layout; an earlier bitmap is incomplete.
const RASTERIZATION_DELAY_MS = 500;

export function GoogleMapMarker({ marker }: { marker: MapMarker }): ReactNode {
  const [hasLayout, setHasLayout] = useState(false);
  const [isRasterized, setIsRasterized] = useState(false);

  useEffect(() => {
    if (!hasLayout) {
      return;
    }
    const timer = setTimeout(
      () => setIsRasterized(true),
      RASTERIZATION_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [hasLayout]);

  return (
    <Marker
      accessibilityLabel={marker.accessibilityLabel}
      anchor={CENTER_ANCHOR}
      coordinate={toLatLng(marker.coordinates)}
      tracksViewChanges={!isRasterized}
      zIndex={marker.zIndex}
      onPress={() => marker.onPress?.()}
    >
      {/* Fabric would flatten a layout-only view, and iOS would crop the marker. */}
      <View collapsable={false} onLayout={() => setHasLayout(true)}>
        {marker.content}
      </View>
    </Marker>
  );
}
