import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import {
  buildGeolocationOptions,
  countStoredPings,
  DISTANT_POINT,
  getMarker,
  NEARBY_POINT,
} from './support/location';
import { getText, tapButton } from './support/locators';
import { chooseStop } from './support/rideForm';
import {
  createDriver,
  createEvent,
  createMember,
  createRide,
  requestRide,
  sendRideActions,
} from './support/scenario';
import { captureScreen } from './support/screenshots';

function getShareSwitch(page: Page) {
  return page.getByRole('switch', { name: 'Share my location' });
}

test('acceptance 8: rider pings are stored only while sharing is on', async ({
  openApp,
}) => {
  const rider = await createMember(await createEvent(), 'rider');
  const page = await openApp(rider, buildGeolocationOptions(NEARBY_POINT));
  const requestUrls: string[] = [];
  page.on('request', request => requestUrls.push(request.url()));

  await tapButton(page, 'Request ride');
  await chooseStop(page, 'From', 'Hotel Park');
  await chooseStop(page, 'To', 'Arena Zagreb');
  await tapButton(page, 'Request ride');
  await tapButton(page, 'Expand or collapse the panel');
  await expect(getShareSwitch(page)).not.toBeChecked();
  expect(await countStoredPings(rider)).toBe(0);
  expect(requestUrls.filter(url => url.endsWith('/pings'))).toEqual([]);

  await getShareSwitch(page).tap();
  await expect.poll(() => countStoredPings(rider)).toBeGreaterThan(0);

  await getShareSwitch(page).tap();
  await expect.poll(() => countStoredPings(rider)).toBe(0);
});

test('the rider follows the driver’s phone, with an arrival estimate', async ({
  openApp,
}) => {
  const event = await createEvent();
  const rider = await createMember(event, 'rider');
  const driver = await createDriver(event);
  await sendRideActions(driver, await requestRide(rider), 'claim');
  const driverPage = await openApp(
    driver,
    buildGeolocationOptions(DISTANT_POINT),
  );
  const page = await openApp(rider);
  await tapButton(page, /Marko is about 4 min away/);
  const marker = getMarker(page, 'Vehicle’s location');
  await captureScreen(page, 'location-rider-approaching');
  const initialBox = await marker.boundingBox();

  await driverPage
    .context()
    .setGeolocation(buildGeolocationOptions(NEARBY_POINT).geolocation);

  await expect(getText(page, 'Marko is about 2 min away')).toBeVisible();
  expect(await marker.boundingBox()).not.toEqual(initialBox);
});

test('with permission denied, duty works and the map shows "Location unavailable"', async ({
  openApp,
}) => {
  const event = await createEvent();
  const driver = await createDriver(event, { isOnDuty: false });
  const page = await openApp(driver, { permissions: [] });

  await page.getByRole('switch').tap();
  await tapButton(page, 'Continue');
  await expect(getText(page, /no location$/)).toBeVisible();
  await sendRideActions(driver, await createRide(event), 'claim');
  await tapButton(page, 'Open');

  await expect(getMarker(page, 'Hotel Park')).toBeVisible();
  await expect(getText(page, 'Location unavailable')).toBeVisible();
  await captureScreen(page, 'location-driver-denied');
});
