// A user's query cache, and its copy in storage for a cold start without a network.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { DAY_MS, MINUTE_MS } from '../../helpers/durations';
import { buildUserKey } from '../storage';
import { isDefinitiveRefusal } from './errors';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isPersisted?: boolean };
  }
}

const STORAGE_NAME = 'queries';
const RETRY_COUNT = 2;
const CACHE_LIFETIME_MS = 7 * DAY_MS;

export function createQueryClient(): QueryClient {
  const createdAt = Date.now();
  const refetchPeriodMs = (10 + 5 * Math.random()) * MINUTE_MS;
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: MINUTE_MS / 2,
        gcTime: CACHE_LIFETIME_MS,
        // Socket events keep the data current. This repairs a lost one, at a rate that differs by phone.
        // Each cache write restarts the timer, so it counts to a fixed time or busy data would never refetch.
        refetchInterval: () =>
          refetchPeriodMs -
          (Math.abs(Date.now() - createdAt) % refetchPeriodMs),
        retry: (failureCount, error) =>
          failureCount < RETRY_COUNT && !isDefinitiveRefusal(error),
      },
      // By default an offline mutation would wait and run later, instead of failing visibly.
      mutations: { networkMode: 'always' },
    },
  });
}

/** Restores the queries marked `isPersisted` and keeps saving them. Resolves to the stop function. */
export async function persistQueries(
  queryClient: QueryClient,
  userId: string,
  appVersion: string,
): Promise<() => void> {
  let isStopped = false;
  const persister = createAsyncStoragePersister({
    key: buildUserKey(userId, STORAGE_NAME),
    storage: {
      getItem: key => AsyncStorage.getItem(key),
      removeItem: key => AsyncStorage.removeItem(key),
      // Writes are throttled, so one could otherwise follow the removal at sign-out.
      setItem: (key, value) => isStopped || AsyncStorage.setItem(key, value),
    },
  });
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister,
    buster: appVersion,
    maxAge: CACHE_LIFETIME_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: query =>
        query.meta?.isPersisted === true &&
        query.state.data !== undefined &&
        // Each launch restarts garbage collection, so an unused query would otherwise stay forever.
        Date.now() - query.state.dataUpdatedAt < CACHE_LIFETIME_MS,
    },
  });
  // The library discards a copy that it cannot read; the app then starts with an empty cache.
  await Promise.allSettled([restoration]);
  // Restored data is stale whatever its age, since events were missed in the meantime.
  await queryClient.invalidateQueries();
  return () => {
    isStopped = true;
    unsubscribe();
  };
}

export function removePersistedQueries(userId: string): Promise<void> {
  return AsyncStorage.removeItem(buildUserKey(userId, STORAGE_NAME));
}
