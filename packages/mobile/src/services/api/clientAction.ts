// Identifies one tap, so that the server applies it once however often it is sent.
import { v4 as createUuid } from 'uuid';
import { getServerTime } from '../serverClock';
import type { RideActionInput } from './types';

export function createClientAction(): RideActionInput {
  return {
    clientId: createUuid(),
    occurredAt: new Date(getServerTime()).toISOString(),
  };
}
