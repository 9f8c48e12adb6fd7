// The query of a member's open rides, shared by the screens and location tracking.
import type { UseQueryOptions } from '@tanstack/react-query';
import type { ApiClient } from '../api/client';
import type { Ride, RidePage, Role } from '../api/types';
import { getRideListKey, type RideCache } from './RideCache';

const MAX_PAGE_SIZE = 200;

export function getOpenRidesQueryOptions(
  { api, rideCache }: { api: ApiClient; rideCache: RideCache },
  eventId: string,
  role: Role,
): UseQueryOptions<Ride[]> {
  return {
    queryKey: getRideListKey(eventId, 'open'),
    queryFn: () =>
      rideCache.fetchList(eventId, 'open', () => fetchOpenRides(api, eventId)),
    // Sharing compares by index, so an insertion would copy every later ride and re-render its row.
    structuralSharing: false,
    // A dispatcher's list can exceed what Android reads from storage as one value.
    meta: { isPersisted: role === 'rider' || role === 'driver' },
  };
}

async function fetchOpenRides(
  api: ApiClient,
  eventId: string,
): Promise<Ride[]> {
  const rides: Ride[] = [];
  let cursor: string | null = null;
  do {
    const page: RidePage = await api.get('/events/{event_id}/rides', {
      path: { event_id: eventId },
      query: { state: 'open', limit: MAX_PAGE_SIZE, cursor },
    });
    rides.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return rides;
}
