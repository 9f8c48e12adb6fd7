// The current time, for text such as "Waiting 6 min".
import { useEffect, useState } from 'react';
import { SECOND_MS } from '../../helpers/durations';

/** Returns epoch milliseconds, and renders again after each interval. */
export function useNow(intervalMs = 15 * SECOND_MS): number {
  const [now, setNow] = useState(() => Date.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
