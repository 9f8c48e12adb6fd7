// The server's current time, against which a position's age is measured.
import { getServerTime } from '../services/location/serverClock';
import { useNow } from './ui/useNow';
import { AGE_REFRESH_INTERVAL_MS } from './usePositionSelector';

export function useServerNow(): number {
  return getServerTime(useNow(AGE_REFRESH_INTERVAL_MS));
}
