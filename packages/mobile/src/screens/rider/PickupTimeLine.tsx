// The day and time of a scheduled pickup. Renders nothing once the pickup is over.
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { useDesignTokens } from '../../context/AppearanceContext';
import { isAwaitingPickup } from '../../helpers/rides';
import { useEventClock } from '../../hooks/useEventClock';
import { formatDayAndTime } from '../../i18n/formats';
import type { Ride } from '../../services/api/types';
import { createStyles } from '../../theme/createStyles';

export function PickupTimeLine({ ride }: { ride: Ride }): ReactNode {
  const styles = useStyles();
  const { colors } = useDesignTokens();
  const { t } = useTranslation();
  const clock = useEventClock();
  if (!ride.isScheduled || !isAwaitingPickup(ride)) {
    return null;
  }

  return (
    <View style={styles.line}>
      <CalendarClock size={16} color={colors.primary} />
      <AppText variant="secondaryStrong" color="primary" style={styles.text}>
        {t('rider.pickupAt', {
          time: formatDayAndTime(ride.requestedFor, clock),
        })}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
  text: { flex: 1 },
}));
