import type { TableRow } from '@watthall/core/exports/tables';
import { createTimestampFormatter } from '@watthall/core/exports/timestampFormatter';
import { getOpenSecondsByQuarterHour } from '@watthall/core/history/openTime';
import { AIR_METRICS, isRegisterMetric, type Metric } from '@watthall/core/readings/metrics';
import { getRangeInterval } from '@watthall/core/reports/elapsedTime';
import { splitByMonth, type DateRange } from '@watthall/core/reports/periods';
import { PARTNER_PACK_METRICS } from '@watthall/core/reports/requirements';
import { QUARTER_HOUR_MS, type Interval } from '@watthall/core/time/durations';

import { queryRow, queryRows, type Database } from '../../lib/database';
import { listRawReadings } from '../history/rawReadings';
import { listUnitDays, type UnitDay } from '../history/unitDays';
import { READING_FLAG_SQL } from '../reports/samples';
import { isReported, listReportedSeries, type Series, type Source } from '../reports/sources';

const QUARTER_HOUR_METRICS: Metric[] = ['kWh', 'kWhExport', ...AIR_METRICS];
const READINGS_PER_BATCH = 2000;

/** 8 decimals, so that a year of quarter-hours adds up to its figure within 0.001. */
const SAMPLE_SCALE = 1e8;

/** The rows of one source and metric. Nothing is loaded before iteration starts. */
export type SampleStream<Row> = AsyncIterable<Row[]>;

function roundSample(value: number): number {
  return Math.round(value * SAMPLE_SCALE) / SAMPLE_SCALE;
}

function buildQuarterHourRows(
  { id, location }: Source,
  { metric, date, quarterHours }: UnitDay,
): TableRow<'quarterHours'>[] {
  const { start, values, estimatedKwh, coveredSeconds } = quarterHours;
  const openSeconds = getOpenSecondsByQuarterHour(location, date);
  const formatTimestamp = createTimestampFormatter(location.timeZone);
  const rows: TableRow<'quarterHours'>[] = [];
  values.forEach((value, index) => {
    if (Number.isNaN(value)) return;
    rows.push({
      locationName: location.name,
      sourceId: id,
      metric,
      periodStart: formatTimestamp(start + index * QUARTER_HOUR_MS),
      value: roundSample(value),
      estimatedKwh: isRegisterMetric(metric) ? roundSample(estimatedKwh[index]!) : null,
      coveredSeconds: roundSample(coveredSeconds[index]!),
      openSeconds: openSeconds[index]!,
    });
  });
  return rows;
}

async function* streamQuarterHours(
  database: Database,
  source: Source,
  metric: Metric,
  range: DateRange,
) {
  for (const month of splitByMonth(range)) {
    const days = await listUnitDays(database, {
      unitIds: [source.id],
      metrics: [metric],
      ...month,
    });
    // Rows that live briefly stay out of the old generation, which keeps the heap from growing.
    for (const day of days) yield buildQuarterHourRows(source, day);
  }
}

export async function listQuarterHourStreams(
  database: Database,
  sources: Source[],
  range: DateRange,
): Promise<SampleStream<TableRow<'quarterHours'>>[]> {
  const requests = sources.flatMap((source) =>
    QUARTER_HOUR_METRICS.filter((metric) => isReported(source, metric)).map((metric) => ({
      source,
      metric,
    })),
  );
  const spans = await queryRows<DateRange & { position: number }>(
    database,
    `select position, span.*
     from unnest($1::uuid[], $2::text[]) with ordinality as request (unit_id, metric, position)
     cross join lateral (
       select min(date) as from, max(date) as to from unit_days
       where unit_id = request.unit_id and metric = request.metric and date between $3 and $4
     ) span
     where span.from is not null order by position`,
    [
      requests.map(({ source }) => source.id),
      requests.map(({ metric }) => metric),
      range.from,
      range.to,
    ],
  );
  return spans.map((span) => {
    const { source, metric } = requests[span.position - 1]!;
    return streamQuarterHours(database, source, metric, span);
  });
}

async function loadFlagsByTs(
  database: Database,
  series: Series,
  { start, end }: Interval,
): Promise<Map<number, string>> {
  if (!isRegisterMetric(series.metric)) return new Map();
  const rows = await queryRows<{ ts: Date; flag: string }>(
    database,
    `select ts, ${READING_FLAG_SQL} as flag from register_events
     where series_id = $1 and ts >= $2 and ts < $3`,
    [series.id, new Date(start), new Date(end)],
  );
  return new Map(rows.map(({ ts, flag }) => [ts.getTime(), flag]));
}

/** Widens `interval` to the nearest kept reading on each side, on which its edges depend. */
async function includeAdjacentReadings(
  database: Database,
  series: Series,
  { start, end }: Interval,
): Promise<Interval> {
  const { before, after } = await queryRow<Record<'before' | 'after', Date | null>>(
    database,
    `with kept as not materialized (
       select ts from readings where series_id = $1 and ts not in (
         select ts from register_events where series_id = $1 and kind <> 'reset')
     )
     select (select ts from kept where ts <= $2 order by ts desc limit 1) as before,
       (select ts from kept where ts >= $3 order by ts limit 1) as after`,
    [series.id, new Date(start), new Date(end)],
  );
  return { start: before?.getTime() ?? start, end: after ? after.getTime() + 1 : end };
}

/**
 * Not an object literal: once a whole batch survives a garbage collection, V8 allocates all later
 * objects of that literal in the old generation, which grows the heap by 80 MB.
 */
class ReadingRow {
  constructor(
    readonly locationName: string,
    readonly sourceId: string,
    readonly metric: Metric,
    readonly ts: string,
    readonly value: number,
    readonly flag: string | null,
  ) {}
}

async function* streamReadings(database: Database, series: Series, range: DateRange) {
  const { source, metric } = series;
  const { name, timeZone } = source.location;
  const formatTimestamp = createTimestampFormatter(timeZone);
  const remaining = await includeAdjacentReadings(
    database,
    series,
    getRangeInterval(range, timeZone),
  );
  while (remaining.start < remaining.end) {
    const readings = await listRawReadings(
      database,
      source.id,
      metric,
      remaining,
      READINGS_PER_BATCH,
    );
    const lastReading = readings.length < READINGS_PER_BATCH ? undefined : readings.at(-1);
    const batchEnd = lastReading ? lastReading.ts + 1 : remaining.end;
    const flagsByTs = await loadFlagsByTs(database, series, {
      start: remaining.start,
      end: batchEnd,
    });
    yield readings.map(
      ({ ts, value }) =>
        new ReadingRow(
          name,
          source.id,
          metric,
          formatTimestamp(ts),
          value,
          flagsByTs.get(ts) ?? null,
        ),
    );
    remaining.start = batchEnd;
  }
}

export function listReadingStreams(
  database: Database,
  sources: Source[],
  range: DateRange,
): SampleStream<TableRow<'readings'>>[] {
  return listReportedSeries(sources, PARTNER_PACK_METRICS).map((series) =>
    streamReadings(database, series, range),
  );
}
