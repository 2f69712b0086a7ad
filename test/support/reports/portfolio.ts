import { api } from '@watthall/core/endpoints';
import { MINUTE_MS } from '@watthall/core/time/durations';

import { addSite, createSite } from '../server/site';
import {
  addBill,
  saveDiversityCounts,
  saveGridMix,
  saveMix,
  sendSeries,
  setDailyHours,
} from './fixtures';

/** Spans the end of daylight saving time in Berlin and in New York, and is still running. */
export const PORTFOLIO_RANGE = { from: '2025-10-24', to: '2025-11-30' };
export const PORTFOLIO_NOW = Date.parse('2025-11-04T10:07:00Z');

/** Not a multiple of 15 minutes, so that readings fall inside quarter-hours. */
const STEP_MS = 50 * MINUTE_MS;
const FIRST_READING = '2025-10-23T03:07:00Z';

/** `getValue` receives the index of the reading, and returns null to leave it out. */
function sendUntilNow(site, unit, metric, getValue) {
  const length = Math.floor((PORTFOLIO_NOW - Date.parse(FIRST_READING)) / STEP_MS);
  const values = Array.from({ length }, (_, index) => getValue(index));
  return sendSeries(site, unit, metric, FIRST_READING, values, STEP_MS);
}

function getRegisterValue(index) {
  return Number((5000 + index * 7 + 5 * Math.sin(index)).toFixed(3));
}

function getFaultyRegisterValue(index) {
  const isGap = index > 60 && index < 100;
  const isSpike = index === 120;
  const isDip = index === 140;
  const isAfterReset = index >= 200;
  if (isGap) return null;
  if (isDip) return 0;
  return getRegisterValue(index) + (isSpike ? 900 : 0) - (isAfterReset ? 6000 : 0);
}

/** For each metric, the centre and the amplitude of a wave that crosses all three bands. */
const AIR_WAVES = {
  co2: [950, 500],
  temp: [23.5, 5],
  rh: [45, 21],
  pm25: [20, 19],
  tvoc: [550, 480],
};

async function addWaveSensor(site, metrics, phase, hasReading = (_index) => true) {
  const sensor = await site.addSensor();
  for (const metric of metrics) {
    const [centre, amplitude] = AIR_WAVES[metric];
    await sendUntilNow(site, sensor, metric, (index) => {
      const wave = 0.3 * Math.sin(index + phase) + 0.7 * Math.sin(index / 23 + phase + centre);
      return hasReading(index) ? Number((centre + amplitude * wave).toFixed(1)) : null;
    });
  }
}

async function setUpBerlin(site) {
  await site.admin.call(api.locations.setClosedDays, {
    params: site.params,
    body: [{ name: "Erika's farewell", from: '2025-10-31', to: '2025-10-31' }],
  });
  const mainMeter = await site.addMeter({ name: 'Main' });
  await sendUntilNow(site, mainMeter, 'kWh', getFaultyRegisterValue);
  await sendUntilNow(site, mainMeter, 'kWhExport', (index) => 10 + index / 4);
  await sendUntilNow(
    site,
    await site.addMeter({ name: 'Kitchen', countsInTotal: false }),
    'kWh',
    getRegisterValue,
  );
  const retiredMeter = await site.addMeter({ name: 'Annex' });
  await sendUntilNow(site, retiredMeter, 'kWh', (index) => (index < 170 ? 100 + index : null));
  await site.admin.call(api.devices.delete, { params: { id: retiredMeter.id } });
  await addWaveSensor(site, Object.keys(AIR_WAVES), 0, (index) => index < 150 || index > 158);
  await addWaveSensor(site, ['co2', 'temp'], 2, (index) => index > 180);
  await saveGridMix(site, 0.380123456789);
  const sources = [
    { kind: 'grid', sharePct: 66.7, kgCO2PerKWh: 0.363, note: 'Agency table; 2025' },
    { kind: 'solar', sharePct: 33.3, kgCO2PerKWh: 0.04 },
  ];
  await saveMix(site, sources, '2025-10-28');
  await saveDiversityCounts(site, 2025, { employees: 30, women: 10 });
}

async function setUpKolkata(site) {
  await setDailyHours(site, '09:40', '17:05');
  await addBill(site, { from: '2025-09-26', to: '2025-10-26' }, 4000, 'A-1');
  await addBill(site, { from: '2025-10-26', to: '2025-11-25' }, 5000, 'A-2');
  await sendUntilNow(site, await site.addMeter(), 'kWh', (index) =>
    index > 190 && index < 300 ? getRegisterValue(index) : null,
  );
  await addWaveSensor(site, ['co2', 'pm25'], 1);
  await saveMix(site, [
    { kind: 'grid', sharePct: 85, kgCO2PerKWh: 0.716 },
    { kind: 'diesel', sharePct: 15, kgCO2PerKWh: 0.8 },
  ]);
}

async function setUpNewYork(site) {
  await setDailyHours(site, '18:30', '03:10');
  await sendUntilNow(site, await site.addMeter(), 'kWh', getRegisterValue);
  await addWaveSensor(site, ['co2', 'rh', 'tvoc'], 4);
  await saveGridMix(site, 0.25);
}

/** Three locations in different zones, with a gap, a reset, bills and a change of factor. */
export async function createPortfolio(server) {
  const berlin = await createSite(server, { name: '=Büro; "Nord"', floorAreaM2: 2400 });
  await setUpBerlin(berlin);
  await setUpKolkata(
    await addSite(server, berlin, { name: 'Kolkata Lab', timeZone: 'Asia/Kolkata' }),
  );
  await setUpNewYork(
    await addSite(server, berlin, { name: 'Night Depot', timeZone: 'America/New_York' }),
  );
  return berlin;
}
