// A compact action, or a selectable filter when `isSelected` is set.
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useDesignTokens } from '../../context/AppearanceContext';
import { createStyles } from '../../theme/createStyles';
import { TONE_COLORS, type Tone } from '../../theme/tones';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  tone?: Tone;
  icon?: LucideIcon;
  accessibilityLabel?: string;
}

const SELECTED_COLORS = {
  background: 'primary',
  foreground: 'onPrimary',
} as const;

export function Chip({
  label,
  onPress,
  isSelected,
  tone = 'neutral',
  icon: Icon,
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const { colors } = useDesignTokens();
  const { background, foreground } = isSelected
    ? SELECTED_COLORS
    : TONE_COLORS[tone];
  return (
    <AppPressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: colors[background] }]}
    >
      {Icon && <Icon size={16} color={colors[foreground]} />}
      <AppText
        variant="secondaryStrong"
        color={foreground}
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const useStyles = createStyles(({ radii, sizes, spacing }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
  },
  label: { flexShrink: 1, fontSize: 15 },
}));
