import { api } from '@watthall/core/endpoints';

import { createOrganization } from '../test/support/server/organizations';
import { createSite } from '../test/support/server/site';
import { expect, test } from './support/fixtures';
import { openAs } from './support/session';

async function openController(page, site) {
  await openAs(
    page,
    site.admin,
    `/locations/${site.location.id}/controllers?selected=${site.controller.id}`,
  );
  return page.getByTestId('detail-pane');
}

async function readCredentials(page) {
  const settings = await page.getByTestId('controller-settings').innerText();
  return {
    serial: settings.match(/^CONTROLLER_SERIAL=(.+)$/m)[1],
    key: settings.match(/^CONTROLLER_KEY=(.+)$/m)[1],
  };
}

test('a new controller comes online with the displayed settings', async ({
  page,
  server,
  startSimulation,
}) => {
  const { admin, location } = await createOrganization(server);
  await openAs(page, admin, `/locations/${location.id}`);

  await page.getByRole('button', { name: 'Add controller' }).click();
  await page.getByLabel('Serial').fill('WH-0001');
  await page.getByRole('button', { name: 'Save' }).click();
  await startSimulation(await readCredentials(page));

  await expect(page.getByTestId('controller-settings')).toContainText(`SERVER_URL=${server.url}`);
  await expect(page.getByTestId('detail-pane').getByText('Online', { exact: true })).toBeVisible();
});

test('leaving the screen asks whether a new key is saved', async ({ page, server }) => {
  const { admin, location } = await createOrganization(server);
  await openAs(page, admin, `/locations/${location.id}/controllers?selected=new`);
  await page.getByLabel('Serial').fill('WH-0003');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByTestId('controller-settings')).toBeVisible();

  await page.getByRole('tab', { name: 'Devices' }).click();
  await page.getByRole('button', { name: 'Not yet' }).click();

  await expect(page.getByTestId('controller-settings')).toBeVisible();
});

test('discovered units are added at once and answer', async ({ page, server, startSimulation }) => {
  const site = await createSite(server);
  await startSimulation(site.controller);
  const detail = await openController(page, site);

  await detail.getByRole('button', { name: 'Review and add' }).click();
  await page.getByRole('checkbox', { name: 'Corridor switch left' }).click();
  await page
    .getByRole('group', { name: 'Corridor switch right' })
    .getByLabel('Name')
    .fill('Stairs');
  await page.getByRole('radio', { name: 'No, sub-meter' }).click();
  await page.getByRole('button', { name: 'Add 6 units' }).click();

  await expect(detail.getByRole('group', { name: 'Units answering' })).toContainText(/6\s*of 6/);
  await expect(detail.getByText('Stairs')).toBeVisible();
  await expect(detail.getByText('1 new unit found')).toBeVisible();
});

test('a restart shows its outcome', async ({ page, server, startSimulation }) => {
  const site = await createSite(server);
  await startSimulation(site.controller);
  const detail = await openController(page, site);

  await detail.getByRole('button', { name: 'Restart' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Restart' }).click();

  await expect(detail.getByText('Restart completed')).toBeVisible();
});

test('a full sync shows its outcome', async ({ page, server, startSimulation }) => {
  const site = await createSite(server);
  await startSimulation(site.controller);
  const detail = await openController(page, site);

  await detail.getByRole('button', { name: 'Full sync' }).click();

  await expect(detail.getByText('Full sync completed')).toBeVisible();
});

test('a replacement takes over the units from the old key', async ({
  page,
  server,
  startSimulation,
}) => {
  const site = await createSite(server);
  await site.addDevice();
  const detail = await openController(page, site);

  await detail.getByRole('button', { name: 'Replace controller' }).click();
  await page.getByLabel('Serial of the new box').fill('WH-0002');
  await page.getByRole('button', { name: 'Replace', exact: true }).click();
  await startSimulation(await readCredentials(page));

  await expect(detail.getByRole('group', { name: 'Units answering' })).toContainText(/1\s*of 1/);
  expect((await site.controllerClient.send(api.protocol.getInbox)).status).toBe(401);
});

test('a controller without units is deleted', async ({ page, server }) => {
  const detail = await openController(page, await createSite(server));

  await detail.getByRole('button', { name: 'Delete controller' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('No controller here yet')).toBeVisible();
});
