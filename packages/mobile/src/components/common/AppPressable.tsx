// A pressable area with the button role, which dims while pressed.
import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createStyles } from '../../theme/createStyles';

interface AppPressableProps extends Omit<PressableProps, 'onPress' | 'style'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function AppPressable({
  onPress,
  style,
  ...pressableProps
}: AppPressableProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const useStyles = createStyles(({ opacities }) => ({
  pressed: { opacity: opacities.pressed },
}));
