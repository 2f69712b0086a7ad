import { z } from 'zod';

import { createTextSchema } from '../api/fields';
import type { BatchResult } from '../protocol/messages';
import {
  telemetryMessageSchema,
  telemetryReadingSchema,
  type TelemetryReading,
} from '../protocol/telemetry';
import { sumBy } from '../reports/arithmetic';
import { MINUTE_MS } from '../time/durations';
import { channelSchema } from '../units/schemas';
import type { Metric } from './metrics';

export const REJECTION_REASONS = [
  'malformed',
  'wrongSerial',
  'unknownChannel',
  'impossibleValue',
  'tooOld',
  'inFuture',
] as const;

interface Problem {
  reason: (typeof REJECTION_REASONS)[number];
  message: string;
}

export type Rejection = BatchResult['rejected'][number] & Problem;

export interface ValidReading extends TelemetryReading {
  ts: number;
  /** The position of its message in the batch. */
  index: number;
}

/** More than a body within the size limit can hold, unless they are malformed. */
export const MAX_BATCH_READINGS = 120_000;

const EARLIEST_TIMESTAMP = Date.UTC(2000, 0, 1);
const MAX_CLOCK_LEAD_MS = 5 * MINUTE_MS;

const POWER_RANGE = { min: -1e6, max: 1e6 };
const REGISTER_RANGE = { min: 0, max: 1e12 };
const VOLTAGE_RANGE = { min: 0, max: 1e6 };
const CURRENT_RANGE = { min: -1e6, max: 1e6 };
const PERCENT_RANGE = { min: 0, max: 100 };

const VALUE_RANGES: Record<Metric, { min: number; max: number }> = {
  kW: POWER_RANGE,
  kWh: REGISTER_RANGE,
  kWhExport: REGISTER_RANGE,
  voltageL1: VOLTAGE_RANGE,
  voltageL2: VOLTAGE_RANGE,
  voltageL3: VOLTAGE_RANGE,
  currentL1: CURRENT_RANGE,
  currentL2: CURRENT_RANGE,
  currentL3: CURRENT_RANGE,
  kWL1: POWER_RANGE,
  kWL2: POWER_RANGE,
  kWL3: POWER_RANGE,
  powerFactor: { min: -1, max: 1 },
  frequencyHz: { min: 0, max: 1000 },
  co2: { min: 0, max: 100_000 },
  temp: { min: -90, max: 150 },
  rh: PERCENT_RANGE,
  pm25: { min: 0, max: 10_000 },
  tvoc: { min: 0, max: 300_000 },
  state: { min: 0, max: 1 },
  level: PERCENT_RANGE,
};

const envelopeSchema = telemetryMessageSchema.extend({ readings: z.array(z.unknown()) });

/** Whatever identifies a malformed reading. */
const readingSourceSchema = z
  .object({
    sourceChannel: channelSchema.optional().catch(undefined),
    metric: createTextSchema(40).min(1).optional().catch(undefined),
  })
  .catch({});

export function checkTimestamp(ts: number, now: number): Problem | undefined {
  if (ts < EARLIEST_TIMESTAMP) {
    return { reason: 'tooOld', message: `ts ${new Date(ts).toISOString()} is before 2000` };
  }
  if (ts > now + MAX_CLOCK_LEAD_MS) {
    const message = `ts ${new Date(ts).toISOString()} is more than 5 minutes ahead of the server`;
    return { reason: 'inFuture', message };
  }
  return undefined;
}

function checkSerial(serial: string, expectedSerial: string): Problem | undefined {
  if (serial === expectedSerial) return undefined;
  const message = `controllerSerial must be "${expectedSerial}", the serial of this key`;
  return { reason: 'wrongSerial', message };
}

function checkValue({ metric, value }: TelemetryReading): Problem | undefined {
  if (metric === 'state' && value !== 0 && value !== 1) {
    return { reason: 'impossibleValue', message: `state must be 0 or 1, but is ${value}` };
  }
  const { min, max } = VALUE_RANGES[metric];
  if (value >= min && value <= max) return undefined;
  const message = `${metric} must be between ${min} and ${max}, but is ${value}`;
  return { reason: 'impossibleValue', message };
}

function describeMalformed(error: z.ZodError): Problem {
  const message = error.issues
    .map((issue) => `${issue.path.join('.') || 'entry'}: ${issue.message}`)
    .join('; ');
  return { reason: 'malformed', message };
}

export function countReadings(entries: unknown[]): number {
  return sumBy(entries, (entry) => {
    const readings = entry instanceof Object && 'readings' in entry ? entry.readings : undefined;
    return Array.isArray(readings) ? readings.length : 0;
  });
}

/** Splits a batch into valid readings and rejections: one for each bad message or bad reading. */
export function validateTelemetry(entries: unknown[], expectedSerial: string, now: number) {
  const readings: ValidReading[] = [];
  const rejections: Rejection[] = [];

  function addReading(entry: unknown, ts: number, index: number): void {
    const { data, error } = telemetryReadingSchema.safeParse(entry);
    if (error) {
      rejections.push({ ...describeMalformed(error), ...readingSourceSchema.parse(entry), index });
      return;
    }
    const { sourceChannel, metric, value } = data;
    const problem = checkValue(data);
    if (problem) rejections.push({ ...problem, sourceChannel, metric, index });
    // Adding 0 turns -0 into 0.
    else readings.push({ sourceChannel, metric, value: value + 0, ts, index });
  }

  for (const [index, entry] of entries.entries()) {
    const { data: message, error } = envelopeSchema.safeParse(entry);
    if (error) {
      rejections.push({ ...describeMalformed(error), index });
      continue;
    }
    const ts = Date.parse(message.ts);
    const problem =
      checkSerial(message.controllerSerial, expectedSerial) ?? checkTimestamp(ts, now);
    if (problem) rejections.push({ ...problem, index });
    else for (const reading of message.readings) addReading(reading, ts, index);
  }
  return { readings, rejections };
}
