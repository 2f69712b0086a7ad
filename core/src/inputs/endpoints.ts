import { defineCollectionEndpoints } from '../api/collection';
import type { EndpointTable } from '../api/endpoint';
import { defineUsagesEndpoint } from '../units/endpoints';
import { unitUpdateSchema } from '../units/schemas';
import { externalInputSchema, newExternalInputSchema } from './schemas';

export const inputEndpoints = {
  ...defineCollectionEndpoints('inputs', 'admin', {
    item: externalInputSchema,
    create: newExternalInputSchema,
    update: unitUpdateSchema,
  }),
  listUsages: defineUsagesEndpoint('inputs'),
} as const satisfies EndpointTable;
