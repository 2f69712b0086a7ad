import { api } from '@watthall/core/endpoints';
import { REPORT_KINDS } from '@watthall/core/reports/schemas';
import { beforeAll, describe, expect, test } from 'vitest';

import { addUtcSite, createUtcSite, JUNE } from '../../support/reports/fixtures';
import { createMember } from '../../support/server/organizations';
import { readError } from '../../support/server/responses';
import { setUpTestServer } from '../../support/server/setUpTestServer';

const server = setUpTestServer();
let site;
let viewer;
let otherSite;
let emptySite;

const READ_ENDPOINTS = [
  ...Object.values(api.reports),
  api.partnerPack.download,
  api.partnerPack.getReadiness,
];

function deleteLocation({ admin, params, location }) {
  return admin.call(api.locations.delete, { params, query: { confirmName: location.name } });
}

beforeAll(async () => {
  site = await createUtcSite(server);
  viewer = await createMember(server, site.organization, 'viewer');
  otherSite = await createUtcSite(server);
  emptySite = await createUtcSite(server);
  await deleteLocation(emptySite);
});

describe.each(READ_ENDPOINTS)('GET $path', (endpoint) => {
  async function getStatus(client, query) {
    const response = await client.send(endpoint, { params: { kind: 'co2' }, query });
    await response.arrayBuffer();
    return response.status;
  }

  test('is open to a viewer', async () => {
    expect(await getStatus(viewer, JUNE)).toBe(200);
  });

  test("answers 404 for another organization's location", async () => {
    expect(
      await getStatus(viewer, { ...JUNE, locationIds: [site.location.id, otherSite.location.id] }),
    ).toBe(404);
  });

  test('works for an organization without locations', async () => {
    expect(await getStatus(emptySite.admin, JUNE)).toBe(200);
  });
});

test.each(REPORT_KINDS)("the %s report defaults to the caller's own locations", async (kind) => {
  const { rows } = await viewer.call(api.reports[kind], { query: JUNE });
  expect(new Set(rows.map((row) => row.locationId))).toEqual(new Set([site.location.id]));
});

test.each([
  ['to', { to: '2025-05-31' }],
  ['from', { from: '2025-02-30' }],
  ['metrics.1', { metrics: 'kWh,volts' }],
  ['locationIds.0', { locationIds: '' }],
  ['standard', { standard: 'LEED' }],
])('an invalid %s is named in the error', async (field, query) => {
  const error = await readError(viewer.send(api.reports.custom, { query: { ...JUNE, ...query } }));
  expect(error).toMatchObject({ status: 400, fields: { [field]: expect.any(String) } });
});

test.each([api.reports.co2, api.reports.listSamples, api.reports.export])(
  'GET $path names the missing dates of a CO2 report',
  async (endpoint) => {
    const error = await readError(viewer.send(endpoint, { params: { kind: 'co2' } }));
    expect([error.status, Object.keys(error.fields)]).toEqual([400, ['from', 'to']]);
  },
);

test('an unknown report kind answers 404', async () => {
  const response = viewer.send(api.reports.export, { params: { kind: 'water' }, query: JUNE });
  expect((await readError(response)).status).toBe(404);
});

describe('a saved report', () => {
  const body = {
    name: 'Annual air',
    kind: 'health',
    ...JUNE,
    preset: 'lastYear',
    standard: 'WELL',
  };

  async function createSavedReport() {
    const { admin } = await createUtcSite(server);
    const { id } = await admin.call(api.savedReports.create, { body });
    return { admin, params: { id } };
  }

  test('is listed as it was saved', async () => {
    const { admin } = await createSavedReport();
    expect(await admin.call(api.savedReports.list)).toMatchObject([{ ...body, locationIds: null }]);
  });

  test('can be replaced', async () => {
    const { admin, params } = await createSavedReport();
    await admin.call(api.savedReports.replace, { params, body: { ...body, standard: 'EPA' } });
    expect(await admin.call(api.savedReports.list)).toMatchObject([{ standard: 'EPA' }]);
  });

  test('can be deleted', async () => {
    const { admin, params } = await createSavedReport();
    await admin.call(api.savedReports.delete, { params });
    expect(await admin.call(api.savedReports.list)).toEqual([]);
  });

  test('cannot be deleted by another organization', async () => {
    const { params } = await createSavedReport();
    expect((await readError(site.admin.send(api.savedReports.delete, { params }))).status).toBe(
      404,
    );
  });

  test('cannot be created by a viewer', async () => {
    expect((await readError(viewer.send(api.savedReports.create, { body }))).status).toBe(403);
  });

  test("cannot name another organization's location", async () => {
    const response = site.admin.send(api.savedReports.create, {
      body: { ...body, locationIds: [otherSite.location.id] },
    });
    expect((await readError(response)).status).toBe(404);
  });

  test('drops a location that has been deleted', async () => {
    const office = await createUtcSite(server);
    const warehouse = await addUtcSite(office);
    await office.admin.call(api.savedReports.create, {
      body: { ...body, locationIds: [office.location.id, warehouse.location.id] },
    });
    await deleteLocation(warehouse);
    expect(await office.admin.call(api.savedReports.list)).toMatchObject([
      { locationIds: [office.location.id] },
    ]);
  });
});
