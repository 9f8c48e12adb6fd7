// The rider's open ride on the home screen.
import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppPressable } from '../../components/common/AppPressable';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Divider } from '../../components/common/Divider';
import { IconButton } from '../../components/common/IconButton';
import { PassengerPill } from '../../components/ride/PassengerPill';
import { PlateBadge } from '../../components/ride/PlateBadge';
import { RideProgressBar } from '../../components/ride/RideProgressBar';
import { RouteSummary } from '../../components/ride/RouteSummary';
import { StatusPill } from '../../components/ride/StatusPill';
import { useUnreadCount } from '../../hooks/messages/useUnreadCounts';
import type { Ride } from '../../services/api/types';
import { createStyles } from '../../theme/createStyles';
import { PickupTimeLine } from './PickupTimeLine';
import { RideHeadline } from './RideHeadline';

export function ActiveRideCard({ ride }: { ride: Ride }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadCount(ride.id);

  return (
    <Card>
      <AppPressable
        accessibilityHint={t('rider.openRideHint')}
        onPress={() => navigation.navigate('RideDetail', { rideId: ride.id })}
        style={styles.summary}
      >
        <View style={styles.row}>
          <StatusPill status={ride.status} />
          <PassengerPill count={ride.passengers} />
        </View>
        <View>
          <RideHeadline ride={ride} />
          <PickupTimeLine ride={ride} />
        </View>
        <RideProgressBar status={ride.status} />
        <RouteSummary fromName={ride.fromStop.name} toName={ride.toStop.name} />
      </AppPressable>
      <Divider />
      <View style={styles.row}>
        <View style={styles.vehicle}>
          {ride.vehicle && <PlateBadge plate={ride.vehicle.plate} />}
          <AppText
            variant="secondary"
            color="textSecondary"
            style={styles.vehicleLabel}
          >
            {ride.vehicle?.label ?? t('rider.noVehicleYet')}
          </AppText>
        </View>
        <IconButton
          icon={MessageCircle}
          variant="tinted"
          label={t('ride.openChat')}
          badgeCount={unreadCount}
          onPress={() => navigation.navigate('Chat', { rideId: ride.id })}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  summary: { gap: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  vehicle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  vehicleLabel: { flexShrink: 1 },
}));
