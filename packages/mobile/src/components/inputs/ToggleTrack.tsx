// The drawing of a switch. Toggle and SwitchRow add the behaviour.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { createStyles } from '../../theme/createStyles';

const THUMB_SIZE = 27;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

interface ToggleTrackProps {
  isOn: boolean;
  isDisabled?: boolean;
}

export function ToggleTrack({ isOn, isDisabled }: ToggleTrackProps): ReactNode {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) },
    ],
  }));
  return (
    <View
      style={[
        styles.track,
        isOn && styles.trackOn,
        isDisabled && styles.disabled,
      ]}
    >
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, opacities, radii, shadows }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.switchOff,
  },
  trackOn: { backgroundColor: colors.switchOn },
  disabled: { opacity: opacities.disabled },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.switchThumb,
    boxShadow: shadows.raised,
  },
}));
