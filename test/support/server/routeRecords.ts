import { api } from '@watthall/core/endpoints';

import { generateEmail } from './organizations';
import { createSite } from './site';

export const DATE_RANGE = { from: '2025-01-01', to: '2025-01-02' };
const BILL = { ...DATE_RANGE, kwh: 100 };
export const ENERGY_MIX = {
  validFrom: '2025-01-01',
  sources: [{ kind: 'grid', sharePct: 100, kgCO2PerKWh: 0.4, note: 'Utility' }],
};
export const COMMAND = { action: 'setLevel', level: 40, hold: 30 };

export function buildSavedReport(locationId) {
  return {
    name: 'Monthly',
    kind: 'custom',
    locationIds: [locationId],
    metrics: ['kWh'],
    interval: 'day',
    ...DATE_RANGE,
  };
}

/** An organization with one record of each collection, keyed as in the paths. */
export async function createRecords(server) {
  const site = await createSite(server);
  const { admin, params } = site;
  const device = await site.addDevice();
  const sensor = await site.addSensor();
  const group = await site.addGroup([device]);
  const batch = await admin.call(api.commands.createBatch, { params: group, body: COMMAND });
  await admin.call(api.energyMix.save, { params, body: ENERGY_MIX });
  const { rows } = await server.pool.query(
    `insert into memberships (org_id, email, role) values ($1, $2, 'viewer') returning id`,
    [site.organization.id, generateEmail()],
  );
  return {
    site,
    locations: site.location,
    controllers: site.controller,
    devices: device,
    sensors: sensor,
    inputs: await site.addInput(),
    groups: group,
    schedules: await site.addSchedule([device]),
    rules: await site.addRule(sensor, [device]),
    commands: batch.commands[0],
    'command-batches': batch,
    bills: await admin.call(api.bills.create, { params, body: BILL }),
    memberships: rows[0],
    'saved-reports': await admin.call(api.savedReports.create, {
      body: buildSavedReport(params.id),
    }),
  };
}
