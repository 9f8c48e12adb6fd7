// Reads a value from the position store, and renders again only when that value changes.
import { useCallback, useSyncExternalStore } from 'react';
import { interval, merge, share } from 'rxjs';
import { useUserServices } from '../../context/SessionContext';
import { SECOND_MS } from '../../helpers/durations';
import type { PositionStore } from '../../services/location/PositionStore';

export const AGE_REFRESH_INTERVAL_MS = 5 * SECOND_MS;

const ageRefresh$ = interval(AGE_REFRESH_INTERVAL_MS).pipe(share());

/** `selectValue` also runs as positions age. It must return a primitive or a stored object. */
export function usePositionSelector<Value>(
  selectValue: (store: PositionStore) => Value,
): Value {
  const { positionStore } = useUserServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const { rides$, vehicles$ } = positionStore;
      const subscription = merge(rides$, vehicles$, ageRefresh$).subscribe(
        onChange,
      );
      return () => subscription.unsubscribe();
    },
    [positionStore],
  );
  return useSyncExternalStore(subscribe, () => selectValue(positionStore));
}
