import type { Page } from '@playwright/test';
import { parseEventTime } from '../src/helpers/eventTime';
import { expect, test } from './support/fixtures';
import { chooseOption, fillField, pickFieldValue } from './support/forms';
import {
  getButton,
  getText,
  pickDateTime,
  tapButton,
} from './support/locators';
import {
  createEvent,
  createMember,
  createRide,
  EVENT_TIMEZONE,
  getTomorrow,
} from './support/scenario';
import { captureScreen } from './support/screenshots';

async function startStop(page: Page, name: string) {
  await tapButton(page, 'Add stop');
  await fillField(page, 'Name', name);
}

test('acceptance 2: Stops starts empty, and lists a tapped stop and a typed one', async ({
  openApp,
}) => {
  const event = await createEvent({ hasStops: false });
  const organizer = await createMember(event, 'organizer');
  const page = await openApp(organizer);
  await tapButton(page, /^Stops/);
  await expect(getText(page, 'No stops yet')).toBeVisible();
  await captureScreen(page, 'setup-stops-empty');

  await startStop(page, 'Hotel Park');
  await page.getByTestId('preview-map').tap();
  await captureScreen(page, 'setup-stop-form');
  await tapButton(page, 'Save');
  await startStop(page, 'Wembley');
  await chooseOption(page, 'Kind', 'Venue');
  await fillField(page, 'Latitude', '51,556');
  await fillField(page, 'Longitude', '-0,2796');
  await tapButton(page, 'Save');

  await expect(getButton(page, /^Wembley/)).toBeVisible();
  await expect(getButton(page, /^Hotel Park/)).toBeVisible();
  await captureScreen(page, 'setup-stops');
  const { items } = await organizer.api.get('/events/{event_id}/stops', {
    path: { event_id: event.id },
  });
  expect(items[1]).toMatchObject({ kind: 'venue', lat: 51.556, lng: -0.2796 });
});

test('a vehicle is listed with its seats and default driver', async ({
  openApp,
}) => {
  const event = await createEvent();
  await createMember(event, 'driver');
  const page = await openApp(await createMember(event, 'organizer'));
  await tapButton(page, /^Vehicles/);
  await tapButton(page, 'Add vehicle');

  await fillField(page, 'Label', 'Van 4');
  await fillField(page, 'Licence plate', 'ZG 4821-KT');
  await fillField(page, 'Seats', '8');
  await chooseOption(page, 'Default driver', 'Marko Babić');
  await captureScreen(page, 'setup-vehicle-form');
  await tapButton(page, 'Save');

  await expect(
    getButton(page, /Van 4.*8 seats · Marko Babić.*ZG 4821-KT/),
  ).toBeVisible();
});

test('service hours with a window past midnight are copied to every day', async ({
  openApp,
}) => {
  const page = await openApp(
    await createMember(await createEvent(), 'organizer'),
  );
  await tapButton(page, /^Service hours.*Unrestricted/);
  await tapButton(page, 'Add service hours');

  await tapButton(page, 'Add another period');
  await tapButton(page, 'Until: 23:59');
  await pickDateTime(page, '02:00');
  await page.getByRole('switch', { name: 'Copy to every day' }).tap();
  await captureScreen(page, 'setup-service-day-form');
  await tapButton(page, 'Save');

  await expect(getText(page, '08:00–20:00 · 20:00–02:00 next day')).toHaveCount(
    7,
  );
});

test('a match is saved in the event’s timezone', async ({ openApp }) => {
  const event = await createEvent();
  const organizer = await createMember(event, 'organizer');
  const page = await openApp(organizer);
  const tomorrow = getTomorrow();
  await tapButton(page, /^Matches/);
  await tapButton(page, 'Add match');

  await fillField(page, 'Title', 'Croatia – Germany');
  await chooseOption(page, 'Stop', 'Arena Zagreb');
  await pickFieldValue(page, 'Date', tomorrow);
  await pickFieldValue(page, 'Start time', '00:30');
  await captureScreen(page, 'setup-match-form');
  await tapButton(page, 'Save');

  await expect(
    getButton(page, /00:30.*Croatia – Germany.*Arena Zagreb · Everyone/),
  ).toBeVisible();
  const { items } = await organizer.api.get('/events/{event_id}/matches', {
    path: { event_id: event.id },
  });
  expect(items.map(match => new Date(match.startsAt).toISOString())).toEqual([
    parseEventTime(tomorrow, '00:30', EVENT_TIMEZONE),
  ]);
});

test('a created event opens, and deleting it returns to the picker', async ({
  openApp,
}) => {
  const page = await openApp(
    await createMember(await createEvent(), 'organizer'),
  );
  await tapButton(page, /^Events/);
  await tapButton(page, 'Add event');
  await fillField(page, 'Name', 'Berlin Open');
  await pickFieldValue(page, 'First day', '2031-05-02');
  await tapButton(page, /^Time zone: /);
  await page.getByRole('searchbox').fill('ber');
  await captureScreen(page, 'setup-timezones');
  await page.getByRole('radio', { name: 'Berlin' }).tap();
  await captureScreen(page, 'setup-event-new');

  await tapButton(page, 'Create and open');

  await expect(getButton(page, 'Switch event: Berlin Open')).toBeVisible();
  await expect(getText(page, 'Rides need at least two stops')).toBeVisible();
  await captureScreen(page, 'setup-menu-new-event');

  await tapButton(page, /^Events/);
  await captureScreen(page, 'setup-events');
  await tapButton(page, /^Berlin Open.*2 May 2031/);
  await tapButton(page, 'Delete event');
  await captureScreen(page, 'setup-event-delete');
  await tapButton(page, 'Delete');

  await expect(getText(page, 'Your events')).toBeVisible();
  await expect(getText(page, 'Berlin Open')).toHaveCount(0);
});

test('a new stop reaches a rider’s open app', async ({ openApp }) => {
  const event = await createEvent();
  const organizer = await createMember(event, 'organizer');
  const page = await openApp(await createMember(event, 'rider'));
  await tapButton(page, 'Request ride');
  await tapButton(page, /^From: /);
  await expect(page.getByRole('radio', { name: 'Hotel Park' })).toBeVisible();

  await organizer.api.post('/events/{event_id}/stops', {
    path: { event_id: event.id },
    body: { name: 'Dom sportova', lat: 45.8079, lng: 15.9519 },
  });

  await expect(page.getByRole('radio', { name: 'Dom sportova' })).toBeVisible();
});

test('the menu counts a new request without a reload', async ({ openApp }) => {
  const event = await createEvent();
  const page = await openApp(await createMember(event, 'organizer'));
  await expect(getButton(page, /^Dispatch board.*0 pending/)).toBeVisible();

  await createRide(event);

  await expect(getButton(page, /^Dispatch board.*1 pending/)).toBeVisible();
});
