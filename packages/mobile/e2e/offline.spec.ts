import type { Page } from '@playwright/test';
import type { Ride } from '../src/services/api/types';
import {
  createAssignedRide,
  getDutySwitch,
  getTab,
  LOCATED_PHONE,
  unassignRide,
} from './support/driver';
import { API_PORT } from './support/environment';
import { expect, test } from './support/fixtures';
import { getButton, getText, tapButton } from './support/locators';
import {
  createDriver,
  createEvent,
  createMember,
  createRide,
  sendRideActions,
  type TestMember,
} from './support/scenario';
import { captureScreen } from './support/screenshots';

function fetchRide({ api }: TestMember, { id }: Ride) {
  return api.get('/rides/{ride_id}', { path: { ride_id: id } });
}

/** The query cache is stored up to a second after a change. */
async function waitUntilStored(
  page: Page,
  { session }: TestMember,
  ride: Ride,
) {
  await page.waitForFunction(
    `['${ride.id}', 'startedAt'].every(text => localStorage.getItem('user/${session.userId}/queries')?.includes(text))`,
  );
}

test('acceptance 9: an offline Picked up shows the banner and syncs on reconnection', async ({
  openApp,
}) => {
  const driver = await createDriver(await createEvent());
  const ride = await createAssignedRide(driver, {
    passengers: 3,
    note: 'Two large kit bags',
  });
  const page = await openApp(driver, LOCATED_PHONE);
  await tapButton(page, 'Open');
  await page.context().setOffline(true);

  await tapButton(page, 'Picked up');

  await expect(getText(page, 'Offline — changes pending')).toBeVisible();
  await expect(getButton(page, 'Arrived')).toBeEnabled();
  await captureScreen(page, 'driver-ride-queued');

  await page.context().setOffline(false);

  await expect(getText(page, 'Waiting to sync')).toHaveCount(0);
  expect((await fetchRide(driver, ride)).status).toBe('picked_up');
});

test('a tap whose response was lost is applied once', async ({ openApp }) => {
  const event = await createEvent();
  const ride = await createRide(event);
  const page = await openApp(await createDriver(event));
  await getTab(page, 'Available').tap();
  await page.route(
    '**/claim',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  const replayResponse = page.waitForResponse('**/claim');

  await tapButton(page, 'Claim');

  expect((await replayResponse).status()).toBe(200);
  await expect(getButton(page, 'Picked up')).toBeEnabled();
  const { api } = await createMember(event, 'coordinator');
  const history = await api.get('/rides/{ride_id}/history', {
    path: { ride_id: ride.id },
  });
  expect(history.items.map(entry => entry.action)).toEqual([
    'request',
    'claim',
  ]);
});

test('the queue and the last known rides survive a restart without the API', async ({
  openApp,
}) => {
  const driver = await createDriver(await createEvent());
  const ride = await createAssignedRide(driver);
  const page = await openApp(driver, LOCATED_PHONE);
  await tapButton(page, 'Open');
  await waitUntilStored(page, driver, ride);
  await page.route(
    url => url.port === API_PORT,
    route => route.abort(),
  );
  const firstAttempt = page.waitForRequest('**/pick-up');
  await tapButton(page, 'Picked up');
  await firstAttempt;
  const restartTime = Date.now();

  await page.reload();

  await expect(getButton(page, /Picked up.*Waiting to sync/)).toBeVisible();
  await expect(getText(page, 'Offline — changes pending')).toBeVisible();
  await captureScreen(page, 'driver-home-offline');
  await getDutySwitch(page).tap();
  await expect(getText(page, 'You still have passengers')).toBeVisible();

  await page.unrouteAll();

  await expect(getText(page, 'Waiting to sync')).toHaveCount(0, {
    timeout: 30_000,
  });
  const { pickedUpAt } = await fetchRide(driver, ride);
  expect(Date.parse(pickedUpAt!)).toBeLessThan(restartTime);
});

test('a queued claim that lost is shown as failed until it is dismissed', async ({
  openApp,
}) => {
  const event = await createEvent();
  const ride = await createRide(event);
  const page = await openApp(await createDriver(event), LOCATED_PHONE);
  await getTab(page, 'Available (1)').tap();
  await page.context().setOffline(true);
  await tapButton(page, 'Claim');
  await tapButton(page, 'Back');
  await expect(getTab(page, 'Assigned (1)')).toBeVisible();
  await sendRideActions(await createDriver(event), ride, 'claim');

  await page.context().setOffline(false);

  const notice = page.getByRole('alert').filter({ hasText: 'Claim failed' });
  await expect(notice).toContainText('Ride already taken');
  await expect(getTab(page, 'Assigned (1)')).toBeHidden();
  await captureScreen(page, 'driver-claim-failed');
  await tapButton(notice, 'Dismiss');
  await expect(notice).toBeHidden();
});

test('a driver who was unassigned while offline is told on reconnection', async ({
  openApp,
}) => {
  const event = await createEvent();
  const driver = await createDriver(event);
  const ride = await createAssignedRide(driver);
  const page = await openApp(driver);
  await expect(getButton(page, 'Open')).toBeVisible();
  await page.context().setOffline(true);
  await expect(getText(page, /^Offline/)).toBeVisible();
  await unassignRide(await createMember(event, 'coordinator'), ride);

  await page.context().setOffline(false);

  await expect(getText(page, 'A ride was taken off your list')).toBeVisible();
});
