import { z } from 'zod';

import { defineCollectionEndpoints } from '../api/collection';
import type { EndpointTable } from '../api/endpoint';
import { idSchema } from '../api/fields';
import { ruleInputSchema, ruleSchema, ruleUpdateSchema, tryOutSchema } from './schemas';

/** Rules are listed by descending priority. */
export const ruleEndpoints = {
  ...defineCollectionEndpoints('rules', 'operator', {
    item: ruleSchema,
    create: ruleInputSchema,
    update: ruleUpdateSchema,
  }),
  setOrder: {
    method: 'put',
    path: '/api/locations/:id/rule-order',
    access: 'operator',
    body: z.object({ ruleIds: z.array(idSchema).max(1000) }),
    response: z.array(ruleSchema),
  },
  tryOut: {
    method: 'post',
    path: '/api/locations/:id/rule-try-outs',
    access: 'viewer',
    body: ruleInputSchema.pick({ event: true, action: true, activeHours: true }),
    response: tryOutSchema,
  },
} as const satisfies EndpointTable;
