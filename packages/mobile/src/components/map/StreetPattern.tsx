// A decorative, endlessly repeating street map that fills its parent.
import { useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { useDesignTokens } from '../../context/AppearanceContext';

const TILE_SIZE = 640;
const ROTATION_DEGREES = -14;

function buildGridPath(columnOffsets: number[], rowOffsets: number[]): string {
  return [
    ...columnOffsets.map(x => `M${x} 0V${TILE_SIZE}`),
    ...rowOffsets.map(y => `M0 ${y}H${TILE_SIZE}`),
  ].join('');
}

const MINOR_STREETS = buildGridPath(
  [10, 62, 160, 206, 306, 356, 410, 520, 570, 616],
  [20, 74, 126, 168, 330, 386, 440, 500, 606],
);
const MAJOR_STREETS = buildGridPath([104, 258, 464], [262, 552]);
const PARKS = 'M13 172h87v85H13zM210 268h93v58h-93zM414 24h46v98h-46z';
// Both ends have the same height and slope, so that adjacent tiles join.
const RIVER =
  'M-40 330L0 340C80 360 110 440 210 446S340 430 430 400 560 320 640 340L680 350';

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
  const patternId = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern
          id={patternId}
          width={TILE_SIZE}
          height={TILE_SIZE}
          patternUnits="userSpaceOnUse"
          patternTransform={`translate(${offsetX} ${offsetY}) scale(${scale}) rotate(${ROTATION_DEGREES})`}
        >
          <Path d={PARKS} fill={colors.mapPark} />
          <Path d={MINOR_STREETS} stroke={colors.mapStreet} strokeWidth={2.5} />
          <Path d={MAJOR_STREETS} stroke={colors.mapStreet} strokeWidth={7} />
          <Path
            d={RIVER}
            fill="none"
            stroke={colors.mapWater}
            strokeWidth={22}
          />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={colors.mapLand} />
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </Svg>
  );
}
