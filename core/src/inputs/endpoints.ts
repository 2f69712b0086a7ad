import { defineCollectionEndpoints } from '../api/collection';
import type { EndpointTable } from '../api/endpoint';
import { defineUsagesEndpoint } from '../units/endpoints';
import { unitInputSchema, unitUpdateSchema } from '../units/schemas';
import { externalInputSchema } from './schemas';

export const inputEndpoints = {
  ...defineCollectionEndpoints('inputs', 'admin', {
    item: externalInputSchema,
    create: unitInputSchema,
    update: unitUpdateSchema,
  }),
  listUsages: defineUsagesEndpoint('inputs'),
} as const satisfies EndpointTable;
