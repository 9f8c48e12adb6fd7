import type { Route } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { buildTextFile, chooseFile, openImport } from '../support/imports';
import { getButton, getText, tapButton } from '../support/locators';
import { createEvent, createMember } from '../support/scenario';
import { captureScreen } from '../support/screenshots';

const CHANGE_BUTTON = 'Change the file';
const ROSTER = buildTextFile('sudionici.csv', [
  'Name;Email;Role;Team',
  'Đuro Šimić;duro.simic@;driver;Volunteers',
  'Jörg Müller;;Trainer;Germany',
  'Ana Kovač;ana@example.com;coordinator;Croatia',
  ...Array.from(
    { length: 396 },
    (_, index) => `Player ${index + 1};player${index}@example.com;;Croatia`,
  ),
]);

test('import states from the upload to the preview', async ({ openApp }) => {
  const event = await createEvent();
  await createMember(event, 'rider');
  const page = await openApp(await createMember(event, 'organizer'));
  await openImport(page, 'Participants');

  const upload = new Promise<Route>(resolve => {
    void page.route('**/imports', resolve, { times: 1 });
  });
  await chooseFile(page, ROSTER);
  await captureScreen(page, 'imports-uploading');
  await (await upload).abort();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'imports-upload-failed');

  await tapButton(page, 'Retry');
  await expect(getButton(page, 'Import 397 participants')).toBeVisible();
  await captureScreen(page, 'imports-preview');

  await chooseFile(
    page,
    buildTextFile('list.csv', ['Sportaš', 'Ana Kovač']),
    CHANGE_BUTTON,
  );
  await expect(getText(page, 'Needs your answer')).toBeVisible();
  await captureScreen(page, 'imports-column-question');
  await tapButton(page, /Which column holds “Name”/);
  await getText(page, 'A: Sportaš').tap();
  await expect(getText(page, '1 row is already up to date.')).toBeVisible();
  await captureScreen(page, 'imports-unchanged');
});

test('import states from an empty list to a refusal', async ({ openApp }) => {
  const event = await createEvent({ hasStops: false });
  const page = await openApp(await createMember(event, 'organizer'));
  await tapButton(page, /^Stops/);
  await expect(getButton(page, 'Import from a file')).toBeVisible();
  await captureScreen(page, 'imports-empty-list');
  await tapButton(page, 'Import from a file');

  const download = page.waitForEvent('download');
  await tapButton(page, 'Get the template');
  expect((await download).suggestedFilename()).toBe('Stops.xlsx');

  await chooseFile(
    page,
    buildTextFile('Hotels und Hallen Sommercup 2027 (endgültig).pdf', [
      '%PDF-1.7',
    ]),
  );
  await expect(getText(page, /This type of file can’t be read/)).toBeVisible();
  await captureScreen(page, 'imports-refused');
});
