import type { Role } from '@watthall/core/accounts/roles';
import { api } from '@watthall/core/endpoints';
import type { ServerContext } from '@watthall/server/lib/context';

import type { ApiClient } from '../server/apiClient';
import { addMember, signInAs } from '../server/testLogins';
import { loadDemoHistory } from './loadHistory';
import { seedAutomation } from './seedAutomation';
import { seedEsgInputs } from './seedEsgInputs';
import { seedHardware } from './seedHardware';
import { DEMO_SITES, OFFICE_SITE } from './sites';

export function getDemoEmail(role: Role): string {
  return `${role}@demo.example`;
}

async function createDemoOrganization(context: ServerContext, admin: ApiClient): Promise<void> {
  const { organization, location: office } = await admin.call(api.account.createOrganization, {
    body: { name: 'Harbour Estates', location: OFFICE_SITE.location },
  });
  for (const role of ['operator', 'viewer'] as const) {
    await addMember(context, organization.id, getDemoEmail(role), role);
  }
  for (const site of DEMO_SITES) {
    const location =
      site === OFFICE_SITE
        ? office
        : await admin.call(api.locations.create, { body: site.location });
    if (site.hardware) await seedHardware(admin, location.id, site.hardware);
    await seedEsgInputs(admin, location.id, site);
  }
  await seedAutomation(admin, office.id);
}

/** Creates the demo organization on the first run, and extends its history on every run. */
export async function seedDemo(context: ServerContext, historyStart: number): Promise<void> {
  const admin = await signInAs(context, getDemoEmail('admin'));
  const { organization } = await admin.call(api.account.get);
  if (!organization) await createDemoOrganization(context, admin);
  await loadDemoHistory(context.pool, admin, historyStart);
}
