// A ride row with its unread count. Memoized, so `onPress` must be stable in a long list.
import { memo, type ReactNode } from 'react';
import { RideRow } from '../../components/dispatch/RideRow';
import { useMembership } from '../../context/ActiveEventContext';
import type { RideFlag } from '../../helpers/dispatch/rideFlags';
import { useUnreadCount } from '../../hooks/messages/useUnreadCounts';
import type { Ride } from '../../services/api/types';

interface DispatchRideRowProps {
  ride: Ride;
  flag?: RideFlag | null;
  waitMinutes?: number;
  onPress: (ride: Ride) => void;
}

export const DispatchRideRow = memo(function DispatchRideRow({
  ride,
  onPress,
  ...rowProps
}: DispatchRideRowProps): ReactNode {
  const { timezone } = useMembership().event;
  const unreadCount = useUnreadCount(ride.id);
  return (
    <RideRow
      {...rowProps}
      ride={ride}
      timezone={timezone}
      unreadCount={unreadCount}
      onPress={() => onPress(ride)}
    />
  );
});
