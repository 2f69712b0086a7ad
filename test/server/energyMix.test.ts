import { api } from '@watthall/core/endpoints';
import { expect, test } from 'vitest';

import { createOrganization } from '../support/server/organizations';
import { readError } from '../support/server/responses';
import { setUpTestServer } from '../support/server/setUpTestServer';

const server = setUpTestServer();

function createGridMix(validFrom, kgCO2PerKWh, sharePct = 100) {
  return { validFrom, sources: [{ kind: 'grid', sharePct, kgCO2PerKWh, note: 'Supplier' }] };
}

const MIX_2024 = createGridMix('2024-01-01', 0.380123);

async function createLocationWithMix() {
  const { admin, location } = await createOrganization(server);
  const params = { id: location.id };
  await admin.call(api.energyMix.save, { params, body: MIX_2024 });
  return { admin, params };
}

test('saving with the same validFrom corrects the mix', async () => {
  const { admin, params } = await createLocationWithMix();
  const body = createGridMix('2024-01-01', 0.4);
  await admin.call(api.energyMix.save, { params, body });
  expect(await admin.call(api.energyMix.list, { params })).toMatchObject([body]);
});

test('saving with another validFrom adds a mix, listed by date', async () => {
  const { admin, params } = await createLocationWithMix();
  const body = createGridMix('2023-01-01', 0.4);
  await admin.call(api.energyMix.save, { params, body });
  expect(await admin.call(api.energyMix.list, { params })).toMatchObject([body, MIX_2024]);
});

test('shares that do not total 100 are refused with their total', async () => {
  const { admin, params } = await createLocationWithMix();
  const body = createGridMix('2024-01-01', 0.4, 90);
  expect(await readError(admin.send(api.energyMix.save, { params, body }))).toMatchObject({
    status: 400,
    fields: { sources: 'sharePct must total 100 ± 0.1, but totals 90' },
  });
});

test('a deleted mix is no longer listed', async () => {
  const { admin, params } = await createLocationWithMix();
  await admin.call(api.energyMix.delete, { params, query: { validFrom: '2024-01-01' } });
  expect(await admin.call(api.energyMix.list, { params })).toEqual([]);
});

test('deleting a date on which no mix starts answers 404', async () => {
  const { admin, params } = await createLocationWithMix();
  const response = await admin.send(api.energyMix.delete, {
    params,
    query: { validFrom: '2024-01-02' },
  });
  expect(response.status).toBe(404);
});
