import { api } from '@watthall/core/endpoints';
import { describe, expect, test } from 'vitest';

import { signInAs } from '../../dev/server/testLogins';
import {
  createMember,
  createOrganization,
  generateEmail,
  LOCATION_INPUT,
} from '../support/server/organizations';
import { readError } from '../support/server/responses';
import { setUpTestServer } from '../support/server/setUpTestServer';

const server = setUpTestServer();

async function createInvitation(email = generateEmail()) {
  const { admin, organization } = await createOrganization(server);
  const { id } = await admin.call(api.memberships.invite, { body: { email, role: 'operator' } });
  return {
    admin,
    organization,
    email,
    params: { id },
    invitee: await signInAs(server.context, email),
  };
}

async function getMembershipParams(admin, member) {
  const { user } = await member.call(api.account.get);
  const memberships = await admin.call(api.memberships.list);
  return { id: memberships.find((membership) => membership.userId === user.id).id };
}

describe('invitations', () => {
  test('an invited person sees the invitation but is no member yet', async () => {
    const { invitee, params } = await createInvitation();
    expect(await invitee.call(api.account.get)).toMatchObject({
      organization: null,
      invitations: [{ id: params.id, organizationName: 'Harbour Estates', role: 'operator' }],
    });
  });

  test('accepting joins the organization with the invited role', async () => {
    const { invitee, organization, params } = await createInvitation();
    await invitee.call(api.memberships.accept, { params });
    expect(await invitee.call(api.account.get)).toMatchObject({
      organization,
      role: 'operator',
      invitations: [],
    });
  });

  test('another address cannot accept', async () => {
    const { params } = await createInvitation();
    const otherUser = await signInAs(server.context, generateEmail());
    expect((await otherUser.send(api.memberships.accept, { params })).status).toBe(404);
  });

  test('a member of another organization cannot accept', async () => {
    const { admin } = await createOrganization(server);
    const { params } = await createInvitation((await admin.call(api.account.get)).user.email);
    expect(await readError(admin.send(api.memberships.accept, { params }))).toMatchObject({
      status: 409,
      code: 'alreadyInOrganization',
    });
  });

  test('resending mails the invitation again', async () => {
    const { admin, email, params } = await createInvitation();
    await admin.call(api.memberships.resend, { params, body: { language: 'de' } });
    const subjects = server.mailCatcher.mails
      .filter((mail) => mail.to === email)
      .map((mail) => mail.subject);
    expect(subjects).toEqual([
      'Join Harbour Estates on Watthall',
      'Harbour Estates lädt Sie zu Watthall ein',
    ]);
  });

  test('an address cannot be invited twice', async () => {
    const { admin, email } = await createInvitation();
    const response = admin.send(api.memberships.invite, {
      body: { email: email.toUpperCase(), role: 'viewer' },
    });
    expect(await readError(response)).toMatchObject({ status: 409, code: 'alreadyMember' });
  });
});

describe('members', () => {
  test('a new role applies to an existing session', async () => {
    const { admin, organization } = await createOrganization(server);
    const member = await createMember(server, organization, 'admin');
    await admin.call(api.memberships.update, {
      params: await getMembershipParams(admin, member),
      body: { role: 'viewer' },
    });
    expect((await member.send(api.memberships.list)).status).toBe(403);
  });

  test('a removal applies to an existing session', async () => {
    const { admin, organization } = await createOrganization(server);
    const member = await createMember(server, organization, 'viewer');
    await admin.call(api.memberships.delete, { params: await getMembershipParams(admin, member) });
    expect((await member.call(api.account.get)).organization).toBeNull();
  });

  test.each(['update', 'delete'])('%s is refused for the last admin', async (operation) => {
    const { admin } = await createOrganization(server);
    const params = await getMembershipParams(admin, admin);
    const response = admin.send(api.memberships[operation], { params, body: { role: 'viewer' } });
    expect(await readError(response)).toMatchObject({ status: 409, code: 'lastAdmin' });
  });

  test('of two admins who leave at once, one stays', async () => {
    const { admin, organization } = await createOrganization(server);
    const otherAdmin = await createMember(server, organization, 'admin');
    const ownParams = await getMembershipParams(admin, admin);
    const otherParams = await getMembershipParams(admin, otherAdmin);
    const responses = await Promise.all([
      admin.send(api.memberships.delete, { params: ownParams }),
      otherAdmin.send(api.memberships.delete, { params: otherParams }),
    ]);
    expect(responses.map((response) => response.status).sort()).toEqual([204, 409]);
  });

  test('a member cannot create a second organization', async () => {
    const { admin } = await createOrganization(server);
    const response = admin.send(api.account.createOrganization, {
      body: { name: 'Second', location: LOCATION_INPUT },
    });
    expect(await readError(response)).toMatchObject({ status: 409, code: 'alreadyInOrganization' });
  });
});

describe('preferences', () => {
  test('an update keeps the other preferences', async () => {
    const user = await signInAs(server.context, generateEmail());
    await user.call(api.account.updatePreferences, { body: { locale: 'de-DE' } });
    const preferences = await user.call(api.account.updatePreferences, {
      body: { language: 'de' },
    });
    expect(preferences).toMatchObject({
      language: 'de',
      locale: 'de-DE',
      backgroundTimeoutMin: 30,
    });
  });

  test.each([4, 241])('backgroundTimeoutMin %i is refused', async (backgroundTimeoutMin) => {
    const user = await signInAs(server.context, generateEmail());
    const error = await readError(
      user.send(api.account.updatePreferences, { body: { backgroundTimeoutMin } }),
    );
    expect(error).toMatchObject({
      status: 400,
      fields: { backgroundTimeoutMin: expect.any(String) },
    });
  });
});
