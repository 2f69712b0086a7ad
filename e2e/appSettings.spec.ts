import { MINUTE_MS } from '@watthall/core/time/durations';

import { createOrganization, generateEmail } from '../test/support/server/organizations';
import { expect, test } from './support/fixtures';
import { listMails } from './support/mail';
import { openAs } from './support/session';

function setVisibilityState(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { configurable: true, value });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, visibilityState);
}

test.beforeEach(async ({ page, server }) => {
  const { admin } = await createOrganization(server);
  await openAs(page, admin, '/settings');
});

test('acceptance 9: 6 minutes in the background end a session with a 5-minute timeout', async ({
  page,
}) => {
  await page.getByLabel('Background timeout').fill('5');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Saved')).toBeVisible();

  await setVisibilityState(page, 'hidden');
  await expect(page.getByTestId('privacy-cover')).toBeVisible();
  await page.clock.setSystemTime(Date.now() + 6 * MINUTE_MS);
  await setVisibilityState(page, 'visible');

  await expect(page.getByText('Signed out for security')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('the sample follows the chosen region', async ({ page }) => {
  await page.getByRole('button', { name: 'Region: Same as this device' }).click();
  await page.getByText('Deutsch (Deutschland)').click();
  await expect(page.getByText(/^Example: 12\.345,6 kWh · .* · 18:30$/)).toBeVisible();
});

test('German applies to every tab and to invitation mails', async ({ page, server }) => {
  const email = generateEmail();
  await page.getByRole('button', { name: 'Language: Same as this device' }).click();
  await page.getByRole('menuitem', { name: 'Deutsch' }).click();
  await expect(page.getByText('Sprache und Region')).toBeVisible();

  await page.getByRole('tab', { name: 'Meldungen' }).click();
  await expect(page.getByText('Keine Meldungen')).toBeVisible();

  await page.getByRole('tab', { name: 'Team' }).click();
  await page.getByRole('button', { name: 'Einladen' }).click();
  await page.getByLabel('E-Mail-Adresse').fill(email);
  await page.getByRole('button', { name: 'Einladung senden' }).click();
  await expect(page.getByText('Eingeladen')).toBeVisible();
  expect(listMails(server, email)[0].subject).toBe('Harbour Estates lädt Sie zu Watthall ein');

  await page.getByRole('tab', { name: 'Standorte' }).click();
  await page.getByRole('button', { name: 'Harbour Office' }).click();
  await expect(page.getByRole('tab', { name: 'Geräte' })).toBeVisible();
});

test('signing out returns to Sign-in', async ({ page }) => {
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
