// Writes a change into a cached query without losing it to a request that is under way.
import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** `update` must be idempotent: it runs again on a response that may predate the change. */
export function updateQueryData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data,
): void {
  const applyUpdate = () =>
    queryClient.setQueryData<Data>(queryKey, data => data && update(data), {
      // One change does not make the rest of the data fresh.
      updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt,
    });
  applyUpdate();
  if (queryClient.isFetching({ queryKey }) > 0) {
    // Without cancelRefetch, this waits for the running request and starts none.
    void queryClient
      .refetchQueries({ queryKey }, { cancelRefetch: false })
      .then(applyUpdate);
  }
}
