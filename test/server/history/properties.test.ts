import { DEFAULT_MAX_KW } from '@watthall/core/devices/schemas';
import { sumBy } from '@watthall/core/reports/arithmetic';
import { groupBy } from '@watthall/core/reports/groupBy';
import { MINUTE_MS, SECOND_MS } from '@watthall/core/time/durations';
import { getLocalDate } from '@watthall/core/time/zone';
import { rebuildLocationHistory } from '@watthall/server/features/history/invalidation';
import { refreshHistory } from '@watthall/server/features/history/refresh';
import { acquireTransactionLock, runInTransaction } from '@watthall/server/lib/database';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { cleanRegisterLiterally, createRegisterArbitrary } from '../../support/history/registers';
import { createMeteredSite } from '../../support/server/meteredSite';
import { setUpTestServer } from '../../support/server/setUpTestServer';

/** Shortly before a month's end, and before the clock changes in Europe, Chile and Australia. */
const START = Date.parse('2025-03-29T12:00:07Z');
const PROPERTY_OPTIONS = { numRuns: Number(process.env.PROPERTY_RUNS ?? 6) };

const server = setUpTestServer();

const timeZoneArbitrary = fc.constantFrom(
  'Europe/Berlin',
  'Asia/Kathmandu',
  'America/St_Johns',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
);

function createMomentaryArbitrary(min, max) {
  const step = fc.tuple(fc.constantFrom(1, 14, 50, 65, 66, 900), fc.integer({ min, max }));
  return fc.array(step, { maxLength: 40, size: 'max' }).map((steps) => {
    let ts = START - 200 * MINUTE_MS;
    return steps.map(([stepMinutes, value]) => ({ ts: (ts += stepMinutes * MINUTE_MS), value }));
  });
}

const readingsArbitrary = fc
  .record({
    kWh: createRegisterArbitrary(START),
    kWhExport: fc.oneof(fc.constant([]), createRegisterArbitrary(START)),
    kW: createMomentaryArbitrary(-20, 50),
    co2: createMomentaryArbitrary(400, 1500),
    state: createMomentaryArbitrary(0, 1),
    level: createMomentaryArbitrary(0, 2),
  })
  .map((series) =>
    Object.entries(series).flatMap(([metric, readings]) =>
      readings.map((reading) => ({ ...reading, metric })),
    ),
  );

/** Cuts the readings into runs, repeats one as it is and one with lower values, and shuffles them. */
function createBatchesArbitrary(readings) {
  return fc
    .array(fc.tuple(fc.nat(readings.length), fc.nat(2)), { maxLength: 6, size: 'max' })
    .chain((cuts) => {
      const starts = [0, ...cuts.flatMap(([index, length]) => [index, index + length])].sort(
        (left, right) => left - right,
      );
      const runs = starts.map((start, index) => readings.slice(start, starts[index + 1]));
      const lowerValues = runs.at(-1).map((reading) => ({
        ...reading,
        value: Math.min(reading.value, Math.trunc(reading.value / 2)),
      }));
      const batches = [...runs, runs[0].toReversed(), lowerValues];
      return fc.shuffledSubarray(batches, { minLength: batches.length });
    });
}

const deliveryArbitrary = readingsArbitrary.chain((readings) =>
  fc.record({
    readings: fc.constant(readings),
    batches: createBatchesArbitrary(readings),
    timeZone: timeZoneArbitrary,
  }),
);

const OWN_UNITS = 'unit_id in (select id from units where location_id = $1)';
const OWN_SERIES = `series_id in (select id from series where ${OWN_UNITS})`;
const DERIVED_TABLES = {
  register_events: OWN_SERIES,
  reading_gaps: OWN_SERIES,
  unit_days: OWN_UNITS,
  location_days: 'location_id = $1',
};

async function createSite(timeZone) {
  const site = await createMeteredSite(server, { timeZone });
  const meter = await site.addMeter();
  const sensor = await site.addSensor();
  const dimmer = await site.addDevice();
  const unitsByMetric = { co2: sensor, state: dimmer, level: dimmer };
  const locationId = site.location.id;
  const refresh = () => refreshHistory(server.pool, [locationId]);

  /** Every derived row, without the ids that differ between sites. */
  async function listDerivedRows() {
    await refresh();
    const rowsByTable = {};
    for (const [table, condition] of Object.entries(DERIVED_TABLES)) {
      const statement = `select to_jsonb(${table}) - '{series_id,unit_id,location_id}'::text[] as row
                         from ${table} where ${condition} order by 1`;
      rowsByTable[table] = (await server.pool.query(statement, [locationId])).rows;
    }
    return rowsByTable;
  }

  return {
    listDerivedRows,
    listEnergy: (from, to, interval) => site.listPoints(meter, 'kWh', from, to, interval),
    async sendAndRollUp(readings) {
      await site.sendEntries(
        readings.map((reading) => ({
          ...reading,
          unit: unitsByMetric[reading.metric] ?? meter,
        })),
      );
      await refresh();
    },
    discardDerivedRows: () =>
      runInTransaction(server.pool, async (client) => {
        await acquireTransactionLock(client, `rollup:${locationId}`);
        for (const [table, condition] of Object.entries(DERIVED_TABLES)) {
          await client.query(`delete from ${table} where ${condition}`, [locationId]);
        }
        await rebuildLocationHistory(client, locationId);
      }),
  };
}

