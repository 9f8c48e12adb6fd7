// Settings, the profile, data deletion and sign-out.
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { getButton, getText, tapButton } from './support/locators';
import { pickPhoto } from './support/photos';
import { createEvent, createMember } from './support/scenario';
import { captureScreen } from './support/screenshots';
import { signInAsNewUser } from './support/signIn';

function readDeviceStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
}

test('the chosen language and appearance persist across a restart', async ({
  openApp,
}) => {
  const rider = await createMember(await createEvent(), 'rider');
  const page = await openApp(rider);
  await tapButton(page, 'Settings');
  await captureScreen(page, 'settings-home');

  await tapButton(page, /^Appearance/);
  await captureScreen(page, 'settings-appearance');
  await page.getByRole('radio', { name: 'Dark' }).tap();
  await tapButton(page, /^Language/);
  await page.getByRole('radio', { name: 'Deutsch' }).tap();
  await expect
    .poll(async () => (await rider.api.get('/me', {})).user.locale)
    .toBe('de');
  await page.reload();
  await tapButton(page, 'Einstellungen');

  await expect(getText(page, 'Darstellung')).toHaveCSS(
    'color',
    'rgb(245, 246, 249)',
  );
});

test('a profile with a photo is saved after a non-image was refused', async ({
  openApp,
}) => {
  const rider = await createMember(await createEvent(), 'rider');
  const page = await openApp(rider);
  await tapButton(page, 'Settings');
  await tapButton(page, /Name, photo and phone/);
  await page.getByRole('textbox', { name: 'Name' }).fill('Ana Đurić');
  await page.getByRole('textbox', { name: 'Phone' }).fill('+385 98 123 456');
  await pickPhoto(page, Buffer.from('plain text'));
  await tapButton(page, 'Save');
  await expect(getText(page, /can’t be read as a photo/)).toBeVisible();
  await captureScreen(page, 'settings-photo-refused');

  await pickPhoto(page);
  await captureScreen(page, 'settings-profile');
  await tapButton(page, 'Save');

  await expect(getButton(page, /Ana Đurić/).locator('img')).toHaveAttribute(
    'src',
    /^data:image\/jpeg/,
  );
  expect((await rider.api.get('/me', {})).user.phone).toBe('+385 98 123 456');
});

test('a deletion is requested from No access and withdrawn', async ({
  openApp,
}) => {
  const page = await openApp();
  await signInAsNewUser(page);
  await tapButton(page, 'Settings');
  await tapButton(page, 'Request data deletion');
  await expect(getText(page, 'Delete your account and data')).toBeVisible();
  await captureScreen(page, 'settings-deletion');

  await tapButton(page, 'Request data deletion');
  await captureScreen(page, 'settings-deletion-confirm');
  await tapButton(page, 'Request deletion');
  await expect(getText(page, /will be deleted on \d+ \w+ \d{4}/)).toBeVisible();
  await captureScreen(page, 'settings-deletion-requested');
  await tapButton(page, 'Withdraw request');

  await expect(getText(page, /Request withdrawn/)).toBeVisible();
  await expect(getButton(page, 'Request data deletion')).toBeVisible();
});

test('sign-out removes the user’s data from the device', async ({
  openApp,
}) => {
  const rider = await createMember(await createEvent(), 'rider');
  const page = await openApp(rider);
  await tapButton(page, 'Settings');
  await expect.poll(() => readDeviceStorage(page)).toContain('Ana Kovač');

  await tapButton(page, 'Sign out');

  await expect(getButton(page, 'Continue with Test ID')).toBeVisible();
  expect(await readDeviceStorage(page)).not.toMatch(
    new RegExp(`Ana Kovač|${rider.session.userId}`),
  );
});
