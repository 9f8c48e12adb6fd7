import { formatEventTime } from '../src/helpers/eventTime';
import {
  createAssignedRide,
  getDutySwitch,
  getTab,
  LOCATED_PHONE,
  startDuty,
  unassignRide,
} from './support/driver';
import { expect, test } from './support/fixtures';
import { getButton, getText, tapButton } from './support/locators';
import {
  createDriver,
  createEvent,
  createMember,
  createRide,
  EVENT_TIMEZONE,
  requestRide,
  sendRideActions,
} from './support/scenario';
import { captureScreen } from './support/screenshots';

test('acceptance 5: Available omits a ride that exceeds the free seats', async ({
  openApp,
}) => {
  const event = await createEvent();
  const driver = await createDriver(event, { seats: 4 });
  await createAssignedRide(driver, { passengers: 2 });
  await createRide(event, { passengers: 3 });
  await createRide(event, { passengers: 2, fromStopId: event.stopIds.airport });
  const page = await openApp(driver);

  await getTab(page, 'Available (1)').tap();

  await expect(getButton(page, /2 passengers.*Zagreb Airport/)).toBeVisible();
  await expect(getButton(page, /3 passengers/)).toBeHidden();
  await captureScreen(page, 'driver-location-denied');
});

test('acceptance 6: of two drivers who claim one ride, the second sees "Ride already taken"', async ({
  openApp,
}) => {
  const event = await createEvent();
  await createRide(event);
  const winnerPage = await openApp(await createDriver(event));
  const loserPage = await openApp(await createDriver(event));
  await getTab(winnerPage, 'Available').tap();
  await getTab(loserPage, 'Available').tap();
  await loserPage.route('**/claim', async route => {
    await getButton(winnerPage, 'Call Ana Kovač').waitFor();
    await route.continue();
  });

  await tapButton(loserPage, 'Claim');
  await tapButton(winnerPage, 'Claim');

  await expect(getButton(winnerPage, 'Picked up')).toBeEnabled();
  await expect(
    loserPage.getByRole('heading', { name: 'Ride already taken' }),
  ).toBeVisible();
  await captureScreen(loserPage, 'driver-ride-taken');
});

test('acceptance 7: Picked up and Arrived put both times on the rider’s timeline', async ({
  openApp,
}) => {
  const event = await createEvent();
  const rider = await createMember(event, 'rider');
  const { id } = await requestRide(rider);
  const riderPage = await openApp(rider);
  await tapButton(riderPage, /^Requested.*Hotel Park/);
  const page = await openApp(await createDriver(event, { isOnDuty: false }));
  await startDuty(page);
  await getTab(page, 'Available (1)').tap();
  await tapButton(page, 'Claim');

  await tapButton(page, 'Picked up');
  await tapButton(page, 'Arrived');

  const steps = riderPage.getByRole('listitem');
  await expect(steps.last()).toHaveText(/Arrived.*\d\d:\d\d/);
  const ride = await rider.api.get('/rides/{ride_id}', {
    path: { ride_id: id },
  });
  await expect(steps.filter({ hasText: 'Picked up' })).toContainText(
    formatEventTime(ride.pickedUpAt!, EVENT_TIMEZONE),
  );
  await expect(steps.last()).toContainText(
    formatEventTime(ride.arrivedAt!, EVENT_TIMEZONE),
  );
  await captureScreen(page, 'driver-ride-arrived');
});

test('acceptance 12: duty cannot end while a ride is picked up', async ({
  openApp,
}) => {
  const driver = await createDriver(await createEvent());
  await sendRideActions(driver, await createAssignedRide(driver), 'pick-up');
  const page = await openApp(driver, LOCATED_PHONE);
  await expect(getTab(page, 'Assigned (1)')).toBeVisible();

  await getDutySwitch(page).tap();

  await expect(getText(page, 'You still have passengers')).toBeVisible();
  await captureScreen(page, 'driver-duty-blocked');
  await tapButton(page, 'Stay on duty');
  await expect(getDutySwitch(page)).toBeChecked();
});

test('an unassigned driver is told so and loses the rider’s contact', async ({
  openApp,
}) => {
  const event = await createEvent();
  const driver = await createDriver(event);
  const ride = await createAssignedRide(driver);
  const page = await openApp(driver);
  await tapButton(page, 'Open');
  await expect(getButton(page, 'Call Ana Kovač')).toBeVisible();

  await unassignRide(await createMember(event, 'coordinator'), ride);

  await expect(
    getText(page, /This ride was taken off your list/),
  ).toBeVisible();
  await expect(getButton(page, 'Call Ana Kovač')).toBeHidden();
  await expect(getButton(page, 'Claim')).toBeVisible();
  await expect(
    getText(page, /This ride was taken off your list/),
  ).toBeVisible();
  await captureScreen(page, 'driver-ride-unassigned');
});

test('a handover moves the vehicle and its rides to the next driver', async ({
  openApp,
}) => {
  const event = await createEvent();
  const previousDriver = await createDriver(event, { name: 'Josip Novak' });
  await createAssignedRide(previousDriver, { passengers: 3 });
  const page = await openApp(await createMember(event, 'driver'));
  await getDutySwitch(page).tap();
  await page.getByRole('radio', { name: 'Van 4' }).tap();
  await tapButton(page, 'Continue');
  await expect(getText(page, /This vehicle is with Josip Novak/)).toBeVisible();
  await captureScreen(page, 'driver-handover');

  await tapButton(page, 'Take over');

  await expect(getTab(page, 'Assigned (1)')).toBeVisible();
  await expect(getButton(page, /Van 4.*5 of 8 free/)).toBeVisible();
  const previousDuty = await previousDriver.api.get('/events/{event_id}/duty', {
    path: { event_id: event.id },
  });
  expect(previousDuty.startedAt).toBeNull();
});

test('a finished ride frees its seats for a ride that did not fit', async ({
  openApp,
}) => {
  const event = await createEvent();
  const driver = await createDriver(event, { seats: 4 });
  await createAssignedRide(driver, { passengers: 2 });
  await createRide(event, { passengers: 3 });
  const page = await openApp(driver);
  await tapButton(page, 'Open');

  await tapButton(page, 'No-show');
  await captureScreen(page, 'driver-no-show');
  await tapButton(page, 'Mark as no-show');
  await tapButton(page, 'Back to rides');

  await expect(getTab(page, 'Available (1)')).toBeVisible();
});
