// The flags of rides, which follow the fleet, its positions and the clock.
import { useMemo } from 'react';
import {
  buildFleetState,
  getRideFlag,
  type RideFlag,
} from '../../helpers/dispatch/rideFlags';
import { getPositionFreshness } from '../../helpers/location/positionAge';
import type { Ride, Vehicle } from '../../services/api/types';
import { getServerTime } from '../../services/serverClock';
import { useVehicles } from '../event/useVehicles';
import { usePositionSelector } from '../location/usePositionSelector';
import { useVehiclePositionsQuery } from '../location/useVehiclePositions';

export type RideFlagGetter = (ride: Ride) => RideFlag | null;

/** No ride is flagged until the vehicles have loaded. */
export function useRideFlags(now: number): RideFlagGetter {
  const vehicles = useVehicles().data;
  const staleIdList = useStaleVehicleIdList(vehicles ?? []);
  const fleet = useMemo(
    () => vehicles && buildFleetState(vehicles, staleIdList.split(',')),
    [vehicles, staleIdList],
  );
  return ride => (fleet ? getRideFlag(ride, fleet, now) : null);
}

/** Returns comma-separated ids. Strings compare by value, so a ping that keeps the list causes no render. */
function useStaleVehicleIdList(vehicles: Vehicle[]): string {
  const { isSuccess } = useVehiclePositionsQuery();
  const trackedIds = isSuccess
    ? vehicles.filter(({ load }) => load > 0).map(({ id }) => id)
    : [];
  return usePositionSelector(({ vehicles$ }) => {
    const now = getServerTime();
    return trackedIds
      .filter(
        id =>
          getPositionFreshness(vehicles$.value.get(id), now) === 'unavailable',
      )
      .join(',');
  });
}
