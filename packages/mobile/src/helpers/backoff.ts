// Exponential backoff with jitter, so that phones that failed together do not retry together.
import { SECOND_MS } from './durations';

const MAX_BACKOFF_MS = 20 * SECOND_MS;

export function getBackoffDelay(failureCount: number): number {
  const limit = Math.min(SECOND_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return limit * (0.5 + Math.random() / 2);
}
