// A ride's pickup stop above its destination.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';

interface RouteSummaryProps {
  fromName: string;
  toName: string;
}

export function RouteSummary({
  fromName,
  toName,
}: RouteSummaryProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View accessible aria-label={t('ride.route', { fromName, toName })}>
      <View style={styles.row}>
        <View style={styles.rail}>
          <View style={styles.spacer} />
          <View style={styles.ring} />
          <View style={styles.line} />
        </View>
        <AppText variant="bodyStrong" style={styles.name}>
          {fromName}
        </AppText>
      </View>
      <View style={styles.row}>
        <View style={styles.rail}>
          <View style={styles.line} />
          <View style={styles.square} />
          <View style={styles.spacer} />
        </View>
        <AppText variant="bodyStrong" style={styles.name}>
          {toName}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  rail: { width: 12, alignItems: 'center', gap: 2 },
  spacer: { flex: 1 },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  ring: {
    width: 12,
    height: 12,
    borderWidth: 3,
    borderColor: colors.primary,
    borderRadius: radii.pill,
  },
  square: {
    width: 10,
    height: 10,
    borderRadius: 2,
    backgroundColor: colors.text,
  },
  name: { flex: 1, paddingVertical: 5 },
}));
