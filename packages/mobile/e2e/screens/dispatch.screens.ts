import { DAY_MS, MINUTE_MS } from '../../src/helpers/durations';
import type { RidePage } from '../../src/services/api/types';
import { getRideRow, openBoardTab } from '../support/dispatch';
import { expect, test } from '../support/fixtures';
import { sendPing } from '../support/location';
import { getButton, getText, tapButton } from '../support/locators';
import {
  createDriver,
  createEvent,
  createMember,
  createRide,
  requestRide,
  sendRideActions,
  type TestEvent,
} from '../support/scenario';
import { captureScreen } from '../support/screenshots';

const FLEET = [
  { name: 'Marko Babić', label: 'Van 4', seats: 8, lat: 45.795, lng: 16.0 },
  { name: 'Petra Novak', label: 'Car 2', seats: 4, lat: 45.8, lng: 16.06 },
  { name: 'Josip Horvat', label: 'Van 1', seats: 8, lat: 45.745, lng: 15.97 },
  { name: 'Luka Marić', label: 'Car 5', seats: 1, lat: 45.745, lng: 15.9701 },
  { name: 'Dino Jurić', label: 'Car 3', seats: 4, lat: 45.77, lng: 16.03 },
  {
    name: 'Maximiliane Hohenzollern',
    label: 'Mannschaftsbus Nationalteam 12',
    seats: 50,
    lat: 45.772,
    lng: 16.04,
  },
  { name: 'Iva Barić', label: 'Van 7', seats: 8, lat: 45.768, lng: 16.036 },
];
const RIDER_NAMES = [
  'Lena Vogt',
  'Ivo Perić',
  'Nora Lund',
  'Jan-Friedrich Weber-Lichtenstein',
];
const PICKUP_OFFSETS_MS = [
  -12 * MINUTE_MS,
  -6 * MINUTE_MS,
  45 * MINUTE_MS,
  DAY_MS,
];

async function createBusyEvent(): Promise<TestEvent> {
  const event = await createEvent({ name: 'Zagreb Summer Cup' });
  for (const name of RIDER_NAMES) {
    await requestRide(await createMember(event, 'rider', { name }), {
      passengers: 2,
      note: name === 'Ivo Perić' ? 'One wheelchair, two kit bags' : '',
    });
  }
  for (const [index, { lat, lng, ...options }] of FLEET.entries()) {
    const driver = await createDriver(event, options);
    await sendPing(driver, { lat, lng });
    if (index === 0) {
      await sendRideActions(
        driver,
        await createRide(event, { passengers: 3 }),
        'claim',
      );
    }
  }
  return event;
}

test('a busy board', async ({ openApp }) => {
  const page = await openApp(
    await createMember(await createBusyEvent(), 'coordinator'),
    {
      // The server refuses a pickup time in the past.
      prepare: phone =>
        phone.route(/rides\?state=open/, async route => {
          const response = await route.fetch();
          const json = (await response.json()) as RidePage;
          json.items.forEach((ride, index) => {
            ride.requestedFor = new Date(
              Date.now() + (PICKUP_OFFSETS_MS[index] ?? 0),
            ).toISOString();
          });
          await route.fulfill({ response, json });
        }),
    },
  );

  await expect(getButton(page, '2 vehicles')).toBeVisible();
  await captureScreen(page, 'dispatch-pending');
  await getRideRow(page, 'Lena Vogt').tap();
  await expect(getButton(page, 'Assign to Van 4')).toBeVisible();
  await captureScreen(page, 'dispatch-assign');
  await page.getByPlaceholder('Vehicle, plate or driver').fill('car');
  await expect(getButton(page, /^Assign to Car/)).toBeVisible();
  await captureScreen(page, 'dispatch-assign-search');
  await tapButton(page, 'Dismiss');
  await openBoardTab(page, 'Vehicles');
  await captureScreen(page, 'dispatch-vehicles');
  await tapButton(page, '2 vehicles');
  await captureScreen(page, 'dispatch-cluster');
  await tapButton(page.getByRole('dialog'), /^Car 5/);
  await tapButton(page, /^Capacity/);
  await tapButton(page, 'Increase: Capacity');
  await tapButton(page, 'Save');
  await captureScreen(page, 'dispatch-capacity-above-seats');
  await tapButton(page, 'Set capacity to 2');
  await page.getByRole('switch', { name: 'Out of service' }).tap();
  await tapButton(page, 'End duty');
  await captureScreen(page, 'dispatch-end-duty');
  await tapButton(page.getByRole('dialog'), 'End duty');
  await expect(getText(page, 'Default driver')).toBeVisible();
  await captureScreen(page, 'dispatch-vehicle-off-duty');
  await tapButton(page, 'Back');
  await openBoardTab(page, 'Active');
  await tapButton(page, '3 vehicles');
  await expect(getButton(page, 'Car 3 · Dino')).toBeVisible();
  await captureScreen(page, 'dispatch-active');
});

test('the board while loading, after an error and offline', async ({
  openApp,
}) => {
  const page = await openApp(
    await createMember(await createBusyEvent(), 'coordinator'),
    {
      prepare: phone => phone.route(/rides\?state=open/, () => undefined),
    },
  );

  await expect(page.getByRole('tab', { name: 'Pending' })).toBeVisible();
  await captureScreen(page, 'dispatch-loading');
  await page.route(/rides\?state=open/, route => route.abort());
  await page.reload();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'dispatch-error');
  await page.unrouteAll();
  await tapButton(page, 'Retry');
  await tapButton(page, 'Finished rides');
  await captureScreen(page, 'dispatch-finished-empty');
  await tapButton(page, 'Back');
  await getRideRow(page, 'Ivo Perić').tap();
  await expect(getButton(page, 'Assign to Van 4')).toBeEnabled();
  await page.context().setOffline(true);
  await expect(getButton(page, 'Assign to Van 4')).toBeDisabled();
  await captureScreen(page, 'dispatch-assign-offline');
  await tapButton(page, 'Ride details');
  await captureScreen(page, 'dispatch-ride-offline');
});
