import { api } from '@watthall/core/endpoints';
import { describe, expect, test } from 'vitest';

import { createOrganization } from '../support/server/organizations';
import { readError } from '../support/server/responses';
import { setUpTestServer } from '../support/server/setUpTestServer';

const server = setUpTestServer();

const JANUARY = { from: '2025-01-01', to: '2025-01-31' };

function buildSocialBody(category, value) {
  return { year: 2025, category, records: [{ category, indicator: `Own ${category}`, value }] };
}

/** For each setting, a `save` that stores `value` based on `version`, and a `read` that returns it. */
async function createSettings() {
  const { admin, location } = await createOrganization(server);
  const params = { id: location.id };
  const getLocation = () => admin.call(api.locations.get, { params });
  const sendPut = (endpoint, body, version) =>
    admin.send(endpoint, { params, query: { version }, body });
  const bill = await admin.call(api.bills.create, { params, body: { ...JANUARY, kwh: 0 } });
  const settings = {
    general: {
      save: (floorAreaM2, version) =>
        admin.send(api.locations.update, { params, body: { floorAreaM2, version } }),
      read: async () => (await getLocation()).floorAreaM2,
    },
    hours: {
      save: (weekday, version) =>
        sendPut(
          api.locations.setHours,
          [{ weekday, open: '08:00', close: '18:00', closed: false }],
          version,
        ),
      read: async () => (await getLocation()).hours[0].weekday,
    },
    closedDays: {
      save: (value, version) =>
        sendPut(api.locations.setClosedDays, [{ ...JANUARY, name: String(value) }], version),
      read: async () => Number((await getLocation()).closedDays[0].name),
    },
    bill: {
      save: (kwh, version) =>
        admin.send(api.bills.update, { params: { id: bill.id }, body: { kwh, version } }),
      read: async () => (await admin.call(api.bills.list, { params }))[0].kwh,
    },
    energyMix: {
      save: (kgCO2PerKWh, version) =>
        sendPut(
          api.energyMix.save,
          { validFrom: JANUARY.from, sources: [{ kind: 'grid', sharePct: 100, kgCO2PerKWh }] },
          version,
        ),
      read: async () =>
        (await admin.call(api.energyMix.list, { params }))[0].sources[0].kgCO2PerKWh,
    },
    social: {
      save: (value, version) =>
        sendPut(api.social.save, buildSocialBody('diversity', value), version),
      read: async () => (await admin.call(api.social.list, { params }))[0].value,
    },
  };
  return { settings, sendPut };
}

describe.each([
  ['general', 1],
  ['hours', 1],
  ['closedDays', 1],
  ['bill', 1],
  ['energyMix', 0],
  ['social', 0],
])('%s', (name, initialVersion) => {
  test('of two saves based on one version, only the accepted one is stored', async () => {
    const { save, read } = (await createSettings()).settings[name];
    const responses = await Promise.all([save(1, initialVersion), save(2, initialVersion)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await read()).toBe(responses[0].ok ? 1 : 2);
  });

  test('each save increments the version', async () => {
    const { save } = (await createSettings()).settings[name];
    await save(1, initialVersion);
    await save(2, initialVersion + 1);
    expect(await readError(save(1, initialVersion + 1))).toMatchObject({
      code: 'staleVersion',
      details: { currentVersion: initialVersion + 2 },
    });
  });

  test('a save without a version wins', async () => {
    const { save, read } = (await createSettings()).settings[name];
    await save(1, initialVersion);
    await save(2, undefined);
    expect(await read()).toBe(2);
  });
});

test('saving one social category keeps the version of another', async () => {
  const { settings, sendPut } = await createSettings();
  await settings.social.save(1, 0);
  expect((await sendPut(api.social.save, buildSocialBody('wellness', 1), 0)).status).toBe(200);
  expect((await settings.social.save(2, 1)).status).toBe(200);
});

test('a version for a whole year of social data is refused', async () => {
  const { sendPut } = await createSettings();
  expect(await readError(sendPut(api.social.save, { year: 2025, records: [] }, 0))).toMatchObject({
    status: 400,
    message: expect.stringContaining('version requires a category'),
  });
});
