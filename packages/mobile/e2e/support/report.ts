// Arranges yesterday's duty and rides, which the API itself cannot backdate.
import axios from 'axios';
import { addDays, parseEventTime } from '../../src/helpers/eventTime';
import { API_URL } from './environment';
import {
  createMember,
  EVENT_TIMEZONE,
  getTomorrow,
  type TestEvent,
} from './scenario';

type StopName = keyof TestEvent['stopIds'];

export interface PastRide {
  time: string;
  route: readonly [from: StopName, to: StopName];
  passengers: number;
  /** Null makes the ride a no-show. */
  waitMinutes: number | null;
}

interface PastDuty {
  driverName: string;
  start: string;
  end: string;
  rides: PastRide[];
}

/** Times are `HH:mm` in the event's timezone. */
export async function createPastDuty(
  event: TestEvent,
  { driverName, start, end, rides }: PastDuty,
): Promise<void> {
  const yesterday = addDays(getTomorrow(), -2);
  const driver = await createMember(event, 'driver', { name: driverName });
  await axios.post(`${API_URL}/dev/members/${driver.membershipId}/past-duty`, {
    startedAt: parseEventTime(yesterday, start, EVENT_TIMEZONE),
    endedAt: parseEventTime(yesterday, end, EVENT_TIMEZONE),
    rides: rides.map(({ time, route: [from, to], ...figures }) => ({
      ...figures,
      fromStopId: event.stopIds[from],
      toStopId: event.stopIds[to],
      requestedFor: parseEventTime(yesterday, time, EVENT_TIMEZONE),
    })),
  });
}
