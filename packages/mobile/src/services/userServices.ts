// The services that exist for as long as one user is signed in.
import type { QueryClient } from '@tanstack/react-query';
import { merge, Subscription } from 'rxjs';
import type { Dependencies } from '../adapters/dependencies';
import { createApiClient, type ApiClient } from './api/client';
import type { ApiError } from './api/errors';
import { createQueryClient, persistQueries } from './api/queryClient';
import { getAccountKey } from './api/queryKeys';
import type { Session } from './api/types';
import { retrySignal$ } from './deviceState';
import { LocationTracker } from './location/LocationTracker';
import { PositionStore } from './location/PositionStore';
import { OfflineQueue } from './offline/OfflineQueue';
import { sendQueueItem } from './offline/sendQueueItem';
import { applySocketEvents } from './realtime/cacheUpdates';
import { RealtimeClient } from './realtime/RealtimeClient';
import { RideCache } from './rides/RideCache';

export interface UserServices {
  session: Session;
  api: ApiClient;
  queryClient: QueryClient;
  queue: OfflineQueue;
  realtime: RealtimeClient;
  rideCache: RideCache;
  locationTracker: LocationTracker;
  positionStore: PositionStore;
  /** Closes the socket, and stops the queue, location tracking and all writes to storage. */
  stop: () => void;
}

/** Resolves once the cached data and the queue are restored from storage. */
export async function startUserServices(
  { apiUrl, appVersion, geolocation }: Dependencies,
  session: Session,
  onSessionExpired: () => void,
): Promise<UserServices> {
  const subscription = new Subscription();
  const queryClient = createQueryClient();

  function handleRefusal({ code }: ApiError): void {
    if (code === 'unauthenticated' && !subscription.closed) {
      subscription.unsubscribe();
      onSessionExpired();
    } else if (code === 'no_access' || code === 'role_forbidden') {
      void queryClient.invalidateQueries({ queryKey: getAccountKey() });
    }
  }

  const api = createApiClient({
    apiUrl,
    token: session.token,
    onRefusal: handleRefusal,
  });
  const realtime = new RealtimeClient(apiUrl, api);
  const rideCache = new RideCache(queryClient);
  const queue = new OfflineQueue(session.userId, item =>
    sendQueueItem(services, item),
  );
  const services: UserServices = {
    session,
    api,
    queryClient,
    queue,
    realtime,
    rideCache,
    locationTracker: new LocationTracker(
      { api, queryClient, queue, rideCache },
      geolocation,
    ),
    positionStore: new PositionStore(),
    stop: () => subscription.unsubscribe(),
  };

  await queue.restoreItems();
  subscription.add(() => queue.stop());
  subscription.add(
    await persistQueries(queryClient, session.userId, appVersion),
  );
  subscription.add(applySocketEvents(realtime, queryClient, rideCache));
  subscription.add(services.positionStore.applySocketEvents(realtime));
  subscription.add(services.locationTracker.followServerState());
  subscription.add(realtime.connect());
  subscription.add(
    merge(retrySignal$, realtime.observeConnections()).subscribe(
      () => void queue.sendPendingItems(),
    ),
  );
  void queue.sendPendingItems();
  return services;
}
