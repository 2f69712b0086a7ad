import { z } from 'zod';

import type { EndpointTable } from '../api/endpoint';
import { idSchema } from '../api/fields';
import { reportQuerySchema } from '../reports/schemas';
import { exportProgressSchema, partnerPackQuerySchema, readinessSchema } from './schemas';

export const partnerPackEndpoints = {
  /** Streams a ZIP file. Answers 429 `tooManyExports` while too many exports are running. */
  download: {
    method: 'get',
    path: '/api/partner-pack',
    access: 'viewer',
    query: partnerPackQuerySchema,
  },
  getReadiness: {
    method: 'get',
    path: '/api/partner-pack/readiness',
    access: 'viewer',
    query: reportQuerySchema,
    response: readinessSchema,
  },
  /** Answers 0 for an `exportId` whose download has not started. */
  getProgress: {
    method: 'get',
    path: '/api/partner-pack/progress',
    access: 'viewer',
    query: z.object({ exportId: idSchema }),
    response: exportProgressSchema,
  },
} as const satisfies EndpointTable;
