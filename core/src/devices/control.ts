import { z } from 'zod';

import { createTextSchema, idSchema, timestampSchema } from '../api/fields';
import { describeProblem } from '../api/problems';
import { METRICS } from '../readings/metrics';

export const ACTIONS = ['on', 'off', 'setLevel'] as const;
export type Action = (typeof ACTIONS)[number];

export const levelSchema = z.int().min(0).max(100);

/** The fields that commands, schedule slots and rule actions share. */
export const actionFields = { action: z.enum(ACTIONS), level: levelSchema.nullish() };

export function checkActionLevel(
  value: { action: Action; level?: number | null },
  context: z.RefinementCtx,
): void {
  if (value.action === 'setLevel' && typeof value.level !== 'number') {
    context.addIssue(
      describeProblem('levelRequired', 'is required when action is setLevel', ['level']),
    );
  }
}

/** `level` is null for a device without levels, and 0 for one with levels that is off. */
export const outputSchema = z.object({
  state: z.enum(['on', 'off']),
  level: levelSchema.nullable(),
});
export type Output = z.infer<typeof outputSchema>;

const CAUSE_KINDS = [
  'command',
  'hold',
  'holdEnd',
  'rule',
  'ruleEnd',
  'schedule',
  'sweep',
  'atDevice',
  'initial',
] as const;

/** Why a device has, or will get, an output. */
export const causeSchema = z.object({
  kind: z.enum(CAUSE_KINDS),
  /** The id of the command, rule or schedule. */
  id: idSchema.optional(),
  /** The rule's or schedule's name. For a command, the server adds the issuer's e-mail address. */
  name: createTextSchema(254).optional(),
  /** The reading that fired the rule. */
  reading: z.object({ metric: z.enum(METRICS), value: z.number() }).optional(),
  /** True when a "limit to" rule caps the level. */
  limited: z.boolean().optional(),
  /** True once the schedule or rule has been disabled or deleted, or has lost the device as a target. */
  withdrawn: z.boolean().optional(),
});
export type Cause = z.infer<typeof causeSchema>;

export const controlStatusSchema = z.object({
  cause: causeSchema,
  /** When the hold or run ends; null for a standing state or a hold until released. */
  until: timestampSchema.nullable(),
  /** The next change of output if nothing intervenes. */
  next: outputSchema.extend({ at: timestampSchema, cause: causeSchema }).nullable(),
});
export type ControlStatus = z.infer<typeof controlStatusSchema>;
