// Builds the vehicles and drivers that tests need.
import type { Contact, Vehicle } from '../src/services/api/types';

export const DRIVER: Contact = {
  membershipId: 'driver',
  name: 'Marko Babić',
  photoId: null,
  phone: null,
  active: true,
};

/** By default an empty van with 8 seats, in which `DRIVER` is on duty. */
export function buildVehicle(overrides: Partial<Vehicle> = {}): Vehicle {
  return {
    id: 'van',
    label: 'Van 4',
    plate: 'ZG 4821-KT',
    seats: 8,
    capacityOverride: null,
    capacity: 8,
    load: 0,
    defaultDriver: null,
    dutyDriver: DRIVER,
    ...overrides,
  };
}
