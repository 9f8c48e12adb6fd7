// The organizer's report and its exports.
import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';
import { getText, tapButton } from './support/locators';
import { createPastDuty } from './support/report';
import { createEvent, createMember, createRide } from './support/scenario';
import { captureScreen } from './support/screenshots';

const TO_VENUE = ['hotel', 'venue'] as const;
const TO_HOTEL = ['venue', 'hotel'] as const;

test('the report shows the figures of the chosen day', async ({ openApp }) => {
  const event = await createEvent();
  await createPastDuty(event, {
    driverName: 'Marko Babić',
    start: '08:00',
    end: '17:30',
    rides: [
      { time: '09:10', route: TO_VENUE, passengers: 2, waitMinutes: 4 },
      { time: '09:40', route: TO_VENUE, passengers: 5, waitMinutes: 6 },
      { time: '12:00', route: TO_VENUE, passengers: 4, waitMinutes: null },
      { time: '16:20', route: TO_HOTEL, passengers: 1, waitMinutes: 15 },
    ],
  });
  const page = await openApp(await createMember(event, 'organizer'));
  await tapButton(page, 'Report');
  await expect(getText(page, 'No rides on this day')).toBeVisible();
  await captureScreen(page, 'report-empty-day');

  await tapButton(page, 'Previous day');

  for (const label of [
    'Rides: 3',
    'Passengers: 8',
    'Median wait: 6 min',
    'Wait (90%): 15 min',
    'No-shows: 1',
    'Hotel Park → Arena Zagreb: 2 rides, Median wait 5 min',
    'Marko Babić: 3 rides, 9 h 30 min on duty',
  ]) {
    await expect(page.getByLabel(label, { exact: true })).toBeVisible();
  }
  await expect(getText(page, 'Peak 2 at 09:00')).toBeVisible();
  await tapButton(page, '16:00–17:00: 1 ride');
  await expect(getText(page, '16:00–17:00: 1 ride')).toBeVisible();
  await captureScreen(page, 'report-selected-hour');
});

test('an export reaches the share sheet as a workbook', async ({ openApp }) => {
  const event = await createEvent();
  await createRide(event);
  const page = await openApp(await createMember(event, 'organizer'));
  await tapButton(page, 'Report');
  await tapButton(page, 'Export to Excel');
  await captureScreen(page, 'report-export');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page.getByRole('dialog'), /^Rides/),
  ]);

  expect(download.suggestedFilename()).toBe('Rides.xlsx');
  const archive = await readFile(await download.path(), 'latin1');
  expect(archive).toContain('xl/worksheets/sheet1.xml');
});

test('an export shows its progress and then its failure', async ({
  openApp,
}) => {
  const page = await openApp(
    await createMember(await createEvent(), 'organizer'),
  );
  const fileExport = { status: 'building', progress: 0.4 };
  await page.route('**/exports/*', route =>
    route.fulfill({ json: fileExport }),
  );
  await tapButton(page, 'Report');
  await tapButton(page, 'Export to Excel');
  await tapButton(page.getByRole('dialog'), /^Participants/);
  await expect(
    page.getByRole('progressbar', { name: 'Creating the file…' }),
  ).toHaveAttribute('aria-valuenow', '40');
  await captureScreen(page, 'report-export-progress');

  fileExport.status = 'failed';

  await expect(getText(page, 'The export failed')).toBeVisible();
  await captureScreen(page, 'report-export-failed');
});
