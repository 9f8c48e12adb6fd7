// A ride's steps from top to bottom, each with the time at which it was reached.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { TimelineDot, type TimelineStepState } from './TimelineDot';

interface TimelineStep {
  label: string;
  timeText?: string;
  state: TimelineStepState;
}

export function RideTimeline({ steps }: { steps: TimelineStep[] }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();

  const getLineStyle = (targetState: TimelineStepState | undefined) =>
    targetState &&
    (targetState === 'done' || targetState === 'current'
      ? styles.reachedLine
      : styles.mutedLine);

  return (
    <View role="list">
      {steps.map(({ label, timeText, state }, index) => (
        <View
          key={index}
          accessible
          role="listitem"
          aria-label={
            state === 'upcoming' ? t('ride.upcomingStep', { label }) : undefined
          }
          style={styles.step}
        >
          <View style={styles.rail}>
            <View style={[styles.line, index > 0 && getLineStyle(state)]} />
            <TimelineDot state={state} />
            <View
              style={[styles.line, getLineStyle(steps[index + 1]?.state)]}
            />
          </View>
          <AppText
            variant={
              state === 'done' || state === 'upcoming' ? 'body' : 'bodyStrong'
            }
            color={state === 'upcoming' ? 'textSecondary' : 'text'}
            style={styles.label}
          >
            {label}
          </AppText>
          {!!timeText && (
            <AppText variant="secondary" color="textSecondary">
              {timeText}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rail: { alignSelf: 'stretch', alignItems: 'center' },
  line: { flex: 1, width: 2 },
  reachedLine: { backgroundColor: colors.primary },
  mutedLine: { backgroundColor: colors.border },
  label: { flex: 1, paddingVertical: 6, fontSize: 15 },
}));
