import { createQuarterHours, type QuarterHours } from '@watthall/core/history/quarterHours';
import type { Totals } from '@watthall/core/history/totals';
import type { Metric } from '@watthall/core/readings/metrics';
import type { DateRange } from '@watthall/core/reports/periods';
import { QUARTER_HOUR_MS } from '@watthall/core/time/durations';

import { prepareStatement, queryRows, type Database } from '../../lib/database';

export interface UnitDayKey {
  unitId: string;
  metric: Metric;
  date: string;
}

export interface UnitDayTotals extends UnitDayKey {
  totals: Totals;
}

export interface UnitDay extends UnitDayTotals {
  quarterHours: QuarterHours;
}

export interface UnitDayFilter extends DateRange {
  unitIds: readonly string[];
  metrics: readonly Metric[];
}

type TotalsRow = UnitDayKey & Totals;
type DayRow = TotalsRow & { start: Date; quarterHourCount: number; packed: Buffer };

const TOTALS_COLUMNS = `unit_id as "unitId", metric, date, total, closed_total as "closedTotal",
  estimated_total as "estimatedTotal", covered_seconds as "coveredSeconds",
  min_value as min, max_value as max`;
const DAY_COLUMNS = `${TOTALS_COLUMNS}, start_ts as start,
  quarter_hour_count as "quarterHourCount", quarter_hours as packed`;

const FILTERED_DAYS_SQL = `unit_days
  where unit_id = any($1) and metric = any($2) and date between $3 and $4
  order by unit_id, metric, date`;
const KEYS_SQL = 'unnest($1::uuid[], $2::text[], $3::date[]) as key (unit_id, metric, date)';

function listKeyParameters(keys: UnitDayKey[]): string[][] {
  return [
    keys.map((key) => key.unitId),
    keys.map((key) => key.metric),
    keys.map((key) => key.date),
  ];
}

/** Views of the arrays' memory, in the order of the column `quarter_hours`. */
function listByteViews({ values, coveredSeconds, estimatedKwh }: QuarterHours): Uint8Array[] {
  return [values, coveredSeconds, estimatedKwh].map(
    (array) => new Uint8Array(array.buffer, array.byteOffset, array.byteLength),
  );
}

function parseTotalsRow({ unitId, metric, date, ...totals }: TotalsRow): UnitDayTotals {
  return { unitId, metric, date, totals };
}

function parseDayRow({ start, quarterHourCount, packed, ...row }: DayRow): UnitDay {
  const end = start.getTime() + quarterHourCount * QUARTER_HOUR_MS;
  const quarterHours = createQuarterHours({ start: start.getTime(), end });
  listByteViews(quarterHours).forEach((view, index) =>
    view.set(packed.subarray(index * view.length, (index + 1) * view.length)),
  );
  return { ...parseTotalsRow(row), quarterHours };
}

/** Ordered by unit, metric and date. A day without data has no row. */
export async function listUnitDayTotals(
  database: Database,
  { unitIds, metrics, from, to }: UnitDayFilter,
): Promise<UnitDayTotals[]> {
  const statement = `select ${TOTALS_COLUMNS} from ${FILTERED_DAYS_SQL}`;
  const rows = await queryRows<TotalsRow>(database, statement, [unitIds, metrics, from, to]);
  return rows.map(parseTotalsRow);
}

/** Like `listUnitDayTotals`, with the quarter-hours (about 2 kB a row). */
export async function listUnitDays(
  database: Database,
  { unitIds, metrics, from, to }: UnitDayFilter,
): Promise<UnitDay[]> {
  const statement = `select ${DAY_COLUMNS} from ${FILTERED_DAYS_SQL}`;
  const rows = await queryRows<DayRow>(database, statement, [unitIds, metrics, from, to]);
  return rows.map(parseDayRow);
}

// The limit forces one index look-up for each key. A join that is planned while the table is empty
// scans the whole table instead, also once it has grown.
const SELECT_DAYS_BY_KEY = prepareStatement(`
  select day.* from (select * from ${KEYS_SQL}) requested
  cross join lateral (
    select ${DAY_COLUMNS} from unit_days
    where (unit_id, metric, date) = (requested.unit_id, requested.metric, requested.date) limit 1) day`);

export async function findUnitDays(database: Database, keys: UnitDayKey[]): Promise<UnitDay[]> {
  const rows = await queryRows<DayRow>(database, SELECT_DAYS_BY_KEY, listKeyParameters(keys));
  return rows.map(parseDayRow);
}

export async function deleteUnitDays(database: Database, keys: UnitDayKey[]): Promise<void> {
  if (keys.length === 0) return;
  await database.query(
    `delete from unit_days where (unit_id, metric, date) in (select * from ${KEYS_SQL})`,
    listKeyParameters(keys),
  );
}

// The quarter-hours of all rows travel as one binary parameter.
const UPSERT_DAYS = prepareStatement(`
  insert into unit_days (unit_id, metric, date, start_ts, total, closed_total, estimated_total,
    covered_seconds, min_value, max_value, quarter_hour_count, quarter_hours)
  select unnest($1::uuid[]), unnest($2::text[]), unnest($3::date[]),
    to_timestamp(unnest($4::float8[]) / 1000), unnest($5::float8[]), unnest($6::float8[]),
    unnest($7::float8[]), unnest($8::float8[]), unnest($9::float8[]), unnest($10::float8[]),
    unnest($11::smallint[]), substr($12::bytea, unnest($13::integer[]) + 1, unnest($14::integer[]))
  on conflict (unit_id, metric, date) do update set
    start_ts = excluded.start_ts, total = excluded.total, closed_total = excluded.closed_total,
    estimated_total = excluded.estimated_total, covered_seconds = excluded.covered_seconds,
    min_value = excluded.min_value, max_value = excluded.max_value,
    quarter_hour_count = excluded.quarter_hour_count, quarter_hours = excluded.quarter_hours`);

export async function upsertUnitDays(database: Database, days: UnitDay[]): Promise<void> {
  if (days.length === 0) return;
  const packedDays = days.map(({ quarterHours, totals }) => {
    const views = listByteViews(quarterHours);
    return Buffer.concat(totals.estimatedTotal > 0 ? views : views.slice(0, -1));
  });
  const offsets = [0];
  for (const packed of packedDays.slice(0, -1)) offsets.push(offsets.at(-1)! + packed.length);

  const listTotals = (field: keyof Totals) => days.map(({ totals }) => totals[field]);
  await database.query(UPSERT_DAYS, [
    ...listKeyParameters(days),
    days.map(({ quarterHours }) => quarterHours.start),
    listTotals('total'),
    listTotals('closedTotal'),
    listTotals('estimatedTotal'),
    listTotals('coveredSeconds'),
    listTotals('min'),
    listTotals('max'),
    days.map(({ quarterHours }) => quarterHours.values.length),
    Buffer.concat(packedDays),
    offsets,
    packedDays.map((packed) => packed.length),
  ]);
}
