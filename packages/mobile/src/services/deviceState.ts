// The device's network and foreground state, for the socket, the queue and react-query.
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import {
  BehaviorSubject,
  distinctUntilChanged,
  filter,
  firstValueFrom,
  merge,
  skip,
  Subject,
} from 'rxjs';

export const hasNetwork$ = new BehaviorSubject(true);

/** Emits when the app returns to the foreground. */
export const foreground$ = new Subject<void>();

/** Emits when a failed connection or request is worth retrying at once. */
export const retrySignal$ = merge(
  foreground$,
  hasNetwork$.pipe(distinctUntilChanged(), skip(1), filter(Boolean)),
);

/** Repeats an operation that failed in the background, after the return to the foreground. */
export async function retryInForeground<Result>(
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    if (AppState.currentState === 'active') {
      throw error;
    }
    await firstValueFrom(foreground$);
    return operation();
  }
}

/** Returns the stop function. */
export function watchDeviceState(apiUrl: string): () => void {
  // By default NetInfo probes a Google server. configure drops listeners, so it comes first.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health` });
  const removeNetworkListener = NetInfo.addEventListener(state => {
    const hasNetwork = state.isConnected !== false;
    onlineManager.setOnline(hasNetwork);
    hasNetwork$.next(hasNetwork);
  });
  const appStateSubscription = AppState.addEventListener('change', status => {
    focusManager.setFocused(status === 'active');
    if (status === 'active') {
      // iOS does not report network changes that happened in the background.
      void NetInfo.refresh();
      foreground$.next();
    }
  });
  return () => {
    removeNetworkListener();
    appStateSubscription.remove();
  };
}
