// Centres a marker's content on a point of the preview map.
import type { CSSProperties, ReactNode } from 'react';
import type { MapMarker } from '../../src/adapters/dependencies';
import type { Point } from './mapCamera';

interface PreviewMarkerProps {
  marker: MapMarker;
  point: Point;
}

export function PreviewMarker({
  marker,
  point,
}: PreviewMarkerProps): ReactNode {
  const { accessibilityLabel, content, onPress, zIndex } = marker;
  return (
    <button
      type="button"
      aria-label={accessibilityLabel}
      onClick={() => onPress?.()}
      // Otherwise the map captures the pointer, and the button receives no click.
      onPointerDown={onPress && (event => event.stopPropagation())}
      style={{
        ...markerStyle,
        left: point.x,
        top: point.y,
        zIndex,
        cursor: onPress ? 'pointer' : 'inherit',
      }}
    >
      {content}
    </button>
  );
}

const markerStyle: CSSProperties = {
  position: 'absolute',
  transform: 'translate(-50%, -50%)',
  padding: 0,
  border: 0,
  background: 'none',
};
