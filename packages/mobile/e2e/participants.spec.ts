import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { getButton, getText, tapButton } from './support/locators';
import { createGroup, inviteParticipant } from './support/participants';
import { createEvent, createMember } from './support/scenario';
import { captureScreen } from './support/screenshots';

const CODE_PATTERN = /^[A-Z2-9]{4} [A-Z2-9]{4}$/;

async function createOrganizer() {
  return createMember(await createEvent(), 'organizer');
}

function searchParticipants(page: Page, text: string) {
  return page
    .getByPlaceholder('Search name or email')
    .filter({ visible: true })
    .fill(text);
}

test('a deactivated member’s open app shows No access until they are reactivated', async ({
  openApp,
}) => {
  const organizer = await createOrganizer();
  const riderPage = await openApp(await createMember(organizer.event, 'rider'));
  const page = await openApp(organizer);
  await expect(getButton(riderPage, 'Request ride')).toBeVisible();
  await tapButton(page, /^Participants/);
  await tapButton(page, /Ana Kovač/);
  await captureScreen(page, 'participants-joined');

  await tapButton(page, 'Deactivate');
  await captureScreen(page, 'participants-deactivate');
  await tapButton(page.getByRole('dialog'), 'Deactivate');
  await expect(getText(riderPage, 'No access')).toBeVisible();
  await captureScreen(page, 'participants-deactivated');

  await tapButton(page, 'Reactivate');
  await expect(getButton(riderPage, /Zagreb Cup/)).toBeVisible();
});

test('search without diacritics and filters narrow the list', async ({
  openApp,
}) => {
  const organizer = await createOrganizer();
  const groupIds = [(await createGroup(organizer, 'Croatia')).id];
  await inviteParticipant(organizer, 'Đuro Šimić', { groupIds });
  await inviteParticipant(organizer, 'Mia Šimić');
  const page = await openApp(organizer);
  await tapButton(page, /^Participants/);

  await searchParticipants(page, 'simic');
  await expect(getText(page, '2 participants')).toBeVisible();
  await tapButton(page, 'Group: All');
  await page.getByRole('radio', { name: 'Croatia' }).tap();

  await expect(getText(page, '1 participant')).toBeVisible();
  await expect(getButton(page, /Đuro Šimić.*Not emailed/)).toBeVisible();
});

test('an invitation that is repeated after a lost response adds one participant', async ({
  openApp,
}) => {
  const page = await openApp(await createOrganizer());
  await tapButton(page, /^Participants/);
  await captureScreen(page, 'participants-empty');
  await tapButton(page, 'Invite participant');
  await page.getByRole('textbox', { name: 'Name' }).fill('Đuro Šimić');
  await captureScreen(page, 'participants-invite');
  await page.route(
    '**/participants',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await tapButton(page, 'Create invite code');
  await expect(getText(page, /No connection/)).toBeVisible();

  await tapButton(page, 'Create invite code');
  await expect(getText(page, CODE_PATTERN)).toBeVisible();
  await tapButton(page, 'Back');

  await expect(getText(page, '2 participants')).toBeVisible();
});

test('an organizer replaces a pending participant’s code and then deletes them', async ({
  openApp,
}) => {
  const organizer = await createOrganizer();
  await inviteParticipant(organizer, 'Đuro Šimić', {
    email: 'duro@example.com',
  });
  const page = await openApp(organizer);
  await tapButton(page, /^Participants/);
  await tapButton(page, /Đuro Šimić/);
  const previousCode = await getText(page, CODE_PATTERN).innerText();
  await captureScreen(page, 'participants-invited');

  await tapButton(page, 'Revoke code');
  await captureScreen(page, 'participants-revoke');
  await tapButton(page.getByRole('dialog'), 'Revoke code');
  await captureScreen(page, 'participants-revoked');
  await tapButton(page, 'Issue new code');
  await expect(getText(page, CODE_PATTERN)).not.toHaveText(previousCode);

  await tapButton(page, 'Delete participant');
  await captureScreen(page, 'participants-delete');
  await tapButton(page, 'Delete');
  await expect(getText(page, '1 participant')).toBeVisible();
});

test('an organizer creates a group, changes its members and deletes it', async ({
  openApp,
}) => {
  const organizer = await createOrganizer();
  await inviteParticipant(organizer, 'Đuro Šimić');
  await createMember(organizer.event, 'rider');
  const page = await openApp(organizer);
  await tapButton(page, /^Groups/);
  await captureScreen(page, 'groups-empty');
  await tapButton(page, 'Add group');
  await page.getByRole('textbox', { name: 'Group name' }).fill('Croatia');
  await tapButton(page, 'Save');
  await captureScreen(page, 'groups-no-members');

  await tapButton(page, 'Add members');
  await tapButton(page, 'Add Ana Kovač');
  await captureScreen(page, 'groups-picker');
  await searchParticipants(page, 'duro');
  await expect(getText(page, 'Ana Kovač')).toBeHidden();
  await tapButton(page, 'Add Đuro Šimić');
  await tapButton(page, 'Done');
  await expect(getText(page, '2 members')).toBeVisible();
  await captureScreen(page, 'groups-members');

  await tapButton(page, 'Remove Ana Kovač');
  await expect(getText(page, '1 member')).toBeVisible();

  await tapButton(page, 'Edit group');
  await tapButton(page, 'Delete group');
  await captureScreen(page, 'groups-delete');
  await tapButton(page, 'Delete');
  await expect(getText(page, 'No groups yet')).toBeVisible();
});
