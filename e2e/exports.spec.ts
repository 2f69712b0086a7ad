import { api } from '@watthall/core/endpoints';

import { openPack, parseCsv } from '../test/support/auditor/packReader';
import {
  addBill,
  addSteadyMeter,
  createUtcSite,
  saveGridMix,
} from '../test/support/reports/fixtures';
import { expect, test } from './support/fixtures';
import {
  createMeteredAndBilledSites,
  LAST_MONTH,
  LAST_YEAR,
  METERED_DAY,
  METERED_DAY_START,
} from './support/reportData';
import {
  downloadExport,
  downloadReportCsv,
  getRowCells,
  selectDates,
  selectOption,
  selectReportKind,
  startExport,
} from './support/reports';
import { openAs } from './support/session';

const PACK_DOWNLOAD_URL = /\/api\/partner-pack\?/;

async function openPackDialog(page, site) {
  await openAs(page, site.admin, `/locations/${site.location.id}/reports?export=pack`);
}

test('acceptance 7: 1000 kWh from the grid at a factor of 0.4 is 400 kg', async ({
  page,
  server,
}) => {
  const site = await createUtcSite(server);
  await saveGridMix(site, 0.4);
  await addSteadyMeter(site, METERED_DAY_START, 10, 100);
  await openAs(page, site.admin, `/locations/${site.location.id}/reports`);

  await selectReportKind(page, 'CO₂ Footprint');
  await selectOption(page, 'Period', 'Last year');

  await expect(page.getByTestId('co2-total')).toHaveText(/^CO₂ footprint400\s*kg/);
  const { bytes } = await downloadReportCsv(page);
  expect(parseCsv(bytes, ',').filter((row) => row.co2Kg !== null)).toMatchObject([
    { source: 'grid', sharePct: 100, kwh: 1000, kgCO2PerKWh: 0.4, co2Kg: 400 },
  ]);
});

test('acceptance 8: the German locale exports the scorecard with decimal commas and semicolons', async ({
  page,
  server,
}) => {
  const site = await createUtcSite(server);
  await addBill(site, LAST_MONTH, 1234.5);
  await site.admin.call(api.account.updatePreferences, {
    body: { language: 'en', locale: 'de-DE' },
  });
  await openAs(page, site.admin, '/reports');
  await selectOption(page, 'Period', 'Last month');

  const { name, bytes } = await downloadReportCsv(page);

  const [header, row] = String(bytes).split('\r\n');
  expect(name).toBe(`watthall-scorecard-${LAST_MONTH.from}-to-${LAST_MONTH.to}.csv`);
  expect(header).toMatch(/^\uFEFFlocationId;locationName;month;thisMonthKwh;/);
  expect(row).toContain(`;Harbour Office;${LAST_MONTH.from.slice(0, 7)};1234,5;`);
});

test('the export dialog can select another locale than the user’s', async ({ page, server }) => {
  const site = await createUtcSite(server);
  await addBill(site, LAST_MONTH, 1234.5);
  await openAs(page, site.admin, '/reports');
  await selectOption(page, 'Period', 'Last month');

  await page.getByRole('button', { name: 'Export CSV' }).click();
  await selectOption(page, 'Number format', 'Dansk');
  const { bytes } = await downloadExport(page);

  expect(String(bytes)).toContain(';1234,5;');
});

test('the screen, the CSV and the pack have the same energy and CO2 figures', async ({
  page,
  server,
}) => {
  const { office } = await createMeteredAndBilledSites(server);
  await openAs(page, office.admin, '/reports');
  await selectReportKind(page, 'CO₂ Footprint');
  await selectDates(page, METERED_DAY);

  await expect(getRowCells(page, 'Energy in detail', 'Total')).toHaveText([
    'Total',
    '1,500',
    '600',
    '400',
    '500',
    '0.350',
  ]);
  await expect(getRowCells(page, 'By location', 'Harbour Office').nth(1)).toHaveText('400');
  await expect(getRowCells(page, 'By location', 'North Depot').nth(1)).toHaveText('125');
  await expect(getRowCells(page, 'By location', 'Total').nth(1)).toHaveText('525');

  const expectedRows = [
    { locationName: 'Harbour Office', kwh: 1000, measuredKwh: 600, estimatedKwh: 400, co2Kg: 400 },
    { locationName: 'North Depot', kwh: 500, billedKwh: 500, co2Kg: 125 },
  ];
  const csv = await downloadReportCsv(page);
  expect(parseCsv(csv.bytes, ',')).toMatchObject(expectedRows);

  await page.getByRole('button', { name: 'Partner pack' }).click();
  const pack = openPack((await downloadExport(page)).bytes);
  expect(pack.readRows('summary.csv')).toMatchObject([
    ...expectedRows,
    { level: 'total', kwh: 1500, measuredKwh: 600, estimatedKwh: 400, billedKwh: 500, co2Kg: 525 },
  ]);
});

