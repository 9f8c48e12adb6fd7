import { createClientAction } from '../src/services/api/clientAction';
import { getRideRow, openBoardTab } from './support/dispatch';
import { expect, test } from './support/fixtures';
import { getButton, getText, tapButton } from './support/locators';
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

test('acceptance 4: a request for 3 passengers appears on the board', async ({
  openApp,
}) => {
  const event = await createEvent();
  await createDriver(event);
  const board = await openApp(await createMember(event, 'coordinator'));
  const rider = await openApp(await createMember(event, 'rider'));
  await expect(getText(board, 'Nobody is waiting')).toBeVisible();
  await captureScreen(board, 'dispatch-empty');

  await tapButton(rider, 'Request ride');
  await chooseStop(rider, 'From', 'Hotel Park');
  await chooseStop(rider, 'To', 'Arena Zagreb');
  await tapButton(rider, 'Increase: Passengers');
  await tapButton(rider, 'Increase: Passengers');
  await tapButton(rider, 'Request ride');

  await expect(getRideRow(board)).toContainText('Hotel Park → Arena Zagreb');
  await expect(getRideRow(board).getByLabel('3 passengers')).toBeVisible();
  await expect(board.getByLabel('Pending: 1')).toBeVisible();
});

test('acceptance 10: an override below the load keeps the ride and refuses new ones', async ({
  openApp,
}) => {
  const event = await createEvent();
  const driver = await createDriver(event, { seats: 4 });
  await sendRideActions(
    driver,
    await createRide(event, { passengers: 3 }),
    'claim',
  );
  await createRide(event);
  const page = await openApp(await createMember(event, 'coordinator'));

  await openBoardTab(page, 'Vehicles');
  await tapButton(page, /^Van 4 · Marko/);
  await tapButton(page, /^Capacity/);
  await tapButton(page, 'Decrease: Capacity');
  await tapButton(page, 'Decrease: Capacity');
  await captureScreen(page, 'dispatch-capacity');
  await tapButton(page, 'Save');

  await expect(getText(page, '3 / 2 · Over')).toBeVisible();
  await expect(getRideRow(page)).toContainText('Ana Kovač · Van 4');
  await captureScreen(page, 'dispatch-vehicle');
  await tapButton(page, 'Back');
  await openBoardTab(page, 'Pending');
  await getRideRow(page).tap();
  await expect(
    page.getByRole('radio', { name: /Van 4.*No seats free/ }),
  ).toBeDisabled();
  await expect(getButton(page, 'Assign to Van 4')).toBeHidden();
  await captureScreen(page, 'dispatch-assign-no-fit');
});

test('two taps assign a ride to the vehicle that is already on its route', async ({
  openApp,
}) => {
  const event = await createEvent();
  await createDriver(event, { name: 'Petra Novak', label: 'Car 2', seats: 4 });
  await sendRideActions(
    await createDriver(event),
    await createRide(event),
    'claim',
  );
  await createRide(event, { passengers: 2 });
  const page = await openApp(await createMember(event, 'coordinator'));

  await getRideRow(page).tap();
  await tapButton(page, 'Assign to Van 4');

  await expect(page.getByLabel('Pending: 0')).toBeVisible();
  await openBoardTab(page, 'Vehicles');
  await expect(getButton(page, /^Van 4 · Marko/)).toContainText('3 / 8');
});

test('of two coordinators who assign one ride at once, one reads "Ride already taken"', async ({
  openApp,
}) => {
  const event = await createEvent();
  await createDriver(event);
  await createRide(event);
  const pages = [
    await openApp(await createMember(event, 'coordinator')),
    await openApp(await createMember(event, 'coordinator')),
  ];
  for (const page of pages) {
    await getRideRow(page).tap();
    await expect(getButton(page, 'Assign to Van 4')).toBeEnabled();
  }

  const outcomes = await Promise.all(
    pages.map(async page => {
      await tapButton(page, 'Assign to Van 4');
      return getText(page, /^(Assigned to|Ride already taken)/).textContent();
    }),
  );

  expect(outcomes.sort()).toEqual([
    'Assigned to Van 4 · Marko',
    'Ride already taken',
  ]);
});

