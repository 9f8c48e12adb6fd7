// A figure above its label. Tiles share the width of a MetricRow.
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { TONE_COLORS, type Tone } from '../../theme/tones';
import { AppText } from './AppText';

const MIN_TILE_WIDTH = 84;
const NARROW_WINDOW_WIDTH = 360;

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
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width < NARROW_WINDOW_WIDTH;
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      style={[
        styles.tile,
        styles[variant],
        isNarrow && styles.narrowTile,
        { flexBasis: MIN_TILE_WIDTH * fontScale },
      ]}
    >
      <AppText
        variant="title"
        color={TONE_COLORS[tone].foreground}
        style={isNarrow ? styles.narrowValue : styles.value}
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
  tile: {
    flexGrow: 1,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  narrowTile: { paddingLeft: spacing.sm },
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
  narrowValue: { fontSize: 17 },
}));
