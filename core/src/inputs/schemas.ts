import type { z } from 'zod';

import { checkConnection } from '../units/connectionCheck';
import { switchStateSchema, unitInputSchema, unitSchema } from '../units/schemas';

export const newExternalInputSchema = unitInputSchema.superRefine(({ connection }, context) =>
  checkConnection({ type: 'input', connection }, context),
);

/** An on/off signal from outside, such as a motion sensor or a door contact. */
export const externalInputSchema = unitSchema.extend({ state: switchStateSchema });
export type ExternalInput = z.infer<typeof externalInputSchema>;
