import path from 'node:path';
import { expect, test } from './support/fixtures';
import { buildTextFile, chooseFile, openImport } from './support/imports';
import { getButton, getText, tapButton } from './support/locators';
import { createEvent, createMember, type TestMember } from './support/scenario';
import { captureScreen } from './support/screenshots';

const FILE_DIRECTORY = path.join(__dirname, '../../server/tests/imports/files');

async function listMatches({ api, event }: TestMember) {
  const { items } = await api.get('/events/{event_id}/matches', {
    path: { event_id: event.id },
  });
  return items.map(({ title, startsAt, stop, groupIds }) => [
    title,
    startsAt,
    stop.name,
    groupIds.length,
  ]);
}

test('a Croatian Excel file adds participants and groups, and the invitations go out later', async ({
  openApp,
}) => {
  const page = await openApp(
    await createMember(await createEvent(), 'organizer'),
  );
  await openImport(page, 'Participants');
  await captureScreen(page, 'imports-start');

  await chooseFile(
    page,
    path.join(FILE_DIRECTORY, 'participants-windows-1250.csv'),
  );
  await expect(
    getText(page, /4 new groups\sCroatia, Germany, Officials, Volunteers/),
  ).toBeVisible();
  await captureScreen(page, 'imports-participants');
  await tapButton(page, 'Import 4 participants');
  await expect(getText(page, 'Import finished')).toBeVisible();
  await captureScreen(page, 'imports-result');
  await tapButton(page, 'Done');

  await expect(getText(page, '5 participants')).toBeVisible();
  await expect(getButton(page, /Đuro Šimić/)).toContainText('Driver');
  await expect(getButton(page, /Željka Čačić/)).toContainText('Croatia');
  await expect(getButton(page, /Đuro Šimić/)).toContainText('Not emailed');
  await captureScreen(page, 'participants-unsent');

  await tapButton(page, 'Send now');
  await expect(getText(page, 'Send 3 invitations?')).toBeVisible();
  await captureScreen(page, 'participants-send-unsent');
  await tapButton(page.getByRole('dialog'), 'Send');

  await expect(getButton(page, /Đuro Šimić/)).toContainText('Invited');
  await expect(getButton(page, 'Send now')).toBeHidden();
});

test('a German workbook adds its matches in the event timezone', async ({
  openApp,
}) => {
  const organizer = await createMember(await createEvent(), 'organizer');
  await organizer.api.post('/events/{event_id}/stops', {
    path: { event_id: organizer.event.id },
    body: { name: 'Dom sportova', lat: 45.8078, lng: 15.9519 },
  });
  const page = await openApp(organizer);
  await openImport(page, 'Matches');

  await chooseFile(page, path.join(FILE_DIRECTORY, 'matches-german.xlsx'));
  await expect(getText(page, /timezone: Europe\/Zagreb/)).toBeVisible();
  await captureScreen(page, 'imports-matches');
  await tapButton(page, 'Import 2 matches');
  await tapButton(page, 'Done');

  await expect(getButton(page, /Croatia – Germany/)).toContainText('16:30');
  expect(await listMatches(organizer)).toEqual([
    ['Croatia – Germany', '2027-07-13T14:30:00Z', 'Arena Zagreb', 2],
    ['Croatia – Norway', '2027-07-14T09:00:00Z', 'Dom sportova', 2],
  ]);
});

test('answers decide the date order and an unknown venue', async ({
  openApp,
}) => {
  const organizer = await createMember(await createEvent(), 'organizer');
  const page = await openApp(organizer);
  await openImport(page, 'Matches');
  await chooseFile(
    page,
    buildTextFile('finals.csv', [
      'title,start,venue',
      'Final,07/08/2027 18:00,Main hall',
    ]),
  );

  await tapButton(page, /How should 07\/08\/2027 be read/);
  await captureScreen(page, 'imports-date-question');
  await getText(page, 'Day, then month').tap();
  await expect(getText(page, 'Row 2 · Final')).toBeVisible();
  await captureScreen(page, 'imports-stop-question');
  await tapButton(page, /Which stop is “Main hall”/);
  await getText(page, 'Arena Zagreb').tap();
  await tapButton(page, 'Import 1 match');

  await expect(getText(page, 'Import finished')).toBeVisible();
  expect(await listMatches(organizer)).toEqual([
    ['Final', '2027-08-07T16:00:00Z', 'Arena Zagreb', 0],
  ]);
});
