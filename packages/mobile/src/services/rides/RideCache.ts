// Keeps every cached copy of a ride at its newest version, whatever order responses and events arrive in.
import {
  replaceEqualDeep,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import { BehaviorSubject, Subject } from 'rxjs';
import {
  compareByRequestedTime,
  isOpenRide,
  isReadableRide,
} from '../../helpers/rides';
import { hasErrorCode } from '../api/errors';
import { getEventKey, getRideKey } from '../api/queryKeys';
import type { Ride, RidePage } from '../api/types';
import {
  buildRideReference,
  getNewerRide,
  hasFullAccess,
  type KnownRide,
} from './rideVersions';

const LIST_NAMES = ['open', 'available'] as const;

type ListName = (typeof LIST_NAMES)[number];

const LIST_FILTERS: Record<ListName, (ride: Ride) => boolean> = {
  open: ride => isOpenRide(ride) && hasFullAccess(ride),
  available: ride => ride.status === 'requested',
};

const MAX_RECENT_CHANGE_COUNT = 5000;

export function getRideListKey(
  eventId: string,
  listName: ListName | 'finished',
): readonly unknown[] {
  return getEventKey(eventId, 'rides', listName);
}

export class RideCache {
  /** The rides that a driver held and has lost. */
  readonly revokedRideIds$ = new BehaviorSubject<string[]>([]);
  /** Emits an open ride that a fetched list no longer contains, although no event removed it. */
  readonly missingRides$ = new Subject<Ride>();
  private readonly recentChanges = new Map<
    string,
    { ride: KnownRide; sequence: number }
  >();
  private sequence = 0;

  constructor(private readonly queryClient: QueryClient) {}

  /** Applies a ride from an event or a response, unless a newer version is known. Returns the newest. */
  applyRide(ride: KnownRide): KnownRide {
    const knownRide = this.findRide(ride.eventId, ride.id);
    const appliedRide = this.recentChanges.get(ride.id)?.ride;
    const newestRide = getNewerRide(knownRide, ride);
    if (!isEqual(appliedRide, newestRide)) {
      this.storeRide(newestRide, knownRide);
    }
    return newestRide;
  }

  /** Finds the newest cached copy of a ride, so that its screen opens without waiting. */
  findRide(eventId: string, rideId: string): KnownRide | undefined {
    const lists = [
      ...LIST_NAMES.map(listName => this.getList(eventId, listName)),
      this.listFinishedRides(eventId),
    ];
    return [
      this.recentChanges.get(rideId)?.ride,
      this.getDetail(rideId),
      ...lists.map(rides => rides?.find(({ id }) => id === rideId)),
    ]
      .filter(ride => ride !== undefined)
      .reduce<KnownRide | undefined>(getNewerRide, undefined);
  }

  /** Fetches a list, and repeats on it the changes that arrived while the request was under way. */
  async fetchList(
    eventId: string,
    listName: ListName,
    requestRides: () => Promise<Ride[]>,
  ): Promise<Ride[]> {
    const startSequence = this.sequence;
    let rides = await requestRides();
    for (const { ride, sequence } of this.recentChanges.values()) {
      if (sequence > startSequence && ride.eventId === eventId) {
        rides = mergeIntoList(rides, ride, listName);
      }
    }
    // After a lost event, the list is ahead of the ride's own screen.
    rides
      .filter(ride => ride.version > (this.getDetail(ride.id) ?? ride).version)
      .forEach(ride => this.applyRide(ride));
    if (listName === 'open') {
      this.emitMissingRides(eventId, rides);
    }
    return rides;
  }

  /** Fetches a ride. A known ride that the member may no longer read becomes a reference. */
  async fetchRide(
    eventId: string,
    rideId: string,
    requestRide: () => Promise<Ride>,
  ): Promise<KnownRide> {
    const startVersion = this.findRide(eventId, rideId)?.version;
    try {
      return this.applyRide(await requestRide());
    } catch (error) {
      const knownRide = this.findRide(eventId, rideId);
      if (knownRide === undefined || !hasErrorCode(error, 'not_found')) {
        throw error;
      }
      if (knownRide.version !== startVersion) {
        return knownRide;
      }
      const reference = buildRideReference(knownRide);
      this.storeRide(reference, knownRide);
      // A reference does not displace a listed ride of the same version.
      this.updateLists(eventId, rides =>
        rides.filter(({ id }) => id !== rideId),
      );
      return reference;
    }
  }

  private emitMissingRides(eventId: string, openRides: Ride[]): void {
    const openIds = new Set(openRides.map(({ id }) => id));
    this.getList(eventId, 'open')
      ?.filter(({ id }) => !openIds.has(id))
      .forEach(ride => this.missingRides$.next(ride));
  }

  private getDetail(rideId: string): KnownRide | undefined {
    return this.queryClient.getQueryData(getRideKey(rideId, 'detail'));
  }

  private getList(eventId: string, listName: ListName): Ride[] | undefined {
    return this.queryClient.getQueryData(getRideListKey(eventId, listName));
  }

  private listFinishedRides(eventId: string): Ride[] {
    return this.queryClient
      .getQueriesData<InfiniteData<RidePage>>({
        queryKey: getRideListKey(eventId, 'finished'),
      })
      .flatMap(([, data]) => data?.pages ?? [])
      .flatMap(page => page.items);
  }

  private storeRide(ride: KnownRide, knownRide: KnownRide | undefined): void {
    this.recordChange(ride);
    this.recordAccess(ride, knownRide);
    if (this.getDetail(ride.id) !== undefined) {
      this.queryClient.setQueryData(getRideKey(ride.id, 'detail'), ride);
    }
    this.updateLists(ride.eventId, (rides, listName) =>
      mergeIntoList(rides, ride, listName),
    );
    if (isReadableRide(ride) && !isOpenRide(ride)) {
      void this.queryClient.invalidateQueries(
        { queryKey: getRideListKey(ride.eventId, 'finished') },
        { cancelRefetch: false },
      );
    }
  }

  private updateLists(
    eventId: string,
    updateRides: (rides: Ride[], listName: ListName) => Ride[],
  ): void {
    for (const listName of LIST_NAMES) {
      const rides = this.getList(eventId, listName);
      const updatedRides = rides && updateRides(rides, listName);
      // Writing an unchanged list would mark it fresh and store it again.
      if (updatedRides !== rides) {
        this.queryClient.setQueryData(
          getRideListKey(eventId, listName),
          updatedRides,
        );
      }
    }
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

  private recordAccess(
    ride: KnownRide,
    knownRide: KnownRide | undefined,
  ): void {
    if (knownRide && hasFullAccess(knownRide) !== hasFullAccess(ride)) {
      const otherIds = this.revokedRideIds$.value.filter(id => id !== ride.id);
      this.revokedRideIds$.next(
        hasFullAccess(ride) ? otherIds : [...otherIds, ride.id],
      );
    }
  }
}

function isEqual(first: unknown, second: unknown): boolean {
  return replaceEqualDeep(first, second) === first;
}

/** Returns `rides` itself when `ride` does not change the list. */
function mergeIntoList(
  rides: Ride[],
  ride: KnownRide,
  listName: ListName,
): Ride[] {
  const listedRide = rides.find(({ id }) => id === ride.id);
  if (isEqual(listedRide, getNewerRide(listedRide, ride))) {
    return rides;
  }
  const otherRides = listedRide
    ? rides.filter(({ id }) => id !== ride.id)
    : rides;
  return isReadableRide(ride) && LIST_FILTERS[listName](ride)
    ? [...otherRides, ride].sort(compareByRequestedTime)
    : otherRides;
}
