// Opens an import and gives it a file.
import type { FileChooser, Page } from '@playwright/test';
import { tapButton } from './locators';

type Files = Parameters<FileChooser['setFiles']>[0];

export async function openImport(page: Page, listName: string): Promise<void> {
  await tapButton(page, new RegExp(`^${listName}`));
  await tapButton(page, 'Import');
}

export async function chooseFile(
  page: Page,
  file: Files,
  buttonName = 'Choose a file',
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await tapButton(page, buttonName);
  await (await chooser).setFiles(file);
}

export function buildTextFile(name: string, lines: string[]): Files {
  return {
    name,
    mimeType: 'text/plain',
    buffer: Buffer.from(lines.join('\n')),
  };
}
