import { z } from 'zod';

import { idSchema, nameSchema, versionSchema } from '../api/fields';

/** Ids of switchable devices or groups of one location. Duplicates are dropped. */
export const targetIdsSchema = z
  .array(idSchema)
  .min(1)
  .max(1000)
  .overwrite((ids) => [...new Set(ids)]);

export const groupInputSchema = z.object({
  name: nameSchema,
  deviceIds: targetIdsSchema,
});
export type GroupInput = z.infer<typeof groupInputSchema>;

export const groupUpdateSchema = groupInputSchema.extend({ version: versionSchema }).partial();

export const groupSchema = groupInputSchema.extend({
  id: idSchema,
  locationId: idSchema,
  version: versionSchema,
});
export type Group = z.infer<typeof groupSchema>;
