import { expect, test } from 'vitest';

import {
  addBill,
  addRegisterMeter,
  addUtcSite,
  createUtcSite,
  FIXED_CLOCK,
  getReport,
  JUNE,
  saveGridMix,
  saveMix,
} from '../../support/reports/fixtures';
import { setUpTestServer } from '../../support/server/setUpTestServer';

const server = setUpTestServer({ clock: FIXED_CLOCK });

async function createBilledSite(kwh) {
  const site = await createUtcSite(server);
  await addBill(site, JUNE, kwh);
  return site;
}

test('acceptance check 7: 1000 kWh from the grid at a factor of 0.4 give 400 kg', async () => {
  const site = await createUtcSite(server);
  await saveGridMix(site, 0.4);
  await addRegisterMeter(site, '2025-06-02T08:00Z', [0, 1000]);
  expect(await getReport(site, 'co2', JUNE)).toMatchObject({
    rows: [{ month: '2025-06', source: 'grid', kwh: 1000, kgCO2PerKWh: 0.4, co2Kg: 400 }],
    total: { kwh: 1000, co2Kg: 400 },
  });
});

test('each source has its share and its scope', async () => {
  const site = await createBilledSite(1000);
  await saveMix(site, [
    { kind: 'grid', sharePct: 50, kgCO2PerKWh: 0.4 },
    { kind: 'solar', sharePct: 20, kgCO2PerKWh: 0 },
    { kind: 'gas', sharePct: 10, kgCO2PerKWh: 0.58 },
    { kind: 'diesel', sharePct: 10, kgCO2PerKWh: 0.8 },
    { kind: 'other', sharePct: 10, kgCO2PerKWh: 0.1 },
  ]);
  expect((await getReport(site, 'co2', JUNE)).total).toMatchObject({
    co2Kg: 348,
    scope1Kg: 138,
    scope2Kg: 200,
    unscopedKg: 10,
  });
});

test('a month in which the factor changes has one row, with the mean factor', async () => {
  const site = await createBilledSite(300);
  await saveGridMix(site, 0.5);
  await saveGridMix(site, 0.2, '2025-06-11');
  expect((await getReport(site, 'co2', JUNE)).rows).toMatchObject([
    { ...JUNE, source: 'grid', sharePct: 100, kwh: 300, kgCO2PerKWh: 0.3, co2Kg: 90 },
  ]);
});

test("a source that starts within a month has its share of the month's energy", async () => {
  const site = await createBilledSite(300);
  await saveGridMix(site, 0.5);
  await saveMix(site, [{ kind: 'diesel', sharePct: 100, kgCO2PerKWh: 0.8 }], '2025-06-25');
  expect((await getReport(site, 'co2', JUNE)).rows).toMatchObject([
    { source: 'grid', sharePct: 80, kwh: 240, co2Kg: 120 },
    { source: 'diesel', sharePct: 20, kwh: 60, co2Kg: 48 },
  ]);
});

test('two grid contracts share one row, which has both notes', async () => {
  const site = await createBilledSite(300);
  await saveMix(site, [
    { kind: 'grid', sharePct: 50, kgCO2PerKWh: 0.4, note: 'North' },
    { kind: 'grid', sharePct: 50, kgCO2PerKWh: 0.2, note: 'South' },
  ]);
  expect((await getReport(site, 'co2', JUNE)).rows).toMatchObject([
    { sharePct: 100, co2Kg: 90, note: 'North | South' },
  ]);
});

test('the first mix also covers earlier days', async () => {
  const site = await createBilledSite(300);
  await saveGridMix(site, 0.5, '2025-06-20');
  expect((await getReport(site, 'co2', JUNE)).rows).toMatchObject([{ ...JUNE, co2Kg: 150 }]);
});

test('a partial month counts only its days in the range', async () => {
  const site = await createBilledSite(300);
  await saveGridMix(site, 0.5);
  const { months } = await getReport(site, 'co2', { from: '2025-06-29', to: '2025-07-01' });
  expect(months).toMatchObject([
    { month: '2025-06', co2Kg: 10 },
    { month: '2025-07', co2Kg: null },
  ]);
});

test('a location without a mix shows its energy and no footprint', async () => {
  const site = await createBilledSite(300);
  expect(await getReport(site, 'co2', JUNE)).toMatchObject({
    rows: [{ source: null, kwh: 300, co2Kg: null }],
    total: { co2Kg: null, scope2Kg: null },
  });
});

test('the total says why it lacks a location', async () => {
  const site = await createBilledSite(300);
  await saveGridMix(await addUtcSite(site), 0.4);
  expect((await getReport(site, 'co2', JUNE)).total.missingLocations).toMatchObject([
    { locationName: 'Harbour Office', reason: 'noMix' },
    { locationName: 'Warehouse', reason: 'noEnergy' },
  ]);
});
