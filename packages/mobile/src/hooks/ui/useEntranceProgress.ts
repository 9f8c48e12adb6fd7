// Drives an entrance animation. Reanimated skips to the end under reduced motion.
import { useEffect } from 'react';
import {
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

const ENTRANCE_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };

/** Returns a value that moves from 0 to 1 after mounting. */
export function useEntranceProgress(): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, ENTRANCE_TIMING));
  }, [progress]);
  return progress;
}
