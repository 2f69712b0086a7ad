import { defineCollectionEndpoints } from '../api/collection';
import type { EndpointTable } from '../api/endpoint';
import { createPageSchema, pageQuerySchema } from '../api/fields';
import { defineUsagesEndpoint } from '../units/endpoints';
import {
  activityEntrySchema,
  deviceInputSchema,
  deviceSchema,
  deviceUpdateSchema,
} from './schemas';

export const deviceEndpoints = {
  ...defineCollectionEndpoints('devices', 'admin', {
    item: deviceSchema,
    create: deviceInputSchema,
    update: deviceUpdateSchema,
  }),
  listUsages: defineUsagesEndpoint('devices'),
  listActivity: {
    method: 'get',
    path: '/api/devices/:id/activity',
    access: 'viewer',
    query: pageQuerySchema,
    response: createPageSchema(activityEntrySchema),
  },
} as const satisfies EndpointTable;
