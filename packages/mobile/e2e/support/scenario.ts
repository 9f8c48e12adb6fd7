// Arranges a test's own event, members and rides on the server.
import axios from 'axios';
import { randomUUID } from 'node:crypto';
import { addDays, getEventDate } from '../../src/helpers/eventTime';
import { createApiClient, type ApiClient } from '../../src/services/api/client';
import { createClientAction } from '../../src/services/api/clientAction';
import type {
  Ride,
  RideInput,
  Role,
  Session,
} from '../../src/services/api/types';
import type { QueuedRideAction } from '../../src/services/offline/queueItems';
import { API_URL } from './environment';

export const EVENT_TIMEZONE = 'Europe/Zagreb';

/** The stops are Hotel Park, Arena Zagreb and Zagreb Airport. */
export interface TestEvent {
  id: string;
  inviteCode: string;
  stopIds: { hotel: string; venue: string; airport: string };
}

export interface TestMember {
  event: TestEvent;
  membershipId: string;
  vehicleId: string | null;
  session: Session;
  /** Calls the real API as this member. */
  api: ApiClient;
}

interface EventOptions {
  name?: string;
  hasStops?: boolean;
  serviceHours?: [date: string, start: string, end: string][];
  matches?: [title: string, startsAt: string][];
}

interface MemberOptions {
  name?: string;
  phone?: string;
  vehicle?: { label: string; plate: string; seats: number };
  isOnDuty?: boolean;
}

const DEFAULT_NAMES: Record<Role, string> = {
  rider: 'Ana Kovač',
  driver: 'Marko Babić',
  coordinator: 'Ivana Horvat',
  organizer: 'Tomislav Marić',
};

/** Tests schedule for tomorrow, so that they pass at any hour. */
export function getTomorrow(): string {
  return addDays(getEventDate(Date.now(), EVENT_TIMEZONE), 1);
}

export async function createEvent(
  options: EventOptions = {},
): Promise<TestEvent> {
  return (await axios.post<TestEvent>(`${API_URL}/dev/events`, options)).data;
}

export async function createMember(
  event: TestEvent,
  role: Role,
  options: MemberOptions = {},
): Promise<TestMember> {
  const { data: member } = await axios.post<Omit<TestMember, 'api' | 'event'>>(
    `${API_URL}/dev/events/${event.id}/members`,
    { role, name: DEFAULT_NAMES[role], phone: '+385 91 555 0100', ...options },
  );
  return {
    ...member,
    event,
    api: createApiClient({ apiUrl: API_URL, token: member.session.token }),
  };
}

/** Creates a driver with a default vehicle, on duty unless `isOnDuty` is false. */
export function createDriver(
  event: TestEvent,
  {
    label = 'Van 4',
    plate = `ZG ${randomUUID().slice(0, 4).toUpperCase()}-KT`,
    seats = 8,
    ...options
  }: MemberOptions & Partial<MemberOptions['vehicle']> = {},
): Promise<TestMember> {
  return createMember(event, 'driver', {
    vehicle: { label, plate, seats },
    isOnDuty: true,
    ...options,
  });
}

/** By default: one passenger, from Hotel Park to Arena Zagreb, now. */
export function requestRide(
  { api, event }: TestMember,
  details: Partial<RideInput> = {},
): Promise<Ride> {
  return api.post('/events/{event_id}/rides', {
    path: { event_id: event.id },
    body: {
      ...createClientAction(),
      fromStopId: event.stopIds.hotel,
      toStopId: event.stopIds.venue,
      passengers: 1,
      ...details,
    },
  });
}

/** Requests a ride as a new rider. */
export async function createRide(
  event: TestEvent,
  details: Partial<RideInput> = {},
): Promise<Ride> {
  return requestRide(await createMember(event, 'rider'), details);
}

export async function sendRideActions(
  { api }: TestMember,
  ride: Ride,
  ...actions: QueuedRideAction[]
): Promise<Ride> {
  let currentRide = ride;
  for (const action of actions) {
    currentRide = await api.post(`/rides/{ride_id}/${action}`, {
      path: { ride_id: ride.id },
      body: createClientAction(),
    });
  }
  return currentRide;
}
