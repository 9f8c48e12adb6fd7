// A short tinted label.
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDesignTokens } from '../../context/AppearanceContext';
import { createStyles } from '../../theme/createStyles';
import { TONE_COLORS, type Tone } from '../../theme/tones';
import { AppText } from './AppText';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  accessibilityLabel?: string;
}

export function Pill({
  label,
  tone = 'neutral',
  icon: Icon,
  accessibilityLabel,
}: PillProps): ReactNode {
  const styles = useStyles();
  const { colors } = useDesignTokens();
  const { background, foreground } = TONE_COLORS[tone];
  const color = tone === 'neutral' ? 'textSecondary' : foreground;

  return (
    <View accessible aria-label={accessibilityLabel} style={styles.container}>
      <View style={[styles.pill, { backgroundColor: colors[background] }]}>
        {Icon && <Icon size={13} color={colors[color]} />}
        <AppText variant="captionStrong" color={color} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  // Keeps the pill at its content's width in a column, and centred in a row.
  container: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
}));
