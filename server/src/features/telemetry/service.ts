import { MAX_BATCH_LENGTH, type BatchResult } from '@watthall/core/protocol/messages';
import { METRICS, type Metric } from '@watthall/core/readings/metrics';
import type { Reading } from '@watthall/core/readings/reading';
import {
  checkTimestamp,
  countReadings,
  MAX_BATCH_READINGS,
  validateTelemetry,
  type Rejection,
  type ValidReading,
} from '@watthall/core/readings/validation';
import { groupBy } from '@watthall/core/reports/groupBy';
import type pg from 'pg';

import type { ControllerCaller } from '../../lib/authentication';
import type { Database } from '../../lib/database';
import { assertWithinLimit } from '../../lib/limits';
import { insertReadings, type SeriesBatch } from './queries';
import { recordRejections } from './rejections';
import {
  prepareControllerUnits,
  prepareUnit,
  type MetricReading,
  type ReportingUnit,
} from './series';

/** Sorts by time, and keeps the greatest of the values that share a timestamp. */
function sortAndDeduplicate(readings: Reading[]): Reading[] {
  if (readings.length === 1) return readings;
  return readings
    .sort((left, right) => left.ts - right.ts || left.value - right.value)
    .filter((reading, index) => reading.ts !== readings[index + 1]?.ts);
}

function createBatches(
  { locationId, seriesIds }: ReportingUnit,
  unitReadings: MetricReading[],
): SeriesBatch[] {
  return [...groupBy(unitReadings, ({ metric }) => metric)].map(([metric, readings]) => ({
    seriesId: seriesIds[metric]!,
    locationId,
    metric,
    readings: sortAndDeduplicate(readings),
  }));
}

/** Stores values that a unit reported outside telemetry, unless telemetry would reject their `ts`. */
export async function storeUnitReadings(
  database: Database,
  report: { unitId: string; ts: number; values: Partial<Record<Metric, number | null>> },
  now: number,
): Promise<void> {
  const { unitId, ts, values } = report;
  const readings = METRICS.flatMap((metric) => {
    const value = values[metric];
    return typeof value === 'number' ? { metric, ts, value } : [];
  });
  if (readings.length === 0 || checkTimestamp(ts, now)) return;
  const unit = await prepareUnit(database, unitId, readings);
  if (unit) await insertReadings(database, createBatches(unit, readings));
}

function rejectUnknownChannel({ index, sourceChannel, metric }: ValidReading): Rejection {
  const message = `No unit of this controller has sourceChannel ${sourceChannel}`;
  return { reason: 'unknownChannel', message, index, sourceChannel, metric };
}

export async function ingestTelemetry(
  pool: pg.Pool,
  controller: Omit<ControllerCaller, 'orgId'>,
  entries: unknown[],
  now: number,
): Promise<BatchResult> {
  assertWithinLimit('messages', entries.length, MAX_BATCH_LENGTH);
  assertWithinLimit('readings', countReadings(entries), MAX_BATCH_READINGS);
  const { readings, rejections } = validateTelemetry(entries, controller.serial, now);

  const unitsByChannel = await prepareControllerUnits(pool, controller, readings);
  const readingsByUnit = groupBy(readings, (reading) => unitsByChannel.get(reading.sourceChannel));
  const batches: SeriesBatch[] = [];
  for (const [unit, unitReadings] of readingsByUnit) {
    if (unit) batches.push(...createBatches(unit, unitReadings));
  }
  await insertReadings(pool, batches);

  const unmatchedReadings = readingsByUnit.get(undefined) ?? [];
  const rejected = rejections
    .concat(unmatchedReadings.map(rejectUnknownChannel))
    .sort((left, right) => left.index - right.index);
  await recordRejections(pool, controller.controllerId, rejected, now);
  return { accepted: readings.length - unmatchedReadings.length, rejected };
}
