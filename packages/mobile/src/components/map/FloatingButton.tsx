// A labelled button over the map, such as Navigate or the event switcher.
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useDesignTokens } from '../../context/AppearanceContext';
import { createStyles } from '../../theme/createStyles';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  color?: 'text' | 'primary';
  accessibilityLabel?: string;
}

export function FloatingButton({
  label,
  onPress,
  icon: Icon,
  trailingIcon: TrailingIcon,
  color = 'text',
  accessibilityLabel = label,
}: FloatingButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useDesignTokens();
  return (
    <AppPressable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.button}
    >
      {Icon && <Icon size={18} color={colors[color]} />}
      <AppText
        variant="bodyStrong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </AppText>
      {TrailingIcon && <TrailingIcon size={18} color={colors[color]} />}
    </AppPressable>
  );
}

const useStyles = createStyles(
  ({ colors, radii, shadows, sizes, spacing }) => ({
    button: {
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      height: sizes.touchTarget,
      paddingHorizontal: spacing.lg,
      borderWidth: 1,
      borderColor: colors.floatingBorder,
      borderRadius: radii.pill,
      backgroundColor: colors.card,
      boxShadow: shadows.floating,
    },
    label: { flexShrink: 1 },
  }),
);
