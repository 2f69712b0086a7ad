import { lightFormat } from 'date-fns';

import { getPresetRange, getYear } from '@watthall/core/reports/periods';

import {
  addAirSensor,
  addBill,
  addRegisterMeter,
  addUtcSite,
  createUtcSite,
  saveGridMix,
  setDailyHours,
} from '../../test/support/reports/fixtures';

const TODAY = lightFormat(new Date(), 'yyyy-MM-dd');

export const LAST_MONTH = getPresetRange('lastMonth', TODAY);
export const LAST_YEAR = getYear(TODAY) - 1;
export const METERED_DAY = { from: `${LAST_YEAR}-06-02`, to: `${LAST_YEAR}-06-02` };
export const METERED_DAY_START = `${METERED_DAY.from}T00:00:00Z`;

/**
 * On `METERED_DAY`, Harbour Office has 600 kWh measured and 400 kWh estimated at 0.4 kg/kWh, and
 * CO2 that is good for 5, moderate for 2 and poor for 1 of its 10 open hours. North Depot has a
 * bill of 500 kWh at 0.25 kg/kWh.
 */
export async function createMeteredAndBilledSites(server) {
  const office = await createUtcSite(server, { floorAreaM2: 100 });
  await addRegisterMeter(office, METERED_DAY_START, [5000, 5300, 5600, null, 6000]);
  await saveGridMix(office, 0.4);
  await setDailyHours(office, '00:00', '10:00');
  await addAirSensor(office, METERED_DAY_START, { co2: [600, 600, 600, 600, 600, 850, 850, 1300] });

  const depot = await addUtcSite(office, { name: 'North Depot' });
  await addBill(depot, METERED_DAY, 500, 'INV-7');
  await saveGridMix(depot, 0.25);
  return { office, depot };
}
