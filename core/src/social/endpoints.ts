import { z } from 'zod';

import type { EndpointTable } from '../api/endpoint';
import { versionQuerySchema } from '../api/fields';
import { socialRecordSchema, socialYearInputSchema, socialYearSchema } from './schemas';

const path = '/api/locations/:id/social';
const response = z.array(socialRecordSchema);

export const socialEndpoints = {
  /** Without `year`, the records of all years. */
  list: {
    method: 'get',
    path,
    access: 'viewer',
    query: z.object({ year: z.coerce.number<number>().pipe(socialYearSchema).optional() }),
    response,
  },
  /** Replaces the records of `year`, or only those of its `category`, which `version` requires. */
  save: {
    method: 'put',
    path,
    access: 'operator',
    query: versionQuerySchema,
    body: socialYearInputSchema,
    response,
  },
} as const satisfies EndpointTable;
