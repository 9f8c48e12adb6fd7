// A pulsing placeholder in the shape of content that is loading.
import { useEffect, type ReactNode } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useDesignTokens } from '../../context/AppearanceContext';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function Skeleton({
  height,
  width = '100%',
  radius,
}: SkeletonProps): ReactNode {
  const { colors, radii } = useDesignTokens();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isMotionReduced) {
      opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true));
    }
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      aria-hidden
      style={[
        {
          width,
          height,
          borderRadius: radius ?? radii.card,
          backgroundColor: colors.border,
        },
        pulseStyle,
      ]}
    />
  );
}
