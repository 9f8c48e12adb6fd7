// A ride in the Assigned or Available list.
import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppPressable } from '../../components/common/AppPressable';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { IconButton } from '../../components/common/IconButton';
import { PassengerPill } from '../../components/ride/PassengerPill';
import { RouteSummary } from '../../components/ride/RouteSummary';
import { formatEventTime } from '../../helpers/eventTime';
import { useUnreadCount } from '../../hooks/messages/useUnreadCounts';
import { useEventClock } from '../../hooks/useEventClock';
import { formatName } from '../../i18n/formats';
import type { Ride } from '../../services/api/types';
import { createStyles } from '../../theme/createStyles';
import { useRideActions } from './RideActionContext';
import { RideStatePills } from './RideStatePills';
import { StopDistance } from './StopDistance';

export function DriverRideCard({ ride }: { ride: Ride }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { timezone } = useEventClock();
  const { isLocked, requestAction } = useRideActions();
  const unreadCount = useUnreadCount(ride.id);
  const handleOpen = () =>
    navigation.navigate('RideDetail', { rideId: ride.id });

  return (
    <Card style={styles.card}>
      <AppPressable onPress={handleOpen} style={styles.summary}>
        <View style={styles.row}>
          <View style={[styles.row, styles.timing]}>
            <AppText variant="title">
              {ride.isScheduled
                ? formatEventTime(ride.requestedFor, timezone)
                : t('driver.ride.now')}
            </AppText>
            <RideStatePills ride={ride} />
          </View>
          <PassengerPill count={ride.passengers} />
        </View>
        <RouteSummary fromName={ride.fromStop.name} toName={ride.toStop.name} />
        {!!ride.note && (
          <AppText variant="secondary" numberOfLines={2}>
            {t('driver.ride.quotedNote', { note: ride.note })}
          </AppText>
        )}
      </AppPressable>
      <View style={styles.row}>
        <View style={styles.details}>
          {ride.rider && (
            <AppText variant="secondaryStrong" numberOfLines={1}>
              {formatName(ride.rider.name)}
            </AppText>
          )}
          <StopDistance ride={ride} />
        </View>
        {unreadCount > 0 && ride.rider && (
          <IconButton
            icon={MessageCircle}
            label={t('ride.openChat')}
            variant="tinted"
            badgeCount={unreadCount}
            onPress={() => navigation.navigate('Chat', { rideId: ride.id })}
          />
        )}
        {ride.status === 'requested' ? (
          <Button
            label={t('driver.actions.claim')}
            size="small"
            isDisabled={isLocked}
            style={styles.action}
            onPress={() =>
              requestAction({ ride, action: 'claim', onQueued: handleOpen })
            }
          />
        ) : (
          <Button
            label={t('driver.ride.open')}
            size="small"
            variant="tinted"
            style={styles.action}
            onPress={handleOpen}
          />
        )}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.sm, marginBottom: spacing.md },
  // The touch target extends to the card's edges.
  summary: {
    gap: spacing.xs,
    margin: -spacing.lg,
    marginBottom: 0,
    padding: spacing.lg,
    paddingBottom: 0,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  timing: { flex: 1, flexWrap: 'wrap', rowGap: spacing.xs },
  details: { flex: 1 },
  action: { minWidth: 112, maxWidth: '60%' },
}));
