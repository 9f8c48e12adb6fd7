// Sends the ride form, and writes the saved ride into the cache.
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useUserServices } from '../context/SessionContext';
import type { Ride, RideActionInput, RideInput } from '../services/api/types';
import { useClientAction } from './useClientAction';

export type RideDetails = Omit<RideInput, keyof RideActionInput>;

export function useRideSubmission(
  submitRide: (input: RideInput) => Promise<Ride>,
): UseMutationResult<Ride, Error, RideDetails> {
  const { rideCache } = useUserServices();
  const getClientAction = useClientAction();

  return useMutation({
    mutationFn: details =>
      submitRide({ ...details, ...getClientAction(details) }),
    onSuccess: ride => rideCache.applyRide(ride),
  });
}
