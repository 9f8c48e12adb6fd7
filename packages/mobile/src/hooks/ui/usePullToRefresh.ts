// The state of a pull to refresh. A background refetch must not show the spinner.
import { useState } from 'react';
import { SECOND_MS } from '../../helpers/durations';

// Offline, a refetch waits for the network instead of settling.
const MAX_SPINNER_MS = 5 * SECOND_MS;

export function usePullToRefresh(refetch: () => Promise<unknown>): {
  isRefreshing: boolean;
  onRefresh: () => void;
} {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function onRefresh(): void {
    setIsRefreshing(true);
    const timeout = new Promise<void>(resolve =>
      setTimeout(resolve, MAX_SPINNER_MS),
    );
    void Promise.race([refetch(), timeout]).finally(() =>
      setIsRefreshing(false),
    );
  }

  return { isRefreshing, onRefresh };
}
