// The Vozi mark: a V whose right arm ends in a dot.
import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useDesignTokens } from '../../context/AppearanceContext';

export function BrandMark({ size = 48 }: { size?: number }): ReactNode {
  const { colors } = useDesignTokens();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Rect width={48} height={48} rx={12} fill={colors.brand} />
      <Path
        d="M15 17 24 33 29.2 23.6"
        fill="none"
        stroke={colors.onBrand}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={33} cy={17} r={3.3} fill={colors.onBrand} />
    </Svg>
  );
}
