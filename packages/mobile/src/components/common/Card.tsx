// A rounded surface that stacks its children with a gap.
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { AppPressable } from './AppPressable';

interface CardProps {
  variant?: 'outlined' | 'inverse' | 'filled';
  /** Makes the card one button, so it must not contain another. */
  onPress?: () => void;
  /** When set, a pressable card acts as a radio button. */
  isSelected?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  variant = 'outlined',
  onPress,
  isSelected,
  isDisabled = false,
  accessibilityLabel,
  style,
  children,
}: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    styles[variant],
    isSelected && styles.selected,
    style,
  ];

  if (!onPress) {
    return (
      <View aria-label={accessibilityLabel} style={cardStyle}>
        {children}
      </View>
    );
  }
  return (
    <AppPressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={cardStyle}
    >
      {children}
    </AppPressable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  outlined: { backgroundColor: colors.card, borderColor: colors.border },
  inverse: {
    backgroundColor: colors.inverseCard,
    borderColor: colors.inverseCard,
  },
  filled: { backgroundColor: colors.fill, borderColor: colors.border },
  selected: {
    padding: spacing.lg - 1,
    borderWidth: 2,
    borderColor: colors.primary,
  },
}));
