// The loaded part of a ride's chat, and the rules that follow from it.
import type { Message, QuickReply, Ride, Role } from '../services/api/types';
import { DAY_MS } from './durations';
import { isAwaitingPickup, isOpenRide } from './rides';

export interface ChatThread {
  /** Messages before this sequence number are not loaded yet. */
  firstSequence: number;
  /** In ascending order; a missed socket event leaves a gap. */
  messages: Message[];
}

const CHAT_GRACE_PERIOD_MS = DAY_MS;

export function mergeMessages(
  thread: ChatThread | undefined,
  newMessages: Message[],
): ChatThread {
  const messagesBySequence = new Map(
    [...(thread?.messages ?? []), ...newMessages].map(message => [
      message.sequence,
      message,
    ]),
  );
  const messages = [...messagesBySequence.values()].sort(
    (first, second) => first.sequence - second.sequence,
  );
  const firstSequence = Math.min(
    thread?.firstSequence ?? Infinity,
    messages[0]?.sequence ?? 1,
  );
  return { firstSequence, messages };
}

/** Returns the sequence number before the first gap, or 0 for an empty thread. */
export function getLastContiguousSequence({
  firstSequence,
  messages,
}: ChatThread): number {
  const gapIndex = messages.findIndex(
    ({ sequence }, index) => sequence !== firstSequence + index,
  );
  return firstSequence - 1 + (gapIndex === -1 ? messages.length : gapIndex);
}

export function hasOlderMessages(thread: ChatThread): boolean {
  return thread.firstSequence > 1;
}

export function isChatWritable(ride: Ride, now: number): boolean {
  return (
    isOpenRide(ride) ||
    now < Date.parse(ride.statusChangedAt) + CHAT_GRACE_PERIOD_MS
  );
}

/** Quick replies arrange the pickup, so there are none after it. */
export function listQuickReplies(ride: Ride, role: Role): QuickReply[] {
  if (!isAwaitingPickup(ride)) {
    return [];
  }
  switch (role) {
    case 'rider':
      return [
        'at_stop',
        'two_minutes',
        'where_are_you',
        'running_late',
        'thank_you',
      ];
    case 'driver':
      return [
        'on_my_way',
        'at_stop',
        'two_minutes',
        'running_late',
        'where_are_you',
      ];
    default:
      return [
        ride.status === 'requested' ? 'finding_driver' : 'driver_delayed',
        'where_are_you',
        'thank_you',
      ];
  }
}
