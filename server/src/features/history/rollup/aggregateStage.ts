import {
  aggregateEnergy,
  aggregateMeans,
  aggregateOnTime,
  listGaps,
  type KeptReading,
} from '@watthall/core/history/aggregate';
import { isSkipped, type RegisterEvent } from '@watthall/core/history/cleanRegister';
import {
  ceilToQuarterHour,
  floorToQuarterHour,
  type QuarterHours,
} from '@watthall/core/history/quarterHours';
import { isRegisterMetric, type Metric } from '@watthall/core/readings/metrics';
import { groupBy } from '@watthall/core/reports/groupBy';
import type { Interval } from '@watthall/core/time/durations';
import type pg from 'pg';

import { prepareStatement } from '../../../lib/database';
import {
  listSeriesRangeParameters,
  loadReadingWindows,
  SERIES_RANGES_SQL,
  type ReadingWindow,
  type SeriesRange,
} from '../rawReadings';
import { findNextKeptReading, loadRegisterEvents } from './registerEvents';
import { getMaxSpanMs, listTaskMetrics, type RollupTask, type StageResult } from './tasks';

/** One series of a task. `readings` are the kept ones, with the nearest on each side. */
interface Source {
  task: RollupTask;
  metric: Metric;
  window: ReadingWindow;
  readings: KeptReading[];
}

async function listKeptReadings(
  client: pg.PoolClient,
  { window, readings }: Source,
  events: RegisterEvent[],
): Promise<KeptReading[]> {
  if (events.length === 0) return readings;
  const eventsByTs = new Map(events.map((event) => [event.ts, event]));
  const keptReadings: KeptReading[] = [];
  for (const reading of readings) {
    const event = eventsByTs.get(reading.ts);
    if (!event) keptReadings.push(reading);
    else if (!isSkipped(event)) keptReadings.push({ ...reading, isReset: true });
    else if (reading === window.before[0]) keptReadings.push(event.previous);
    else if (reading === window.after[0]) {
      const nextKept = await findNextKeptReading(client, window.seriesId, reading.ts);
      if (nextKept) keptReadings.push(nextKept);
    }
  }
  return keptReadings;
}

async function loadSources(client: pg.PoolClient, tasks: RollupTask[]): Promise<Source[]> {
  const maxSpanMs = getMaxSpanMs(tasks);
  const requests = tasks.flatMap((task) => {
    const start = floorToQuarterHour(task.range.start);
    const range = { start, end: Math.min(ceilToQuarterHour(task.range.end), start + maxSpanMs) };
    return listTaskMetrics(task).flatMap((metric) => {
      const seriesId = task.unit.seriesIds[metric];
      return seriesId === undefined ? [] : { task, metric, seriesId, range };
    });
  });
  const windows = await loadReadingWindows(client, requests, 1);
  const sources = requests.map(({ task, metric }, index): Source => {
    const window = windows[index]!;
    return { task, metric, window, readings: window.before.concat(window.readings, window.after) };
  });

  const registers = sources.filter(({ metric }) => isRegisterMetric(metric));
  const eventLists = await loadRegisterEvents(
    client,
    registers.map(({ window }) => window),
  );
  for (const [index, register] of registers.entries()) {
    register.readings = await listKeptReadings(client, register, eventLists[index]!);
  }
  return sources;
}

/** The whole quarter-hours for which every source is loaded. */
function getLoadedRange(sources: [Source, ...Source[]]): Interval {
  const ends = sources.map(({ window }) =>
    window.isTruncated ? floorToQuarterHour(window.readings.at(-1)!.ts) : window.range.end,
  );
  return { start: sources[0].window.range.start, end: Math.min(...ends) };
}

function aggregateMetric(metric: Metric, sources: Source[], range: Interval): QuarterHours {
  const getReadings = (sourceMetric: Metric) =>
    sources.find((source) => source.metric === sourceMetric)?.readings ?? [];
  if (metric === 'state') {
    return aggregateOnTime({ state: getReadings('state'), level: getReadings('level') }, range);
  }
  if (!isRegisterMetric(metric)) return aggregateMeans(getReadings(metric), range);
  const direction = metric === 'kWh' ? 'import' : 'export';
  return aggregateEnergy(
    { register: getReadings(metric), power: getReadings('kW'), direction },
    range,
  );
}

// `any($1)` bounds the scan of reading_gaps whichever join order the planner takes.
const DELETE_GAPS = prepareStatement(`
  delete from reading_gaps gap using ${SERIES_RANGES_SQL}
  where gap.series_id = any($1) and gap.series_id = request.series_id
    and gap.start_ts >= request.start_ts and gap.start_ts < request.end_ts`);

const INSERT_GAPS = `insert into reading_gaps select series_id, start_ts, end_ts from ${SERIES_RANGES_SQL}`;

/** Works out the quarter-hours of a bounded first part of each task, and replaces its gaps. */
export async function runAggregateStage(
  client: pg.PoolClient,
  tasks: RollupTask[],
): Promise<StageResult> {
  const result: StageResult = { updates: [], remainingTasks: [] };
  if (tasks.length === 0) return result;
  const scannedRanges: SeriesRange[] = [];
  const gaps: SeriesRange[] = [];

  for (const [task, sources] of groupBy(
    await loadSources(client, tasks),
    (source) => source.task,
  )) {
    const range = getLoadedRange(sources);
    for (const metric of listTaskMetrics(task)) {
      const quarterHours = aggregateMetric(metric, sources, range);
      result.updates.push({ unit: task.unit, metric, range, quarterHours });
    }
    for (const { window, readings } of sources) {
      const { seriesId } = window;
      const start = Math.min(range.start, readings[0]?.ts ?? Infinity);
      scannedRanges.push({ seriesId, range: { start, end: range.end } });
      for (const gap of listGaps(readings)) {
        if (gap.start < range.end) gaps.push({ seriesId, range: gap });
      }
    }
    if (range.end < task.range.end) {
      result.remainingTasks.push({ ...task, range: { start: range.end, end: task.range.end } });
    }
  }
  await client.query(DELETE_GAPS, listSeriesRangeParameters(scannedRanges));
  if (gaps.length > 0) await client.query(INSERT_GAPS, listSeriesRangeParameters(gaps));
  return result;
}
