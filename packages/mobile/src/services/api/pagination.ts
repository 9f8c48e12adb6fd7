// Continues a paginated query when its list nears the end.
import type { UseInfiniteQueryResult } from '@tanstack/react-query';

/** A request that is under way is neither cancelled nor repeated. */
export function loadNextPage(query: UseInfiniteQueryResult<unknown>): void {
  if (query.hasNextPage) {
    void query.fetchNextPage({ cancelRefetch: false });
  }
}
