import { api } from '@watthall/core/endpoints';
import { beforeAll, expect, test } from 'vitest';

import {
  addAirSensor,
  addBill,
  addRegisterMeter,
  createUtcSite,
  JUNE,
  saveDiversityCounts,
} from '../../support/reports/fixtures';
import { readError } from '../../support/server/responses';
import { setUpTestServer } from '../../support/server/setUpTestServer';

const server = setUpTestServer();
let site;
let secondMeter;

beforeAll(async () => {
  site = await createUtcSite(server, { timeZone: 'Europe/Berlin' });
  await addBill(site, { from: '2025-04-01', to: '2025-04-30' }, 10);
  await addBill(site, { from: '2025-05-15', to: '2025-06-14' }, 20, 'INV-2');
  await addRegisterMeter(site, '2025-05-31T23:00+02:00', [899, 900, 1896, 902, 0, 904, 5, 6], {
    name: 'A',
  });
  secondMeter = await addRegisterMeter(site, '2025-06-02T08:00+02:00', [70, 71], { name: 'B' });
  await addRegisterMeter(site, '2025-06-02T08:00Z', [30, 31], { countsInTotal: false });
  await addAirSensor(site, '2025-06-02T08:00Z', { co2: [500] });
  await saveDiversityCounts(site, 2025, { employees: 12 });
});

function getPage(kind, query = {}) {
  return site.admin.call(api.reports.listSamples, {
    params: { kind },
    query: { ...JUNE, ...query },
  });
}

test("an energy report lists the period's bills, then the readings of the counted meters", async () => {
  const { items } = await getPage('co2');
  expect(items.map((item) => item.reference ?? item.value)).toEqual([
    'INV-2',
    900,
    1896,
    902,
    0,
    904,
    5,
    6,
    70,
    71,
  ]);
});

test('skipped readings and resets are marked', async () => {
  expect((await getPage('scorecard', { flaggedOnly: true })).items).toMatchObject([
    { value: 1896, flag: 'spike', skipped: true },
    { value: 0, flag: 'dip', skipped: true },
    { value: 5, flag: 'reset', skipped: false },
  ]);
});

test.each([1, 3, 10])('pages of %i give every sample once', async (limit) => {
  const items = [];
  let cursor;
  do {
    const page = await getPage('co2', { limit, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  expect(items).toEqual((await getPage('co2')).items);
});

test('sourceId selects the readings of one source, in local time', async () => {
  const { items } = await getPage('co2', { sourceId: secondMeter.id });
  expect(items.map((item) => item.ts)).toEqual([
    '2025-06-02T08:00:00+02:00',
    '2025-06-02T09:00:00+02:00',
  ]);
});

test('the health report lists air readings', async () => {
  expect((await getPage('health')).items.map((item) => item.metric)).toEqual(['co2', 'co2']);
});

test('the social report lists the entries', async () => {
  expect((await getPage('social')).items).toMatchObject([
    { kind: 'entry', indicator: 'employees', value: 12 },
  ]);
});

test.each(['abc', '999999:0'])('the cursor %s is refused', async (cursor) => {
  const response = site.admin.send(api.reports.listSamples, {
    params: { kind: 'co2' },
    query: { ...JUNE, cursor },
  });
  expect(await readError(response)).toMatchObject({
    status: 400,
    fields: { cursor: expect.any(String) },
  });
});
