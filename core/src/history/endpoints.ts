import { z } from 'zod';

import type { EndpointTable } from '../api/endpoint';
import { dateRangeSchema } from '../api/fields';
import {
  historyPointSchema,
  readingsQuerySchema,
  recentPowerSchema,
  timeRangeSchema,
} from './schemas';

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
  listClosedIntervals: {
    method: 'get',
    path: '/api/locations/:id/closed-intervals',
    access: 'viewer',
    query: dateRangeSchema,
    response: z.array(timeRangeSchema),
  },
} as const satisfies EndpointTable;
