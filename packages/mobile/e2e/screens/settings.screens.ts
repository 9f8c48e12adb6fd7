// States of Settings and photos that the end-to-end tests do not reach.
import { expect, test } from '../support/fixtures';
import { getText, tapButton } from '../support/locators';
import { pickPhoto } from '../support/photos';
import { createEvent, createMember, requestRide } from '../support/scenario';
import { captureScreen } from '../support/screenshots';

test('settings with a long name, a deletion request and no network', async ({
  openApp,
}) => {
  const organizer = await createMember(await createEvent(), 'organizer', {
    name: 'Maximiliane Freifrau von Hohenberg-Šimunović',
  });
  await organizer.api.put('/me/deletion-request', {});
  const page = await openApp(organizer);
  await tapButton(page, 'Settings');
  await tapButton(page, /^Language/);
  await captureScreen(page, 'settings-language');
  await page.getByRole('radio', { name: 'English' }).tap();

  await page.context().setOffline(true);
  await page.getByRole('switch', { name: 'Share location' }).tap();
  await expect(getText(page, /No connection/)).toBeVisible();
  await captureScreen(page, 'settings-offline');

  await tapButton(page, /^Deletion requested/);
  await tapButton(page, 'Withdraw request');
  await captureScreen(page, 'settings-withdrawal-offline');
});

test('profile refusals and upload progress', async ({ openApp }) => {
  const page = await openApp(await createMember(await createEvent(), 'rider'));
  await tapButton(page, 'Settings');
  await tapButton(page, /Name, photo and phone/);
  await pickPhoto(page, Buffer.alloc(16 * 1024 * 1024));
  await page.getByRole('textbox', { name: 'Phone' }).fill('12');
  await tapButton(page, 'Save');
  await captureScreen(page, 'settings-profile-invalid');

  await page.route('**/me/photo', () => undefined);
  await page.getByRole('textbox', { name: 'Phone' }).clear();
  await pickPhoto(page);
  await tapButton(page, 'Save');
  await captureScreen(page, 'settings-profile-uploading');
});

test('a meeting point with a photo', async ({ openApp }) => {
  const event = await createEvent();
  const organizer = await createMember(event, 'organizer');
  const rider = await createMember(event, 'rider');
  const page = await openApp(rider);
  await expect(getText(page, 'Hi, Ana')).toBeVisible();
  const image = await page.screenshot({
    clip: { x: 0, y: 0, width: 390, height: 290 },
  });
  const body = new FormData();
  body.append('file', new Blob([new Uint8Array(image)]));
  await organizer.api.put('/events/{event_id}/stops/{stop_id}/photo', {
    path: { event_id: event.id, stop_id: event.stopIds.hotel },
    body,
  });
  await requestRide(rider);

  await getText(page, 'Hotel Park').first().tap();
  await captureScreen(page, 'photos-meeting-point');
  await tapButton(page, 'Show the photo of the meeting point');
  await captureScreen(page, 'photos-meeting-point-open');
});
