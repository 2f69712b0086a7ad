import { z } from 'zod';

import { idSchema, timestampSchema } from '../api/fields';
import { describeProblem } from '../api/problems';
import { METER_METRICS } from '../readings/metrics';
import { checkConnection } from '../units/connectionCheck';
import { switchStateSchema, unitInputSchema, unitSchema, unitUpdateSchema } from '../units/schemas';
import { causeSchema, controlStatusSchema, levelSchema, outputSchema } from './control';
import { DEVICE_TYPES } from './types';

export const DEFAULT_MAX_KW = 2000;

const meterFields = {
  countsInTotal: z.boolean().nullish(),
  maxKw: z.number().min(0.1).max(1_000_000).nullish(),
};

export const deviceInputSchema = unitInputSchema
  .extend({ type: z.enum(DEVICE_TYPES), ...meterFields })
  .superRefine(checkConnection)
  .refine(
    (device) => device.type !== 'meter' || typeof device.countsInTotal === 'boolean',
    describeProblem('countsInTotalRequired', 'is required when type is meter', ['countsInTotal']),
  );
export type DeviceInput = z.infer<typeof deviceInputSchema>;

/** `type` may change between the switchable types, but not to or from `meter`. */
export const deviceUpdateSchema = unitUpdateSchema.extend({
  type: z.enum(DEVICE_TYPES).optional(),
  ...meterFields,
});

export const deviceSchema = unitSchema.extend({
  type: z.enum(DEVICE_TYPES),
  /** The last state that the device itself reported. */
  state: switchStateSchema,
  level: levelSchema.nullable(),
  control: controlStatusSchema.nullable(),
  /** Set while a write by a schedule or rule keeps failing. */
  writeFailedAt: timestampSchema.nullable(),
  countsInTotal: z.boolean().nullable(),
  maxKw: z.number().nullable(),
  /** A meter's latest values. */
  readings: z.partialRecord(z.enum(METER_METRICS), z.number()),
});
export type Device = z.infer<typeof deviceSchema>;

export const activityEntrySchema = outputSchema.extend({
  id: idSchema,
  deviceId: idSchema,
  ts: timestampSchema,
  cause: causeSchema,
  until: timestampSchema.nullable(),
});
export type ActivityEntry = z.infer<typeof activityEntrySchema>;
