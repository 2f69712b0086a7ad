import { randomUUID } from 'node:crypto';

import { api } from '@watthall/core/endpoints';

import { addMember, signInAs } from '../../../dev/server/testLogins';

export const LOCATION_INPUT = {
  name: 'Harbour Office',
  address: 'Am Sandtorkai 1, Hamburg',
  lat: 53.5436,
  lng: 9.9886,
  timeZone: 'Europe/Berlin',
};

export function generateEmail() {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** Creates an organization with one location, isolated from those of other tests. */
export async function createOrganization(server, locationOverrides = {}) {
  const admin = await signInAs(server.context, generateEmail());
  const { organization, location } = await admin.call(api.account.createOrganization, {
    body: { name: 'Harbour Estates', location: { ...LOCATION_INPUT, ...locationOverrides } },
  });
  return { admin, organization, location };
}

export function createMember(server, organization, role) {
  return addMember(server.context, organization.id, generateEmail(), role);
}
