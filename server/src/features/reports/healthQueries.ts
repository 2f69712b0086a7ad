import {
  DURATIONS_PER_STANDARD,
  getStandardOffset,
  sumHealthDurations,
  type HealthDurations,
} from '@watthall/core/health/durations';
import type { Standard } from '@watthall/core/health/standards';
import { createOpenSecondsCounter } from '@watthall/core/reports/elapsedTime';
import { groupBy } from '@watthall/core/reports/groupBy';
import type { LocationHealth } from '@watthall/core/reports/health';
import {
  getMonth,
  getMonthRange,
  splitByMonth,
  type DateRange,
} from '@watthall/core/reports/periods';

import { prepareStatement, queryRows } from '../../lib/database';
import type { ReportScope } from './scope';

/** A sensor's rows or, without a `sourceName`, the rows of the mean over a location's sensors. */
interface SourceRows {
  locationId: string;
  sourceId: string;
  sourceName: string | null;
  /** For each row, its first date with data. */
  dates: string[];
  durations: HealthDurations[];
}

// Whole months come from health_months, and the partial ones at either end from health_days.
const SELECT_DURATIONS = prepareStatement(`
  select location_id as "locationId", source_id as "sourceId",
    (select name from units where id = source_id) as "sourceName",
    json_agg(date) as dates, json_agg(durations) as durations
  from (
    select location_id, source_id, first_date as date, durations[$5:$6]
    from health_months where location_id = any($1) and month = any($2)
    union all
    select location_id, source_id, date, durations[$5:$6]
    from unnest($3::date[], $4::date[]) as part (from_date, to_date)
    join health_days on location_id = any($1) and date between from_date and to_date
  ) source_rows
  group by location_id, source_id`);

function isWholeMonth({ from, to }: DateRange): boolean {
  const month = getMonthRange(getMonth(from));
  return from === month.from && to === month.to;
}

export async function loadHealth(
  { database, locations, now }: ReportScope,
  range: DateRange,
  standard: Standard,
): Promise<LocationHealth[]> {
  const months = splitByMonth(range);
  const partialMonths = months.filter((month) => !isWholeMonth(month));
  const offset = getStandardOffset(standard);
  const rows = await queryRows<SourceRows>(database, SELECT_DURATIONS, [
    locations.map(({ id }) => id),
    months.filter(isWholeMonth).map(({ from }) => from),
    partialMonths.map(({ from }) => from),
    partialMonths.map(({ to }) => to),
    offset + 1,
    offset + DURATIONS_PER_STANDARD,
  ]);
  const rowsByLocationId = groupBy(rows, (row) => row.locationId);

  return locations.map((location) => {
    const sources: SourceRows[] = rowsByLocationId.get(location.id) ?? [];
    const { dates = [], durations = [] } =
      sources.find(({ sourceId }) => sourceId === location.id) ?? {};
    const countOpenSeconds = createOpenSecondsCounter(location, now);
    return {
      location,
      months: months.map((monthRange) => {
        const month = getMonth(monthRange.from);
        const monthDurations = durations.filter((_, index) => dates[index]?.startsWith(month));
        return {
          month,
          durations: sumHealthDurations(monthDurations),
          openSeconds: countOpenSeconds(monthRange),
        };
      }),
      sensors: sources.flatMap(({ sourceId, sourceName, durations: sensorDurations }) =>
        sourceName === null
          ? []
          : { sourceId, sourceName, durations: sumHealthDurations(sensorDurations) },
      ),
      firstDate: dates.toSorted()[0] ?? null,
    };
  });
}
