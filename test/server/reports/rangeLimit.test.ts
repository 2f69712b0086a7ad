import { api } from '@watthall/core/endpoints';
import { expect, test } from 'vitest';

import { createOrganization } from '../../support/server/organizations';
import { readError } from '../../support/server/responses';
import { setUpTestServer } from '../../support/server/setUpTestServer';

const server = setUpTestServer();

test.each([
  api.reports.co2,
  api.reports.health,
  api.reports.social,
  api.reports.custom,
  api.reports.listSamples,
  api.reports.export,
  api.partnerPack.getReadiness,
  api.partnerPack.download,
])('$path refuses a range of over 20 years', async (endpoint) => {
  const { admin } = await createOrganization(server);
  const query = { from: '2006-01-01', to: '2026-01-01' };
  expect(await readError(admin.send(endpoint, { params: { kind: 'co2' }, query }))).toMatchObject({
    status: 400,
    fields: { to: expect.stringContaining('20 years') },
  });
});

test('a range of exactly 20 years is reported', async () => {
  const { admin } = await createOrganization(server);
  const query = { from: '2006-01-01', to: '2025-12-31' };
  expect((await admin.call(api.reports.co2, { query })).months).toHaveLength(240);
});
