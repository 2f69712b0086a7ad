import { MAX_BATCH_LENGTH, type BatchResult } from '@watthall/core/protocol/messages';
import { METRICS, type Metric } from '@watthall/core/readings/metrics';
import {
  checkTimestamp,
  countReadings,
  MAX_BATCH_READINGS,
  validateTelemetry,
  type Rejection,
  type ValidReading,
} from '@watthall/core/readings/validation';
import type pg from 'pg';

import { verifyControllerKey, type ControllerCaller } from '../../lib/controllerKeys';
import type { Database } from '../../lib/database';
import { assertWithinLimit } from '../../lib/limits';
import { appendReadings, upsertReadings, type SeriesReading } from './queries';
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

function assignSeries(
  { metric, ts, value }: MetricReading,
  { locationId, seriesIds }: ReportingUnit,
): SeriesReading {
  return { seriesId: seriesIds[metric]!, locationId, metric, ts, value };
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
  if (!unit) return;
  await upsertReadings(
    database,
    readings.map((reading) => assignSeries(reading, unit)),
  );
}

function rejectUnknownChannel({ index, sourceChannel, metric }: ValidReading): Rejection {
  const message = `No unit of this controller has sourceChannel ${sourceChannel}`;
  return { reason: 'unknownChannel', message, index, sourceChannel, metric };
}

function matchChannels(readings: ValidReading[], unitsByChannel: UnitsByChannel) {
  const matched: SeriesReading[] = [];
  const unmatched: ValidReading[] = [];
  for (const reading of readings) {
    const unit = unitsByChannel.get(reading.sourceChannel);
    if (unit) matched.push(assignSeries(reading, unit));
    else unmatched.push(reading);
  }
  return { matched, unmatched };
}

/** The fast path, for the message that a controller sends every few seconds. */
async function tryAppend(
  pool: pg.Pool,
  sender: ControllerCaller,
  readings: ValidReading[],
): Promise<boolean> {
  const units = findCachedUnits(sender, readings);
  if (!units) return false;
  return appendReadings(pool, sender, matchChannels(readings, units).matched);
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
  if (rejections.length === 0 && (await tryAppend(pool, sender, readings))) {
    cacheSender(sender);
    return { accepted: readings.length, rejected: [] };
  }

  const controller = await verifyControllerKey(pool, sender.keyHash);
  if (controller.serial !== sender.serial) return ingestTelemetry(pool, controller, entries, now);
  cacheSender(controller);

  const units =
    findCachedUnits(controller, readings) ??
    (await prepareControllerUnits(pool, controller, readings));
  const { matched, unmatched } = matchChannels(readings, units);
  await upsertReadings(pool, matched);

  const rejected = rejections
    .concat(unmatched.map(rejectUnknownChannel))
    .sort((left, right) => left.index - right.index);
  await recordRejections(pool, controller.controllerId, rejected, now);
  return { accepted: matched.length, rejected };
}
