import { MAX_BATCH_LENGTH, type BatchResult } from '@watthall/core/protocol/messages';
import { METRICS, type Metric } from '@watthall/core/readings/metrics';
import type { Reading } from '@watthall/core/readings/reading';
import {
  checkTimestamp,
  countReadings,
  MAX_BATCH_READINGS,
  validateTelemetry,
} from '@watthall/core/readings/validation';
import { groupBy } from '@watthall/core/reports/groupBy';

import type { ControllerCaller } from '../../lib/authentication';
import type { Database } from '../../lib/database';
import { ApiError } from '../../lib/errors';
import {
  insertReadings,
  insertSeries,
  prepareStorage,
  type ReportingUnit,
  type SeriesBatch,
  type UnitFilter,
} from './queries';
import { recordRejections } from './rejections';

interface MetricReading extends Reading {
  metric: Metric;
}

/** The first dates of the UTC months in which the readings lie. */
function listMonths(readings: Reading[]): string[] {
  const timestamps = new Set(readings.map(({ ts }) => ts));
  return [
    ...new Set(Array.from(timestamps, (ts) => `${new Date(ts).toISOString().slice(0, 7)}-01`)),
  ];
}

/** Sorts by time, and keeps the greatest of the values that share a timestamp. */
function sortAndDeduplicate(readings: Reading[]): Reading[] {
  return readings
    .sort((left, right) => left.ts - right.ts || left.value - right.value)
    .filter((reading, index) => reading.ts !== readings[index + 1]?.ts);
}

/** Stores the readings of the units that match `filter`, and returns those units. */
async function storeReadings(
  database: Database,
  filter: UnitFilter,
  months: string[],
  getReadings: (unit: ReportingUnit) => MetricReading[],
): Promise<ReportingUnit[]> {
  const units = await prepareStorage(database, filter, months);
  const batches: SeriesBatch[] = [];
  const missingSeries = [];
  for (const unit of units) {
    const { locationId } = unit;
    for (const [metric, readings] of groupBy(getReadings(unit), (reading) => reading.metric)) {
      const seriesId = unit.seriesIds?.[metric];
      if (seriesId === undefined) missingSeries.push({ unitId: unit.id, metric });
      else batches.push({ seriesId, locationId, metric, readings: sortAndDeduplicate(readings) });
    }
  }
  if (missingSeries.length > 0) {
    await insertSeries(database, missingSeries);
    return storeReadings(database, filter, months, getReadings);
  }
  await insertReadings(database, batches);
  return units;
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
  await storeReadings(database, { unitId }, listMonths(readings), () => readings);
}

function assertWithinLimit(itemName: string, count: number, limit: number): void {
  if (count <= limit) return;
  const message = `The batch holds ${count} ${itemName}; the limit is ${limit}`;
  throw new ApiError(413, 'tooLarge', message, { details: { count, limit } });
}

export async function ingestTelemetry(
  database: Database,
  { controllerId, serial }: Pick<ControllerCaller, 'controllerId' | 'serial'>,
  entries: unknown[],
  now: number,
): Promise<BatchResult> {
  assertWithinLimit('messages', entries.length, MAX_BATCH_LENGTH);
  assertWithinLimit('readings', countReadings(entries), MAX_BATCH_READINGS);
  const { readings, rejections } = validateTelemetry(entries, serial, now);

  const readingsByChannel = groupBy(readings, (reading) => reading.sourceChannel);
  const units = await storeReadings(
    database,
    { controllerId, channels: [...readingsByChannel.keys()] },
    listMonths(readings),
    (unit) => readingsByChannel.get(unit.channel) ?? [],
  );

  for (const unit of units) readingsByChannel.delete(unit.channel);
  const unmatchedReadings = [...readingsByChannel.values()].flat();
  for (const { index, sourceChannel, metric } of unmatchedReadings) {
    const message = `No unit of this controller has sourceChannel ${sourceChannel}`;
    rejections.push({ reason: 'unknownChannel', message, index, sourceChannel, metric });
  }
  await recordRejections(database, controllerId, rejections, now);
  return {
    accepted: readings.length - unmatchedReadings.length,
    rejected: rejections.sort((left, right) => left.index - right.index),
  };
}