test('a full bus without a position is given to another driver, who finishes the ride', async ({
  openApp,
}) => {
  const event = await createEvent();
  const ride = await createRide(event, { passengers: 8 });
  await sendRideActions(
    await createDriver(event, { label: 'Bus 1' }),
    ride,
    'claim',
    'pick-up',
  );
  const otherDriver = await createMember(event, 'driver', {
    name: 'Petra Novak',
  });
  const page = await openApp(await createMember(event, 'coordinator'));

  await tapButton(page, 'Show');
  await getRideRow(page).filter({ hasText: 'No recent location' }).tap();
  await expect(getButton(page, 'Call the driver')).toBeVisible();
  await captureScreen(page, 'dispatch-ride-flagged');
  await tapButton(page, 'Reassign');
  await tapButton(page, 'Choose another driver');
  await captureScreen(page, 'dispatch-driver-picker');
  await page.getByRole('radio', { name: 'Petra Novak' }).tap();
  await expect(getText(page, /^Petra Novak is off duty/)).toBeVisible();
  await captureScreen(page, 'dispatch-reassign');
  await tapButton(page, 'Assign to Bus 1');
  await expect(getText(page, 'Bus 1 · Petra Novak')).toBeVisible();
  await sendRideActions(otherDriver, ride, 'arrive');

  await expect(page.getByRole('listitem').last()).toHaveText(
    /^Arrived at the destination.*Petra Novak$/,
  );
});

test('a coordinator books a ride for a guest', async ({ openApp }) => {
  const event = await createEvent();
  await createMember(event, 'rider');
  const page = await openApp(await createMember(event, 'coordinator'));

  await tapButton(page, 'Book a ride');
  await tapButton(page, 'Rider: Choose');
  await expect(getButton(page, /^Ana Kovač/)).toBeVisible();
  await captureScreen(page, 'dispatch-rider-picker');
  await tapButton(page, /^New guest/);
  await page.getByLabel('Guest’s name').fill('Hans Meier');
  await page.getByLabel('Phone (optional)').fill('+49 171 555 0199');
  await chooseStop(page, 'From', 'Zagreb Airport');
  await chooseStop(page, 'To', 'Hotel Park');
  await captureScreen(page, 'dispatch-booking');
  await tapButton(page, 'Book ride');

  await expect(getRideRow(page, 'Hans Meier')).toContainText(
    'Zagreb Airport → Hotel Park',
  );
});

test('without a map, a ride can be found, unassigned and cancelled', async ({
  openApp,
}) => {
  const event = await createEvent();
  await sendRideActions(
    await createDriver(event, { plate: 'ZG 4821-KT' }),
    await createRide(event),
    'claim',
  );
  await sendRideActions(
    await createDriver(event, { label: 'Car 2', plate: 'ST 1170-AM' }),
    await createRide(event),
    'claim',
  );
  const page = await openApp(await createMember(event, 'coordinator'));
  await page.goto('/?map=off');
  await expect(getText(page, 'Map unavailable')).toBeVisible();

  await openBoardTab(page, 'Active');
  await captureScreen(page, 'dispatch-no-map');
  await page.getByRole('searchbox').fill('4821');
  await expect(getRideRow(page)).toHaveCount(1);
  await getRideRow(page).tap();
  await tapButton(page, 'Expand or collapse the panel');
  await tapButton(page, 'Unassign');
  await captureScreen(page, 'dispatch-unassign');
  await tapButton(page.getByRole('dialog'), 'Unassign');
  await expect(getButton(page, 'Assign a vehicle')).toBeVisible();
  await tapButton(page, 'Cancel ride');
  await captureScreen(page, 'dispatch-cancel');
  await tapButton(page.getByRole('dialog'), 'Cancel ride');
  await expect(page.getByRole('listitem').last()).toContainText(
    'Ride cancelled',
  );
  await captureScreen(page, 'dispatch-ride-history');
  await tapButton(page, 'Back');
  await tapButton(page, 'Finished rides');

  await expect(getRideRow(page)).toContainText('Cancelled');
  await captureScreen(page, 'dispatch-finished');
});

test('an organizer resolves the flag of a group that fits no vehicle', async ({
  openApp,
}) => {
  const event = await createEvent();
  const rider = await createMember(event, 'rider');
  const ride = await requestRide(rider, { passengers: 5 });
  await createDriver(event, { seats: 4 });
  await rider.api.post('/rides/{ride_id}/messages', {
    path: { ride_id: ride.id },
    body: { ...createClientAction(), body: 'One of us will walk.' },
  });
  const page = await openApp(await createMember(event, 'organizer'));

  await tapButton(page, /^Dispatch board/);
  await expect(getRideRow(page).getByLabel('1 unread message')).toBeVisible();
  await captureScreen(page, 'dispatch-organizer');
  await getRideRow(page).tap();
  await tapButton(page, 'Ride details');
  await tapButton(page, 'Change passengers');
  await tapButton(page, 'Decrease: Passengers');
  await tapButton(page, 'Save');
  await tapButton(page, 'Back');

  await expect(getRideRow(page).getByLabel('4 passengers')).toBeVisible();
  await expect(getText(page, 'No vehicle large enough')).toBeHidden();
  await tapButton(page, 'Back');
  await expect(getButton(page, /^Dispatch board/)).toBeVisible();
});
