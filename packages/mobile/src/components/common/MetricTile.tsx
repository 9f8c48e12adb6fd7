// A figure above its label. Tiles share the width of a MetricRow.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { TONE_COLORS, type Tone } from '../../theme/tones';
import { AppText } from './AppText';

interface MetricTileProps {
  value: string;
  label: string;
  variant?: 'filled' | 'outlined';
  /** Colours the value. */
  tone?: Tone;
}

export function MetricTile({
  value,
  label,
  variant = 'filled',
  tone = 'neutral',
}: MetricTileProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      style={[styles.tile, styles[variant]]}
    >
      <AppText
        variant="title"
        color={TONE_COLORS[tone].foreground}
        style={styles.value}
      >
        {value}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  // Three tiles are equally wide until one needs more room for its text.
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
  },
  filled: {
    paddingVertical: 9,
    borderRadius: radii.button,
    backgroundColor: colors.fill,
  },
  outlined: {
    paddingVertical: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  value: { fontSize: 20 },
}));
