import { z } from 'zod';

import { idSchema, timestampSchema } from '../api/fields';
import { actionFields, ACTIONS, checkActionLevel, levelSchema } from '../devices/control';
import { MINUTES_PER_DAY, SECOND_MS } from '../time/durations';

export const COMMAND_TIMEOUT_MS = 10 * SECOND_MS;

/** `release` ends a hold. */
export const COMMAND_ACTIONS = [...ACTIONS, 'release'] as const;

/** Minutes, or `untilReleased`. */
export const holdSchema = z.union([
  z
    .int()
    .min(1)
    .max(7 * MINUTES_PER_DAY),
  z.literal('untilReleased'),
]);
export type Hold = z.infer<typeof holdSchema>;

export const commandInputSchema = z
  .object({ ...actionFields, hold: holdSchema.nullish() })
  .superRefine(checkActionLevel);
export type CommandInput = z.infer<typeof commandInputSchema>;

export const commandSchema = z.object({
  id: idSchema,
  deviceId: idSchema,
  action: z.enum(COMMAND_ACTIONS),
  level: levelSchema.nullable(),
  hold: holdSchema.nullable(),
  status: z.enum(['pending', 'confirmed', 'failed', 'timedOut']),
  issuedBy: idSchema,
  issuedAt: timestampSchema,
  resolvedAt: timestampSchema.nullable(),
});
export type Command = z.infer<typeof commandSchema>;
