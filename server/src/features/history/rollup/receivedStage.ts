import { DEFAULT_MAX_KW } from '@watthall/core/devices/schemas';
import {
  LOOKAHEAD_COUNT,
  LOOKAHEAD_MS,
  type RegisterEvent,
} from '@watthall/core/history/cleanRegister';
import { recleanRegister, type RegisterSection } from '@watthall/core/history/recleanRegister';
import { isRegisterMetric, MAX_READING_AGE_MS } from '@watthall/core/readings/metrics';
import type pg from 'pg';

import { prepareStatement, queryRows } from '../../../lib/database';
import {
  listSeriesRangeParameters,
  loadReadingWindows,
  SERIES_RANGES_SQL,
  type ReadingWindow,
} from '../rawReadings';
import {
  deleteRegisterEvents,
  findNextNonZeroValue,
  loadRegisterEvents,
  upsertRegisterEvents,
  type SeriesEvent,
} from './registerEvents';
import type { RollupTask } from './tasks';

function getSeriesId({ unit, metric }: RollupTask): number {
  return unit.seriesIds[metric]!;
}

const SELECT_NEIGHBOR_TIMESTAMPS = prepareStatement(`
  select
    (select coalesce(max(ts), min_ts) from readings
     where series_id = request.series_id and ts < start_ts and ts >= min_ts) as start,
    (select coalesce(min(ts), max_ts) from readings
     where series_id = request.series_id and ts >= end_ts and ts <= max_ts) as end
  from ${SERIES_RANGES_SQL}
  cross join lateral (
    select start_ts - interval '${MAX_READING_AGE_MS} ms' as min_ts,
      end_ts + interval '${MAX_READING_AGE_MS} ms' as max_ts) bounds
  order by position`);

/**
 * A momentary reading affects the time from the previous reading to the next. Without such a
 * neighbor, the range extends as far as a reading holds, since `state` and `level` continue each other.
 */
async function extendToNeighbors(
  client: pg.PoolClient,
  tasks: RollupTask[],
): Promise<RollupTask[]> {
  if (tasks.length === 0) return [];
  const rows = await queryRows<{ start: Date; end: Date }>(
    client,
    SELECT_NEIGHBOR_TIMESTAMPS,
    listSeriesRangeParameters(tasks.map((task) => ({ ...task, seriesId: getSeriesId(task) }))),
  );
  return rows.map(({ start, end }, index) => ({
    ...tasks[index]!,
    stage: 'aggregate',
    range: { start: start.getTime(), end: end.getTime() },
  }));
}

/** The readings whose lookahead can reach a window, and one that is settled. */
const NEIGHBOR_COUNT = LOOKAHEAD_COUNT + 1;

function createSection(
  task: RollupTask,
  window: ReadingWindow,
  events: RegisterEvent[],
): RegisterSection {
  const precedingReading = window.before.at(-NEIGHBOR_COUNT);
  const precedingTs = precedingReading?.ts ?? -Infinity;
  return {
    dirtyRange: task.range,
    readings: window.before.slice(-LOOKAHEAD_COUNT).concat(window.readings, window.after),
    precedingReading,
    precedingEvent: events.findLast(({ ts }) => ts <= precedingTs),
    storedEvents: events.filter(({ ts }) => ts > precedingTs),
    reachesSeriesEnd: window.after.length < NEIGHBOR_COUNT,
    maxKw: task.unit.maxKw ?? DEFAULT_MAX_KW,
  };
}

async function loadSections(
  client: pg.PoolClient,
  tasks: RollupTask[],
): Promise<RegisterSection[]> {
  const requests = tasks.map((task) => ({
    seriesId: getSeriesId(task),
    range: { start: task.range.start - LOOKAHEAD_MS, end: task.range.end + 2 * LOOKAHEAD_MS },
  }));
  const windows = await loadReadingWindows(client, requests, NEIGHBOR_COUNT);
  const eventLists = await loadRegisterEvents(client, windows);
  return tasks.map((task, index) => createSection(task, windows[index]!, eventLists[index]!));
}

/** A register that has only ever shown 0, as many export registers do, has no fall to resolve. */
function endsInUnresolvedZeros({
  readings,
  precedingReading,
  precedingEvent,
  reachesSeriesEnd,
}: RegisterSection): boolean {
  if (reachesSeriesEnd || readings.at(-1)?.value !== 0) return false;
  return (
    Boolean(precedingEvent ?? precedingReading?.value) || readings.some(({ value }) => value > 0)
  );
}

async function cleanRegisters(client: pg.PoolClient, tasks: RollupTask[]): Promise<RollupTask[]> {
  if (tasks.length === 0) return [];
  const sections = await loadSections(client, tasks);
  const nextTasks: RollupTask[] = [];
  const changedEvents: SeriesEvent[] = [];
  const obsoleteEvents: SeriesEvent[] = [];

  for (const [index, task] of tasks.entries()) {
    const seriesId = getSeriesId(task);
    const section = sections[index]!;
    const nextNonZeroValue = endsInUnresolvedZeros(section)
      ? await findNextNonZeroValue(client, seriesId, section.readings.at(-1)!.ts)
      : undefined;
    const result = recleanRegister({ ...section, nextNonZeroValue });
    for (const event of result.changedEvents) changedEvents.push({ ...event, seriesId });
    for (const event of result.obsoleteEvents) obsoleteEvents.push({ ...event, seriesId });
    if (result.affectedRange)
      nextTasks.push({ ...task, stage: 'aggregate', range: result.affectedRange });
    if (result.remainingRange) nextTasks.push({ ...task, range: result.remainingRange });
  }
  await deleteRegisterEvents(client, obsoleteEvents);
  await upsertRegisterEvents(client, changedEvents);
  return nextTasks;
}

/** Returns the `aggregate` tasks that follow from `tasks`, and their unfinished parts. */
export async function runReceivedStage(
  client: pg.PoolClient,
  tasks: RollupTask[],
): Promise<RollupTask[]> {
  const registerTasks = tasks.filter(({ metric }) => isRegisterMetric(metric));
  const momentaryTasks = tasks.filter(({ metric }) => !isRegisterMetric(metric));
  return [
    ...(await cleanRegisters(client, registerTasks)),
    ...(await extendToNeighbors(client, momentaryTasks)),
  ];
}
