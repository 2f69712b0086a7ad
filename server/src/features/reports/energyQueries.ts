import { getBilledKwhByDate } from '@watthall/core/bills/periods';
import type { EnergyMix } from '@watthall/core/energyMix/schemas';
import type { Location } from '@watthall/core/locations/schemas';
import type { LocationEnergyAndMixes } from '@watthall/core/reports/co2';
import {
  buildEnergyPeriod,
  type LocationEnergy,
  type MeteredEnergy,
} from '@watthall/core/reports/energy';
import { groupBy } from '@watthall/core/reports/groupBy';
import {
  getMonth,
  splitAtDates,
  splitByMonth,
  type DateRange,
} from '@watthall/core/reports/periods';

import { prepareStatement, queryRows } from '../../lib/database';
import { listBills } from '../bills/queries';
import { listEnergyMixes } from '../energyMix/queries';
import type { ReportScope } from './scope';

const SUM_METERED_ENERGY = prepareStatement(`
  select totals.*
  from unnest($1::uuid[], $2::date[], $3::date[])
    with ordinality as period (location_id, from_date, to_date, position)
  cross join lateral (
    select sum(kwh) as kwh, sum(estimated_kwh) as "estimatedKwh", sum(closed_kwh) as "closedKwh",
      sum(export_kwh) as "exportKwh", max(peak_kw) as "peakKw",
      coalesce(sum(covered_seconds), 0) as "coveredSeconds",
      coalesce(bit_or(1 << (date - from_date)) filter (where kwh is not null), 0) as "meteredDayMask"
    from location_days
    where location_id = period.location_id and date between from_date and to_date
  ) totals
  order by position`);

/** Loads metered and billed energy by month, with months split further at `listSplitDates`. */
export async function loadEnergy(
  { database, locations, now }: ReportScope,
  range: DateRange,
  listSplitDates: (location: Location) => string[] = () => [],
): Promise<LocationEnergy[]> {
  const months = splitByMonth(range);
  const requests = locations.flatMap((location) => {
    const splitDatesByMonth = groupBy(listSplitDates(location), getMonth);
    return months
      .flatMap((month) => splitAtDates(month, splitDatesByMonth.get(getMonth(month.from)) ?? []))
      .map((period) => ({ location, period }));
  });
  const meteredRows = await queryRows<MeteredEnergy>(database, SUM_METERED_ENERGY, [
    requests.map(({ location }) => location.id),
    requests.map(({ period }) => period.from),
    requests.map(({ period }) => period.to),
  ]);
  const allBills = await listBills(
    database,
    locations.map(({ id }) => id),
  );
  const billsByLocationId = groupBy(allBills, (bill) => bill.locationId);

  const results = requests.map(({ location, period }, index) => ({
    location,
    period,
    metered: meteredRows[index]!,
  }));
  return Array.from(
    groupBy(results, ({ location }) => location),
    ([location, group]) => {
      const context = {
        billedKwhByDate: getBilledKwhByDate(billsByLocationId.get(location.id) ?? [], range),
        timeZone: location.timeZone,
        now,
      };
      return {
        location,
        periods: group.map(({ period, metered }) => buildEnergyPeriod(period, metered, context)),
      };
    },
  );
}

async function loadMixesByLocationId({
  database,
  locations,
}: ReportScope): Promise<Map<string, EnergyMix[]>> {
  const mixes = await listEnergyMixes(
    database,
    locations.map(({ id }) => id),
  );
  return groupBy(mixes, (mix) => mix.locationId);
}

/** Like `loadEnergy`, and also split wherever a new mix starts. */
export async function loadEnergyAndMixes(
  scope: ReportScope,
  range: DateRange,
  splitDates: string[] = [],
): Promise<LocationEnergyAndMixes[]> {
  const mixesByLocationId = await loadMixesByLocationId(scope);
  const getMixes = (location: Location) => mixesByLocationId.get(location.id) ?? [];
  const energy = await loadEnergy(scope, range, (location) => [
    ...splitDates,
    ...getMixes(location).map((mix) => mix.validFrom),
  ]);
  return energy.map((entry) => ({ ...entry, mixes: getMixes(entry.location) }));
}
