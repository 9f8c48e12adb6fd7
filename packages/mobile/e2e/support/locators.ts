// Finds controls and text as a user does. Screens beneath the current one stay in the page, hidden.
import type { Locator, Page } from '@playwright/test';

export function getButton(
  scope: Page | Locator,
  name: string | RegExp,
): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getText(scope: Page | Locator, text: string | RegExp): Locator {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function tapButton(
  scope: Page | Locator,
  name: string | RegExp,
): Promise<void> {
  return getButton(scope, name).tap();
}

/** Completes the open date or time picker with `YYYY-MM-DD` or `HH:mm`. */
export async function pickDateTime(page: Page, value: string): Promise<void> {
  const picker = page.getByRole('dialog').last();
  await picker.locator('input').fill(value);
  await tapButton(picker, 'Done');
}
