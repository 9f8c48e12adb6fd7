// A choice among two to four views, exposed as tabs.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  accessibilityLabel?: string;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={accessibilityLabel} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, options.length === 2 && styles.half]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="secondaryStrong"
                color={isSelected ? 'text' : 'textSecondary'}
                maxFontSizeMultiplier={1.4}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(
  ({ colors, radii, shadows, sizes, spacing }) => ({
    track: {
      flexDirection: 'row',
      borderRadius: radii.field,
      backgroundColor: colors.fill,
    },
    // With more than two segments, a long label takes width from the short ones.
    target: {
      flexGrow: 1,
      flexShrink: 1,
      minHeight: sizes.touchTarget,
      padding: 3,
    },
    half: { width: '50%' },
    segment: {
      flexGrow: 1,
      justifyContent: 'center',
      padding: spacing.xs,
      borderRadius: radii.field - 3,
    },
    selected: { backgroundColor: colors.card, boxShadow: shadows.raised },
    label: { textAlign: 'center' },
  }),
);
