// Turns pointer and wheel events into taps, pans and zooms.
import {
  useRef,
  type CSSProperties,
  type MouseEvent,
  type PointerEvent,
  type ReactNode,
} from 'react';
import type { Point } from './mapCamera';

const DRAG_THRESHOLD = 4;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 300;

interface MapGestureAreaProps {
  onTap: (point: Point) => void;
  onPan: (delta: Point) => void;
  onZoom: (factor: number, anchor: Point) => void;
  children: ReactNode;
}

function getLocalPoint(event: MouseEvent): Point {
  const { left, top } = event.currentTarget.getBoundingClientRect();
  return { x: event.clientX - left, y: event.clientY - top };
}

export function MapGestureArea({
  onTap,
  onPan,
  onZoom,
  children,
}: MapGestureAreaProps): ReactNode {
  const gestureRef = useRef<{ lastPoint: Point; isDrag: boolean }>(null);

  const handlePointerDown = (event: PointerEvent) => {
    event.currentTarget.setPointerCapture(event.pointerId);
    gestureRef.current = { lastPoint: getLocalPoint(event), isDrag: false };
  };

  const handlePointerMove = (event: PointerEvent) => {
    if (!gestureRef.current) {
      return;
    }
    const { lastPoint, isDrag } = gestureRef.current;
    const point = getLocalPoint(event);
    const delta = { x: point.x - lastPoint.x, y: point.y - lastPoint.y };
    if (isDrag || Math.hypot(delta.x, delta.y) > DRAG_THRESHOLD) {
      gestureRef.current = { lastPoint: point, isDrag: true };
      onPan(delta);
    }
  };

  const handlePointerUp = (event: PointerEvent) => {
    if (gestureRef.current?.isDrag === false) {
      onTap(getLocalPoint(event));
    }
  };

  return (
    <div
      data-testid="preview-map"
      onPointerDown={handlePointerDown}
      onPointerMove={handlePointerMove}
      onPointerUp={handlePointerUp}
      onLostPointerCapture={() => {
        gestureRef.current = null;
      }}
      onWheel={event =>
        onZoom(
          2 ** (-event.deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL),
          getLocalPoint(event),
        )
      }
      style={areaStyle}
    >
      {children}
    </div>
  );
}

const areaStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'clip',
  cursor: 'grab',
  touchAction: 'none',
  userSelect: 'none',
};
