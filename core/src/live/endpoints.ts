import type { EndpointTable } from '../api/endpoint';
import { liveSchema } from './schemas';

export const liveEndpoints = {
  get: { method: 'get', path: '/api/locations/:id/live', access: 'viewer', response: liveSchema },
} as const satisfies EndpointTable;
