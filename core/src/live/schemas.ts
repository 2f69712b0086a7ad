import { z } from 'zod';

import { timestampSchema } from '../api/fields';
import { controllerSchema } from '../controllers/schemas';
import { deviceSchema } from '../devices/schemas';
import { externalInputSchema } from '../inputs/schemas';
import { sensorSchema } from '../sensors/schemas';

const todayTotalsSchema = z.object({
  todayKwh: z.number().nullable(),
  todayClosedKwh: z.number().nullable(),
  todayCoveragePct: z.number().nullable(),
  utilizationPct: z.number().nullable(),
  /** Device hours spent on while the location was closed. */
  closedOnHours: z.number().nullable(),
});
export type TodayTotals = z.infer<typeof todayTotalsSchema>;

export const liveSchema = todayTotalsSchema.extend({
  /** The server's time, with the location's offset. */
  localTime: timestampSchema,
  isOpen: z.boolean(),
  /** When `isOpen` next changes, if within 14 days. */
  openChangesAt: timestampSchema.nullable(),
  powerKw: z.number().nullable(),
  /** The time of the oldest reading in `powerKw`. */
  powerUpdatedAt: timestampSchema.nullable(),
  /** True when a counted meter is unreachable, so `powerKw` is not a live value. */
  powerStale: z.boolean(),
  devices: z.array(deviceSchema),
  sensors: z.array(sensorSchema),
  inputs: z.array(externalInputSchema),
  controllers: z.array(controllerSchema),
});
export type Live = z.infer<typeof liveSchema>;
