import { api } from '@watthall/core/endpoints';
import { addDaysToDate } from '@watthall/core/time/calendar';

import {
  addBill,
  addRegisterMeter,
  addSteadyMeter,
  addUtcSite,
  createUtcSite,
  saveDiversityCounts,
} from '../test/support/reports/fixtures';
import { expect, test } from './support/fixtures';
import {
  createMeteredAndBilledSites,
  LAST_MONTH,
  LAST_YEAR,
  METERED_DAY,
} from './support/reportData';
import { getRowCells, selectOption, selectReportKind } from './support/reports';
import { openAs } from './support/session';

const LAST_MONTH_START = `${LAST_MONTH.from}T00:00:00Z`;

async function openLastMonthSamples(page, site) {
  await openAs(page, site.admin, '/reports');
  await selectOption(page, 'Period', 'Last month');
  await page.getByRole('button', { name: 'View samples' }).click();
}

test('a location without a mix has no footprint and links to the mix form', async ({
  page,
  server,
}) => {
  const site = await createUtcSite(server);
  await addBill(site, METERED_DAY, 500);
  await openAs(page, site.admin, '/reports');
  await selectReportKind(page, 'CO₂ Footprint');
  await selectOption(page, 'Period', 'Last year');

  await expect(page.getByTestId('co2-total')).toContainText('—');
  await page.getByRole('button', { name: 'Set energy mix' }).click();

  await expect(page.getByText('No energy mix yet')).toBeVisible();
});

test('the social report combines counts and shows the previous year', async ({ page, server }) => {
  const office = await createUtcSite(server);
  const depot = await addUtcSite(office, { name: 'North Depot' });
  await addUtcSite(office, { name: 'Harbour Lab' });
  await saveDiversityCounts(office, LAST_YEAR - 1, { employees: 80, women: 20 });
  await saveDiversityCounts(office, LAST_YEAR, { employees: 90, women: 27 });
  await saveDiversityCounts(depot, LAST_YEAR, { employees: 10, women: 9 });
  await openAs(page, office.admin, '/reports');

  await selectReportKind(page, 'Social');
  await selectOption(page, 'Period', 'Last year');

  await expect(getRowCells(page, 'Diversity', /^Women\d/)).toHaveText([
    /2 of 3 locations reporting/,
    '36.0 %',
    '25.0 %',
  ]);
});

test('a saved custom report reopens with its settings after a reload @phone', async ({
  page,
  server,
}) => {
  const { office } = await createMeteredAndBilledSites(server);
  await openAs(page, office.admin, '/reports');
  await selectReportKind(page, 'Custom');
  await selectOption(page, 'Interval', 'By month');
  await selectOption(page, 'Period', 'Last year');
  await page.getByRole('button', { name: 'Locations:' }).click();
  await page.getByRole('checkbox', { name: 'North Depot' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: 'Saved reports' }).click();
  await page.getByRole('button', { name: 'Save this report' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Office energy');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('button', { name: /^Office energy/ })).toBeVisible();
  await page.reload();
  await page.getByRole('button', { name: 'Saved reports' }).click();
  await page.getByRole('button', { name: /^Office energy/ }).click();

  await expect(page.getByTestId('custom-kWh')).toContainText('1,000');
  await expect(getRowCells(page, 'Energy', `June ${LAST_YEAR}`).nth(1)).toHaveText('1,000');
});

test('a saved report is deleted after confirmation', async ({ page, server }) => {
  const { admin } = await createUtcSite(server);
  await admin.call(api.savedReports.create, {
    body: { name: 'Audit', kind: 'co2', ...METERED_DAY },
  });
  await openAs(page, admin, '/reports');

  await page.getByRole('button', { name: 'Saved reports' }).click();
  await page.getByRole('button', { name: 'Delete Audit' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('No saved reports yet')).toBeVisible();
  expect(await admin.call(api.savedReports.list)).toEqual([]);
});

test('samples mark a skipped reading', async ({ page, server }) => {
  const site = await createUtcSite(server);
  await addRegisterMeter(site, LAST_MONTH_START, [900, 901, 1896, 903, 904]);
  await openLastMonthSamples(page, site);
  await expect(page.getByTestId('sample-row')).toHaveCount(5);

  await page.getByRole('checkbox', { name: 'Skipped and resets' }).click();

  await expect(page.getByTestId('sample-row')).toHaveText([/Skipped: spike1896 kWh/]);
});

test('samples load the next page at the end of the list', async ({ page, server }) => {
  const site = await createUtcSite(server);
  await addSteadyMeter(site, LAST_MONTH_START, 70, 1);
  await openLastMonthSamples(page, site);
  const list = page.getByTestId('sample-list');
  await list.getByText('1000 kWh').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    expect(await list.getByText('1070 kWh').isVisible()).toBe(true);
  }).toPass();
});

test('samples start on the selected date', async ({ page, server }) => {
  const site = await createUtcSite(server);
  await addSteadyMeter(site, LAST_MONTH_START, 24, 1);
  await openLastMonthSamples(page, site);

  await page.getByLabel('From', { exact: true }).fill(addDaysToDate(LAST_MONTH.from, 1));

  await expect(page.getByTestId('sample-row')).toHaveText([/1024 kWh/]);
});
