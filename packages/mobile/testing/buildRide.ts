// Builds the stops and rides that tests need.
import type { Ride, Stop } from '../src/services/api/types';

export function buildStop(id: string, kind: Stop['kind']): Stop {
  return {
    id,
    kind,
    name: id,
    lat: 45.8,
    lng: 15.97,
    meetingNote: '',
    photoId: null,
  };
}

/** By default a ride from `hotel` to `arena` that was requested for now. */
export function buildRide(overrides: Partial<Ride> = {}): Ride {
  const createdAt = '2027-07-13T12:00:00Z';
  return {
    id: 'ride',
    eventId: 'event',
    version: 1,
    status: 'requested',
    fromStop: buildStop('hotel', 'hotel'),
    toStop: buildStop('arena', 'venue'),
    passengers: 1,
    requestedFor: createdAt,
    isScheduled: false,
    note: '',
    shareLocation: false,
    rider: {
      membershipId: 'rider',
      name: 'Ana Kovač',
      photoId: null,
      phone: null,
      active: true,
    },
    riderGroupNames: [],
    driver: null,
    vehicle: null,
    createdAt,
    assignedAt: null,
    pickedUpAt: null,
    arrivedAt: null,
    statusChangedAt: createdAt,
    cancelledBy: null,
    ...overrides,
  };
}
