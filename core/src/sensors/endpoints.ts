import { defineCollectionEndpoints } from '../api/collection';
import type { EndpointTable } from '../api/endpoint';
import { defineUsagesEndpoint } from '../units/endpoints';
import { unitUpdateSchema } from '../units/schemas';
import { newSensorSchema, sensorSchema } from './schemas';

export const sensorEndpoints = {
  ...defineCollectionEndpoints('sensors', 'admin', {
    item: sensorSchema,
    create: newSensorSchema,
    update: unitUpdateSchema,
  }),
  listUsages: defineUsagesEndpoint('sensors'),
} as const satisfies EndpointTable;
