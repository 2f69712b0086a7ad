import { api } from '@watthall/core/endpoints';
import { STANDARDS } from '@watthall/core/health/standards';
import { REPORT_KINDS, REPORT_METRICS } from '@watthall/core/reports/schemas';
import { beforeAll, describe, expect, test } from 'vitest';

import {
  listEnergyDays,
  recalculateCo2Rows,
  recalculateEnergyRows,
  recalculateEnergySummary,
} from '../../support/auditor/energy';
import { listBandTimes, recalculateShares } from '../../support/auditor/health';
import { openPack, parseCsv, readLocationInputs } from '../../support/auditor/packReader';
import { recalculateQuarterHours } from '../../support/auditor/quarterHours';
import { downloadBytes, downloadCsv, getReport } from '../../support/reports/fixtures';
import { createPortfolio, PORTFOLIO_NOW, PORTFOLIO_RANGE } from '../../support/reports/portfolio';
import { setUpTestServer } from '../../support/server/setUpTestServer';

const server = setUpTestServer({ clock: { now: () => PORTFOLIO_NOW } });
let site;
let pack;
let locations;
let energyDays;

async function downloadPack(query = {}) {
  return openPack(
    await downloadBytes(site.admin, api.partnerPack.download, {
      query: { ...PORTFOLIO_RANGE, ...query },
    }),
  );
}

/** Lets the numbers of `row` differ in the fifth decimal. */
function allowRounding(row) {
  const entries = Object.entries(row).map(([key, value]) => [
    key,
    typeof value === 'number' ? expect.closeTo(value, 4) : value,
  ]);
  return Object.fromEntries(entries);
}

function pickColumns(row, columns) {
  return Object.fromEntries(columns.map((column) => [column, row[column]]));
}

beforeAll(async () => {
  site = await createPortfolio(server);
  pack = await downloadPack({ locale: 'de-DE', includeRaw: true });
  locations = readLocationInputs(pack);
  energyDays = locations.flatMap(listEnergyDays);
});

describe('the pack', () => {
  test('holds the documented files', () => {
    expect(pack.paths).toEqual([
      'README.txt',
      'summary.csv',
      'locations.csv',
      'hours.csv',
      'sources.csv',
      'factors.csv',
      'bills.csv',
      'energy.csv',
      'co2.csv',
      'health.csv',
      'limits.csv',
      'social.csv',
      'gaps.csv',
      'samples/quarter-hours-001.csv',
      'samples/readings-001.csv',
      'SHA256SUMS',
    ]);
  });

  test('has the checksum of every file', () => {
    expect(pack.readText('SHA256SUMS')).toBe(pack.calculateChecksums());
  });

  test('gives the unit of every column', () => {
    const columns = pack.paths
      .filter((path) => path.endsWith('.csv'))
      .flatMap((path) => pack.readText(path).split('\r\n', 1)[0].trim().split(';'));
    expect(
      columns.filter((column) => !pack.readText('README.txt').includes(`\n${column} [`)),
    ).toEqual([]);
  });

  test('lists the gap and the reset of the main meter', () => {
    const rows = pack
      .readRows('gaps.csv')
      .filter((row) => row.sourceName === 'Main' && row.metric === 'kWh');
    expect([rows[0], rows.find((row) => row.kind === 'reset')]).toMatchObject([
      { kind: 'gap', start: '2025-10-25T07:07:00+02:00', end: '2025-10-26T15:27:00+01:00' },
      { kind: 'reset', end: '2025-10-30T02:47:00+01:00' },
    ]);
  });

  test("holds no e-mail address and no person's name", () => {
    expect(pack.paths.filter((path) => /@example\.com|Erika/.test(pack.readText(path)))).toEqual(
      [],
    );
  });
});

