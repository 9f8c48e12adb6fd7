// A ride in a dispatcher's list: its time, route, people and state.
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDesignTokens } from '../../context/AppearanceContext';
import { getWaitTone, type RideFlag } from '../../helpers/dispatch/rideFlags';
import { formatEventTime } from '../../helpers/eventTime';
import { formatRoute } from '../../helpers/rides';
import { formatMinutes, formatName } from '../../i18n/formats';
import type { Ride } from '../../services/api/types';
import { createStyles } from '../../theme/createStyles';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { CountBadge } from '../common/CountBadge';
import { Pill } from '../common/Pill';
import { PillRow } from '../common/PillRow';
import { PassengerPill } from '../ride/PassengerPill';
import { StatusPill } from '../ride/StatusPill';
import { FLAG_TONES } from './flagTones';

interface RideRowProps {
  ride: Ride;
  timezone: string;
  unreadCount: number;
  flag?: RideFlag | null;
  waitMinutes?: number;
  onPress: () => void;
}

export function RideRow({
  ride,
  timezone,
  unreadCount,
  flag,
  waitMinutes = 0,
  onPress,
}: RideRowProps): ReactNode {
  const styles = useStyles();
  const { colors } = useDesignTokens();
  const { t } = useTranslation();
  const riderName = formatName(ride.rider?.name ?? null);
  const isStatusImplied =
    ride.status === 'requested' || (ride.status === 'assigned' && !!flag);

  return (
    <AppPressable onPress={onPress} style={styles.row}>
      <AppText variant="bodyStrong" style={styles.time}>
        {formatEventTime(ride.requestedFor, timezone)}
      </AppText>
      <View style={styles.body}>
        <AppText variant="bodyStrong" style={styles.route}>
          {formatRoute(ride)}
        </AppText>
        <PillRow>
          <AppText
            variant="secondary"
            color="textSecondary"
            style={styles.names}
          >
            {ride.vehicle ? `${riderName} · ${ride.vehicle.label}` : riderName}
          </AppText>
          <PassengerPill count={ride.passengers} />
          {!isStatusImplied && <StatusPill status={ride.status} />}
          {waitMinutes > 0 && (
            <Pill
              tone={getWaitTone(waitMinutes)}
              label={t('dispatch.waiting', {
                duration: formatMinutes(waitMinutes),
              })}
            />
          )}
          {flag && flag !== 'waitingTooLong' && (
            <Pill
              tone={FLAG_TONES[flag]}
              icon={TriangleAlert}
              label={t(`dispatch.flags.${flag}.title`)}
            />
          )}
        </PillRow>
      </View>
      {unreadCount > 0 && (
        <View
          accessible
          aria-label={t('dispatch.unreadMessages', { count: unreadCount })}
        >
          <CountBadge count={unreadCount} />
        </View>
      )}
      <ChevronRight size={18} color={colors.textSecondary} />
    </AppPressable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
  time: { marginRight: spacing.sm, fontVariant: ['tabular-nums'] },
  body: { flex: 1, gap: 2 },
  route: { fontSize: 15 },
  names: { flexShrink: 1 },
}));
