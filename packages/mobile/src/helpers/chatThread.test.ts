import { buildMessage, buildThread } from '../../testing/buildMessage';
import { buildRide } from '../../testing/buildRide';
import {
  getLastContiguousSequence,
  hasOlderMessages,
  isChatWritable,
  listQuickReplies,
  mergeMessages,
} from './chatThread';
import { HOUR_MS } from './durations';

test('merging orders late messages and ignores repeated ones', () => {
  const thread = mergeMessages(buildThread(1, 3), [3, 2].map(buildMessage));

  expect(thread.messages.map(({ sequence }) => sequence)).toEqual([1, 2, 3]);
});

test.each([
  [[], 0],
  [[1, 2, 3], 3],
  [[51, 52, 54], 52],
])('the last contiguous sequence of %j is %i', (sequences, expected) => {
  expect(getLastContiguousSequence(buildThread(...sequences))).toBe(expected);
});

test('a missed first message leaves a gap in a thread that was empty', () => {
  const thread = mergeMessages(buildThread(), [buildMessage(2)]);

  expect(getLastContiguousSequence(thread)).toBe(0);
});

test('a thread has older messages until its first one is loaded', () => {
  const thread = buildThread(2, 3);

  expect(hasOlderMessages(thread)).toBe(true);
  expect(hasOlderMessages(mergeMessages(thread, [buildMessage(1)]))).toBe(
    false,
  );
});

test.each([
  ['arrived', 23, true],
  ['arrived', 24, false],
  ['assigned', 48, true],
] as const)(
  'a chat %s for %i hours is writable: %s',
  (status, hours, expected) => {
    const ride = buildRide({ status });
    const now = Date.parse(ride.statusChangedAt) + hours * HOUR_MS;

    expect(isChatWritable(ride, now)).toBe(expected);
  },
);

test.each([
  ['rider', 'assigned', 'at_stop'],
  ['driver', 'assigned', 'on_my_way'],
  ['coordinator', 'requested', 'finding_driver'],
  ['organizer', 'assigned', 'driver_delayed'],
  ['rider', 'picked_up', undefined],
] as const)(
  'the first quick reply of a %s while %s is %s',
  (role, status, expected) => {
    expect(listQuickReplies(buildRide({ status }), role)[0]).toBe(expected);
  },
);
