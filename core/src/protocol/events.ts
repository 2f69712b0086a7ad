import { z } from 'zod';

import { createTextSchema, idSchema, timestampSchema } from '../api/fields';
import {
  controllerHealthSchema,
  discoveredUnitSchema,
  MAX_DISCOVERED_UNITS,
} from '../controllers/schemas';
import { causeSchema, controlStatusSchema, outputSchema } from '../devices/control';
import { channelSchema } from '../units/schemas';

function defineEvent<Kind extends string, Shape extends z.ZodRawShape>(kind: Kind, shape: Shape) {
  return z.object({ id: idSchema, ts: timestampSchema, kind: z.literal(kind), ...shape });
}

/** Events may arrive late, repeated and out of order; the one with the newest `ts` sets a status. */
export const controllerEventSchema = z.discriminatedUnion('kind', [
  /** A device reported a new output: one entry of the activity log. */
  defineEvent('deviceChanged', {
    channel: channelSchema,
    ...outputSchema.shape,
    cause: causeSchema,
    until: timestampSchema.nullable(),
  }),
  defineEvent('controlStatus', { channel: channelSchema, control: controlStatusSchema }),
  /** Writes by a schedule or rule started or stopped failing. */
  defineEvent('writeStatus', { channel: channelSchema, failing: z.boolean() }),
  defineEvent('ruleFired', { ruleId: idSchema, reading: causeSchema.shape.reading }),
  /** A run started, was extended, or ended (`until` is null). */
  defineEvent('runStatus', { ruleId: idSchema, until: timestampSchema.nullable() }),
  defineEvent('unitStatus', {
    channel: channelSchema,
    reachable: z.boolean(),
    firmware: createTextSchema(100).nullable(),
  }),
  defineEvent('health', controllerHealthSchema.shape),
  /** The complete list of hardware that the drivers can see. */
  defineEvent('discovery', { units: z.array(discoveredUnitSchema).max(MAX_DISCOVERED_UNITS) }),
  defineEvent('configRejected', { version: z.int32(), message: createTextSchema(500) }),
  defineEvent('operationCompleted', { operationId: idSchema }),
]);
export type ControllerEvent = z.infer<typeof controllerEventSchema>;
