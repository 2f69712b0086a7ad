import { api } from '@watthall/core/endpoints';
import { expect, test } from 'vitest';

import { createOrganization } from '../support/server/organizations';
import { readError } from '../support/server/responses';
import { setUpTestServer } from '../support/server/setUpTestServer';

const server = setUpTestServer();

const EMPLOYEES = { category: 'diversity', indicator: 'employees', value: 40 };
const CUSTOM_TEXT = { category: 'wellness', indicator: 'Certificate', value: '007' };

async function createLocationWithRecords() {
  const { admin, location } = await createOrganization(server);
  const params = { id: location.id };
  await admin.call(api.social.save, {
    params,
    body: { year: 2024, records: [EMPLOYEES, CUSTOM_TEXT] },
  });
  return { admin, params };
}

test('numbers and text keep their type', async () => {
  const { admin, params } = await createLocationWithRecords();
  expect(await admin.call(api.social.list, { params })).toMatchObject([EMPLOYEES, CUSTOM_TEXT]);
});

test('saving a year removes the records that it leaves out', async () => {
  const { admin, params } = await createLocationWithRecords();
  await admin.call(api.social.save, { params, body: { year: 2024, records: [EMPLOYEES] } });
  expect(await admin.call(api.social.list, { params })).toMatchObject([EMPLOYEES]);
});

test('saving a year leaves the other years unchanged', async () => {
  const { admin, params } = await createLocationWithRecords();
  await admin.call(api.social.save, { params, body: { year: 2025, records: [EMPLOYEES] } });
  expect(await admin.call(api.social.list, { params, query: { year: 2024 } })).toHaveLength(2);
});

test('contradictory counts are refused with both values', async () => {
  const { admin, params } = await createLocationWithRecords();
  const body = {
    year: 2024,
    records: [EMPLOYEES, { ...EMPLOYEES, indicator: 'women', value: 41 }],
  };
  expect(await readError(admin.send(api.social.save, { params, body }))).toMatchObject({
    status: 400,
    fields: { 'records.1.value': 'women (41) must not exceed employees (40)' },
  });
});

test('saving a category leaves the other categories unchanged', async () => {
  const { admin, params } = await createLocationWithRecords();
  const body = { year: 2024, category: 'diversity', records: [] };
  expect(await admin.call(api.social.save, { params, body })).toMatchObject([CUSTOM_TEXT]);
});

test('a category is checked against the stored counts of the others', async () => {
  const { admin, params } = await createLocationWithRecords();
  const records = [{ category: 'inclusion', indicator: 'entitledToFamilyLeave', value: 41 }];
  const body = { year: 2024, category: 'inclusion', records };
  expect((await admin.send(api.social.save, { params, body })).status).toBe(400);
});