test('the screen, the CSV and the pack have the same health figures', async ({ page, server }) => {
  const { office } = await createMeteredAndBilledSites(server);
  await openAs(page, office.admin, '/reports');
  await selectReportKind(page, 'Environmental Health');
  await selectDates(page, METERED_DAY);
  await selectOption(page, 'Standard', 'WELL v2');

  await expect(page.getByText('Rated against WELL v2')).toBeVisible();
  await expect(getRowCells(page, 'By location', 'Total')).toHaveText([
    'Total',
    '50.0 %',
    '20.0 %',
    '10.0 %',
    '80 %',
  ]);

  const expectedShares = { standard: 'WELL', goodPct: 50, moderatePct: 20, poorPct: 10 };
  const csv = await downloadReportCsv(page);
  expect(parseCsv(csv.bytes, ',')[0]).toMatchObject({ metric: 'overall', ...expectedShares });

  await page.getByRole('button', { name: 'Partner pack' }).click();
  const pack = openPack((await downloadExport(page)).bytes);
  expect(pack.readRows('summary.csv').at(-1)).toMatchObject(expectedShares);
});

test('a location’s pack contains its raw readings on request', async ({ page, server }) => {
  const { office } = await createMeteredAndBilledSites(server);
  await openPackDialog(page, office);

  await page.getByRole('dialog').getByRole('button', { name: 'Period:' }).click();
  await page.getByRole('menuitem', { name: 'Last year' }).click();
  await page.getByRole('switch', { name: 'Include raw readings' }).click();
  const pack = openPack((await downloadExport(page)).bytes);

  const registerReadings = pack.readRows('samples/readings').filter((row) => row.metric === 'kWh');
  expect(registerReadings.map((row) => row.value)).toEqual([5000, 5300, 5600, 6000]);
  expect(pack.readRows('locations.csv')).toMatchObject([{ locationName: 'Harbour Office' }]);
  expect(pack.readText('SHA256SUMS')).toBe(pack.calculateChecksums());
});

test('the readiness list links to the missing energy mix', async ({ page, server }) => {
  const site = await createUtcSite(server);
  await openPackDialog(page, site);

  await page.getByRole('button', { name: 'No energy mix' }).click();

  await expect(page.getByText('No energy mix yet')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a broken pack download saves no file and can be retried', async ({ page, server }) => {
  await openPackDialog(page, await createUtcSite(server));
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await page.route(PACK_DOWNLOAD_URL, (route) => route.abort('connectionreset'), { times: 1 });

  await startExport(page);
  await expect(page.getByRole('alert')).toContainText('No file was exported');
  await downloadExport(page);

  expect(downloads).toHaveLength(1);
});

test('canceling the pack aborts its request', async ({ page, server }) => {
  await openPackDialog(page, await createUtcSite(server));
  // The handler leaves the request pending.
  await page.route(PACK_DOWNLOAD_URL, () => {});
  await startExport(page);
  await expect(page.getByRole('progressbar', { name: 'Export progress' })).toBeVisible();

  const abortedRequest = page.waitForEvent('requestfailed', (request) =>
    PACK_DOWNLOAD_URL.test(request.url()),
  );
  await page.getByRole('button', { name: 'Cancel export' }).click();

  expect((await abortedRequest).failure().errorText).toBe('net::ERR_ABORTED');
  await expect(page.getByRole('button', { name: 'Export', exact: true })).toBeEnabled();
});

test('a report above the row limit names the limit and exports all rows', async ({
  page,
  server,
}) => {
  const site = await createUtcSite(server);
  await openAs(page, site.admin, '/reports');
  await selectReportKind(page, 'Custom');
  await selectOption(page, 'Interval', 'By hour');
  await selectDates(page, { from: `${LAST_YEAR - 2}-01-01`, to: `${LAST_YEAR}-12-31` });

  await expect(page.getByText('the limit is 20,000')).toBeVisible();
  await page.getByRole('button', { name: 'Export all rows' }).click();
  const { bytes } = await downloadExport(page);

  expect(String(bytes).split('\r\n').length).toBeGreaterThan(3 * 365 * 24);
});
