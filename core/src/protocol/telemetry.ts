import { z } from 'zod';

import { timestampSchema } from '../api/fields';
import { METRICS } from '../readings/metrics';
import { channelSchema } from '../units/schemas';

export const telemetryReadingSchema = z.object({
  sourceChannel: channelSchema,
  metric: z.enum(METRICS),
  value: z.number(),
});
export type TelemetryReading = z.infer<typeof telemetryReadingSchema>;

export const telemetryMessageSchema = z.object({
  controllerSerial: z.string(),
  ts: timestampSchema,
  readings: z.array(telemetryReadingSchema),
});
export type TelemetryMessage = z.infer<typeof telemetryMessageSchema>;
