// Refetches the queries that a change of an event's set-up makes stale.
import type { QueryClient } from '@tanstack/react-query';
import { getAccountKey, getAllRidesKey, getEventKey } from '../api/queryKeys';
import type { EventResource } from '../api/types';

// The queries that embed a resource's data, besides those that are named after it.
const DEPENDENT_QUERY_NAMES: Record<EventResource, string[]> = {
  event: ['serviceHours'],
  eventCode: [],
  stops: ['matches', 'rides'],
  vehicles: ['drivers', 'duty', 'rides'],
  serviceHours: [],
  matches: [],
  groups: ['matches', 'participants'],
  participants: ['drivers', 'groups', 'vehicles'],
};

export async function invalidateResources(
  queryClient: QueryClient,
  eventId: string,
  resources: EventResource[],
): Promise<void> {
  const queryNames = new Set([
    'summary',
    ...resources,
    ...resources.flatMap(resource => DEPENDENT_QUERY_NAMES[resource]),
  ]);
  const queryKeys = [...queryNames].map(name => getEventKey(eventId, name));
  if (queryNames.has('event')) {
    queryKeys.push(getAccountKey());
  }
  await Promise.all([
    ...queryKeys.map(queryKey => queryClient.invalidateQueries({ queryKey })),
    queryClient.invalidateQueries({
      queryKey: getAllRidesKey(),
      predicate: ({ queryKey: [, , name] }) =>
        queryNames.has('rides') && name === 'detail',
    }),
  ]);
}
