import { defineCollectionEndpoints } from '../api/collection';
import type { EndpointTable } from '../api/endpoint';
import { defineUsagesEndpoint } from '../units/endpoints';
import { groupInputSchema, groupSchema, groupUpdateSchema } from './schemas';

export const groupEndpoints = {
  ...defineCollectionEndpoints('groups', 'operator', {
    item: groupSchema,
    create: groupInputSchema,
    update: groupUpdateSchema,
  }),
  listUsages: defineUsagesEndpoint('groups'),
} as const satisfies EndpointTable;
