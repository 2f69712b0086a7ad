import { api } from '@watthall/core/endpoints';

import { addController, createSite } from '../test/support/server/site';
import { openDetail, startDevices } from './support/devices';
import { expect, test } from './support/fixtures';
import { openAs } from './support/session';

async function selectMember(page, name) {
  await page.getByRole('button', { name: /^Devices:/ }).click();
  await page.getByRole('checkbox', { name }).click();
  await page.getByRole('button', { name: 'Done' }).click();
}

test('a new group appears in the list', async ({ page, server }) => {
  const site = await createSite(server);
  await site.addDevice({ name: 'Lobby' });
  await openAs(page, site.admin, `/locations/${site.location.id}/devices`);
  await page.getByRole('radio', { name: 'Groups' }).click();
  await page.getByRole('button', { name: 'Add group' }).first().click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Ground floor');
  await selectMember(page, 'Lobby');

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByTestId('group-row')).toContainText('Ground floor');
});

test('a group command names the member that did not respond', async ({
  page,
  server,
  startSimulation,
}) => {
  const site = await createSite(server);
  const failingSite = await addController(server, site);
  const members = [
    await site.addDevice(),
    await site.addDevice({ type: 'relay' }),
    await failingSite.addDevice({ name: 'Garage' }),
  ];
  const group = await site.addGroup(members);
  await startDevices(site, startSimulation);
  const { version: configVersion } = await failingSite.syncConfig();
  const detail = await openDetail(page, site.admin, group);

  await detail.getByRole('button', { name: 'All on' }).click();
  await expect(detail.getByText('Waiting · 2 of 3 confirmed')).toBeVisible();
  const { commands } = await failingSite.getInbox({ configVersion });
  const body = { commandId: commands[0].commandId, status: 'failed' };
  await failingSite.controllerClient.call(api.protocol.sendAcknowledgement, { body });

  await expect(detail.getByText('2 of 3 confirmed', { exact: true })).toBeVisible();
  await expect(detail.getByText('Did not respond: Garage')).toBeVisible();
});

test('a member whose schedules would overlap is refused', async ({ page, server }) => {
  const site = await createSite(server);
  const group = await site.addGroup([await site.addDevice()]);
  await site.addSchedule([group]);
  await site.addSchedule([await site.addDevice({ name: 'Lobby' })], { name: 'Lobby lights' });
  await openDetail(page, site.admin, group);
  await page.getByRole('button', { name: 'Edit group' }).click();
  await selectMember(page, 'Lobby');

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('alert')).toContainText('“Lobby lights”');
});

test('deleting a group first shows what is deleted with it', async ({ page, server }) => {
  const site = await createSite(server);
  const group = await site.addGroup([await site.addDevice()]);
  await site.addSchedule([group]);
  await openDetail(page, site.admin, group);

  await page.getByRole('button', { name: 'Delete group' }).click();
  await expect(page.getByRole('dialog')).toContainText(/Office lights.*Deleted too/);
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('No groups yet')).toBeVisible();
});
