import { api } from '@watthall/core/endpoints';
import { expect, test } from 'vitest';

import {
  addAirSensor,
  addBill,
  createUtcSite,
  JUNE,
  JUNE_2,
  saveDiversityCounts,
  saveGridMix,
} from '../../support/reports/fixtures';
import { setUpTestServer } from '../../support/server/setUpTestServer';

const server = setUpTestServer();

async function listIssues(site, query = JUNE) {
  return (await site.admin.call(api.partnerPack.getReadiness, { query })).issues;
}

async function createCompleteSite(billRange = JUNE) {
  const site = await createUtcSite(server, { floorAreaM2: 100 });
  await addBill(site, billRange, 100);
  await saveGridMix(site, 0.4);
  await saveDiversityCounts(site, 2025, { employees: 5 });
  return site;
}

test('a new location lacks energy, a mix, a floor area and social data', async () => {
  const issues = await listIssues(await createUtcSite(server));
  expect(issues.map((issue) => issue.kind)).toEqual([
    'noEnergy',
    'noMix',
    'noFloorArea',
    'noSocialData',
  ]);
});

test('a fully billed location without sensors is ready', async () => {
  expect(await listIssues(await createCompleteSite())).toEqual([]);
});

test('days that are neither measured nor billed are reported', async () => {
  const site = await createCompleteSite({ from: '2025-06-01', to: '2025-06-15' });
  expect(await listIssues(site)).toMatchObject([{ kind: 'lowEnergyCoverage', coveragePct: 50 }]);
});

test('open time that the sensors missed is reported', async () => {
  const site = await createCompleteSite();
  await addAirSensor(site, '2025-06-02T08:00Z', { co2: [500] });
  expect(await listIssues(site, JUNE_2)).toMatchObject([
    { kind: 'lowAirCoverage', coveragePct: 10 },
  ]);
});
