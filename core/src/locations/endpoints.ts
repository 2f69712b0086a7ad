import { z } from 'zod';

import type { EndpointTable } from '../api/endpoint';
import { nameSchema, versionQuerySchema } from '../api/fields';
import {
  closedDaysSchema,
  locationInputSchema,
  locationSchema,
  locationUpdateSchema,
  weekHoursSchema,
} from './schemas';

export const locationEndpoints = {
  list: {
    method: 'get',
    path: '/api/locations',
    access: 'viewer',
    response: z.array(locationSchema),
  },
  create: {
    method: 'post',
    path: '/api/locations',
    access: 'admin',
    body: locationInputSchema,
    response: locationSchema,
    status: 201,
  },
  get: { method: 'get', path: '/api/locations/:id', access: 'viewer', response: locationSchema },
  update: {
    method: 'patch',
    path: '/api/locations/:id',
    access: 'operator',
    body: locationUpdateSchema,
    response: locationSchema,
  },
  delete: {
    method: 'delete',
    path: '/api/locations/:id',
    access: 'admin',
    query: z.object({ confirmName: nameSchema }),
  },
  setHours: {
    method: 'put',
    path: '/api/locations/:id/hours',
    access: 'operator',
    query: versionQuerySchema,
    body: weekHoursSchema,
    response: weekHoursSchema,
  },
  setClosedDays: {
    method: 'put',
    path: '/api/locations/:id/closed-days',
    access: 'operator',
    query: versionQuerySchema,
    body: closedDaysSchema,
    response: closedDaysSchema,
  },
} as const satisfies EndpointTable;
