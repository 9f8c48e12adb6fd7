// Fills in the ride form.
import type { Page } from '@playwright/test';
import { pickDateTime, tapButton } from './locators';

export async function chooseStop(
  page: Page,
  field: 'From' | 'To',
  stopName: string,
): Promise<void> {
  await tapButton(page, new RegExp(`^${field}: `));
  await page.getByRole('radio', { name: stopName }).tap();
}

/** `date` is `YYYY-MM-DD` and `time` is `HH:mm`, both in the event's timezone. */
export async function schedulePickup(
  page: Page,
  date: string,
  time: string,
): Promise<void> {
  await page.getByRole('tab', { name: 'Schedule' }).tap();
  await tapButton(page, /^Pickup date: /);
  await pickDateTime(page, date);
  await tapButton(page, /^Pickup time: /);
  await pickDateTime(page, time);
}
