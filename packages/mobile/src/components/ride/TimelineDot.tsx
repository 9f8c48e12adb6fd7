// The state of one timeline step, as a symbol.
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDesignTokens } from '../../context/AppearanceContext';
import { createStyles } from '../../theme/createStyles';

export type TimelineStepState =
  'done' | 'current' | 'upcoming' | 'cancelled' | 'no_show';

const FINISHED_STATES = {
  done: { Icon: Check, color: 'primary' },
  cancelled: { Icon: X, color: 'textSecondary' },
  no_show: { Icon: X, color: 'danger' },
} as const;

export function TimelineDot({
  state,
}: {
  state: TimelineStepState;
}): ReactNode {
  const styles = useStyles();
  const { colors } = useDesignTokens();
  if (state === 'current' || state === 'upcoming') {
    return <View style={[styles.dot, styles[state]]} />;
  }
  const { Icon, color } = FINISHED_STATES[state];
  return (
    <View style={[styles.dot, { backgroundColor: colors[color] }]}>
      <Icon size={12} strokeWidth={3} color={colors.onPrimary} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  dot: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  current: {
    borderWidth: 6,
    borderColor: colors.primary,
    boxShadow: `0 0 0 3px ${colors.primaryTint}`,
  },
  upcoming: { borderWidth: 2, borderColor: colors.border },
}));
