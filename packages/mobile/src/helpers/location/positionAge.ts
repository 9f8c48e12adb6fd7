// Classifies a position by its age. `serverNow` is the server's clock in epoch milliseconds.
import type { Position } from '../../services/api/types';
import { MINUTE_MS, SECOND_MS } from '../durations';

type PositionFreshness = 'fresh' | 'aged' | 'unavailable';

const MAX_FRESH_AGE_MS = 30 * SECOND_MS;
const MAX_USABLE_AGE_MS = 2 * MINUTE_MS;

export function getPositionAgeMs(
  position: Position,
  serverNow: number,
): number {
  return serverNow - Date.parse(position.at);
}

export function getPositionFreshness(
  position: Position | null | undefined,
  serverNow: number,
): PositionFreshness {
  const ageMs = position ? getPositionAgeMs(position, serverNow) : Infinity;
  if (ageMs > MAX_USABLE_AGE_MS) {
    return 'unavailable';
  }
  return ageMs > MAX_FRESH_AGE_MS ? 'aged' : 'fresh';
}
