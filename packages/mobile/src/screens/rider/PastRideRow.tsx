// A finished ride in a list. It opens the ride's detail.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { CountBadge } from '../../components/common/CountBadge';
import { ListRow } from '../../components/lists/ListRow';
import { StatusPill } from '../../components/ride/StatusPill';
import { STOP_ICONS } from '../../components/ride/stopIcons';
import { formatRoute } from '../../helpers/rides';
import { useUnreadCount } from '../../hooks/messages/useUnreadCounts';
import type { Ride } from '../../services/api/types';
import { createStyles } from '../../theme/createStyles';

interface PastRideRowProps {
  ride: Ride;
  timeText: string;
}

export function PastRideRow({ ride, timeText }: PastRideRowProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const unreadCount = useUnreadCount(ride.id);

  return (
    <ListRow
      icon={STOP_ICONS[ride.toStop.kind]}
      title={formatRoute(ride)}
      trailing={<CountBadge count={unreadCount} />}
      onPress={() => navigation.navigate('RideDetail', { rideId: ride.id })}
    >
      <View style={styles.details}>
        <AppText variant="secondary" color="textSecondary">
          {timeText}
        </AppText>
        <StatusPill status={ride.status} />
      </View>
    </ListRow>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    paddingTop: spacing.xs,
  },
}));
