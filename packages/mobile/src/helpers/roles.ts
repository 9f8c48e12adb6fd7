// The roles, and what they may do.
import type { Role } from '../services/api/types';

export const ROLES: Role[] = ['rider', 'driver', 'coordinator', 'organizer'];

/** Organizers also hold the coordinator's permissions. */
export function isDispatchRole(role: Role): boolean {
  return role === 'coordinator' || role === 'organizer';
}
