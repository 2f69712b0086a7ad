import { api } from '@watthall/core/endpoints';
import { expect, test } from 'vitest';

import { createMember, createOrganization } from '../support/server/organizations';
import { readError } from '../support/server/responses';
import { setUpTestServer } from '../support/server/setUpTestServer';

const server = setUpTestServer();

const JANUARY = { from: '2024-01-01', to: '2024-01-31', kwh: 1234.5, reference: 'INV-1' };
const FEBRUARY = { from: '2024-02-01', to: '2024-02-29', kwh: 900 };

async function createLocationWithBill() {
  const { admin, organization, location } = await createOrganization(server);
  const params = { id: location.id };
  const bill = await admin.call(api.bills.create, { params, body: JANUARY });
  return { admin, organization, params, bill, billParams: { id: bill.id } };
}

test('a created bill is listed', async () => {
  const { admin, params, bill } = await createLocationWithBill();
  expect(await admin.call(api.bills.list, { params })).toEqual([
    { ...JANUARY, id: bill.id, locationId: params.id, version: 1 },
  ]);
});

test('a bill may start on the day another ends', async () => {
  const { admin, params } = await createLocationWithBill();
  const response = await admin.send(api.bills.create, {
    params,
    body: { ...FEBRUARY, from: JANUARY.to },
  });
  expect(response.status).toBe(201);
});

test('an overlap is refused and names the other bill', async () => {
  const { admin, params } = await createLocationWithBill();
  const body = { ...FEBRUARY, from: '2024-01-30' };
  expect(await readError(admin.send(api.bills.create, { params, body }))).toMatchObject({
    status: 409,
    code: 'billOverlap',
    details: { from: JANUARY.from, to: JANUARY.to },
  });
});

test('of concurrent overlapping bills only one is stored', async () => {
  const { admin, params } = await createLocationWithBill();
  const responses = await Promise.all(
    [1, 2, 3, 4, 5].map((day) =>
      admin.send(api.bills.create, { params, body: { ...FEBRUARY, from: `2024-02-0${day}` } }),
    ),
  );
  expect(responses.map((response) => response.status).sort()).toEqual([201, 409, 409, 409, 409]);
});

test('an edit keeps the fields that it leaves out', async () => {
  const { admin, bill, billParams } = await createLocationWithBill();
  expect(await admin.call(api.bills.update, { params: billParams, body: { kwh: 1 } })).toEqual({
    ...bill,
    kwh: 1,
    version: 2,
  });
});

test('an edit cannot move the end before the stored start', async () => {
  const { admin, billParams } = await createLocationWithBill();
  const error = await readError(
    admin.send(api.bills.update, { params: billParams, body: { to: '2023-12-31' } }),
  );
  expect(error).toMatchObject({ status: 400, fields: { to: 'to must not be before from' } });
});

test('an edit cannot create an overlap', async () => {
  const { admin, params, billParams } = await createLocationWithBill();
  await admin.call(api.bills.create, { params, body: FEBRUARY });
  const response = await admin.send(api.bills.update, {
    params: billParams,
    body: { to: '2024-02-02' },
  });
  expect(response.status).toBe(409);
});

test('a deleted bill is no longer listed', async () => {
  const { admin, params, billParams } = await createLocationWithBill();
  await admin.call(api.bills.delete, { params: billParams });
  expect(await admin.call(api.bills.list, { params })).toEqual([]);
});

test('a viewer cannot add a bill', async () => {
  const { organization, params } = await createLocationWithBill();
  const viewer = await createMember(server, organization, 'viewer');
  expect((await viewer.send(api.bills.create, { params, body: FEBRUARY })).status).toBe(403);
});

test("another organization's bill is not found", async () => {
  const { billParams } = await createLocationWithBill();
  const { admin: otherAdmin } = await createOrganization(server);
  expect((await otherAdmin.send(api.bills.delete, { params: billParams })).status).toBe(404);
});
