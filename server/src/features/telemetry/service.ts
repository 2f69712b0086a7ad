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

import { verifyControllerKey, type ControllerCaller } from '../../lib/controllerKeys';
import type { Database } from '../../lib/database';
import { assertWithinLimit } from '../../lib/limits';
import { appendReadings, upsertReadings, type SeriesBatch } from './queries';
import { recordRejections } from './rejections';
import { cacheSender } from './senders';
import {
  findCachedUnits,
  prepareControllerUnits,
  prepareUnit,
  type MetricReading,
  type ReportingUnit,
  type UnitsByChannel,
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
  if (unit) await upsertReadings(database, createBatches(unit, readings));
}

function rejectUnknownChannel({ index, sourceChannel, metric }: ValidReading): Rejection {
  const message = `No unit of this controller has sourceChannel ${sourceChannel}`;
  return { reason: 'unknownChannel', message, index, sourceChannel, metric };
}

function matchChannels(readings: ValidReading[], unitsByChannel: UnitsByChannel) {
  const readingsByUnit = groupBy(readings, (reading) => unitsByChannel.get(reading.sourceChannel));
  const batches: SeriesBatch[] = [];
  for (const [unit, unitReadings] of readingsByUnit) {
    if (unit) batches.push(...createBatches(unit, unitReadings));
  }
  return { batches, unmatchedReadings: readingsByUnit.get(undefined) ?? [] };
}

/** `sender` may be outdated; both paths verify it before they store anything. */
export async function ingestTelemetry(
  pool: pg.Pool,
  sender: ControllerCaller,
  entries: unknown[],
  now: number,
): Promise<BatchResult> {
  assertWithinLimit('messages', entries.length, MAX_BATCH_LENGTH);
  assertWithinLimit('readings', countReadings(entries), MAX_BATCH_READINGS);
  const { readings, rejections } = validateTelemetry(entries, sender.serial, now);
  const cachedUnits = findCachedUnits(sender, readings);
  const cachedMatch = cachedUnits && matchChannels(readings, cachedUnits);

  // The fast path, for the message that a controller sends every few seconds.
  const mayAppend = cachedMatch && rejections.length === 0;
  if (mayAppend && (await appendReadings(pool, sender, cachedMatch.batches))) {
    cacheSender(sender);
    return { accepted: readings.length, rejected: [] };
  }

  const controller = await verifyControllerKey(pool, sender.keyHash);
  if (controller.serial !== sender.serial || controller.configVersion !== sender.configVersion) {
    return ingestTelemetry(pool, controller, entries, now);
  }
  cacheSender(controller);

  const { batches, unmatchedReadings } =
    cachedMatch ??
    matchChannels(readings, await prepareControllerUnits(pool, controller, readings));
  await upsertReadings(pool, batches);

  const rejected = rejections
    .concat(unmatchedReadings.map(rejectUnknownChannel))
    .sort((left, right) => left.index - right.index);
  await recordRejections(pool, controller.controllerId, rejected, now);
  return { accepted: readings.length - unmatchedReadings.length, rejected };
}
