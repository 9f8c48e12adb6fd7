// Answers the photo picker.
import type { Page } from '@playwright/test';
import { tapButton } from './locators';

/** Without `content`, the picked file is a PNG screenshot of the page. */
export async function pickPhoto(page: Page, content?: Buffer): Promise<void> {
  const buffer = content ?? (await page.screenshot());
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, /^(Choose|Replace) photo$/);
  await (
    await fileChooser
  ).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}
