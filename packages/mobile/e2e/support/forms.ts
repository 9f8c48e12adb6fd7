// Fills in the fields of a form by their labels.
import type { Page } from '@playwright/test';
import { pickDateTime, tapButton } from './locators';

export function fillField(
  page: Page,
  label: string,
  text: string,
): Promise<void> {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export async function chooseOption(
  page: Page,
  label: string,
  optionName: string,
): Promise<void> {
  await tapButton(page, new RegExp(`^${label}: `));
  await page.getByRole('radio', { name: optionName }).tap();
}

/** `value` is `YYYY-MM-DD` or `HH:mm`. */
export async function pickFieldValue(
  page: Page,
  label: string,
  value: string,
): Promise<void> {
  await tapButton(page, new RegExp(`^${label}: `));
  await pickDateTime(page, value);
}
