import { createSite } from '../test/support/server/site';
import { openDetail } from './support/devices';
import { expect, test } from './support/fixtures';
import { openAs } from './support/session';

async function openDeviceForm(page, site, { name, type }) {
  await openAs(page, site.admin, `/locations/${site.location.id}/devices`);
  await page.getByRole('button', { name: 'Add device' }).first().click();
  const form = page.getByRole('dialog', { name: 'Add device' });
  await form.getByLabel('Name', { exact: true }).fill(name);
  await form.getByRole('button', { name: 'Type:' }).click();
  await page.getByRole('menuitem', { name: type }).click();
  return form;
}

test('a device added with a discovered Zigbee name answers commands @phone', async ({
  page,
  server,
  startSimulation,
}) => {
  const site = await createSite(server);
  await startSimulation(site.controller);
  const form = await openDeviceForm(page, site, { name: 'Reception', type: 'Dimmable light' });

  await form.getByRole('radio', { name: 'Zigbee2MQTT' }).click();
  await form.getByRole('button', { name: 'Found by the controller' }).click();
  await page.getByRole('menuitem', { name: 'Reception pendant' }).click();
  await form.getByRole('button', { name: 'Save' }).click();
  const detail = page.getByTestId('detail-pane');
  await detail.getByRole('switch', { name: 'Reception', exact: true }).click();

  await expect(detail.getByText('Confirmed by the device')).toBeVisible();
  const [device] = (await site.getLive()).devices;
  expect(device.connection).toEqual({ driver: 'zigbee2mqtt', name: 'Reception pendant' });
});

test('a register map is saved from decimal and hexadecimal entries', async ({ page, server }) => {
  const site = await createSite(server);
  const form = await openDeviceForm(page, site, { name: 'Extractor', type: 'Motor' });

  await form.getByRole('radio', { name: 'Modbus TCP' }).click();
  await form.getByLabel('Host').fill('127.0.0.1');
  await form.getByRole('group', { name: 'Register 1' }).getByLabel('Address').fill('0x2000');
  await form.getByLabel('On value').fill('0x12');
  await form.getByLabel('Off value').fill('1');
  await form.getByRole('group', { name: 'Register 2' }).getByLabel('Address').fill('8193');
  await form.getByRole('button', { name: 'Save' }).click();

  await expect(form).toBeHidden();
  const [device] = (await site.getLive()).devices;
  expect(device.connection.profile).toMatchObject([
    { metric: 'state', table: 'holdingRegister', address: 8192, onValue: 18, offValue: 1 },
    { metric: 'level', table: 'holdingRegister', address: 8193, scale: 0.02 },
  ]);
});

test('deleting a sensor lists the rule that uses it', async ({ page, server }) => {
  const site = await createSite(server);
  await site.addRule(await site.addSensor(), [await site.addDevice()], { name: 'Fresh air' });
  await openAs(page, site.admin, `/locations/${site.location.id}/sensors`);

  await page.getByRole('button', { name: 'Delete sensor' }).click();
  await expect(page.getByRole('dialog').getByText('Fresh air')).toBeVisible();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('No sensors yet')).toBeVisible();
});

test('a meter is changed to a sub-meter', async ({ page, server }) => {
  const site = await createSite(server);
  await openDetail(page, site.admin, await site.addMeter());

  await page.getByRole('button', { name: 'Edit device' }).click();
  await page.getByRole('radio', { name: 'No, sub-meter' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await site.getLive()).devices).toMatchObject([{ countsInTotal: false }]);
});
