import { expect } from './fixtures';
import { openAs } from './session';

/** Opens the `schedules` or `rules` tab as the admin of `site`. */
export function openAutomationTab(page, site, tab, selectedId = '') {
  return openAs(page, site.admin, `/locations/${site.location.id}/${tab}?selected=${selectedId}`);
}

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope, label) {
  return scope.getByLabel(label, { exact: true });
}

export async function selectOption(page, label, optionName) {
  await page.getByRole('button', { name: new RegExp(`^${label}:`) }).click();
  await page.getByRole('menuitem', { name: new RegExp(`^${optionName}`) }).click();
}

export async function selectTarget(page, { name }) {
  await page.getByRole('button', { name: /^Devices and groups:/ }).click();
  await page.getByRole('checkbox', { name }).click();
  await getButton(page, 'Done').click();
}

export async function saveEditor(page) {
  await getButton(page, 'Save').click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
}
