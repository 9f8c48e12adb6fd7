// The live positions of a ride's driver and rider.
import { useQuery } from '@tanstack/react-query';
import { useUserServices } from '../../context/SessionContext';
import { getRideKey } from '../../services/api/queryKeys';
import type { Ride, RideTracking } from '../../services/api/types';
import { syncServerClock } from '../../services/serverClock';
import { usePositionSelector } from './usePositionSelector';

interface RideTrackingResult<Value> {
  value: Value;
  isLoading: boolean;
}

/** Renders again only when the result of `selectValue` changes. */
export function useRideTracking<Value>(
  ride: Ride,
  selectValue: (tracking: RideTracking | null) => Value,
): RideTrackingResult<Value> {
  const { api, positionStore } = useUserServices();
  // The query only schedules the requests; their data goes to the position store.
  const { isLoading } = useQuery({
    queryKey: getRideKey(ride.id, 'tracking', ride.version),
    queryFn: async () => {
      const { tracking, serverTime } = await api.get(
        '/rides/{ride_id}/tracking',
        {
          path: { ride_id: ride.id },
        },
      );
      syncServerClock(serverTime);
      positionStore.applyRideTracking([tracking]);
      return null;
    },
    enabled: ride.driver !== null,
    gcTime: 0,
  });
  const value = usePositionSelector(({ rides$ }) => {
    const tracking = rides$.value.get(ride.id) ?? null;
    const isCurrentDriver =
      tracking?.driverMembershipId === ride.driver?.membershipId;
    return selectValue(isCurrentDriver ? tracking : null);
  });
  return { value, isLoading };
}
