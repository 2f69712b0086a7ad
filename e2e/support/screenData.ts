import { api } from '@watthall/core/endpoints';
import { getYear } from '@watthall/core/reports/periods';
import { addDaysToDate } from '@watthall/core/time/calendar';

import {
  addBill,
  addSteadyMeter,
  addUtcSite,
  createUtcSite,
  repeatValue,
  saveDiversityCounts,
  saveGridMix,
  sendSeries,
} from '../../test/support/reports/fixtures';
import { getRelativeTimestamp } from '../../test/support/server/site';
import { LAST_MONTH } from './reportData';

const HISTORY_HOURS = 48;

async function addUnitsAndAutomation(site) {
  const historyStart = getRelativeTimestamp(-HISTORY_HOURS * 60);
  await addSteadyMeter(site, historyStart, HISTORY_HOURS, 12, { name: 'Main meter' });
  const sensor = await site.addSensor({ name: 'Board room' });
  await sendSeries(site, sensor, 'co2', historyStart, repeatValue(700, HISTORY_HOURS + 1));
  const light = await site.addDevice({ name: 'Lobby spots' });
  await site.sendReadings(light, { state: 1, level: 60 });
  await site.sendReadings(await site.addInput({ name: 'Front door' }), { state: 0 });

  await site.addSchedule([await site.addGroup([light], 'Ground floor')], { name: 'Office lights' });
  const rule = await site.addRule(sensor, [light], { name: 'Fresh air' });
  await site.syncConfig();
  await site.sendEvents({ kind: 'ruleFired', ruleId: rule.id });
}

async function addReportInputs(site) {
  const today = getRelativeTimestamp().slice(0, 10);
  const closedDate = addDaysToDate(today, 30);
  await site.admin.call(api.locations.setClosedDays, {
    params: site.params,
    body: [{ name: 'Stocktaking', from: closedDate, to: closedDate }],
  });
  await saveGridMix(site, 0.4);
  await addBill(site, LAST_MONTH, 500, 'INV-7');
  await saveDiversityCounts(site, getYear(today), { employees: 90, women: 27 });
  await site.admin.call(api.savedReports.create, {
    body: { name: 'Monthly energy', kind: 'scorecard', ...LAST_MONTH },
  });
}

/** Two locations in one building. Harbour Office has a record of every kind. */
export async function createPopulatedSite(server) {
  const site = await createUtcSite(server, { floorAreaM2: 100 });
  await addUtcSite(site, { name: 'Harbour Lab' });
  await addUnitsAndAutomation(site);
  await addReportInputs(site);
  return site;
}
