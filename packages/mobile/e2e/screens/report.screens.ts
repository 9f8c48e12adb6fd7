// States of the report that the end-to-end tests do not reach.
import { formatHour } from '../../src/helpers/organizer/hourlyChart';
import { expect, test } from '../support/fixtures';
import { getText, tapButton } from '../support/locators';
import { createPastDuty, type PastRide } from '../support/report';
import { createDriver, createEvent, createMember } from '../support/scenario';
import { captureScreen } from '../support/screenshots';

const FIRST_HOUR = 8;
const HOURLY_RIDE_COUNTS = [6, 14, 19, 10, 7, 9, 21, 32, 15, 6, 12, 20, 10, 5];
const DUTIES = [
  { driverName: 'Marko Babić', start: '07:30', end: '16:10' },
  { driverName: 'Petra Novak', start: '07:45', end: '15:45' },
  { driverName: 'Jörg Müller', start: '08:00', end: '17:25' },
  { driverName: 'Đuro Šimić', start: '12:00', end: '21:40' },
  { driverName: 'Lucija Knežević', start: '13:30', end: '22:00' },
  { driverName: 'Ante Perić', start: '14:00', end: '19:20' },
  {
    driverName: 'Maximiliane von Hohenberg-Šimunović',
    start: '09:00',
    end: '20:15',
  },
];

function selectRoute(index: number): PastRide['route'] {
  if (index % 7 === 3) {
    return ['airport', 'hotel'];
  }
  return index % 5 < 3 ? ['hotel', 'venue'] : ['venue', 'hotel'];
}

/** Each hour's rides go in turn to the drivers who are on duty. */
function listRides(duty: (typeof DUTIES)[number]): PastRide[] {
  return HOURLY_RIDE_COUNTS.flatMap((rideCount, hourIndex) => {
    const time = formatHour(FIRST_HOUR + hourIndex);
    const onDuty = DUTIES.filter(
      ({ start, end }) => start <= time && time < end,
    );
    return Array.from({ length: rideCount }, (_, index) => ({
      time,
      route: selectRoute(index),
      passengers: 1 + (index % 6),
      waitMinutes: index === 19 ? null : 2 + ((index * 3 + hourIndex) % 11),
    })).filter((_, index) => onDuty[index % onDuty.length] === duty);
  });
}

test('the report of a full day', async ({ openApp }) => {
  const event = await createEvent();
  for (const duty of DUTIES) {
    await createPastDuty(event, { ...duty, rides: listRides(duty) });
  }
  const page = await openApp(await createMember(event, 'organizer'));
  await tapButton(page, 'Report');
  await tapButton(page, 'Previous day');
  await expect(getText(page, 'Rides by hour')).toBeVisible();
  await captureScreen(page, 'report-day');

  await page.getByRole('tab', { name: 'Whole event' }).tap();
  await expect(getText(page, 'Rides by hour')).toBeVisible();
  await captureScreen(page, 'report-whole-event');

  await getText(page, /^Duty that/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'report-definitions');

  await tapButton(page, /^All drivers/);
  await expect(getText(page, 'Ante Perić')).toBeVisible();
  await captureScreen(page, 'report-drivers');
});

test('the report before the first ride, loading and offline', async ({
  openApp,
}) => {
  const event = await createEvent();
  await createDriver(event);
  const page = await openApp(await createMember(event, 'organizer'));
  await tapButton(page, 'Report');
  await expect(getText(page, 'Marko Babić')).toBeVisible();
  await captureScreen(page, 'report-duty-only');

  await page.route('**/report', () => undefined);
  await page.getByRole('tab', { name: 'Whole event' }).tap();
  await captureScreen(page, 'report-loading');

  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'By day' }).tap();
  await tapButton(page, 'Previous day');
  await expect(getText(page, /No connection to the server/)).toBeVisible();
  await captureScreen(page, 'report-offline');
});
