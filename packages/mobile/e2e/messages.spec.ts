import { expect, test } from './support/fixtures';
import { getButton, getText, tapButton } from './support/locators';
import {
  createClaimedRide,
  getMessageField,
  postMessage,
  sendMessage,
  watchSocket,
} from './support/messages';
import {
  createDriver,
  createEvent,
  createMember,
  requestRide,
  sendRideActions,
} from './support/scenario';
import { captureScreen } from './support/screenshots';

test('two phones chat, and each reads a quick reply in its own language', async ({
  openApp,
}) => {
  const { rider, driver } = await createClaimedRide();
  const { prepare, connected } = watchSocket();
  const driverPage = await openApp(driver, { locale: 'hr-HR', prepare });
  const riderPage = await openApp(rider);
  await tapButton(riderPage, 'Open chat');
  await connected;

  await tapButton(riderPage, 'I’m at the stop');
  await tapButton(driverPage, /Ana Kovač.*Na stajalištu sam/);
  await tapButton(driverPage, 'Na putu sam');

  await expect(getText(riderPage, 'On my way')).toBeVisible();
  await expect(getButton(riderPage, 'Dismiss notification')).toBeHidden();
});

test('messages from both sides of a disconnect arrive once, in order', async ({
  openApp,
}) => {
  const { rider, driver, ride } = await createClaimedRide();
  const page = await openApp(rider);
  await tapButton(page, 'Open chat');
  await expect(getText(page, /Dispatch can also read/)).toBeVisible();
  await page.context().setOffline(true);
  await postMessage(driver, ride, 'Text 1');
  await sendMessage(page, 'Text 2');
  await sendMessage(page, 'Text 3');
  await expect(getText(page, 'Sending…')).toHaveCount(2);

  await page.context().setOffline(false);

  await expect(getText(page, 'Sending…')).toHaveCount(0);
  await expect(getText(page, /^Text \d$/)).toHaveCount(3);
  const { items } = await driver.api.get('/rides/{ride_id}/messages', {
    path: { ride_id: ride.id },
  });
  expect(items.map(({ body }) => body)).toEqual(['Text 1', 'Text 2', 'Text 3']);
});

test('a draft survives leaving the chat, and is sent without a socket', async ({
  openApp,
}) => {
  const { rider } = await createClaimedRide();
  const page = await openApp(rider, {
    prepare: page => page.route('**/auth/socket-token', route => route.abort()),
  });
  await tapButton(page, 'Open chat');
  await getMessageField(page).fill('Two large bags');
  await tapButton(page, 'Back');
  await tapButton(page, 'Open chat');

  await tapButton(page, 'Send');

  await expect(getMessageField(page)).toHaveValue('');
  await expect(getText(page, 'Sending…')).toBeHidden();
  await expect(getText(page, 'Two large bags')).toBeVisible();
});

test('the unread count rises live, and clears when the chat is read', async ({
  openApp,
}) => {
  const { rider, driver, ride } = await createClaimedRide();
  await postMessage(driver, ride, 'On my way.');
  const page = await openApp(rider);
  await expect(getButton(page, 'Open chat, 1 unread')).toBeVisible();

  await postMessage(driver, ride, 'It’s a silver van.');
  await tapButton(page, 'Open chat, 2 unread');
  await expect(getText(page, 'On my way.')).toBeVisible();
  await tapButton(page, 'Back');

  await expect(getButton(page, 'Open chat')).toBeVisible();
});

test('a driver who claims a ride sees its earlier messages as unread', async ({
  openApp,
}) => {
  const event = await createEvent();
  const rider = await createMember(event, 'rider');
  await postMessage(rider, await requestRide(rider), 'We are in the lobby.');
  const { prepare, connected } = watchSocket();
  const page = await openApp(await createDriver(event), { prepare });
  await connected;
  await tapButton(page, 'See available rides');

  await tapButton(page, 'Claim');

  await expect(getButton(page, 'Open chat, 1 unread')).toBeVisible();
});

test('a long chat follows new messages, and pages back to its first one', async ({
  openApp,
}) => {
  const { rider, driver, ride } = await createClaimedRide();
  const coordinator = await createMember(rider.event, 'coordinator');
  for (let index = 1; index <= 18; index++) {
    await postMessage(rider, ride, `Question ${index}`);
    await postMessage(driver, ride, `Answer ${index}`);
    await postMessage(coordinator, ride, `Note ${index}`);
  }
  const page = await openApp(rider);
  await tapButton(page, /^Open chat/);
  await getText(page, 'Note 18').hover();

  await postMessage(driver, ride, 'I see you.');

  await expect(getText(page, 'I see you.')).toBeInViewport();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(getText(page, 'Question 1')).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 20_000 });
});

test('an assignment banner opens the ride, also from another event', async ({
  openApp,
}) => {
  const event = await createEvent();
  const driver = await createDriver(event);
  const rider = await createMember(
    await createEvent({ name: 'Adriatic Open' }),
    'rider',
  );
  await rider.api.post('/invites/redeem', { body: { code: event.inviteCode } });
  const ride = await requestRide({ ...rider, event });
  const { prepare, connected } = watchSocket();
  const page = await openApp(rider, { prepare });
  await connected;

  await sendRideActions(driver, ride, 'claim');
  await tapButton(page, /You have a driver/);

  await expect(getButton(page, 'Call Marko Babić')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(getButton(page, 'Switch event: Zagreb Cup')).toBeVisible();
});

test('an announcement reaches the home screen live, and leaves it when withdrawn', async ({
  openApp,
}) => {
  const event = await createEvent();
  const riderPage = await openApp(await createMember(event, 'rider'));
  const page = await openApp(await createMember(event, 'coordinator'));
  const notice = getButton(riderPage, 'Announcement: Use Gate C.');
  await tapButton(page, 'Announcements');
  await tapButton(page, 'New announcement');
  await getMessageField(page).fill('Use Gate C.');
  await tapButton(page, 'Send to: Everyone');
  await page.getByRole('radio', { name: 'All riders' }).tap();

  await tapButton(page, 'Send announcement');

  await expect(notice).toBeVisible();
  await expect(getButton(riderPage, 'Announcements, 1 unread')).toBeVisible();

  await tapButton(page, 'Withdraw');
  await captureScreen(page, 'announcements-withdraw');
  await tapButton(page, 'Withdraw announcement');

  await expect(notice).toBeHidden();
});
