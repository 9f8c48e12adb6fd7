// The query of a member's open rides, shared by the screens and location tracking.
import type { UseQueryOptions } from '@tanstack/react-query';
import type { ApiClient } from '../api/client';
import { fetchAllItems } from '../api/pages';
import type { Ride, Role } from '../api/types';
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

function fetchOpenRides(api: ApiClient, eventId: string): Promise<Ride[]> {
  return fetchAllItems(cursor =>
    api.get('/events/{event_id}/rides', {
      path: { event_id: eventId },
      query: { state: 'open', limit: MAX_PAGE_SIZE, cursor },
    }),
  );
}
