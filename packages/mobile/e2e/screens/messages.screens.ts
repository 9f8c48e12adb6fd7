import { expect, test } from '../support/fixtures';
import { getButton, getText, tapButton } from '../support/locators';
import {
  createClaimedRide,
  getMessageField,
  postAnnouncement,
  postMessage,
  sendMessage,
} from '../support/messages';
import { createEvent, createMember } from '../support/scenario';
import { captureScreen } from '../support/screenshots';

test('chat states', async ({ openApp }) => {
  const { rider, driver, ride } = await createClaimedRide();
  const coordinator = await createMember(rider.event, 'coordinator');
  await postAnnouncement(
    coordinator,
    'Arena pickups move to Gate C after 18:00.',
  );
  const page = await openApp(rider);
  await expect(getButton(page, 'Announcements, 1 unread')).toBeVisible();
  await captureScreen(page, 'announcements-notice');
  await tapButton(page, 'Open chat');
  await expect(getText(page, /Dispatch can also read/)).toBeVisible();
  await captureScreen(page, 'chat-empty');

  await postMessage(driver, ride, 'On my way. It’s a silver van.');
  await postMessage(rider, ride, 'Thanks! We have two large bags.');
  await postMessage(
    coordinator,
    ride,
    'The front is blocked by a bus, please use the side door.',
  );
  await expect(getText(page, /The front is blocked/)).toBeVisible();
  await captureScreen(page, 'chat-thread');

  await page.route('**/auth/socket-token', route => route.abort());
  await page.route('**/messages', route => route.abort());
  await page.reload();
  await tapButton(page, /^Open chat/);
  await sendMessage(page, 'Coming out now');
  await captureScreen(page, 'chat-sending');

  await page.route('**/messages', route =>
    route.fulfill({
      status: 409,
      json: { code: 'chat_closed', message: '', details: {} },
    }),
  );
  await expect(getButton(page, 'Discard')).toBeVisible();
  await captureScreen(page, 'chat-refused');
});

test('a dispatcher’s banner and chat', async ({ openApp }) => {
  const { rider, driver, ride } = await createClaimedRide();
  const organizer = await createMember(rider.event, 'organizer');
  await postMessage(organizer, ride, 'Please use the side door.');
  const page = await openApp(organizer);
  await tapButton(page, 'Announcements');
  await expect(getText(page, 'No announcements')).toBeVisible();
  await captureScreen(page, 'announcements-empty');
  await postMessage(rider, ride, 'We are at the side door now.');
  await captureScreen(page, 'notifications-banner');
  await postMessage(driver, ride, 'I see you.');
  await tapButton(page, /I see you/);
  await expect(getText(page, 'Please use the side door.')).toBeVisible();
  await captureScreen(page, 'chat-dispatcher');
});

test('announcement states', async ({ openApp }) => {
  const coordinator = await createMember(await createEvent(), 'coordinator');
  await postAnnouncement(
    coordinator,
    'Arena pickups move to Gate C after 18:00.',
  );
  await postAnnouncement(
    coordinator,
    'Savska cesta is closed for the fan parade. Take Selska cesta and allow ten more minutes.',
    { role: 'driver', durationHours: 72 },
  );
  const page = await openApp(coordinator);
  await tapButton(page, 'Announcements');
  await expect(getText(page, 'All drivers')).toBeVisible();
  await captureScreen(page, 'announcements-list');

  await tapButton(page, 'New announcement');
  await getMessageField(page).fill('The last shuttle leaves at 23:00.');
  await captureScreen(page, 'announcements-compose');
  await tapButton(page, 'Send to: Everyone');
  await captureScreen(page, 'announcements-audience');
});
