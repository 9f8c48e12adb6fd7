// A bar of equal units, drawn as separate segments or as one continuous strip.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDesignTokens } from '../../context/AppearanceContext';
import { createStyles } from '../../theme/createStyles';
import type { ColorName } from '../../theme/palettes';

interface SegmentBarProps {
  /** Consecutive groups of units that share a colour. */
  runs: { color: ColorName; unitCount: number }[];
  isContinuous?: boolean;
  accessibilityLabel: string;
}

export function SegmentBar({
  runs,
  isContinuous = false,
  accessibilityLabel,
}: SegmentBarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useDesignTokens();
  const segments = isContinuous
    ? runs.filter(run => run.unitCount > 0)
    : runs.flatMap(({ color, unitCount }) =>
        Array.from({ length: unitCount }, () => ({ color, unitCount: 1 })),
      );

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.bar, !isContinuous && styles.segmented]}
    >
      {segments.map(({ color, unitCount }, index) => (
        <View
          key={index}
          testID="segment"
          style={[
            !isContinuous && styles.segment,
            { flex: unitCount, backgroundColor: colors[color] },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(() => ({
  bar: { flexDirection: 'row', height: 8, borderRadius: 3, overflow: 'hidden' },
  segmented: { gap: 3 },
  segment: { borderRadius: 3 },
}));
