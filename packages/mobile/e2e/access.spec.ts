import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { getButton, getText, tapButton } from './support/locators';
import { createEvent, createMember } from './support/scenario';
import { captureScreen } from './support/screenshots';
import { signInAsNewUser } from './support/signIn';

async function submitCode(page: Page, code: string) {
  await page.getByRole('textbox', { name: 'Invite code' }).fill(code);
  await tapButton(page, 'Join event');
}

test('acceptance 1: a new user sees No access, and a valid code adds the event to the picker', async ({
  openApp,
}) => {
  const event = await createEvent({ name: 'Adriatic Open' });
  const page = await openApp();
  await signInAsNewUser(page);
  await expect(getText(page, 'No access')).toBeVisible();
  await captureScreen(page, 'access-no-access');

  await submitCode(page, event.inviteCode.toLowerCase());

  await expect(getButton(page, /Adriatic Open.*Rider/)).toBeVisible();
  await captureScreen(page, 'access-event-picker');
});

test('acceptance 11: a German device launches the app in German', async ({
  openApp,
}) => {
  const page = await openApp(null, { locale: 'de-AT' });

  await expect(getButton(page, 'Weiter mit Test ID')).toBeVisible();
  await captureScreen(page, 'access-sign-in');
});

test('an unknown code is refused beside the field, which keeps it', async ({
  openApp,
}) => {
  const page = await openApp();
  await signInAsNewUser(page);

  await submitCode(page, 'k7mq-2xpd');

  await expect(getText(page, /This code isn’t valid/)).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveValue('K7MQ 2XPD');
  await captureScreen(page, 'access-code-refused');
});

test('sign-in offers a retry while the server is unreachable', async ({
  openApp,
}) => {
  const page = await openApp();
  await page.route('**/auth/nonce', route => route.abort(), { times: 1 });
  await tapButton(page, 'Continue with Test ID');
  await expect(getText(page, /No connection/)).toBeVisible();
  await captureScreen(page, 'access-sign-in-error');

  await tapButton(page, 'Retry');

  await expect(getText(page, 'Test accounts')).toBeVisible();
});

test('an invitation link fills in its code across sign-in', async ({
  openApp,
}) => {
  const page = await openApp(null, { link: 'vozi://join/K7MQ2XPD' });

  await signInAsNewUser(page);

  await expect(page.getByRole('textbox')).toHaveValue('K7MQ 2XPD');
});

test('a member joins a second event through its link and opens it', async ({
  openApp,
}) => {
  const rider = await createMember(await createEvent(), 'rider');
  const { inviteCode } = await createEvent({ name: 'Alpen Juniorenturnier' });
  const page = await openApp(rider, { link: `vozi://join/${inviteCode}` });

  await tapButton(page, 'Join event');
  await tapButton(page, /Alpen Juniorenturnier/);

  await expect(
    getButton(page, 'Switch event: Alpen Juniorenturnier'),
  ).toBeVisible();
});

test('a revoked session returns to Sign-in', async ({ openApp }) => {
  const rider = await createMember(await createEvent(), 'rider');
  await rider.api.delete('/auth/session', {});

  const page = await openApp(rider);

  await expect(getButton(page, 'Continue with Test ID')).toBeVisible();
});
