import { readFile } from 'node:fs/promises';

export function selectReportKind(page, name) {
  return page.getByRole('radio', { name }).click();
}

export async function selectOption(page, fieldLabel, optionName) {
  await page.getByRole('button', { name: `${fieldLabel}:` }).click();
  await page.getByRole('menuitem', { name: optionName }).click();
}

export async function selectDates(page, { from, to }) {
  await selectOption(page, 'Period', 'Other dates');
  await page.getByLabel('First day').fill(from);
  await page.getByLabel('Last day').fill(to);
  await page.getByRole('button', { name: 'Apply' }).click();
}

export function startExport(page) {
  return page.getByRole('button', { name: 'Export', exact: true }).click();
}

/** Submits the open export dialog, and returns the file that the browser downloads. */
export async function downloadExport(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), startExport(page)]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

export async function downloadReportCsv(page) {
  await page.getByRole('button', { name: 'Export CSV' }).click();
  return downloadExport(page);
}

export function getRowCells(page, tableName, rowText) {
  return page
    .getByRole('table', { name: tableName })
    .getByRole('row')
    .filter({ hasText: rowText })
    .getByRole('cell');
}
