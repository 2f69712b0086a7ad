import { z } from 'zod';

import { createTextSchema, idSchema, timestampSchema } from '../api/fields';
import { COMMAND_ACTIONS, holdSchema } from '../commands/schemas';
import { levelSchema } from '../devices/control';
import { channelSchema, switchStateSchema } from '../units/schemas';
import { controllerConfigSchema } from './config';

export const MAX_BATCH_LENGTH = 1000;
export const MAX_BATCH_BYTES = 5 * 1024 * 1024;
export const MAX_INBOX_WAIT_SECONDS = 25;

export const inboxQuerySchema = z.object({
  /** The version that the controller runs; 0 for none. Absent if it uses no configuration. */
  configVersion: z.coerce
    .number<number>()
    .int()
    .min(0)
    .max(2 ** 31 - 1)
    .optional(),
  firmware: createTextSchema(100).optional(),
  wait: z.coerce.number<number>().min(0).max(MAX_INBOX_WAIT_SECONDS).default(0),
});

const inboxCommandSchema = z.object({
  commandId: idSchema,
  channel: channelSchema,
  action: z.enum(COMMAND_ACTIONS),
  level: levelSchema.optional(),
  hold: holdSchema.optional(),
  expiresInMs: z.number(),
});
export type InboxCommand = z.infer<typeof inboxCommandSchema>;

export const inboxSchema = z.object({
  serverTime: timestampSchema,
  waitedMs: z.number(),
  commands: z.array(inboxCommandSchema),
  config: controllerConfigSchema.optional(),
  restart: z.literal(true).optional(),
  /** A full sync: apply `config`, read every unit again and report everything. */
  sync: z.literal(true).optional(),
  /** Comes with `restart` or `sync`, and goes back in the `operationCompleted` event. */
  operationId: idSchema.optional(),
});
export type Inbox = z.infer<typeof inboxSchema>;

/** The 0 or 1 of telemetry's `state` metric. */
const numericStateSchema = z.literal([0, 1]).transform((value) => (value === 1 ? 'on' : 'off'));

export const acknowledgementSchema = z.object({
  commandId: idSchema,
  status: z.enum(['confirmed', 'failed']),
  state: z.union([switchStateSchema, numericStateSchema]).nullish(),
  level: levelSchema.nullish(),
  /** When the device reported `state` and `level`; defaults to the time of arrival. */
  ts: timestampSchema.optional(),
});
export type Acknowledgement = z.infer<typeof acknowledgementSchema>;

/** The answer to a batch of telemetry or events. `index` is the entry's position in the batch. */
export const batchResultSchema = z.object({
  accepted: z.number(),
  rejected: z.array(
    z.object({
      reason: z.string(),
      message: z.string(),
      index: z.number(),
      sourceChannel: z.number().optional(),
      metric: z.string().optional(),
    }),
  ),
});
export type BatchResult = z.infer<typeof batchResultSchema>;
