import { z } from 'zod';

import { defineCollectionEndpoints } from '../api/collection';
import type { EndpointTable } from '../api/endpoint';
import { idSchema } from '../api/fields';
import {
  MAX_RULES_PER_LOCATION,
  ruleInputSchema,
  ruleSchema,
  ruleUpdateSchema,
  tryOutSchema,
} from './schemas';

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
    body: z.object({ ruleIds: z.array(idSchema).max(MAX_RULES_PER_LOCATION) }),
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
