// The current time on the server's clock, for text such as "Waiting 6 min".
import { useEffect, useState } from 'react';
import { SECOND_MS } from '../../helpers/durations';
import { getServerTime } from '../../services/serverClock';

/** Returns epoch milliseconds, and renders again after each interval. */
export function useNow(intervalMs = 15 * SECOND_MS): number {
  const [deviceTime, setDeviceTime] = useState(() => Date.now());
  useEffect(() => {
    const timer = setInterval(() => setDeviceTime(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return getServerTime(deviceTime);
}
