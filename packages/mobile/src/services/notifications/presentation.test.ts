import { applyLanguage } from '../../i18n';
import type { UserNotification } from '../api/types';
import { buildLocalNotification, choosePresentation } from './presentation';

const message: UserNotification = {
  kind: 'message',
  eventId: 'event',
  subjectId: 'ride',
  body: 'I’m at the stop',
  personName: 'Ana Kovač',
  quickReply: 'at_stop',
};
const state = { isEnabled: true, isForeground: true, openChatRideId: null };

afterEach(() => applyLanguage('en'));

test.each([
  ['in the foreground', {}, 'banner'],
  ['in the background', { isForeground: false }, 'system'],
  ['with its chat open', { openChatRideId: 'ride' }, 'none'],
  ['with another chat open', { openChatRideId: 'other' }, 'banner'],
  [
    'with its chat open on a locked phone',
    { openChatRideId: 'ride', isForeground: false },
    'system',
  ],
  ['with notifications off', { isEnabled: false }, 'none'],
])('presents a message %s', (_description, overrides, expected) => {
  expect(choosePresentation(message, { ...state, ...overrides })).toBe(
    expected,
  );
});

test('an open chat does not hide the cancellation of its ride', () => {
  expect(
    choosePresentation(
      { ...message, kind: 'ride_cancelled' },
      { ...state, openChatRideId: 'ride' },
    ),
  ).toBe('banner');
});

test('a quick reply is worded in the reader’s language', () => {
  applyLanguage('de');

  expect(buildLocalNotification(message)).toMatchObject({
    title: 'Ana Kovač',
    body: 'Ich bin an der Haltestelle',
  });
});

test.each([
  ['message', 'chat'],
  ['driver_assigned', 'ride'],
  ['ride_revoked', 'driverHome'],
  ['announcement', 'announcements'],
] as const)('%s opens the %s screen', (kind, screen) => {
  expect(buildLocalNotification({ ...message, kind }).target).toMatchObject({
    screen,
    eventId: 'event',
  });
});

test('a cancellation replaces the assignment’s notification', () => {
  const { id } = buildLocalNotification({ ...message, kind: 'ride_cancelled' });

  expect(buildLocalNotification({ ...message, kind: 'ride_assigned' }).id).toBe(
    id,
  );
});

test('a cancellation leaves the chat’s notification', () => {
  const { id } = buildLocalNotification({ ...message, kind: 'ride_cancelled' });

  expect(buildLocalNotification(message).id).not.toBe(id);
});
