// A dispatcher's queries and actions for one ride. The actions are not queued offline.
import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getRideKey } from '../../services/api/queryKeys';
import type {
  AssignmentInput,
  Ride,
  RideActionInput,
  RideAuditEntry,
  VehicleRanking,
} from '../../services/api/types';
import { useClientAction } from '../forms/useClientAction';
import { useEventServices } from '../useEventServices';

type RideMutation<Input = void> = UseMutationResult<Ride, Error, Input>;

type AssignmentTarget = Pick<
  AssignmentInput,
  'vehicleId' | 'driverMembershipId'
>;

export function useVehicleRanking(
  rideId: string,
  query: { search: string; driverMembershipId?: string },
): UseQueryResult<VehicleRanking> {
  const { api } = useEventServices();
  return useQuery({
    queryKey: getRideKey(rideId, 'vehicleRanking', query),
    queryFn: ({ signal }) =>
      api.get('/rides/{ride_id}/vehicle-ranking', {
        path: { ride_id: rideId },
        query,
        signal,
      }),
    placeholderData: keepPreviousData,
    // A cached or polled ranking would reorder while the dispatcher is choosing.
    gcTime: 0,
    refetchInterval: false,
  });
}

export function useRideHistory(ride: Ride): UseQueryResult<RideAuditEntry[]> {
  const { api } = useEventServices();
  const path = { ride_id: ride.id };
  return useQuery({
    queryKey: getRideKey(ride.id, 'history', ride.version),
    queryFn: async () =>
      (await api.get('/rides/{ride_id}/history', { path })).items,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

/** Assigns a pending ride or reassigns an active one. `ride` is the version that the dispatcher saw. */
export function useAssignRide(ride: Ride): RideMutation<AssignmentTarget> {
  const { api } = useEventServices();
  const path = { ride_id: ride.id };
  return useRideMutation((action, target: AssignmentTarget) =>
    ride.status === 'requested'
      ? api.post('/rides/{ride_id}/assign', {
          path,
          body: { ...action, ...target },
        })
      : api.post('/rides/{ride_id}/reassign', {
          path,
          body: { ...action, ...target, expectedVersion: ride.version },
        }),
  );
}

export function useUnassignRide(ride: Ride): RideMutation {
  const { api } = useEventServices();
  return useRideMutation(action =>
    api.post('/rides/{ride_id}/unassign', {
      path: { ride_id: ride.id },
      body: { ...action, expectedVersion: ride.version },
    }),
  );
}

export function useCancelRide(ride: Ride): RideMutation {
  const { api } = useEventServices();
  return useRideMutation(body =>
    api.post('/rides/{ride_id}/cancel', { path: { ride_id: ride.id }, body }),
  );
}

function useRideMutation<Input = void>(
  sendRequest: (action: RideActionInput, input: Input) => Promise<Ride>,
): RideMutation<Input> {
  const { rideCache } = useEventServices();
  const getClientAction = useClientAction();
  return useMutation({
    mutationFn: input => sendRequest(getClientAction({ input }), input),
    onSuccess: ride => rideCache.applyRide(ride),
  });
}
