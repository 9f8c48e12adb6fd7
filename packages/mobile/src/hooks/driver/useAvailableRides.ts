// The rides that a driver can claim. Socket events update the list; only a change in what it can hold refetches it.
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import { SECOND_MS } from '../../helpers/durations';
import { compareByRequestedTime, countFreeSeats } from '../../helpers/rides';
import type { Ride } from '../../services/api/types';
import { listClaimableRides } from '../../services/offline/queuedRides';
import { getRideListKey } from '../../services/rides/RideCache';
import { useQueueItems } from '../connection/useQueue';
import { useDriverVehicle } from '../rides/useRides';
import { useEventServices } from '../useEventServices';
import { useDuty } from './useDuty';

const MIN_PAGE_RIDE_COUNT = 10;
// The first page runs low on many phones at the same moment.
const REFILL_SPREAD_MS = 20 * SECOND_MS;

/** Call it once and pass the result on: it tracks the page that it fetched. */
export function useAvailableRides(): UseQueryResult<Ride[]> {
  const { api, eventId, path, rideCache } = useEventServices();
  const queueItems = useQueueItems();
  const duty = useDuty().data;
  const vehicle = useDriverVehicle();
  const freeSeatCount =
    duty?.startedAt && vehicle ? countFreeSeats(vehicle) : 0;
  // Undefined when the page holds every available ride.
  const [lastPageRide, setLastPageRide] = useState<Ride>();

  async function requestFirstPage(): Promise<Ride[]> {
    const page = await api.get('/events/{event_id}/available-rides', { path });
    setLastPageRide(page.nextCursor === null ? undefined : page.items.at(-1));
    return page.items;
  }

  const query = useQuery({
    queryKey: getRideListKey(eventId, 'available'),
    queryFn: () => rideCache.fetchList(eventId, 'available', requestFirstPage),
    select: useCallback(
      (rides: Ride[]) => listClaimableRides(rides, queueItems, freeSeatCount),
      [queueItems, freeSeatCount],
    ),
    structuralSharing: false,
  });
  useRefetchOnMoreSeats(query);
  useRefetchOnLowPage(query, freeSeatCount > 0 ? lastPageRide : undefined);
  return query;
}

/** The server lists only rides that fit by its own count of free seats, and none off duty. */
function useRefetchOnMoreSeats({ refetch }: UseQueryResult<Ride[]>): void {
  const duty = useDuty().data;
  const seatCount =
    duty && (duty.startedAt && duty.vehicle ? countFreeSeats(duty.vehicle) : 0);
  const previousSeatCount = useRef(seatCount);
  useEffect(() => {
    if (seatCount && seatCount > (previousSeatCount.current ?? seatCount)) {
      void refetch();
    }
    previousSeatCount.current = seatCount;
  }, [seatCount, refetch]);
}

/** Rides that events added after `lastPageRide` do not count, since older ones are still unfetched. */
function useRefetchOnLowPage(
  { data: rides = [], refetch }: UseQueryResult<Ride[]>,
  lastPageRide: Ride | undefined,
): void {
  const isLow =
    lastPageRide !== undefined &&
    rides.filter(ride => compareByRequestedTime(ride, lastPageRide) <= 0)
      .length < MIN_PAGE_RIDE_COUNT;
  useEffect(() => {
    if (!isLow) {
      return;
    }
    const timer = setTimeout(
      () => void refetch(),
      Math.random() * REFILL_SPREAD_MS,
    );
    return () => clearTimeout(timer);
  }, [isLow, refetch]);
}
