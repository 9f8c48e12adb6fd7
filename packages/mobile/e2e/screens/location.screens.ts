import { createClientAction } from '../../src/services/api/clientAction';
import { expect, test } from '../support/fixtures';
import {
  buildGeolocationOptions,
  DISTANT_POINT,
  getMarker,
  NEARBY_POINT,
  sendPing,
} from '../support/location';
import { getText, tapButton } from '../support/locators';
import {
  createDriver,
  createEvent,
  createMember,
  requestRide,
  sendRideActions,
} from '../support/scenario';
import { captureScreen } from '../support/screenshots';

async function createSharedRide() {
  const event = await createEvent();
  const rider = await createMember(event, 'rider');
  const driver = await createDriver(event);
  const ride = await sendRideActions(driver, await requestRide(rider), 'claim');
  await rider.api.post('/rides/{ride_id}/location-sharing', {
    path: { ride_id: ride.id },
    body: { ...createClientAction(), shareLocation: true },
  });
  return { rider, driver, ride };
}

test('location states of a rider', async ({ openApp }) => {
  const { rider, driver } = await createSharedRide();
  const page = await openApp(rider, {
    permissions: [],
    prepare: newPage => newPage.clock.install(),
  });
  await tapButton(page, /Marko will pick you up/);
  await sendPing(driver, DISTANT_POINT);
  await expect(getMarker(page, 'Vehicle’s location')).toBeVisible();

  await page.context().setOffline(true);
  await page.clock.fastForward('00:40');
  await expect(getText(page, /^Updated .+ ago$/)).toBeVisible();
  await captureScreen(page, 'location-rider-aged');

  await page.clock.fastForward('02:00');
  await expect(getText(page, 'Location unavailable')).toBeVisible();
  await captureScreen(page, 'location-rider-unavailable');

  await tapButton(page, 'Expand or collapse the panel');
  await captureScreen(page, 'location-rider-denied');
});

test('location states of a driver', async ({ openApp }) => {
  const { rider, driver, ride } = await createSharedRide();
  const page = await openApp(driver, buildGeolocationOptions(DISTANT_POINT));
  await tapButton(page, 'Open');
  await sendPing(rider, NEARBY_POINT);
  await expect(getMarker(page, 'Rider’s location')).toBeVisible();
  await captureScreen(page, 'location-driver-approaching');

  await sendRideActions(driver, ride, 'pick-up');
  await expect(getMarker(page, 'Hotel Park')).toBeHidden();
  await captureScreen(page, 'location-driver-picked-up');
});
