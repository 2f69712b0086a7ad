import { sumOpenSeconds } from '@watthall/core/history/openTime';
import { getDateContaining } from '@watthall/core/history/periods';
import { getCoveragePct, getUtilizationPct } from '@watthall/core/history/points';
import type { Totals } from '@watthall/core/history/totals';
import type { TodayTotals } from '@watthall/core/live/schemas';
import type { OpeningCalendar } from '@watthall/core/locations/schemas';
import { divideNullable, roundFigure, sumNullable } from '@watthall/core/reports/arithmetic';
import { SECONDS_PER_HOUR } from '@watthall/core/time/durations';
import { getDayInterval } from '@watthall/core/time/zone';
import type pg from 'pg';

import { prepareStatement, queryRow } from '../../lib/database';
import { runRollupStep } from './rollup/step';

interface TodayRow {
  isDirty: boolean;
  kwh: number | null;
  closedKwh: number | null;
  coveredSeconds: number | null;
  /** The `state` totals of each switchable device that has data. */
  states: Pick<Totals, 'total' | 'closedTotal'>[];
}

const SELECT_TODAY = prepareStatement(`
  select kwh, closed_kwh as "closedKwh", covered_seconds as "coveredSeconds", states,
    exists (select from dirty_ranges where location_id = $1 and metric_group = 'usage') as "isDirty"
  from (
    select coalesce(json_agg(json_build_object('total', total, 'closedTotal', closed_total)), '[]') as states
    from unit_days
    where metric = 'state' and date = $2
      and unit_id = any(array(select id from units where location_id = $1 and type <> 'meter'))
  ) devices
  left join location_days on location_id = $1 and date = $2`);

/**
 * Rolls up the location's new readings first, but does one bounded step at most and waits for no
 * lock, so the totals can lag while a long history is being worked out.
 */
export async function getTodayTotals(
  pool: pg.Pool,
  location: OpeningCalendar & { id: string },
  now: number,
): Promise<TodayTotals> {
  const date = getDateContaining(now, location.timeZone);
  const queryToday = () => queryRow<TodayRow>(pool, SELECT_TODAY, [location.id, date]);
  let today = await queryToday();
  if (today.isDirty) {
    await runRollupStep(pool, [location.id], ['usage']);
    today = await queryToday();
  }

  const { kwh, closedKwh, coveredSeconds, states } = today;
  const elapsed = { start: getDayInterval(date, location.timeZone).start, end: now };
  const openSeconds = sumOpenSeconds(location, elapsed);
  const utilizationSum = sumNullable(states, (state) => getUtilizationPct(state, openSeconds));
  return {
    todayKwh: roundFigure(kwh),
    todayClosedKwh: roundFigure(closedKwh),
    todayCoveragePct: coveredSeconds === null ? null : getCoveragePct(coveredSeconds, elapsed),
    utilizationPct: roundFigure(divideNullable(utilizationSum, states.length)),
    closedOnHours: roundFigure(
      sumNullable(states, (state) => state.closedTotal / SECONDS_PER_HOUR),
    ),
  };
}
