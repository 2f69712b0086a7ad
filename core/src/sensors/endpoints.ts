import { defineCollectionEndpoints } from '../api/collection';
import type { EndpointTable } from '../api/endpoint';
import { defineUsagesEndpoint } from '../units/endpoints';
import { unitInputSchema, unitUpdateSchema } from '../units/schemas';
import { sensorSchema } from './schemas';

export const sensorEndpoints = {
  ...defineCollectionEndpoints('sensors', 'admin', {
    item: sensorSchema,
    create: unitInputSchema,
    update: unitUpdateSchema,
  }),
  listUsages: defineUsagesEndpoint('sensors'),
} as const satisfies EndpointTable;
