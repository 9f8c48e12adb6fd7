import type { Page } from '@playwright/test';
import { formatEventTime, parseEventTime } from '../src/helpers/eventTime';
import { createClientAction } from '../src/services/api/clientAction';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { getButton, getText, tapButton } from './support/locators';
import { chooseStop, schedulePickup } from './support/rideForm';
import {
  createDriver,
  createEvent,
  createMember,
  EVENT_TIMEZONE,
  getTomorrow,
  requestRide,
  sendRideActions,
} from './support/scenario';
import { captureScreen } from './support/screenshots';

function getTimelineStep(page: Page, label: string) {
  return page.getByRole('listitem').filter({ hasText: label });
}

async function createRiderWithHistory() {
  const startsAt = parseEventTime(getTomorrow(), '16:30', EVENT_TIMEZONE);
  const event = await createEvent({
    matches: [['Croatia – Germany', startsAt]],
  });
  const rider = await createMember(event, 'rider');
  await sendRideActions(rider, await requestRide(rider), 'cancel');
  return rider;
}

test('acceptance 3: a request for 21:00 names the next window, which one tap accepts', async ({
  openApp,
}) => {
  const tomorrow = getTomorrow();
  const event = await createEvent({
    serviceHours: [[tomorrow, '08:00', '20:00']],
  });
  const page = await openApp(await createMember(event, 'rider'), {
    timezoneId: 'America/Los_Angeles',
  });
  await tapButton(page, 'Request ride');
  await chooseStop(page, 'From', 'Hotel Park');
  await chooseStop(page, 'To', 'Arena Zagreb');
  await schedulePickup(page, tomorrow, '21:00');

  await tapButton(page, 'Request ride');
  await expect(page.getByRole('alert')).toContainText(
    /No transport at 21:00\. The next window is .+, 08:00–20:00\./,
  );
  await captureScreen(page, 'rider-request-refused');
  await tapButton(page, /^Use \w+ 08:00$/);
  await tapButton(page, 'Request ride');

  await expect(getButton(page, 'Cancel ride')).toBeVisible();
  await expect(getText(page, 'Pickup: Tomorrow, 08:00')).toBeVisible();
  await captureScreen(page, 'rider-ride-scheduled');
});

test('a ride to a match takes two taps', async ({ openApp }) => {
  const page = await openApp(await createRiderWithHistory());

  await tapButton(page, 'Ride to Croatia – Germany');
  await tapButton(page, 'Request ride');

  await expect(
    getText(page, 'Hotel Park → Arena Zagreb · 1 passenger'),
  ).toBeVisible();
  await expect(getText(page, 'Pickup: Tomorrow, 15:30')).toBeVisible();
});

test('the timeline follows the driver’s actions live', async ({ openApp }) => {
  const event = await createEvent();
  const rider = await createMember(event, 'rider');
  const driver = await createDriver(event, { plate: 'ZG 4821-KT' });
  const ride = await requestRide(rider, { passengers: 3 });
  const page = await openApp(rider);
  await tapButton(page, /Finding you a driver/);
  await captureScreen(page, 'rider-ride-requested');

  await sendRideActions(driver, ride, 'claim');
  await expect(getText(page, 'Marko will pick you up')).toBeVisible();
  await expect(getText(page, 'ZG 4821-KT')).toBeVisible();

  for (const [action, label] of [
    ['pick-up', 'Picked up'],
    ['arrive', 'Arrived'],
  ] as const) {
    const { status, statusChangedAt } = await sendRideActions(
      driver,
      ride,
      action,
    );
    await expect(getTimelineStep(page, label)).toContainText(
      formatEventTime(statusChangedAt, EVENT_TIMEZONE),
    );
    await captureScreen(page, `rider-ride-${status}`);
  }
});

test('an edit that conflicts with a dispatcher’s keeps both changes', async ({
  openApp,
}) => {
  const event = await createEvent();
  const rider = await createMember(event, 'rider');
  const coordinator = await createMember(event, 'coordinator');
  const ride = await requestRide(rider);
  const page = await openApp(rider);
  await tapButton(page, /Finding you a driver/);
  await tapButton(page, 'Edit');
  await tapButton(page, 'Increase: Passengers');
  await coordinator.api.put('/rides/{ride_id}', {
    path: { ride_id: ride.id },
    body: {
      ...createClientAction(),
      expectedVersion: ride.version,
      fromStopId: event.stopIds.airport,
      toStopId: event.stopIds.venue,
      passengers: 1,
    },
  });

  await tapButton(page, 'Save');
  await expect(
    getText(page, /^Someone else just changed this ride/),
  ).toBeVisible();
  await captureScreen(page, 'rider-edit-conflict');
  await tapButton(page, 'Save');

  await expect(
    getText(page, 'Zagreb Airport → Arena Zagreb · 2 passengers'),
  ).toBeVisible();
});

test('a cancellation made offline syncs, and the ride can be requested again', async ({
  openApp,
}) => {
  const rider = await createMember(await createEvent(), 'rider');
  await requestRide(rider, { passengers: 2, note: 'Two large kit bags' });
  const page = await openApp(rider);
  await tapButton(page, /Finding you a driver/);
  await tapButton(page, 'Cancel ride');
  await captureScreen(page, 'rider-cancel-confirmation');
  await page.context().setOffline(true);

  await tapButton(page.getByRole('dialog'), 'Cancel ride');
  await expect(getText(page, 'Waiting to sync')).toBeVisible();
  await captureScreen(page, 'rider-cancel-queued');
  await page.context().setOffline(false);
  await expect(getText(page, 'You cancelled this ride')).toBeVisible();
  await tapButton(page, 'Request again');
  await tapButton(page, 'Request ride');

  await expect(getText(page, 'Finding you a driver')).toBeVisible();
  await expect(
    getText(page, 'Hotel Park → Arena Zagreb · 2 passengers'),
  ).toBeVisible();
});

test('a retry after a lost response repeats the client id and opens the ride', async ({
  openApp,
}) => {
  const page = await openApp(await createRiderWithHistory());
  const clientIds: string[] = [];
  await page.route('**/events/*/rides', async route => {
    clientIds.push(
      (route.request().postDataJSON() as { clientId: string }).clientId,
    );
    const response = await route.fetch();
    await (clientIds.length === 1
      ? route.abort()
      : route.fulfill({ response }));
  });
  await tapButton(page, 'Ride to Croatia – Germany');
  await tapButton(page, 'Request ride');
  await expect(page.getByRole('alert')).toContainText('No connection');

  await tapButton(page, 'Request ride');

  await expect(getButton(page, 'Cancel ride')).toBeVisible();
  expect(clientIds).toEqual([clientIds[0], clientIds[0]]);
});

test('a cold start without the server shows the ride, the matches and the past rides', async ({
  openApp,
}) => {
  const rider = await createRiderWithHistory();
  await requestRide(rider);
  const page = await openApp(rider);
  await page.waitForFunction(() =>
    ['Germany', '"cancelled"', '"requested"'].every(text =>
      Object.values(localStorage).join().includes(text),
    ),
  );
  await page.route(`${API_URL}/**`, route => route.abort());

  await page.reload();

  await expect(getText(page, 'Offline — showing saved data')).toBeVisible();
  await expect(getText(page, 'Finding you a driver')).toBeVisible();
  await expect(getText(page, 'Croatia – Germany')).toBeVisible();
  await expect(
    getButton(page, /Hotel Park → Arena Zagreb.*Cancelled/),
  ).toBeVisible();
  await captureScreen(page, 'rider-home-offline');
});
