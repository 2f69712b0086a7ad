import { api } from '@watthall/core/endpoints';

import {
  createMember,
  createOrganization,
  generateEmail,
} from '../test/support/server/organizations';
import { expect, test } from './support/fixtures';
import { listMails } from './support/mail';
import { openAs } from './support/session';

let admin;
let organization;

test.beforeEach(async ({ server }) => {
  ({ admin, organization } = await createOrganization(server));
});

function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function changeRole(page, memberName, role) {
  await clickButton(page, memberName);
  await page.getByRole('radio', { name: role }).click();
  await clickButton(page, 'Save');
}

test('an invitation is listed with its role', async ({ page }) => {
  const email = generateEmail();
  await openAs(page, admin, '/team');
  await clickButton(page, 'Invite');
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('radio', { name: 'Operator' }).click();
  await clickButton(page, 'Send invitation');
  await expect(page.getByRole('button', { name: `${email} Operator Invited` })).toBeVisible();
});

test('an invitation can be sent again', async ({ page, server }) => {
  const email = generateEmail();
  await admin.call(api.memberships.invite, { body: { email, role: 'viewer' } });
  await openAs(page, admin, '/team');
  await clickButton(page, /Invited/);
  await clickButton(page, 'Send again');
  await expect.poll(() => listMails(server, email)).toHaveLength(2);
});

test('the list shows a changed role', async ({ page, server }) => {
  await createMember(server, organization, 'viewer');
  await openAs(page, admin, '/team');
  await changeRole(page, /Viewer/, 'Operator');
  await expect(page.getByRole('button', { name: /Operator/ })).toBeVisible();
});

test('a removed member leaves the list', async ({ page, server }) => {
  await createMember(server, organization, 'viewer');
  await openAs(page, admin, '/team');
  await clickButton(page, /Viewer/);
  await clickButton(page, 'Remove from team');
  await clickButton(page, 'Remove');
  await expect(page.getByText('1 person')).toBeVisible();
});

test('the last admin is told why their role cannot change', async ({ page }) => {
  await openAs(page, admin, '/team');
  await changeRole(page, /Admin You/, 'Viewer');
  await expect(page.getByText('Your organisation needs at least one admin.')).toBeVisible();
});

test('an admin who gives up the role leaves the Team screen', async ({ page, server }) => {
  await createMember(server, organization, 'admin');
  await openAs(page, admin, '/team');
  await changeRole(page, /Admin You/, 'Viewer');
  await expect(page.getByRole('heading', { name: 'Locations' })).toBeVisible();
});

test('an admin who leaves the team reaches Onboarding', async ({ page, server }) => {
  await createMember(server, organization, 'admin');
  await openAs(page, admin, '/team');
  await clickButton(page, /Admin You/);
  await clickButton(page, 'Leave the team');
  await clickButton(page, 'Leave');
  await expect(page.getByRole('heading', { name: 'Set up your organisation' })).toBeVisible();
});

test('an operator cannot open the Team screen', async ({ page, server }) => {
  await openAs(page, await createMember(server, organization, 'operator'), '/team');
  await expect(page.getByRole('heading', { name: 'Locations' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Team' })).toHaveCount(0);
});
