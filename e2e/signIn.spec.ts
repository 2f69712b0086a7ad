import { api } from '@watthall/core/endpoints';

import { createOrganization, generateEmail } from '../test/support/server/organizations';
import { expect, test } from './support/fixtures';
import { listMails } from './support/mail';

async function signInWithMailedCode(page, server, email) {
  await page.goto('/');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('Check your mail')).toBeVisible();
  const [code] = listMails(server, email).at(-1).text.match(/\d{8}/);
  await page.getByLabel('Code').fill(code);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

test('acceptance 1: a new account goes through Onboarding to empty tiles', async ({
  page,
  server,
}) => {
  await signInWithMailedCode(page, server, generateEmail());
  await page.getByLabel('Organisation name').fill('Harbour Estates');
  await page.getByLabel('Location name').fill('North Depot');
  await page.getByLabel('Address').fill('Kaistrasse 1, Hamburg');
  await page.getByLabel('Latitude').fill('53.54');
  await page.getByLabel('Longitude').fill('9.99');
  await page.getByRole('button', { name: 'Create organisation' }).click();

  await expect(page.getByRole('heading', { name: 'North Depot' })).toBeVisible();
  await expect(page.getByTestId('power-tile')).toContainText('—');
  await expect(page.getByTestId('today-tile')).toContainText('—');
  await expect(page).toHaveURL(/\/locations\/[\w-]+$/);
});

test('an invited person joins instead of going through Onboarding', async ({ page, server }) => {
  const { admin } = await createOrganization(server);
  const email = generateEmail();
  await admin.call(api.memberships.invite, { body: { email, role: 'operator' } });
  await signInWithMailedCode(page, server, email);

  await page.getByRole('button', { name: 'Join Harbour Estates' }).click();

  await expect(page.getByRole('button', { name: 'Harbour Office' })).toBeVisible();
  await expect(page).toHaveURL('/');
});

test.describe('on a German device', () => {
  test.use({ locale: 'de-DE' });

  test('the sign-in page and its mail are German', async ({ page, server }) => {
    const email = generateEmail();
    await page.goto('/');
    await page.getByRole('button', { name: 'Anmelden' }).click();
    await page.getByLabel('E-Mail-Adresse').fill(email);
    await page.getByRole('button', { name: 'Code senden' }).click();
    await expect(page.getByText('Prüfen Sie Ihr Postfach')).toBeVisible();
    expect(listMails(server, email)).toMatchObject([{ subject: 'Ihr Anmeldecode für Watthall' }]);
  });
});
