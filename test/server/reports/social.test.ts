import { beforeAll, expect, test } from 'vitest';

import {
  addUtcSite,
  createUtcSite,
  getReport,
  JUNE,
  saveDiversityCounts,
} from '../../support/reports/fixtures';
import { setUpTestServer } from '../../support/server/setUpTestServer';

const server = setUpTestServer();
let report;

beforeAll(async () => {
  const office = await createUtcSite(server);
  await saveDiversityCounts(office, 2024, { employees: 10, women: 4 });
  await saveDiversityCounts(office, 2025, { employees: 10, women: 9, Mentors: 3 });
  await saveDiversityCounts(await addUtcSite(office, { name: 'Plant' }), 2025, {
    employees: 90,
    women: 9,
    mentors: 4,
  });
  await saveDiversityCounts(await addUtcSite(office), 2025, { employees: 900 });
  report = await getReport(office, 'social', JUNE);
});

function getTotal(indicator) {
  return report.total.find((figure) => figure.indicator.toLowerCase() === indicator.toLowerCase());
}

test('a share is combined from the counts of the locations that gave both', () => {
  expect(getTotal('womenPct')).toMatchObject({ value: 18, numerator: 18, denominator: 100 });
});

test('a total says how many locations are reporting', () => {
  expect(getTotal('womenPct')).toMatchObject({ reportingCount: 2, locationCount: 3 });
});

test('a blank is null, not 0', () => {
  const rows = report.rows.filter((row) => row.indicator === 'womenPct');
  expect(rows.map((row) => row.value)).toEqual([90, 10, null]);
});

test('last year stands beside this year', () => {
  expect(getTotal('womenPct')).toMatchObject({ year: 2025, lastYearValue: 40 });
});

test('a numeric custom indicator is summed', () => {
  expect(getTotal('Mentors')).toMatchObject({ isCustom: true, value: 7 });
});
