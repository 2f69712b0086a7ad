import type { z } from 'zod';

import { switchStateSchema, unitSchema } from '../units/schemas';

/** An on/off signal from outside, such as a motion sensor or a door contact. */
export const externalInputSchema = unitSchema.extend({ state: switchStateSchema });
export type ExternalInput = z.infer<typeof externalInputSchema>;
