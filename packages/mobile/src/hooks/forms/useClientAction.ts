// Identifies a submission, so that a retry after a lost response is applied once.
import { useRef } from 'react';
import { createClientAction } from '../../services/api/clientAction';
import type { RideActionInput } from '../../services/api/types';

/** The returned function keeps the same `clientId` for as long as `input` is unchanged. */
export function useClientAction(): (input: object) => RideActionInput {
  const lastAttempt = useRef<{ json: string; action: RideActionInput }>(null);
  return input => {
    const json = JSON.stringify(input);
    if (lastAttempt.current?.json !== json) {
      lastAttempt.current = { json, action: createClientAction() };
    }
    return lastAttempt.current.action;
  };
}
