import { z } from 'zod';

import { idSchema, nameSchema, timestampSchema, versionSchema, weekdaySchema } from '../api/fields';
import { describeProblem } from '../api/problems';
import { actionFields, checkActionLevel } from '../devices/control';
import { targetIdsSchema } from '../groups/schemas';
import { AIR_METRICS } from '../readings/metrics';
import { syncStatusSchema } from '../schedules/schemas';
import { WEEKDAYS } from '../time/calendar';
import { MINUTES_PER_DAY } from '../time/durations';

export const MAX_RULES_PER_LOCATION = 1000;
export const MAX_TIMER_OFFSET_MIN = 720;

const limitFields = {
  sourceId: idSchema,
  comparator: z.enum(['gt', 'lt']),
  threshold: z.number().min(-1_000_000).max(1_000_000),
  /** Defaults to 5 % of the threshold, 0.5 °C, or 3 points of humidity. */
  deadBand: z.number().min(0).max(1_000_000).nullish(),
  /** The limit must stay passed for this many minutes before the rule fires. */
  delayMin: z.int().min(0).max(MINUTES_PER_DAY).nullish(),
};

export const TIMER_MODES = [
  'timeOfDay',
  'interval',
  'sunrise',
  'sunset',
  'opening',
  'closing',
] as const;
export type TimerMode = (typeof TIMER_MODES)[number];

function getTimerRange(mode: TimerMode): { min: number; max: number } {
  if (mode === 'timeOfDay') return { min: 0, max: MINUTES_PER_DAY - 1 };
  if (mode === 'interval') return { min: 1, max: MINUTES_PER_DAY };
  return { min: -MAX_TIMER_OFFSET_MIN, max: MAX_TIMER_OFFSET_MIN };
}

const timerEventSchema = z
  .object({
    kind: z.literal('timer'),
    mode: z.enum(TIMER_MODES).default('timeOfDay'),
    /** Minutes: after midnight, between repeats, or relative to the moment that `mode` names. */
    threshold: z.int(),
    weekdays: z
      .array(weekdaySchema)
      .min(1)
      .max(7)
      .default([...WEEKDAYS]),
  })
  .superRefine(({ mode, threshold }, context) => {
    const { min, max } = getTimerRange(mode);
    if (threshold >= min && threshold <= max) return;
    const message = `must be between ${min} and ${max} when mode is ${mode}`;
    context.addIssue(describeProblem('outOfRange', message, ['threshold'], { min, max }));
  });

const ruleEventSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('sensor'),
    metric: z.enum(AIR_METRICS).default('co2'),
    ...limitFields,
  }),
  z.object({ kind: z.literal('meter'), ...limitFields }),
  /** `threshold` is 1 for going on and 0 for going off. */
  z.object({ kind: z.literal('input'), sourceId: idSchema, threshold: z.literal([0, 1]) }),
  timerEventSchema,
]);
export type RuleEvent = z.infer<typeof ruleEventSchema>;

const ruleActionSchema = z
  .object({
    targetIds: targetIdsSchema,
    ...actionFields,
    durationMin: z.int().min(1).max(MINUTES_PER_DAY).nullish(),
    /** Counts `durationMin` from when the event's condition was last met. */
    repeatWhileTrue: z.boolean().default(false),
    /** Caps the level instead of setting it. */
    onlyLower: z.boolean().default(false),
  })
  .superRefine(checkActionLevel)
  .refine(
    (action) => !action.onlyLower || (action.action === 'setLevel' && Boolean(action.durationMin)),
    describeProblem('limitNeedsDuration', 'onlyLower requires action setLevel and durationMin', [
      'durationMin',
    ]),
  );

export const ACTIVE_HOURS = ['always', 'open', 'closed'] as const;

const ruleFieldsSchema = z.object({
  name: nameSchema,
  event: ruleEventSchema,
  action: ruleActionSchema,
  activeHours: z.enum(ACTIVE_HOURS),
  enabled: z.boolean(),
});

export const ruleInputSchema = ruleFieldsSchema.extend({
  activeHours: z.enum(ACTIVE_HOURS).default('always'),
  enabled: z.boolean().default(true),
});
export type RuleInput = z.infer<typeof ruleInputSchema>;

export const ruleUpdateSchema = ruleFieldsSchema.extend({ version: versionSchema }).partial();

export const ruleSchema = ruleFieldsSchema.extend({
  id: idSchema,
  locationId: idSchema,
  lastFiredAt: timestampSchema.nullable(),
  runningUntil: timestampSchema.nullable(),
  syncStatus: syncStatusSchema,
  version: versionSchema,
});
export type Rule = z.infer<typeof ruleSchema>;

/** What a rule would have done in the last 7 days. */
export const tryOutSchema = z.object({
  from: timestampSchema,
  to: timestampSchema,
  /** The source's readings, thinned for a chart; a null `value` marks a gap. Empty for a timer. */
  points: z.array(z.object({ ts: timestampSchema, value: z.number().nullable() })),
  firings: z.array(timestampSchema),
  runs: z.array(z.object({ start: timestampSchema, end: timestampSchema })),
  totalRunMin: z.number(),
});
export type TryOut = z.infer<typeof tryOutSchema>;
