import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import { fillField } from './support/forms';
import { getButton, getText, tapButton } from './support/locators';
import { readMailText } from './support/mail';
import { chooseStop } from './support/rideForm';
import { createEvent, createMember } from './support/scenario';
import { signInAsNewUser } from './support/signIn';

async function addEvent(page: Page, name: string) {
  await tapButton(page, /^Events/);
  await tapButton(page, 'Add event');
  await fillField(page, 'Name', name);
  await tapButton(page, 'Create and open');
  await expect(getButton(page, `Switch event: ${name}`)).toBeVisible();
}

async function addStops(page: Page, names: string[]) {
  await tapButton(page, /^Stops/);
  for (const name of names) {
    await tapButton(page, 'Add stop');
    await fillField(page, 'Name', name);
    await page.getByTestId('preview-map').tap();
    await tapButton(page, 'Save');
  }
  await tapButton(page, 'Back');
}

async function inviteRider(page: Page, email: string) {
  await tapButton(page, /^Participants/);
  await tapButton(page, 'Invite participant');
  await fillField(page, 'Name', 'Đuro Šimić');
  await fillField(page, 'Email', email);
  await tapButton(page, 'Send invitation');
  await expect(getText(page, 'Personal code')).toBeVisible();
}

/** Follows the mail's link to the join page, and returns that page's link into the app. */
async function readAppLink(browserPage: Page, email: string) {
  const [joinUrl = ''] = /http\S+/.exec(readMailText(email)) ?? [];
  await browserPage.goto(joinUrl);
  const link = browserPage.getByRole('link', { name: 'Open in Vozi' });
  return String(await link.getAttribute('href'));
}

test('a rider of an event built from nothing redeems the mailed code and requests a ride', async ({
  openApp,
  page: browserPage,
}) => {
  test.slow();
  const email = `${randomUUID()}@example.com`;
  const page = await openApp(
    await createMember(await createEvent(), 'organizer'),
  );
  await addEvent(page, 'Split Open');
  await addStops(page, ['Hotel Marjan', 'Gripe']);
  await inviteRider(page, email);

  const riderPage = await openApp(null, {
    link: await readAppLink(browserPage, email),
  });
  await signInAsNewUser(riderPage);
  await tapButton(riderPage, 'Join event');
  await tapButton(riderPage, /Split Open/);
  await tapButton(riderPage, 'Request ride');
  await chooseStop(riderPage, 'From', 'Hotel Marjan');
  await chooseStop(riderPage, 'To', 'Gripe');
  await tapButton(riderPage, 'Request ride');

  await expect(getButton(riderPage, 'Cancel ride')).toBeVisible();
  await expect(getText(page, 'Joined')).toBeVisible();
});
