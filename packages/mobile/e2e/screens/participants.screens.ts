import { expect, test } from '../support/fixtures';
import { getButton, getText, tapButton } from '../support/locators';
import { createGroup, inviteParticipant } from '../support/participants';
import { createEvent, createMember } from '../support/scenario';
import { captureScreen } from '../support/screenshots';

const GROUP_NAMES = [
  'Austria',
  'Croatia',
  'Denmark',
  'France',
  'Germany',
  'Norway',
  'Officials',
  'Slovenia',
  'Volunteers',
  'Schiedsrichterbeobachter und Delegierte des Weltverbandes',
];

async function createRoster() {
  const event = await createEvent();
  const organizer = await createMember(event, 'organizer');
  const groups = await Promise.all(
    GROUP_NAMES.map(name => createGroup(organizer, name)),
  );
  const groupIds = groups.map(group => group.id);
  await createMember(event, 'driver');
  await createMember(event, 'coordinator');
  await inviteParticipant(organizer, 'Đuro Šimić', {
    groupIds: groupIds.slice(1, 2),
  });
  await inviteParticipant(
    organizer,
    'Hildegard Schmidt-Leutheusser von Hohenzollern',
    {
      role: 'coordinator',
      email: 'hildegard.schmidt-leutheusser@handballverband.example.com',
      groupIds,
    },
  );
  const rider = await createMember(event, 'rider');
  await rider.api.put('/me/deletion-request', {});
  return organizer;
}

test('an invitation that could not be delivered', async ({ openApp }) => {
  const organizer = await createMember(await createEvent(), 'organizer');
  await inviteParticipant(organizer, 'Đuro Šimić', {
    email: 'duro@example.com',
  });
  const page = await openApp(organizer);
  // The development mail gateway refuses no address.
  await page.route(/\/events\/.+\/participants/, async route => {
    const response = await route.fetch();
    const body = await response.text();
    await route.fulfill({
      response,
      body: body.replace('"invited"', '"undeliverable"'),
    });
  });
  await tapButton(page, /^Participants/);
  await expect(getText(page, 'Email not delivered')).toBeVisible();
  await captureScreen(page, 'participants-undeliverable-row');
  await tapButton(page, /Đuro Šimić/);
  await expect(getText(page, /refused the email to duro@/)).toBeVisible();
  await captureScreen(page, 'participants-undeliverable');
});

test('full lists, long names and refusals', async ({ openApp }) => {
  const page = await openApp(await createRoster());
  await tapButton(page, /^Participants/);
  await expect(getButton(page, /Ana Kovač/)).toBeVisible();
  await captureScreen(page, 'participants-list');
  await tapButton(page, /Ana Kovač/);
  await captureScreen(page, 'participants-deletion-request');
  await tapButton(page, 'Back');
  await tapButton(page, /Hildegard/);
  await captureScreen(page, 'participants-long-name');
  await tapButton(page, 'Edit participant');
  await page.getByRole('textbox', { name: 'Email' }).fill('hildegard@');
  await tapButton(page, 'Save');
  await captureScreen(page, 'participants-edit-refused');
  await tapButton(page, 'Close');
  await tapButton(page, 'Discard changes');
  await tapButton(page, 'Back');
  await tapButton(page, 'Status: All');
  await captureScreen(page, 'participants-filter');
  await page.getByRole('radio', { name: 'Deactivated' }).tap();
  await captureScreen(page, 'participants-no-results');
  await tapButton(page, 'Back');

  await tapButton(page, /^Groups/);
  await captureScreen(page, 'groups-list');
  await page.context().setOffline(true);
  await tapButton(page, /^Austria/);
  await captureScreen(page, 'groups-offline');
  await page.context().setOffline(false);
  await tapButton(page, 'Edit group');
  await page.getByRole('textbox', { name: 'Group name' }).fill('croatia');
  await tapButton(page, 'Save');
  await expect(getText(page, /already has this name/)).toBeVisible();
  await captureScreen(page, 'groups-name-refused');
});
