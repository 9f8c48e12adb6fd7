// Builds the chat messages and threads that tests need.
import { mergeMessages, type ChatThread } from '../src/helpers/chatThread';
import type { Message } from '../src/services/api/types';

/** A message from the driver, sent `sequence` minutes after 12:00 UTC. */
export function buildMessage(sequence: number): Message {
  return {
    id: `id-${sequence}`,
    rideId: 'ride',
    sequence,
    clientId: `message-${sequence}`,
    sender: { membershipId: 'driver', name: 'Marko Babić', photoId: null },
    senderRole: 'driver',
    body: `Text ${sequence}`,
    quickReply: null,
    sentAt: new Date(Date.UTC(2027, 6, 13, 12, sequence)).toISOString(),
  };
}

export function buildThread(...sequences: number[]): ChatThread {
  return mergeMessages(undefined, sequences.map(buildMessage));
}
