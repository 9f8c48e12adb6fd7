import type { Page } from '@playwright/test';
import { addDays, parseEventTime } from '../../src/helpers/eventTime';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { getButton, getText, tapButton } from '../support/locators';
import {
  createDriver,
  createEvent,
  createMember,
  EVENT_TIMEZONE,
  getTomorrow,
  requestRide,
  sendRideActions,
} from '../support/scenario';
import { captureScreen } from '../support/screenshots';

const LONG_NAMES = {
  'Hotel Park': 'Grand Hotel Esplanade Conference Centre',
  'Arena Zagreb': 'Športsko-rekreacijski centar Svetice',
  'Croatia – Germany': 'Bosnia and Herzegovina – North Macedonia',
  'Marko Babić': 'Maximilian Schwarzenberger-Hohenstein',
};

function createTournament() {
  const tomorrow = getTomorrow();
  const getTime = (dayCount: number, time: string) =>
    parseEventTime(addDays(tomorrow, dayCount), time, EVENT_TIMEZONE);
  return createEvent({
    name: 'Zagreb Summer Cup',
    serviceHours: [
      [addDays(tomorrow, -1), '00:00', '00:00'],
      [tomorrow, '00:00', '22:00'],
    ],
    matches: [
      ['Croatia – Germany', getTime(0, '16:30')],
      ['Recovery session', getTime(0, '20:00')],
      ['Croatia – Norway', getTime(1, '11:00')],
    ],
  });
}

function lengthenNames(page: Page) {
  return page.route(`${API_URL}/{events,rides}/**`, async route => {
    const response = await route.fetch();
    const body = Object.entries(LONG_NAMES).reduce(
      (text, [name, longName]) => text.split(name).join(longName),
      JSON.stringify(await response.json()),
    );
    await route.fulfill({ response, body });
  });
}

test('a first request', async ({ openApp }) => {
  const rider = await createMember(await createTournament(), 'rider');
  const page = await openApp(rider);
  await expect(getText(page, /^Transport runs until/)).toBeVisible();
  await captureScreen(page, 'rider-home');

  await tapButton(page, 'Request ride');
  await tapButton(page, 'Request ride');
  await expect(getText(page, 'Choose the pickup stop.')).toBeVisible();
  await captureScreen(page, 'rider-request-incomplete');
  await tapButton(page, 'Close');

  await tapButton(page, 'Ride to Croatia – Germany');
  await expect(getText(page, 'Where from?')).toBeVisible();
  await captureScreen(page, 'rider-request-origin');
  await page.getByRole('radio', { name: 'Hotel Park' }).tap();
  await page.getByRole('textbox').fill('Two large kit bags');
  await captureScreen(page, 'rider-request');

  await tapButton(page, 'Close');
  await tapButton(page, 'Keep editing');
  await requestRide(rider);
  await tapButton(page, 'Request ride');
  await expect(getText(page, 'You already have a ride')).toBeVisible();
  await captureScreen(page, 'rider-request-open-ride');
});

test('an assigned ride that ends as a no-show', async ({ openApp }) => {
  const event = await createTournament();
  const rider = await createMember(event, 'rider');
  const driver = await createDriver(event, { plate: 'ZG 4821-KT' });
  const ride = await requestRide(rider, {
    passengers: 3,
    note: 'Two large kit bags',
  });
  await sendRideActions(driver, ride, 'claim');
  await driver.api.post('/pings', {
    body: {
      eventId: event.id,
      lat: 45.813,
      lng: 15.975,
      accuracyM: 8,
      at: new Date().toISOString(),
    },
  });
  const page = await openApp(rider);
  await expect(getText(page, /^Marko is about \d+ min away$/)).toBeVisible();
  await captureScreen(page, 'rider-home-active');

  await tapButton(page, /Marko is about/);
  await captureScreen(page, 'rider-ride-assigned');
  await tapButton(page, 'Expand or collapse the panel');
  await captureScreen(page, 'rider-ride-expanded');
  await tapButton(page, 'Expand or collapse the panel');

  await sendRideActions(driver, ride, 'no-show');
  await expect(getButton(page, 'Request again')).toBeVisible();
  await captureScreen(page, 'rider-ride-no-show');
});

test('past rides with long names', async ({ openApp }) => {
  const event = await createTournament();
  const rider = await createMember(event, 'rider');
  const driver = await createDriver(event);
  for (let index = 0; index < 5; index++) {
    await sendRideActions(
      driver,
      await requestRide(rider),
      'claim',
      'pick-up',
      'arrive',
    );
  }
  await sendRideActions(
    await createMember(event, 'coordinator'),
    await requestRide(rider),
    'cancel',
  );
  await sendRideActions(driver, await requestRide(rider), 'claim');
  const page = await openApp(rider, { prepare: lengthenNames });
  await expect(getButton(page, 'All past rides')).toBeVisible();
  await captureScreen(page, 'rider-home-long-names');

  await tapButton(page, 'All past rides');
  await captureScreen(page, 'rider-past-rides');

  await tapButton(page, /Cancelled/);
  await expect(getText(page, 'Dispatch cancelled this ride')).toBeVisible();
  await expect(getButton(page, 'Request again')).toBeDisabled();
  await captureScreen(page, 'rider-ride-cancelled');
});

test('an event without stops or matches, whose service has ended', async ({
  openApp,
}) => {
  const event = await createEvent({
    hasStops: false,
    serviceHours: [[addDays(getTomorrow(), -3), '08:00', '20:00']],
  });
  const page = await openApp(await createMember(event, 'rider'));
  await expect(getText(page, 'No upcoming matches')).toBeVisible();
  await captureScreen(page, 'rider-home-empty');

  await tapButton(page, 'Request ride');
  await expect(getText(page, 'No stops yet')).toBeVisible();
  await captureScreen(page, 'rider-request-no-stops');
});

test('a home screen that is loading, then fails', async ({ openApp }) => {
  const eventRoutes = `${API_URL}/events/**`;
  const page = await openApp(await createMember(await createEvent(), 'rider'), {
    prepare: page => page.route(eventRoutes, () => undefined),
  });
  await expect(getText(page, 'Hi, Ana')).toBeVisible();
  await captureScreen(page, 'rider-home-loading');

  await page.route(eventRoutes, route => route.abort());
  await page.reload();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'rider-home-error');
});
