// Sends the ride form, and writes the saved ride into the cache.
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { useUserServices } from '../context/SessionContext';
import { createClientAction } from '../services/api/clientAction';
import type { Ride, RideActionInput, RideInput } from '../services/api/types';

export type RideDetails = Omit<RideInput, keyof RideActionInput>;

/** Unchanged details keep their `clientId`, so that a retry after a lost response is applied once. */
export function useRideSubmission(
  submitRide: (input: RideInput) => Promise<Ride>,
): UseMutationResult<Ride, Error, RideDetails> {
  const { rideCache } = useUserServices();
  const lastAttempt = useRef<{ json: string; action: RideActionInput }>(null);

  return useMutation({
    mutationFn: details => {
      const json = JSON.stringify(details);
      if (lastAttempt.current?.json !== json) {
        lastAttempt.current = { json, action: createClientAction() };
      }
      return submitRide({ ...details, ...lastAttempt.current.action });
    },
    onSuccess: ride => rideCache.applyRide(ride),
  });
}
