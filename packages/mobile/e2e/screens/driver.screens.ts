import { MINUTE_MS } from '../../src/helpers/durations';
import { parseEventTime } from '../../src/helpers/eventTime';
import {
  createAssignedRide,
  getDutySwitch,
  getTab,
  LOCATED_PHONE,
} from '../support/driver';
import { expect, test } from '../support/fixtures';
import { getButton, getText, tapButton } from '../support/locators';
import {
  createDriver,
  createEvent,
  createMember,
  createRide,
  EVENT_TIMEZONE,
  getTomorrow,
  requestRide,
  sendRideActions,
} from '../support/scenario';
import { captureScreen } from '../support/screenshots';

const SERVER_ERROR = {
  status: 500,
  json: { code: 'internal_error', message: '', details: {} },
};

test('a driver’s lists and rides', async ({ openApp }) => {
  const event = await createEvent();
  const { airport, hotel } = event.stopIds;
  const driver = await createDriver(event);
  await sendRideActions(
    driver,
    await createAssignedRide(driver),
    'pick-up',
    'arrive',
  );
  await sendRideActions(driver, await createAssignedRide(driver), 'no-show');
  const rider = await createMember(event, 'rider', {
    name: 'Maximiliane Schwarzenberger-Hohenlohe',
  });
  const ride = await requestRide(rider, {
    passengers: 3,
    note: 'Two large kit bags',
  });
  await sendRideActions(driver, ride, 'claim');
  await createRide(event, { passengers: 2 });
  await createRide(event, {
    passengers: 4,
    fromStopId: airport,
    toStopId: hotel,
    requestedFor: new Date(Date.now() + 48 * MINUTE_MS).toISOString(),
  });
  await createRide(event, {
    requestedFor: parseEventTime(getTomorrow(), '09:15', EVENT_TIMEZONE),
  });
  const page = await openApp(driver, LOCATED_PHONE);

  await expect(getTab(page, 'Available (3)')).toBeVisible();
  await captureScreen(page, 'driver-assigned');
  await getDutySwitch(page).tap();
  await captureScreen(page, 'driver-duty-end');
  await tapButton(page, 'Stay on duty');
  await tapButton(page, 'Open');
  await captureScreen(page, 'driver-ride-assigned');
  await tapButton(page, 'Back');
  await tapButton(page, 'Finished rides');
  await captureScreen(page, 'driver-finished');
  await tapButton(page, 'Back');
  await getTab(page, 'Available').tap();
  await captureScreen(page, 'driver-available');
  await tapButton(page, /09:15.*Tomorrow/);
  await captureScreen(page, 'driver-ride-available');
  await tapButton(page, 'Claim');
  await expect(getButton(page, 'Claim anyway')).toBeVisible();
  await captureScreen(page, 'driver-claim-early');
});

test('going on duty', async ({ openApp }) => {
  const event = await createEvent();
  const busyDriver = await createDriver(event, { name: 'Josip Novak' });
  await sendRideActions(
    busyDriver,
    await createAssignedRide(busyDriver),
    'pick-up',
  );
  await createDriver(event, {
    name: 'Petra Jurić',
    label: 'Mannschaftsbus Flughafen 2',
    seats: 50,
    isOnDuty: false,
  });
  const page = await openApp(
    await createMember(event, 'driver'),
    LOCATED_PHONE,
  );

  await expect(getText(page, 'You’re off duty')).toBeVisible();
  await captureScreen(page, 'driver-off-duty');
  await tapButton(page, 'Go on duty');
  await captureScreen(page, 'driver-vehicle-picker');
  await page.getByRole('radio', { name: 'Van 4' }).tap();
  await captureScreen(page, 'driver-location-explanation');
  await tapButton(page, 'Continue');
  await expect(getButton(page, 'Choose another vehicle')).toBeVisible();
  await captureScreen(page, 'driver-vehicle-refused');
  await tapButton(page, 'Choose another vehicle');
  await page.getByRole('radio', { name: 'Mannschaftsbus' }).tap();
  await tapButton(page, 'Continue');
  await expect(getText(page, 'No rides assigned')).toBeVisible();
  await captureScreen(page, 'driver-assigned-empty');
});

test('a failing server', async ({ openApp }) => {
  const driver = await createDriver(await createEvent());
  await createAssignedRide(driver);
  const page = await openApp(driver, {
    ...LOCATED_PHONE,
    prepare: phone => phone.route('**/available-rides', () => undefined),
  });

  await getTab(page, 'Available').tap();
  await captureScreen(page, 'driver-loading');
  await page.route(/available-rides|pick-up/, route =>
    route.fulfill(SERVER_ERROR),
  );
  await getTab(page, 'Assigned').tap();
  await tapButton(page, 'Open');
  await tapButton(page, 'Picked up');
  await expect(getButton(page, 'Discard')).toBeVisible();
  await captureScreen(page, 'driver-queue-blocked');
  await tapButton(page, 'Discard');
  await tapButton(page, 'Back');
  await getTab(page, 'Available').tap();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'driver-error');
});
