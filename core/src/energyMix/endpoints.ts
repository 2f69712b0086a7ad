import { z } from 'zod';

import type { EndpointTable } from '../api/endpoint';
import { versionQuerySchema } from '../api/fields';
import { energyMixInputSchema, energyMixSchema } from './schemas';

const path = '/api/locations/:id/energy-mix';

export const energyMixEndpoints = {
  list: { method: 'get', path, access: 'viewer', response: z.array(energyMixSchema) },
  /** Corrects the mix that has the same `validFrom`, or starts a new one. */
  save: {
    method: 'put',
    path,
    access: 'operator',
    query: versionQuerySchema,
    body: energyMixInputSchema,
    response: energyMixSchema,
  },
  delete: {
    method: 'delete',
    path,
    access: 'operator',
    query: energyMixInputSchema.pick({ validFrom: true }),
  },
} as const satisfies EndpointTable;
