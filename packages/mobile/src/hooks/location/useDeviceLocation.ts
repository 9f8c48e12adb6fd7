// This device's location tracking, for components.
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { DevicePosition } from '../../adapters/dependencies';
import { useDependencies } from '../../context/DependenciesContext';
import { useUserServices } from '../../context/SessionContext';
import { createClientAction } from '../../services/api/clientAction';
import type { Membership, Ride } from '../../services/api/types';
import type { LocationStatus } from '../../services/location/LocationTracker';
import { useSubjectValue } from '../useSubjectValue';

interface DeviceLocation {
  status: LocationStatus;
  position: DevicePosition | null;
}

/** Tracking covers all of `memberships`, whichever event is open. */
export function useLocationTracking(memberships: Membership[]): void {
  const { locationTracker } = useUserServices();
  useEffect(
    () => locationTracker.setMemberships(memberships),
    [locationTracker, memberships],
  );
}

/** Unlike `useDeviceLocation`, this does not render again for each position. */
export function useLocationStatus(): LocationStatus {
  return useSubjectValue(useUserServices().locationTracker.status$);
}

export function useDeviceLocation(): DeviceLocation {
  const status = useLocationStatus();
  const position = useSubjectValue(useUserServices().locationTracker.position$);
  return { status, position };
}

export function useSetLocationSharing(
  rideId: string,
): UseMutationResult<Ride, Error, boolean> {
  const { api, rideCache } = useUserServices();
  const { geolocation } = useDependencies();
  return useMutation({
    mutationFn: async shareLocation => {
      if (shareLocation) {
        await geolocation.requestPermission();
      }
      return api.post('/rides/{ride_id}/location-sharing', {
        path: { ride_id: rideId },
        body: { ...createClientAction(), shareLocation },
      });
    },
    onSuccess: ride => rideCache.applyRide(ride),
  });
}
