// What a role may do.
import type { Role } from '../services/api/types';

/** Organizers also hold the coordinator's permissions. */
export function isDispatchRole(role: Role): boolean {
  return role === 'coordinator' || role === 'organizer';
}
