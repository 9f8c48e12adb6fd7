// The timezone of the opened event, and today's date there.
import { useMembership } from '../context/ActiveEventContext';
import { MINUTE_MS } from '../helpers/durations';
import { getEventDate } from '../helpers/eventTime';
import { useNow } from './ui/useNow';

export function useEventClock(): { timezone: string; today: string } {
  const { timezone } = useMembership().event;
  return { timezone, today: getEventDate(useNow(MINUTE_MS), timezone) };
}
