import { z } from 'zod';

import { clockTimeSchema, idSchema, nameSchema, versionSchema, weekdaySchema } from '../api/fields';
import { describeProblem } from '../api/problems';
import { actionFields, checkActionLevel } from '../devices/control';
import { targetIdsSchema } from '../groups/schemas';
import { MINUTES_PER_DAY } from '../time/durations';

export const syncStatusSchema = z.enum(['pending', 'synced', 'error']);
export type SyncStatus = z.infer<typeof syncStatusSchema>;

const slotSchema = z
  .object({ weekday: weekdaySchema, start: clockTimeSchema, end: clockTimeSchema, ...actionFields })
  .superRefine(checkActionLevel)
  .refine(
    (slot) => slot.start < slot.end,
    describeProblem('endBeforeStart', 'must be after start; split an overnight slot at 24:00', [
      'end',
    ]),
  );
export type Slot = z.infer<typeof slotSchema>;

const scheduleFieldsSchema = z.object({
  name: nameSchema,
  targetIds: targetIdsSchema,
  slots: z
    .array(slotSchema)
    .min(1)
    .max(7 * 24),
  enabled: z.boolean(),
  /** A device switched on manually outside its slots goes off again after this many minutes. */
  sweepMin: z.int().min(1).max(MINUTES_PER_DAY).nullable(),
  runsOnClosedDays: z.boolean(),
});

export const scheduleInputSchema = scheduleFieldsSchema.extend({
  enabled: z.boolean().default(true),
  sweepMin: scheduleFieldsSchema.shape.sweepMin.default(null),
  runsOnClosedDays: z.boolean().default(false),
});
export type ScheduleInput = z.infer<typeof scheduleInputSchema>;

export const scheduleUpdateSchema = scheduleFieldsSchema
  .extend({ version: versionSchema })
  .partial();

export const scheduleSchema = scheduleFieldsSchema.extend({
  id: idSchema,
  locationId: idSchema,
  syncStatus: syncStatusSchema,
  version: versionSchema,
});
export type Schedule = z.infer<typeof scheduleSchema>;
