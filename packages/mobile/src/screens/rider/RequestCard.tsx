// The "Where to?" card, with the state of the transport service.
import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import {
  countDaysBetween,
  formatEventTime,
  getEventDate,
} from '../../helpers/eventTime';
import { getServiceStatus } from '../../helpers/serviceStatus';
import { useServiceSchedule } from '../../hooks/event/useServiceSchedule';
import { useNow } from '../../hooks/ui/useNow';
import { useEventClock } from '../../hooks/useEventClock';
import { formatLocalizedDate } from '../../i18n/formats';
import type { ServiceSchedule } from '../../services/api/types';
import { createStyles } from '../../theme/createStyles';

// Indexed by the number of days from today.
const DAY_KEYS = ['today', 'tomorrow'] as const;

export function RequestCard(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: schedule } = useServiceSchedule();

  return (
    <Card variant="inverse" style={styles.card}>
      <View style={styles.texts}>
        <AppText role="heading" variant="title" color="onInverse">
          {t('rider.whereTo')}
        </AppText>
        {schedule && <ServiceStatusLine schedule={schedule} />}
      </View>
      <Button
        label={t('rider.request')}
        trailingIcon={ArrowRight}
        onPress={() => navigation.navigate('RequestRide')}
      />
    </Card>
  );
}

function ServiceStatusLine({
  schedule,
}: {
  schedule: ServiceSchedule;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { timezone, today } = useEventClock();
  const status = getServiceStatus(schedule, useNow());

  function describeStatus(): string {
    if (!('changesAt' in status)) {
      return t(`rider.service.${status.state}`);
    }
    const date = getEventDate(status.changesAt, timezone);
    const dayKey = DAY_KEYS[countDaysBetween(today, date)] ?? 'later';
    return t(`rider.service.${status.state}.${dayKey}`, {
      date: formatLocalizedDate(date, 'dayMonth'),
      time: formatEventTime(status.changesAt, timezone),
    });
  }

  return (
    <View style={styles.status}>
      <View style={[styles.dot, styles[status.state]]} />
      <AppText
        variant="secondary"
        color="onInverseSecondary"
        style={styles.statusText}
      >
        {describeStatus()}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  card: { gap: spacing.lg, padding: sizes.sheetPadding },
  texts: { gap: spacing.xs },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  statusText: { flex: 1 },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
  unrestricted: { backgroundColor: colors.successOnInverse },
  running: { backgroundColor: colors.successOnInverse },
  paused: { backgroundColor: colors.warningOnInverse },
  ended: { backgroundColor: colors.dangerOnInverse },
}));
