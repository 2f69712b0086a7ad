import { z } from 'zod';

import type { EndpointTable } from '../api/endpoint';
import { createPageSchema, pageQuerySchema } from '../api/fields';
import { alertSchema } from './schemas';

export const alertEndpoints = {
  /** Newest first, limited to the kinds in the user's preferences. */
  list: {
    method: 'get',
    path: '/api/alerts',
    access: 'viewer',
    query: pageQuerySchema,
    response: createPageSchema(alertSchema).extend({ unreadCount: z.number() }),
  },
  markRead: {
    method: 'put',
    path: '/api/alerts/read-marker',
    access: 'viewer',
    body: z.object({ lastReadId: z.int().min(0) }),
  },
} as const satisfies EndpointTable;
