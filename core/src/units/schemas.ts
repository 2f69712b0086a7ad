import { z } from 'zod';

import { idSchema, nameSchema, timestampSchema, versionSchema } from '../api/fields';
import { DEVICE_TYPES } from '../devices/types';
import { connectionSchema } from './connection';

/** A unit is whatever occupies a controller channel. */
const UNIT_KINDS = ['device', 'sensor', 'input'] as const;
export type UnitKind = (typeof UNIT_KINDS)[number];

/** `type` is null unless `kind` is `device`. */
export const unitClassFields = { kind: z.enum(UNIT_KINDS), type: z.enum(DEVICE_TYPES).nullable() };

export const MAX_CHANNEL = 1_000_000;
export const channelSchema = z.int().min(0).max(MAX_CHANNEL);

export const switchStateSchema = z.enum(['on', 'off', 'unknown']);
export type SwitchState = z.infer<typeof switchStateSchema>;

export const unitInputSchema = z.object({
  name: nameSchema,
  controllerId: idSchema,
  channel: channelSchema,
  connection: connectionSchema.nullish(),
});
export type UnitInput = z.infer<typeof unitInputSchema>;

/** A unit keeps its controller and channel, so that late readings always find it. */
export const unitUpdateSchema = unitInputSchema.extend({ version: versionSchema }).partial();

export const unitSchema = unitInputSchema.extend({
  id: idSchema,
  locationId: idSchema,
  connection: connectionSchema.nullable(),
  firmware: z.string().nullable(),
  lastSeen: timestampSchema.nullable(),
  /** False while its controller is offline, it is reported unreachable, or it is silent. */
  reachable: z.boolean(),
  version: versionSchema,
});
export type Unit = z.infer<typeof unitSchema>;

/** What refers to a unit or group, and what deleting that unit or group would do to it. */
export const usageSchema = z.object({
  kind: z.enum(['group', 'schedule', 'rule']),
  id: idSchema,
  name: z.string(),
  effectOfDelete: z.enum(['updated', 'deleted']),
});
export type Usage = z.infer<typeof usageSchema>;
