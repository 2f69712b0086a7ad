import { api } from '@watthall/core/endpoints';
import { beforeEach, describe, expect, test } from 'vitest';

import {
  addSteadyMeter,
  createUtcSite,
  FIXED_CLOCK,
  getReport,
  sendSeries,
} from '../../support/reports/fixtures';
import { setUpTestServer } from '../../support/server/setUpTestServer';

const server = setUpTestServer({ clock: FIXED_CLOCK });
let site;

beforeEach(async () => {
  site = await createUtcSite(server);
});

const JUNE_1_TO_4 = { from: '2025-06-01', to: '2025-06-04' };

function setCreatedAt(meter, createdAt) {
  return server.pool.query('update units set created_at = $2 where id = $1', [meter.id, createdAt]);
}

function deleteMeter(meter) {
  return site.admin.call(api.devices.delete, { params: { id: meter.id } });
}

describe('beside a meter that always reports', () => {
  beforeEach(async () => {
    await addSteadyMeter(site, '2025-06-01T00:00Z', 96, 1);
  });

  async function listDailyCoverage() {
    return (await getReport(site, 'custom', JUNE_1_TO_4)).rows.map((row) => row.coveragePct);
  }

  async function addMeterThatFailsOnJune3() {
    const meter = await addSteadyMeter(site, '2025-06-01T00:00Z', 48, 1);
    await setCreatedAt(meter, '2025-06-01T00:00Z');
    return meter;
  }

  test('a meter counts from its first day with data', async () => {
    await addSteadyMeter(site, '2025-06-03T12:00Z', 36, 1);
    expect(await listDailyCoverage()).toEqual([100, 100, 75, 100]);
  });

  test('deleting a failed meter leaves the coverage of past days unchanged', async () => {
    await deleteMeter(await addMeterThatFailsOnJune3());
    expect(await listDailyCoverage()).toEqual([100, 100, 50, 50]);
  });

  test('deleting a failed meter leaves its gap listed', async () => {
    const meter = await addMeterThatFailsOnJune3();
    await deleteMeter(meter);
    expect((await getReport(site, 'custom', JUNE_1_TO_4)).gaps).toMatchObject([
      { sourceId: meter.id, kind: 'gap', start: '2025-06-03T00:00:00+00:00' },
    ]);
  });

  test('a deleted meter with only imported history ends with its data', async () => {
    await deleteMeter(await addSteadyMeter(site, '2025-06-01T00:00Z', 48, 1));
    expect(await listDailyCoverage()).toEqual([100, 100, 100, 100]);
  });
});

test('a counted meter that never reports lowers the coverage from the day after it was added', async () => {
  await setCreatedAt(await site.addMeter(), '2025-06-02T15:00Z');
  await addSteadyMeter(site, '2025-06-01T00:00Z', 96, 1);
  const { rows } = await getReport(site, 'custom', JUNE_1_TO_4);
  expect(rows.map((row) => row.coveragePct)).toEqual([100, 100, 50, 50]);
});

test('the coverage of export is that of the export register', async () => {
  const meter = await addSteadyMeter(site, '2025-06-01T00:00Z', 24, 1);
  await sendSeries(site, meter, 'kWhExport', '2025-06-01T00:00Z', [1, 2, 3, 4, 5, 6, 7]);
  const { rows } = await getReport(site, 'custom', { ...JUNE_1_TO_4, metrics: 'kWhExport' });
  expect(rows[0]).toMatchObject({ value: 6, coveragePct: 25 });
});

describe('the gap list', () => {
  /** Four hours before the fixed clock. */
  const START = '2025-07-16T08:00Z';

  async function listGaps(valuesByMetric) {
    const meter = await site.addMeter();
    for (const [metric, values] of Object.entries(valuesByMetric)) {
      await sendSeries(site, meter, metric, START, values);
    }
    const { gaps } = await getReport(site, 'scorecard', {});
    return gaps.map(
      ({ metric, kind, start, end }) =>
        `${metric} ${kind} ${start.slice(11, 16)}-${end.slice(11, 16)}`,
    );
  }

  test('has an outage of all metrics once', async () => {
    const values = [1, null, 2];
    expect(await listGaps({ kWh: values, kWhExport: values, kW: values })).toEqual([
      'kWh gap 08:00-10:00',
      'kWh gap 10:00-12:00',
    ]);
  });

  test("has a gap of kW before the register's first reading", async () => {
    const gaps = await listGaps({ kW: [1, null, 1, 1, 1], kWh: [null, null, null, 5, 6] });
    expect(gaps).toEqual(['kW gap 08:00-10:00']);
  });

  test("has only the gaps of kW after the register's last reading", async () => {
    const gaps = await listGaps({ kW: [1, 1, 1, null, 1], kWh: [5, 6] });
    expect(gaps).toEqual(['kW gap 10:00-12:00']);
  });

  test.each([
    ['kW', 'kWh'],
    ['kWh', 'kW'],
  ])('has the time from the end of %s to the start of %s', async (earlierMetric, laterMetric) => {
    const gaps = await listGaps({
      [earlierMetric]: [1, 2],
      [laterMetric]: [null, null, null, 3, 4],
    });
    expect(gaps).toEqual([`${laterMetric} gap 09:00-11:00`]);
  });

  test('has a reset of the export register alone', async () => {
    const gaps = await listGaps({ kWh: [1, 2, 3, 4, 5], kWhExport: [90, 91, 1, 2, 3] });
    expect(gaps).toEqual(['kWhExport reset 09:00-10:00']);
  });
});
