import { z } from 'zod';

import { unitSchema } from '../units/schemas';

export const sensorSchema = unitSchema.extend({
  co2Ppm: z.number().nullable(),
  tempC: z.number().nullable(),
  rhPct: z.number().nullable(),
  pm25: z.number().nullable(),
  tvoc: z.number().nullable(),
});
export type Sensor = z.infer<typeof sensorSchema>;
