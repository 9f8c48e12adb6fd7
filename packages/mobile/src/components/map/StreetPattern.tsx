// A decorative, endlessly repeating street map that fills its parent.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useDesignTokens } from '../../context/AppearanceContext';

const TILE_SIZE = 640;
const ROTATION_DEGREES = -14;
// Relative to the tile under the top left corner; enough to cover a phone at a scale of 0.7.
const COLUMN_OFFSETS = [-1, 0, 1, 2];
const ROW_OFFSETS = [0, 1, 2, 3];

function buildGridPath(xPositions: number[], yPositions: number[]): string {
  return [
    ...xPositions.map(x => `M${x} 0V${TILE_SIZE}`),
    ...yPositions.map(y => `M0 ${y}H${TILE_SIZE}`),
  ].join('');
}

const MINOR_STREETS = buildGridPath(
  [10, 62, 160, 206, 306, 356, 410, 520, 570, 616],
  [20, 74, 126, 168, 330, 386, 440, 500, 606],
);
const MAJOR_STREETS = buildGridPath([104, 258, 464], [262, 552]);
const PARKS = 'M13 172h87v85H13zM210 268h93v58h-93zM414 24h46v98h-46z';
// Both ends have the same height and slope, so that adjacent tiles join.
const RIVER = 'M0 340C80 360 110 440 210 446S340 430 430 400 560 320 640 340';

/** Returns the SVG transforms of the visible tiles, for a top left corner at `x`, `y` before rotation. */
function getTileTransforms(x: number, y: number): string[] {
  const angle = (ROTATION_DEGREES * Math.PI) / 180;
  const column = Math.floor(
    (x * Math.cos(angle) + y * Math.sin(angle)) / TILE_SIZE,
  );
  const row = Math.floor(
    (y * Math.cos(angle) - x * Math.sin(angle)) / TILE_SIZE,
  );
  return ROW_OFFSETS.flatMap(rowOffset =>
    COLUMN_OFFSETS.map(
      columnOffset =>
        `translate(${(column + columnOffset) * TILE_SIZE} ${(row + rowOffset) * TILE_SIZE})`,
    ),
  );
}

interface StreetPatternProps {
  /** The position of the pattern's origin in the parent, in points. */
  offsetX?: number;
  offsetY?: number;
  scale?: number;
}

export function StreetPattern({
  offsetX = 0,
  offsetY = 0,
  scale = 1,
}: StreetPatternProps): ReactNode {
  const { colors } = useDesignTokens();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Rect width="100%" height="100%" fill={colors.mapLand} />
      {/* An SVG Pattern would be shorter, but iOS ignores its patternTransform. */}
      <G
        transform={`translate(${offsetX} ${offsetY}) scale(${scale}) rotate(${ROTATION_DEGREES})`}
      >
        {getTileTransforms(-offsetX / scale, -offsetY / scale).map(
          transform => (
            <G key={transform} transform={transform} strokeLinecap="round">
              <Path d={PARKS} fill={colors.mapPark} />
              <Path
                d={MINOR_STREETS}
                stroke={colors.mapStreet}
                strokeWidth={2.5}
              />
              <Path
                d={MAJOR_STREETS}
                stroke={colors.mapStreet}
                strokeWidth={7}
              />
              <Path
                d={RIVER}
                fill="none"
                stroke={colors.mapWater}
                strokeWidth={22}
              />
            </G>
          ),
        )}
      </G>
    </Svg>
  );
}
