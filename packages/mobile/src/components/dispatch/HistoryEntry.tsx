// One change in a ride's history: what happened, who did it and when.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatName } from '../../i18n/formats';
import type { RideAction, RideAuditEntry } from '../../services/api/types';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';

const ASSIGNMENT_ACTIONS: RideAction[] = [
  'claim',
  'assign',
  'reassign',
  'unassign',
  'flag_for_reassignment',
];

interface HistoryEntryProps {
  entry: RideAuditEntry;
  timeText: string;
  isLast: boolean;
}

export function HistoryEntry({
  entry: { action, actor, driver, vehicle },
  timeText,
  isLast,
}: HistoryEntryProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const actorName = actor
    ? formatName(actor.name)
    : t('dispatch.history.automatic');

  return (
    <View accessible role="listitem" style={styles.entry}>
      <View style={styles.rail}>
        <View style={[styles.dot, isLast && styles.lastDot]} />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={styles.texts}>
        <AppText variant="secondaryStrong">
          {t(`dispatch.history.actions.${action}`)}
        </AppText>
        {vehicle && driver && ASSIGNMENT_ACTIONS.includes(action) && (
          <AppText variant="secondary">{`${vehicle.label} · ${formatName(driver.name)}`}</AppText>
        )}
        <AppText
          variant="secondary"
          color="textSecondary"
        >{`${timeText} · ${actorName}`}</AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  entry: { flexDirection: 'row', gap: spacing.md, paddingLeft: spacing.xs },
  rail: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xs },
  dot: {
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryMuted,
  },
  lastDot: { backgroundColor: colors.primary },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  texts: { flex: 1, paddingBottom: spacing.md },
}));
