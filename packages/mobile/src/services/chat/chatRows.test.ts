import { buildThread } from '../../../testing/buildMessage';
import { buildRide } from '../../../testing/buildRide';
import type { QueueItem } from '../offline/queueItems';
import { buildChatRows } from './chatRows';

function buildQueuedMessage(clientId: string, rideId = 'ride'): QueueItem {
  return {
    clientId,
    occurredAt: '2027-07-13T11:00:00Z',
    operation: {
      type: 'message',
      body: 'Hello',
      quickReply: null,
      ride: buildRide({ id: rideId }),
    },
    serverErrorCount: 0,
    refusal: null,
  };
}

function listRowKeys(...parameters: Parameters<typeof buildChatRows>) {
  return buildChatRows(...parameters).map(({ key }) => key);
}

test('status rows stand between the messages by time', () => {
  const ride = buildRide({
    status: 'cancelled',
    assignedAt: '2027-07-13T12:01:30Z',
    statusChangedAt: '2027-07-13T12:05:00Z',
  });

  expect(listRowKeys(ride, buildThread(1, 2), [])).toEqual([
    'requested',
    'message-1',
    'assigned',
    'message-2',
    'cancelled',
  ]);
});

test('status rows before the loaded page are omitted', () => {
  expect(listRowKeys(buildRide(), buildThread(9), [])).toEqual(['message-9']);
});

test('the ride’s queued messages come last, whatever the device’s clock', () => {
  const items = [
    buildQueuedMessage('own'),
    buildQueuedMessage('other', 'other-ride'),
  ];

  expect(listRowKeys(buildRide(), buildThread(1), items)).toEqual([
    'requested',
    'message-1',
    'own',
  ]);
});

test('a stored message whose acknowledgement was lost shows once', () => {
  const items = [buildQueuedMessage('message-1')];

  expect(listRowKeys(buildRide(), buildThread(1), items)).toEqual([
    'requested',
    'message-1',
  ]);
});
