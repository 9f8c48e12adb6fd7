// Keeps every cached copy of a ride at its newest version, whatever order responses and events arrive in.
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import {
  compareByRequestedTime,
  isOpenRide,
  isReadableRide,
} from '../../helpers/rides';
import { getEventKey, getRideKey } from '../api/queryKeys';
import type { Ride, RidePage, RideReference } from '../api/types';

export type KnownRide = Ride | RideReference;

// The server omits the rider for a driver who does not hold the ride.
const LIST_FILTERS = {
  open: (ride: Ride) => isOpenRide(ride) && ride.rider !== null,
  available: (ride: Ride) => ride.status === 'requested',
};

type ListName = keyof typeof LIST_FILTERS;

const MAX_RECENT_CHANGE_COUNT = 5000;

export function getRideListKey(
  eventId: string,
  listName: ListName | 'finished',
): readonly unknown[] {
  return getEventKey(eventId, 'rides', listName);
}

export class RideCache {
  private readonly recentChanges = new Map<
    string,
    { ride: KnownRide; sequence: number }
  >();
  private sequence = 0;

  constructor(private readonly queryClient: QueryClient) {}

  /** Applies a ride from an event or a response, unless a newer version is known. */
  applyRide(ride: KnownRide): void {
    if (!isNewer(ride, this.recentChanges.get(ride.id)?.ride)) {
      return;
    }
    this.recordChange(ride);
    this.queryClient.setQueryData<KnownRide>(
      getRideKey(ride.id, 'detail'),
      cachedRide =>
        cachedRide && isNewer(ride, cachedRide) ? ride : undefined,
    );
    for (const listName of ['open', 'available'] as const) {
      this.queryClient.setQueryData<Ride[]>(
        getRideListKey(ride.eventId, listName),
        rides => rides && mergeIntoList(rides, ride, listName),
      );
    }
    if (isReadableRide(ride) && !isOpenRide(ride)) {
      void this.queryClient.invalidateQueries(
        { queryKey: getRideListKey(ride.eventId, 'finished') },
        { cancelRefetch: false },
      );
    }
  }

  /** Finds a ride in the cached lists or the recent changes, so that its screen opens without waiting. */
  findRide(eventId: string, rideId: string): KnownRide | undefined {
    const listedRide = (['open', 'available'] as const)
      .flatMap(
        listName =>
          this.queryClient.getQueryData<Ride[]>(
            getRideListKey(eventId, listName),
          ) ?? [],
      )
      .concat(this.listFinishedRides(eventId))
      .find(ride => ride.id === rideId);
    return listedRide ?? this.recentChanges.get(rideId)?.ride;
  }

  /** Fetches a list, and repeats on it the changes that arrived while the request was under way. */
  async fetchList(
    eventId: string,
    listName: ListName,
    fetchRides: () => Promise<Ride[]>,
  ): Promise<Ride[]> {
    const startSequence = this.sequence;
    let rides = await fetchRides();
    for (const { ride, sequence } of this.recentChanges.values()) {
      if (sequence > startSequence && ride.eventId === eventId) {
        rides = mergeIntoList(rides, ride, listName);
      }
    }
    return rides;
  }

  /** Applies a fetched ride, and returns its newest known version. */
  reconcileRide(ride: Ride): KnownRide {
    this.applyRide(ride);
    return this.recentChanges.get(ride.id)?.ride ?? ride;
  }

  private listFinishedRides(eventId: string): Ride[] {
    return this.queryClient
      .getQueriesData<InfiniteData<RidePage>>({
        queryKey: getRideListKey(eventId, 'finished'),
      })
      .flatMap(([, data]) => data?.pages ?? [])
      .flatMap(page => page.items);
  }

  private recordChange(ride: KnownRide): void {
    // A Map iterates in insertion order, so its first key is the oldest change.
    this.recentChanges.delete(ride.id);
    this.recentChanges.set(ride.id, { ride, sequence: ++this.sequence });
    const [oldestId] = this.recentChanges.keys();
    if (oldestId && this.recentChanges.size > MAX_RECENT_CHANGE_COUNT) {
      this.recentChanges.delete(oldestId);
    }
  }
}

/** At equal versions a readable ride wins: the winner of a claim also hears that the ride left the Available list. */
function isNewer(ride: KnownRide, knownRide: KnownRide | undefined): boolean {
  return (
    knownRide === undefined ||
    ride.version > knownRide.version ||
    (ride.version === knownRide.version && isReadableRide(ride))
  );
}

function mergeIntoList(
  rides: Ride[],
  ride: KnownRide,
  listName: ListName,
): Ride[] {
  if (
    !isNewer(
      ride,
      rides.find(({ id }) => id === ride.id),
    )
  ) {
    return rides;
  }
  const otherRides = rides.filter(({ id }) => id !== ride.id);
  return isReadableRide(ride) && LIST_FILTERS[listName](ride)
    ? [...otherRides, ride].sort(compareByRequestedTime)
    : otherRides;
}
