import { z } from 'zod';

import { idSchema, timestampSchema } from '../api/fields';
import { causeSchema } from '../devices/control';

export const ALERT_KINDS = ['ruleFired', 'writeFailed', 'controllerOffline'] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

export const alertSchema = z.object({
  /** Ascending in order of arrival. */
  id: z.number(),
  kind: z.enum(ALERT_KINDS),
  ts: timestampSchema,
  locationId: idSchema,
  locationName: z.string(),
  /** The rule, device or controller concerned. */
  subjectId: idSchema,
  subjectName: z.string(),
  reading: causeSchema.shape.reading.unwrap().nullable(),
  unread: z.boolean(),
});
export type Alert = z.infer<typeof alertSchema>;
