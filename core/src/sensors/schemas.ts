import { z } from 'zod';

import { checkConnection } from '../units/connectionCheck';
import { unitInputSchema, unitSchema } from '../units/schemas';

export const newSensorSchema = unitInputSchema.superRefine(({ connection }, context) =>
  checkConnection({ type: 'sensor', connection }, context),
);

export const sensorSchema = unitSchema.extend({
  co2Ppm: z.number().nullable(),
  tempC: z.number().nullable(),
  rhPct: z.number().nullable(),
  pm25: z.number().nullable(),
  tvoc: z.number().nullable(),
});
export type Sensor = z.infer<typeof sensorSchema>;
