import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@watthall/core/bills/schemas';
import { api } from '@watthall/core/endpoints';
import { listBills } from '@watthall/server/features/bills/queries';
import { insertLocation } from '@watthall/server/features/locations/queries';
import { describe, expect, test } from 'vitest';

import { createOrganization, LOCATION_INPUT } from '../support/server/organizations';
import { readError } from '../support/server/responses';
import { setUpTestServer } from '../support/server/setUpTestServer';

const server = setUpTestServer();

const HEADER = 'location,from,to,kwh,reference\n';
const TWO_BILLS = `${HEADER}Harbour Office,2024-01-01,2024-01-31,1200.5,A-1\nDepot,2024-01-01,2024-03-31,300,\n`;

async function createTwoLocations(secondName = 'Depot') {
  const { admin, organization, location } = await createOrganization(server);
  const second = await insertLocation(server.pool, organization.id, {
    ...LOCATION_INPUT,
    name: secondName,
  });
  return { admin, second, listStoredBills: () => listBills(server.pool, [location.id, second.id]) };
}

describe('import', () => {
  test('stores the bills of several locations', async () => {
    const { admin, second, listStoredBills } = await createTwoLocations();
    await admin.call(api.bills.import, { body: TWO_BILLS });
    const bills = await listStoredBills();
    expect(bills).toHaveLength(2);
    expect(bills.find((bill) => bill.locationId === second.id)).toMatchObject({
      from: '2024-01-01',
      to: '2024-03-31',
      kwh: 300,
      reference: null,
    });
  });

  test('a dry run previews the bills and stores nothing', async () => {
    const { admin, listStoredBills } = await createTwoLocations();
    expect(
      await admin.call(api.bills.import, { query: { dryRun: true }, body: TWO_BILLS }),
    ).toMatchObject({
      bills: [
        { row: 2, locationName: 'Harbour Office', kwh: 1200.5, status: 'new' },
        { row: 3, locationName: 'Depot' },
      ],
      problems: [],
    });
    expect(await listStoredBills()).toEqual([]);
  });

  test('importing a file again changes nothing', async () => {
    const { admin, listStoredBills } = await createTwoLocations();
    await admin.call(api.bills.import, { body: TWO_BILLS });
    const billsBefore = await listStoredBills();
    const { bills } = await admin.call(api.bills.import, { body: TWO_BILLS });
    expect(bills.map((bill) => bill.status)).toEqual(['duplicate', 'duplicate']);
    expect(await listStoredBills()).toEqual(billsBefore);
  });

  test('one invalid row rejects the whole file', async () => {
    const { admin, listStoredBills } = await createTwoLocations();
    const response = await admin.send(api.bills.import, {
      body: `${TWO_BILLS}Depot,2024-04-01,2024-04-31,5,\n`,
    });
    expect(response.status).toBe(400);
    expect(await response.json()).toMatchObject({
      error: {
        code: 'importRejected',
        message: expect.stringContaining('Row 4, column to: "2024-04-31"'),
      },
      problems: [{ row: 4, column: 'to', code: 'invalidDate' }],
    });
    expect(await listStoredBills()).toEqual([]);
  });

  test('a changed amount for a stored period is a problem, not an update', async () => {
    const { admin } = await createTwoLocations();
    await admin.call(api.bills.import, { body: TWO_BILLS });
    const body = TWO_BILLS.replace('300', '301');
    const { problems } = await admin.call(api.bills.import, { query: { dryRun: true }, body });
    expect(problems).toMatchObject([{ row: 3, code: 'billOverlap' }]);
  });

  test('an overlap within the file names both rows', async () => {
    const { admin } = await createTwoLocations();
    const body = `${TWO_BILLS}Depot,2024-03-01,2024-04-30,5,\n`;
    const { problems } = await admin.call(api.bills.import, { query: { dryRun: true }, body });
    expect(problems).toMatchObject([{ row: 4, code: 'overlapsRow', details: { otherRow: 3 } }]);
  });

  test('of concurrent overlapping imports only one is stored', async () => {
    const { admin, listStoredBills } = await createTwoLocations();
    await Promise.all(
      [1, 2, 3, 4, 5].map((day) =>
        admin.send(api.bills.import, { body: `${HEADER}Depot,2024-01-0${day},2024-01-31,5,\n` }),
      ),
    );
    expect(await listStoredBills()).toHaveLength(1);
  });

  test('the query options settle an ambiguous file', async () => {
    const { admin, listStoredBills } = await createTwoLocations();
    const query = { dateOrder: 'dmy', decimalMark: 'comma' };
    await admin.call(api.bills.import, {
      query,
      body: `${HEADER}Depot,01/02/2024,01/03/2024,1.234,\n`,
    });
    expect(await listStoredBills()).toMatchObject([
      { from: '2024-02-01', to: '2024-03-01', kwh: 1234 },
    ]);
  });

  test("another organization's location id is unknown", async () => {
    const { second } = await createTwoLocations();
    const { admin: otherAdmin } = await createOrganization(server);
    const body = `${HEADER}${second.id},2024-01-01,2024-01-31,5,\n`;
    const { problems } = await otherAdmin.call(api.bills.import, { query: { dryRun: true }, body });
    expect(problems).toMatchObject([{ code: 'unknownLocation' }]);
  });

  test('a file in an unsupported encoding is refused with the cause', async () => {
    const { admin } = await createOrganization(server);
    const iso2022JpText = '\x1b$B!!\x1b(B';
    expect(await readError(admin.send(api.bills.import, { body: iso2022JpText }))).toMatchObject({
      status: 400,
      code: 'unsupportedEncoding',
    });
  });

  test.each([
    ['bytes', 'x'.repeat(MAX_IMPORT_BYTES + 1), MAX_IMPORT_BYTES],
    [
      'rows',
      HEADER + 'Depot,2024-01-01,2024-01-31,5,\n'.repeat(MAX_IMPORT_ROWS + 1),
      MAX_IMPORT_ROWS,
    ],
  ])('a file with too many %s is refused with the limit', async (unit, body, limit) => {
    const { admin } = await createTwoLocations();
    expect(await readError(admin.send(api.bills.import, { body }))).toMatchObject({
      status: 413,
      message: expect.stringContaining(`${limit} ${unit}`),
    });
  });
});

describe('template', () => {
  test("uses the locale's delimiter and lists the locations", async () => {
    const { admin } = await createTwoLocations();
    const response = await admin.send(api.bills.downloadTemplate, { query: { locale: 'de-DE' } });
    expect(await response.text()).toBe(
      'location;from;to;kwh;reference\r\nDepot;;;;\r\nHarbour Office;;;;\r\n',
    );
  });

  test.each(['=Büro; "Nord"', 'Harbour Office'])(
    'imports when partly filled in, with a second location named %s',
    async (name) => {
      const { admin, listStoredBills } = await createTwoLocations(name);
      const template = await (await admin.send(api.bills.downloadTemplate)).text();
      await admin.call(api.bills.import, {
        body: template.replace(',,,,', ',2024-01-01,2024-01-31,5,'),
      });
      expect(await listStoredBills()).toMatchObject([{ kwh: 5 }]);
    },
  );
});
