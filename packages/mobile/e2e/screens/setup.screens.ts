import type { Page } from '@playwright/test';
import { addDays, parseEventTime } from '../../src/helpers/eventTime';
import { expect, test } from '../support/fixtures';
import { fillField } from '../support/forms';
import { getButton, getText, tapButton } from '../support/locators';
import {
  createDriver,
  createEvent,
  createMember,
  createRide,
  EVENT_TIMEZONE,
  getTomorrow,
} from '../support/scenario';
import { captureScreen } from '../support/screenshots';

async function createTournamentOrganizer() {
  const tomorrow = getTomorrow();
  const getMatchTime = (dayOffset: number, time: string) =>
    parseEventTime(addDays(tomorrow, dayOffset), time, EVENT_TIMEZONE);
  const event = await createEvent({
    name: 'Zagreb Summer Cup',
    serviceHours: [
      ...[-4, -2, -1, 0, 1, 2].map((offset): [string, string, string] => [
        addDays(tomorrow, offset),
        '08:00',
        '20:00',
      ]),
      [tomorrow, '22:00', '01:30'],
    ],
    matches: [
      ['Croatia – Germany', getMatchTime(0, '16:30')],
      [
        'Quarter-final: Bosnia and Herzegovina – North Macedonia',
        getMatchTime(0, '19:00'),
      ],
      ['Final', getMatchTime(2, '20:00')],
    ],
  });
  for (let number = 1; number <= 9; number++) {
    await createDriver(event, { label: `Van ${number}` });
  }
  await createDriver(event, {
    label: 'Accessible team coach',
    seats: 52,
    name: 'Krešimir Mihaljević-Schönberger',
  });
  await createRide(event, { requestedFor: getMatchTime(0, '15:30') });
  return createMember(event, 'organizer');
}

async function captureLists(page: Page, state: 'filled' | 'empty') {
  for (const [row, name] of [
    [/^Vehicles/, 'vehicles'],
    [/^Service hours/, 'service-hours'],
    [/^Matches/, 'matches'],
  ] as const) {
    await tapButton(page, row);
    await expect(getButton(page, /^Add /)).toBeVisible();
    await captureScreen(page, `setup-${name}-${state}`);
    await tapButton(page, 'Back');
  }
}

test('the menu and the lists of a tournament', async ({ openApp }) => {
  const page = await openApp(await createTournamentOrganizer());
  await expect(getText(page, /^No service hours on/)).toBeVisible();
  await captureScreen(page, 'setup-menu');
  await captureLists(page, 'filled');
});

test('the empty lists', async ({ openApp }) => {
  const page = await openApp(
    await createMember(await createEvent(), 'organizer'),
  );
  await captureLists(page, 'empty');
});

test('the refusals of the stop form', async ({ openApp }) => {
  const page = await openApp(await createTournamentOrganizer());
  await tapButton(page, /^Stops/);
  await tapButton(page, /^Hotel Park/);
  await tapButton(page, 'Delete stop');
  await tapButton(page, 'Delete');
  await expect(getText(page, /^An open ride uses this/)).toBeVisible();
  await captureScreen(page, 'setup-stop-in-use');
  await tapButton(page, 'Cancel');
  await fillField(page, 'Name', 'arena zagreb');
  await tapButton(page, 'Save');
  await expect(getText(page, /^Another stop already/)).toBeVisible();
  await fillField(page, 'Latitude', '145,8');
  await captureScreen(page, 'setup-stop-errors');
});

test('the event code', async ({ openApp }) => {
  const page = await openApp(
    await createMember(await createEvent(), 'organizer'),
  );
  await tapButton(page, /^Events/);
  await tapButton(page, /^Zagreb Cup/);
  await expect(getButton(page, 'Share code')).toBeVisible();
  await captureScreen(page, 'setup-event-form');
  await tapButton(page, 'Turn off');
  await captureScreen(page, 'setup-event-code-confirmation');
  await tapButton(page.getByRole('dialog'), 'Turn off');
  await expect(getButton(page, 'Create a code')).toBeVisible();
  await captureScreen(page, 'setup-event-code-disabled');
});

test('the menu without its figures', async ({ openApp }) => {
  const page = await openApp(
    await createMember(await createEvent(), 'organizer'),
    {
      prepare: newPage => newPage.route('**/summary', route => route.abort()),
    },
  );
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'setup-menu-error');
});

test('a stop with a saved photo', async ({ openApp }) => {
  const page = await openApp(
    await createMember(await createEvent(), 'organizer'),
  );
  await tapButton(page, /^Stops/);
  await tapButton(page, /^Hotel Park/);
  const buffer = await page.getByTestId('preview-map').screenshot();
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose photo');
  await (
    await fileChooser
  ).setFiles({ name: 'entrance.png', mimeType: 'image/png', buffer });
  await expect(getButton(page, 'Replace photo')).toBeVisible();
  await tapButton(page, 'Save');
  await tapButton(page, /^Hotel Park/);
  await expect(getButton(page, 'Replace photo')).toBeVisible();
  await getButton(page, 'Delete stop').scrollIntoViewIfNeeded();
  await captureScreen(page, 'setup-stop-photo');
});
