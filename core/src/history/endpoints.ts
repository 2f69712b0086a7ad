import { z } from 'zod';

import type { EndpointTable } from '../api/endpoint';
import { historyPointSchema, readingsQuerySchema, recentPowerSchema } from './schemas';

export const historyEndpoints = {
  listReadings: {
    method: 'get',
    path: '/api/readings',
    access: 'viewer',
    query: readingsQuerySchema,
    response: z.array(historyPointSchema),
  },
  getRecentPower: {
    method: 'get',
    path: '/api/locations/:id/recent-power',
    access: 'viewer',
    response: recentPowerSchema,
  },
} as const satisfies EndpointTable;
