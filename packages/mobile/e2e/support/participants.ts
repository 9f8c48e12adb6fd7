// Arranges invited participants and groups through the API.
import { randomUUID } from 'node:crypto';
import type {
  Group,
  ParticipantDetail,
  ParticipantInput,
} from '../../src/services/api/types';
import type { TestMember } from './scenario';

export function inviteParticipant(
  { api, event }: TestMember,
  name: string,
  details: Partial<ParticipantInput> = {},
): Promise<ParticipantDetail> {
  return api.post('/events/{event_id}/participants', {
    path: { event_id: event.id },
    body: {
      clientId: randomUUID(),
      name,
      locale: 'en',
      role: 'rider',
      ...details,
    },
  });
}

export function createGroup(
  { api, event }: TestMember,
  name: string,
): Promise<Group> {
  return api.post('/events/{event_id}/groups', {
    path: { event_id: event.id },
    body: { name },
  });
}
