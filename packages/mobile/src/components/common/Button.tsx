// A labelled button. While loading it shows a spinner and ignores presses.
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useDesignTokens } from '../../context/AppearanceContext';
import { createStyles } from '../../theme/createStyles';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tinted: { background: 'primaryTint', foreground: 'primary' },
  neutral: { background: 'fill', foreground: 'text' },
  danger: { background: 'dangerTint', foreground: 'danger' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'small' | 'regular' | 'large';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon: Icon,
  trailingIcon: TrailingIcon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useDesignTokens();
  const { background, foreground } = VARIANT_COLORS[variant];

  return (
    <AppPressable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {!isLoading && Icon && <Icon size={20} color={colors[foreground]} />}
      <AppText
        variant={size === 'small' ? 'bodyStrong' : 'button'}
        color={foreground}
        style={styles.label}
      >
        {label}
      </AppText>
      {TrailingIcon && <TrailingIcon size={20} color={colors[foreground]} />}
    </AppPressable>
  );
}

const useStyles = createStyles(({ opacities, radii, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  small: { minHeight: sizes.touchTarget, borderRadius: radii.field },
  regular: { minHeight: sizes.button },
  large: { minHeight: sizes.driverAction },
  label: { flexShrink: 1, textAlign: 'center' },
  disabled: { opacity: opacities.disabled },
}));
