import { z } from 'zod';

import { createTextSchema, idSchema, nameSchema, timestampSchema } from '../api/fields';
import { deviceInputSchema } from '../devices/schemas';
import { newExternalInputSchema } from '../inputs/schemas';
import { syncStatusSchema } from '../schedules/schemas';
import { newSensorSchema } from '../sensors/schemas';
import { MINUTE_MS } from '../time/durations';
import { connectionSchema } from '../units/connection';
import { channelSchema, unitClassFields, unitSchema } from '../units/schemas';
import { driverFaultSchema } from './driverFaults';

export const CONTROLLER_OFFLINE_AFTER_MS = 5 * MINUTE_MS;
export const MAX_DRIVER_FAULTS = 200;
export const MAX_DISCOVERED_UNITS = 5000;

export const serialSchema = createTextSchema(64).min(1);

export const controllerInputSchema = z.object({
  serial: serialSchema,
  /** Defaults to the serial. */
  name: nameSchema.optional(),
});
export type ControllerInput = z.infer<typeof controllerInputSchema>;

export const controllerSchema = z.object({
  id: idSchema,
  locationId: idSchema,
  name: z.string(),
  serial: z.string(),
  firmware: z.string().nullable(),
  online: z.boolean(),
  lastSeen: timestampSchema.nullable(),
  syncStatus: syncStatusSchema,
  /** One above the highest channel ever used on it. */
  nextChannel: channelSchema,
});
export type Controller = z.infer<typeof controllerSchema>;

export const controllerWithKeySchema = controllerSchema.extend({ key: z.string() });
export type ControllerWithKey = z.infer<typeof controllerWithKeySchema>;

/** What a controller reports about itself. */
export const controllerHealthSchema = z.object({
  backlogCount: z.int().min(0),
  /** The controller's system clock minus the server's. */
  clockDriftMs: z.number(),
  storageFault: z.enum(['diskFull', 'bufferFull']).nullable(),
  driverFaults: z.array(driverFaultSchema).max(MAX_DRIVER_FAULTS),
});
export type ControllerHealth = z.infer<typeof controllerHealthSchema>;

/** The latest restart or full sync. */
export const controllerOperationSchema = z.object({
  id: idSchema,
  kind: z.enum(['restart', 'sync']),
  status: z.enum(['pending', 'completed', 'timedOut']),
  requestedAt: timestampSchema,
  completedAt: timestampSchema.nullable(),
});
export type ControllerOperation = z.infer<typeof controllerOperationSchema>;

export const controllerDetailSchema = controllerSchema.extend({
  locations: z.array(z.object({ id: idSchema, name: z.string() })),
  units: z.array(unitSchema.extend(unitClassFields)),
  health: controllerHealthSchema.extend({ reportedAt: timestampSchema }).nullable(),
  configError: z.string().nullable(),
  operation: controllerOperationSchema.nullable(),
  /** Recent rejected readings, grouped by reason, channel and metric. */
  rejections: z.array(
    z.object({
      reason: z.string(),
      channel: z.number().nullable(),
      metric: z.string().nullable(),
      count: z.number(),
      lastAt: timestampSchema,
    }),
  ),
});
export type ControllerDetail = z.infer<typeof controllerDetailSchema>;

/** Hardware that a driver can see. */
export const discoveredUnitSchema = z.object({
  ...unitClassFields,
  name: nameSchema,
  model: createTextSchema(200).nullable(),
  connection: connectionSchema,
});
export type DiscoveredUnit = z.infer<typeof discoveredUnitSchema>;

/** Units to add in one transaction. */
export const unitBatchSchema = z.object({
  devices: z.array(deviceInputSchema).max(1000).default([]),
  sensors: z.array(newSensorSchema).max(1000).default([]),
  inputs: z.array(newExternalInputSchema).max(1000).default([]),
});
export type UnitBatch = z.infer<typeof unitBatchSchema>;
