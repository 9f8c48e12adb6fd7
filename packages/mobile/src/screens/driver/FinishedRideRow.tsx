// One finished ride in the driver's history.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CountBadge } from '../../components/common/CountBadge';
import { ListRow } from '../../components/lists/ListRow';
import { StatusPill } from '../../components/ride/StatusPill';
import { formatEventTime } from '../../helpers/eventTime';
import { formatRoute } from '../../helpers/rides';
import { useUnreadCount } from '../../hooks/messages/useUnreadCounts';
import { formatName } from '../../i18n/formats';
import type { Ride } from '../../services/api/types';

interface FinishedRideRowProps {
  ride: Ride;
  timezone: string;
}

export function FinishedRideRow({
  ride,
  timezone,
}: FinishedRideRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadCount(ride.id);
  const passengers = t('ride.passengerCount', { count: ride.passengers });

  return (
    <ListRow
      title={formatRoute(ride)}
      subtitle={`${formatName(ride.rider?.name ?? null)} · ${passengers}`}
      trailing={<CountBadge count={unreadCount} />}
      onPress={() => navigation.navigate('RideDetail', { rideId: ride.id })}
    >
      <StatusPill
        status={ride.status}
        timeText={formatEventTime(ride.statusChangedAt, timezone)}
      />
    </ListRow>
  );
}