describe('an auditor works out again', () => {
  test('the quarter-hours from the raw readings', () => {
    const rows = locations.flatMap((location) => location.quarterHours);
    const expectedRows = locations.flatMap(recalculateQuarterHours);
    expect(rows.length).toBe(expectedRows.length);
    for (const [index, { periodStart, locationName, openSeconds, ...row }] of rows.entries()) {
      expect({ ...row, instant: Date.parse(periodStart) }).toEqual(
        allowRounding(expectedRows[index]),
      );
    }
  });

  test('energy.csv', () => {
    expect(pack.readRows('energy.csv')).toMatchObject(
      recalculateEnergyRows(energyDays).map(allowRounding),
    );
  });

  test('co2.csv', () => {
    expect(pack.readRows('co2.csv')).toMatchObject(
      recalculateCo2Rows(energyDays).map(allowRounding),
    );
  });

  test.each(STANDARDS)('health.csv rated against %s', async (standard) => {
    const standardPack = await downloadPack({ standard });
    const limits = standardPack.readRows('limits.csv');
    const expectedRows = locations
      .map((location) => ({
        ...location,
        limits: limits.filter((limit) => limit.locationId === location.locationId),
      }))
      .flatMap(listBandTimes)
      .map((times) => ({
        ...pickColumns(times, ['locationId', 'metric']),
        openHours: times.openSeconds / 3600,
        ...recalculateShares([times]),
      }));
    expect(standardPack.readRows('health.csv')).toMatchObject(expectedRows.map(allowRounding));
  });

  test('summary.csv', () => {
    const overallTimes = locations
      .flatMap(listBandTimes)
      .filter((times) => times.metric === 'overall');
    const expectedRows = [...locations.map(({ locationId }) => locationId), null].map(
      (locationId) => {
        const isIncluded = (row) => locationId === null || row.locationId === locationId;
        const { coveragePct: airCoveragePct, ...shares } = recalculateShares(
          overallTimes.filter(isIncluded),
        );
        return {
          locationId,
          ...recalculateEnergySummary(energyDays.filter(isIncluded)),
          ...shares,
          airCoveragePct,
        };
      },
    );
    expect(pack.readRows('summary.csv')).toMatchObject(expectedRows.map(allowRounding));
  });

  test('a total in which every kind of figure is present', () => {
    const total = pack.readRows('summary.csv').at(-1);
    const columns = [
      'measuredKwh',
      'estimatedKwh',
      'billedKwh',
      'scope1Kg',
      'scope2Kg',
      'unscopedKg',
      'goodPct',
      'moderatePct',
      'poorPct',
    ];
    expect(columns.filter((column) => total[column] > 0)).toEqual(columns);
  });
});

describe('the JSON report agrees with', () => {
  test.each(REPORT_KINDS)('the %s CSV export', async (kind) => {
    const query = { ...PORTFOLIO_RANGE, metrics: REPORT_METRICS, locale: 'fr-FR' };
    const { rows } = await getReport(site, kind, query);
    expect(parseCsv(await downloadCsv(site, kind, query), ';')).toMatchObject(rows);
  });

  test.each(['co2', 'health', 'social'])("the pack's %s.csv", async (kind) => {
    expect(pack.readRows(`${kind}.csv`)).toMatchObject(
      (await getReport(site, kind, PORTFOLIO_RANGE)).rows,
    );
  });

  test("the pack's energy.csv, for the scorecard", async () => {
    const columns = [
      'measuredKwh',
      'estimatedKwh',
      'billedKwh',
      'exportKwh',
      'closedKwh',
      'peakKw',
      'kwhPerM2',
      'coveragePct',
    ];
    const { rows } = await getReport(site, 'scorecard', PORTFOLIO_RANGE);
    expect(pack.readRows('energy.csv').filter((row) => row.month === '2025-11')).toMatchObject(
      rows.map((row) => ({ kwh: row.thisMonthKwh, ...pickColumns(row, columns) })),
    );
  });

  test("the pack's energy.csv, for a monthly custom report", async () => {
    const { rows } = await getReport(site, 'custom', { ...PORTFOLIO_RANGE, interval: 'month' });
    expect(pack.readRows('energy.csv')).toMatchObject(
      rows.map(({ value, coveragePct }) => ({ kwh: value, coveragePct })),
    );
  });

  test.each([
    ['co2', ['kwh', 'co2Kg', 'scope1Kg', 'scope2Kg', 'coveragePct']],
    ['health', ['goodPct', 'moderatePct', 'poorPct', 'measuredGoodPct']],
  ])("the pack's %s total", async (kind, columns) => {
    const { total } = await getReport(site, kind, PORTFOLIO_RANGE);
    expect(pack.readRows('summary.csv').at(-1)).toMatchObject(pickColumns(total, columns));
  });
});
