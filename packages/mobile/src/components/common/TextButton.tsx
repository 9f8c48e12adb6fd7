// A secondary action drawn as a link.
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import type { ColorName } from '../../theme/palettes';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: 'small' | 'regular';
  isUnderlined?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  color = 'primary',
  size = 'regular',
  isUnderlined = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: TextButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <AppPressable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled, style]}
    >
      <AppText
        variant={size === 'small' ? 'secondaryStrong' : 'bodyStrong'}
        color={color}
        style={isUnderlined && styles.underlined}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const useStyles = createStyles(({ opacities, sizes }) => ({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  underlined: { textDecorationLine: 'underline' },
  disabled: { opacity: opacities.disabled },
}));
