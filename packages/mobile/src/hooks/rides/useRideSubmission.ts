// Sends the ride form, and writes the saved ride into the cache.
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useUserServices } from '../../context/SessionContext';
import type {
  Ride,
  RideActionInput,
  RideInput,
} from '../../services/api/types';
import { useClientAction } from '../forms/useClientAction';

type RideDetails = Omit<RideInput, keyof RideActionInput>;

/** `extraValues` are what `submitRide` adds to the request; a change of them is a new submission. */
export function useRideSubmission(
  submitRide: (input: RideInput) => Promise<Ride>,
  extraValues?: object,
): UseMutationResult<Ride, Error, RideDetails> {
  const { rideCache } = useUserServices();
  const getClientAction = useClientAction();

  return useMutation({
    mutationFn: details =>
      submitRide({ ...details, ...getClientAction({ details, extraValues }) }),
    onSuccess: ride => rideCache.applyRide(ride),
  });
}
