// What a hook needs to call the API for the opened event.
import { useMembership } from '../context/ActiveEventContext';
import { useUserServices } from '../context/SessionContext';
import type { UserServices } from '../services/userServices';

interface EventServices extends UserServices {
  eventId: string;
  /** The path parameters of the event's routes. */
  path: { event_id: string };
}

export function useEventServices(): EventServices {
  const eventId = useMembership().event.id;
  return { ...useUserServices(), eventId, path: { event_id: eventId } };
}
