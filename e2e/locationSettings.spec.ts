import { readFile } from 'node:fs/promises';

import { api } from '@watthall/core/endpoints';

import { createOrganization } from '../test/support/server/organizations';
import { expect, test } from './support/fixtures';
import { openAs } from './support/session';

async function openSettings(page, server, section) {
  const { admin, location } = await createOrganization(server);
  await openAs(page, admin, `/locations/${location.id}/settings?selected=${section}`);
  return { admin, params: { id: location.id } };
}

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

test('overnight hours are copied to another day and saved', async ({ page, server }) => {
  const { admin, params } = await openSettings(page, server, 'hours');
  await page.getByLabel('Friday closes').fill('02:00');
  await expect(page.getByText('Closes after midnight')).toBeVisible();
  await pressButton(page, 'Copy Friday to other days');
  await page.getByRole('checkbox', { name: 'Saturday', exact: true }).click();
  await pressButton(page, 'Copy');
  await pressButton(page, 'Save');

  await expect(page.getByText('Open 76 h a week')).toBeVisible();
  const { hours } = await admin.call(api.locations.get, { params });
  expect(hours).toContainEqual({ weekday: 6, open: '08:00', close: '02:00', closed: false });
});

test('an energy mix is saved only once it totals 100 %', async ({ page, server }) => {
  const { admin, params } = await openSettings(page, server, 'energyMix');
  await pressButton(page, 'Set energy mix');
  await page.getByLabel('Share', { exact: true }).fill('75');
  await page.getByLabel('CO₂ factor').fill('0.4');
  await pressButton(page, 'Save');
  await expect(page.getByText('The shares must add up to 100 %.')).toBeVisible();

  await pressButton(page, 'Add source');
  await pressButton(page, 'Save');
  await expect(page.getByTestId('detail-pane').getByText('0.300 kg CO₂/kWh')).toBeVisible();
  expect(await admin.call(api.energyMix.list, { params })).toMatchObject([
    {
      sources: [
        { kind: 'grid', sharePct: 75 },
        { kind: 'solar', sharePct: 25 },
      ],
    },
  ]);
});

test('a filled-in template is imported after its ambiguities are answered @phone', async ({
  page,
  server,
}) => {
  const { admin, params } = await openSettings(page, server, 'bills');
  await pressButton(page, 'Import CSV');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Get the template'),
  ]);
  const template = await readFile(await download.path(), 'utf8');
  const buffer = Buffer.from(template.replace(',,,,', ',01/02/2025,01/03/2025,1.234,INV-7'));
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose file'),
  ]);
  await chooser.setFiles({ name: 'bills.csv', mimeType: 'text/csv', buffer });

  await page.getByRole('radio', { name: '1 Feb 2025 (day first)' }).click();
  await expect(page.getByRole('button', { name: 'Import', exact: true })).toBeDisabled();
  await page.getByRole('radio', { name: '1234 kWh' }).click();
  await pressButton(page, 'Import 1 bill');

  await expect(page.getByRole('button', { name: /1 Feb – 1 Mar 2025.*INV-7/ })).toBeVisible();
  expect(await admin.call(api.bills.list, { params })).toMatchObject([
    { from: '2025-02-01', to: '2025-03-01', kwh: 1234 },
  ]);
});

test("social data of one year shows beside the next year's", async ({ page, server }) => {
  await openSettings(page, server, 'social');
  await pressButton(page, 'Previous year');
  await pressButton(page, 'Edit Diversity');
  await page.getByLabel('Employees').fill('40');
  await pressButton(page, 'Save');
  await pressButton(page, 'Next year');
  const row = page
    .getByRole('table', { name: 'Diversity' })
    .getByRole('row', { name: 'Employees' });
  await expect(row.getByRole('cell')).toHaveText(['Employees', '—', '40']);
});

test('a location is deleted only after its name is typed', async ({ page, server }) => {
  await openSettings(page, server, 'general');
  await pressButton(page, 'Delete location');
  const nameField = page.getByLabel('Type “Harbour Office” to confirm');
  await nameField.fill('Harbour');
  await expect(page.getByRole('button', { name: 'Delete for good' })).toBeDisabled();
  await nameField.fill('Harbour Office');
  await pressButton(page, 'Delete for good');
  await expect(page.getByText('Add your first location')).toBeVisible();
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('the floor area takes a decimal comma', async ({ page, server }) => {
    const { admin, params } = await openSettings(page, server, 'general');
    await page.getByLabel('Fläche').fill('2.400,5');
    await pressButton(page, 'Speichern');
    await expect(page.getByText('2.400,5 m²')).toBeVisible();
    expect((await admin.call(api.locations.get, { params })).floorAreaM2).toBe(2400.5);
  });
});
