// Searches and groups the lists of the dispatch board.
import type { Person, Ride, Vehicle } from '../../services/api/types';
import { addDays, getEventDate, parseEventTime } from '../eventTime';
import { formatRoute } from '../rides';
import { matchesQuery } from '../textSearch';

interface RideDay {
  date: string;
  rides: Ride[];
}

export function getVehicleDriver(vehicle: Vehicle): Person | null {
  return vehicle.dutyDriver ?? vehicle.defaultDriver;
}

export function searchRides(rides: Ride[], query: string): Ride[] {
  return searchItems(rides, query, ride => [
    formatRoute(ride),
    ride.rider?.name,
    ride.driver?.name,
    ride.vehicle?.label,
    ride.vehicle?.plate,
  ]);
}

export function searchVehicles(vehicles: Vehicle[], query: string): Vehicle[] {
  return searchItems(vehicles, query, vehicle => [
    vehicle.label,
    vehicle.plate,
    getVehicleDriver(vehicle)?.name,
  ]);
}

/** `rides` must be sorted oldest first. Timezone conversion is slow, so it runs once a day. */
export function groupRidesByDay(rides: Ride[], timezone: string): RideDay[] {
  const days: RideDay[] = [];
  let dayRides: Ride[] = [];
  let dayEndTime = -Infinity;
  for (const ride of rides) {
    if (Date.parse(ride.requestedFor) >= dayEndTime) {
      const date = getEventDate(ride.requestedFor, timezone);
      dayEndTime = Date.parse(
        parseEventTime(addDays(date, 1), '00:00', timezone),
      );
      dayRides = [];
      days.push({ date, rides: dayRides });
    }
    dayRides.push(ride);
  }
  return days;
}

function searchItems<Item>(
  items: Item[],
  query: string,
  getTexts: (item: Item) => (string | null | undefined)[],
): Item[] {
  return query === ''
    ? items
    : items.filter(item => matchesQuery(getTexts(item).join(' '), query));
}
