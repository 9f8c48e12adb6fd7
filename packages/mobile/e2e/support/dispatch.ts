// Operates the dispatch board.
import type { Locator, Page } from '@playwright/test';

export async function openBoardTab(
  page: Page,
  name: 'Pending' | 'Active' | 'Vehicles',
): Promise<void> {
  await page.getByRole('tab', { name }).tap();
}

/** A ride row starts with its time, unlike a banner about the same ride. */
export function getRideRow(page: Page, riderName = 'Ana Kovač'): Locator {
  return page.getByRole('button', {
    name: new RegExp(`^\\d\\d:\\d\\d .*${riderName}`),
  });
}