async function createLoadedSite(timeZone, batches) {
  const site = await createSite(timeZone);
  for (const batch of batches) await site.sendAndRollUp(batch);
  return site;
}

function assertForAnyDelivery(check) {
  return fc.assert(fc.asyncProperty(deliveryArbitrary, check), PROPERTY_OPTIONS);
}

test('any order, batching, repetition or concurrency of the same readings gives the same rows', () =>
  assertForAnyDelivery(async ({ readings, batches, timeZone }) => {
    const orderedSite = await createLoadedSite(timeZone, [readings]);
    const concurrentSite = await createSite(timeZone);
    await Promise.all(batches.map(concurrentSite.sendAndRollUp));
    expect(await concurrentSite.listDerivedRows()).toEqual(await orderedSite.listDerivedRows());
  }));

test('rows kept up step by step equal a rebuild from raw', () =>
  assertForAnyDelivery(async ({ batches, timeZone }) => {
    const site = await createLoadedSite(timeZone, batches);
    const incrementalRows = await site.listDerivedRows();
    await site.discardDerivedRows();
    expect(incrementalRows).toEqual(await site.listDerivedRows());
  }));

function expectPartsToAddUp(parts, wholes, prefixLength) {
  const partsByPrefix = groupBy(parts, (part) => part.periodStart.slice(0, prefixLength));
  for (const whole of wholes) {
    const ownParts = partsByPrefix.get(whole.periodStart.slice(0, prefixLength));
    for (const field of ['value', 'estimatedKwh', 'closedKwh', 'exportKwh']) {
      expect(sumBy(ownParts, (part) => part[field] ?? 0)).toBeCloseTo(whole[field] ?? 0, 4);
    }
  }
}

test('hours add up to days and days to months in any zone', () =>
  assertForAnyDelivery(async ({ readings, timeZone }) => {
    const site = await createLoadedSite(timeZone, [readings]);
    const to = getLocalDate(Math.max(...readings.map(({ ts }) => ts)), timeZone);
    const [hours, days, months] = await Promise.all(
      ['hour', 'day', 'month'].map((interval) => site.listEnergy('2025-03-28', to, interval)),
    );
    expectPartsToAddUp(hours, days, 'YYYY-MM-DD'.length);
    expectPartsToAddUp(days, months, 'YYYY-MM'.length);
  }));

test("a register's energy equals the rules applied literally to the whole series", () =>
  assertForAnyDelivery(async ({ readings, timeZone }) => {
    const register = readings.filter(({ metric }) => metric === 'kWh');
    const site = await createLoadedSite(timeZone, [register]);
    const [year] = await site.listEnergy('2025-01-01', '2025-12-31', 'year');
    expect(year.value ?? 0).toBeCloseTo(cleanRegisterLiterally(register, DEFAULT_MAX_KW).kwh, 5);
  }));

test('a rebuild of more readings than one step loads counts each of them once', async () => {
  const site = await createMeteredSite(server);
  const meter = await site.addMeter();
  await site.sendSeries(meter, 'kWh', '2025-03-01', [1000, 1072], 72 * 3600 * SECOND_MS);
  // One reading a second at 1 kW, with 8 hours of zeros across the end of the first step.
  await server.pool.query(
    `insert into readings (series_id, ts, value)
     select id, timestamptz '2025-03-01Z' + second * interval '1 second',
       case when second > 52 * 3600 and second < 60 * 3600 then 0 else 1000 + second / 3600.0 end
     from series, generate_series(1, 72 * 3600 - 1) as second where unit_id = $1`,
    [meter.id],
  );
  await rebuildLocationHistory(server.pool, site.location.id);
  expect(await site.listPoints(meter, 'kWh', '2025-03-01', '2025-03-03')).toMatchObject([
    { value: 24, estimatedKwh: 0 },
    { value: 24, estimatedKwh: 0 },
    { value: 24, estimatedKwh: 8 },
  ]);
});
