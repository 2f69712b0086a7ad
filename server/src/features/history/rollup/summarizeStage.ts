import { getOpenSecondsByQuarterHour } from '@watthall/core/history/openTime';
import { listOverlappingDates } from '@watthall/core/history/periods';
import { copyQuarterHours, createQuarterHours } from '@watthall/core/history/quarterHours';
import { summarizeQuarterHours } from '@watthall/core/history/totals';
import { AIR_METRICS, isAirMetric, type Metric } from '@watthall/core/readings/metrics';
import { groupBy } from '@watthall/core/reports/groupBy';
import type { Interval } from '@watthall/core/time/durations';
import { getDayInterval } from '@watthall/core/time/zone';
import type pg from 'pg';

import {
  deleteUnitDays,
  findUnitDays,
  upsertUnitDays,
  type UnitDay,
  type UnitDayKey,
} from '../unitDays';
import {
  getMaxSpanMs,
  listTaskMetrics,
  type DayUpdate,
  type RollupLocation,
  type RollupTask,
  type RollupUnit,
  type StageResult,
} from './tasks';

/** One local day of one location on which day rows change. */
export interface ChangedDay {
  location: RollupLocation;
  date: string;
  interval: Interval;
  openSeconds: number[];
  updates: DayUpdate[];
  /** The sensors whose air metrics change. */
  sensors: RollupUnit[];
  /** The location's counted meters; undefined when no energy changes. */
  countedMeters?: RollupUnit[];
}

/** The day rows that one step reads and changes. */
export class DayCache {
  private readonly days = new Map<string, UnitDay>();

  get({ unitId, metric, date }: UnitDayKey): UnitDay | undefined {
    return this.days.get(unitId + metric + date);
  }

  set({ unitId, metric, date }: UnitDayKey, day: UnitDay | undefined): void {
    if (day) this.days.set(unitId + metric + date, day);
    else this.days.delete(unitId + metric + date);
  }
}

/** Takes a bounded last part of each task, so that recent days are right first. */
export function splitSummarizeTasks(tasks: RollupTask[]): StageResult {
  const result: StageResult = { updates: [], remainingTasks: [] };
  const maxSpanMs = getMaxSpanMs(tasks);
  for (const task of tasks) {
    const { start, end } = task.range;
    const range = { start: Math.max(start, end - maxSpanMs), end };
    for (const metric of listTaskMetrics(task))
      result.updates.push({ unit: task.unit, metric, range });
    if (start < range.start)
      result.remainingTasks.push({ ...task, range: { start, end: range.start } });
  }
  return result;
}

export function listChangedDays(updates: DayUpdate[], units: RollupUnit[]): ChangedDay[] {
  return [...groupBy(updates, ({ unit }) => unit.location)].flatMap(
    ([location, locationUpdates]) => {
      const countedMeters = units.filter(
        (unit) => unit.location === location && unit.countsInTotal,
      );
      const datedUpdates = locationUpdates.flatMap((update) =>
        listOverlappingDates(update.range, location.timeZone).map((date) => ({ date, update })),
      );
      return Array.from(
        groupBy(datedUpdates, ({ date }) => date),
        ([date, entries]) => {
          const dayUpdates = entries.map(({ update }) => update);
          const airUpdates = dayUpdates.filter(
            ({ unit, metric }) => unit.kind === 'sensor' && isAirMetric(metric),
          );
          return {
            location,
            date,
            interval: getDayInterval(date, location.timeZone),
            openSeconds: getOpenSecondsByQuarterHour(location, date),
            updates: dayUpdates,
            sensors: [...new Set(airUpdates.map(({ unit }) => unit))],
            countedMeters: dayUpdates.some(({ metric }) => metric === 'kWh')
              ? countedMeters
              : undefined,
          };
        },
      );
    },
  );
}

/** The rows that change on `day`, and those that are combined with them. */
function listRequiredKeys({
  date,
  updates,
  sensors,
  countedMeters = [],
}: ChangedDay): UnitDayKey[] {
  const keys = new Map<string, UnitDayKey>();
  const addKey = ({ id }: RollupUnit, metric: Metric) =>
    keys.set(id + metric, { unitId: id, metric, date });
  for (const { unit, metric } of updates) addKey(unit, metric);
  for (const sensor of sensors) AIR_METRICS.forEach((metric) => addKey(sensor, metric));
  for (const meter of countedMeters) {
    addKey(meter, 'kWh');
    addKey(meter, 'kWhExport');
  }
  return [...keys.values()];
}

function applyUpdates(
  day: ChangedDay,
  key: UnitDayKey,
  updates: DayUpdate[],
  stored?: UnitDay,
): UnitDay | undefined {
  const quarterHours = createQuarterHours(day.interval);
  for (const source of [stored, ...updates]) {
    if (source?.quarterHours) copyQuarterHours(source.quarterHours, quarterHours);
  }
  const totals = summarizeQuarterHours(key.metric, quarterHours, day.openSeconds);
  return totals ? { ...key, totals, quarterHours } : undefined;
}

interface UpdatedDays {
  cache: DayCache;
  /** The locations at which a kWh row was added or removed. */
  locationIdsToRecount: Set<string>;
}

export async function updateUnitDays(
  client: pg.PoolClient,
  changedDays: ChangedDay[],
): Promise<UpdatedDays> {
  const cache = new DayCache();
  for (const day of await findUnitDays(client, changedDays.flatMap(listRequiredKeys)))
    cache.set(day, day);

  const daysWithData: UnitDay[] = [];
  const emptiedKeys: UnitDayKey[] = [];
  const locationIdsToRecount = new Set<string>();
  for (const changedDay of changedDays) {
    for (const updates of groupBy(
      changedDay.updates,
      ({ unit, metric }) => unit.id + metric,
    ).values()) {
      const key = { unitId: updates[0].unit.id, metric: updates[0].metric, date: changedDay.date };
      const stored = cache.get(key);
      const day = applyUpdates(changedDay, key, updates, stored);
      cache.set(key, day);
      if (day) daysWithData.push(day);
      else if (stored) emptiedKeys.push(key);
      if (key.metric === 'kWh' && Boolean(day) !== Boolean(stored))
        locationIdsToRecount.add(changedDay.location.id);
    }
  }
  await deleteUnitDays(client, emptiedKeys);
  await upsertUnitDays(client, daysWithData);
  return { cache, locationIdsToRecount };
}
