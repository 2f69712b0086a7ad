import { z } from 'zod';

import { defineCollectionEndpoints } from '../api/collection';
import type { EndpointTable } from '../api/endpoint';
import {
  billInputSchema,
  billSchema,
  billUpdateSchema,
  DECIMAL_MARKS,
  importQuerySchema,
  importResultSchema,
} from './schemas';

export const billEndpoints = {
  ...defineCollectionEndpoints('bills', 'operator', {
    item: billSchema,
    create: billInputSchema,
    update: billUpdateSchema,
  }),
  import: {
    method: 'post',
    path: '/api/bills/import',
    access: 'operator',
    query: importQuerySchema,
    body: z.instanceof(Uint8Array, { error: 'must be the bytes of a CSV file' }),
    response: importResultSchema,
  },
  /** A CSV file with the import's columns and a row for each location. */
  downloadTemplate: {
    method: 'get',
    path: '/api/bills/import/template',
    access: 'operator',
    query: z.object({ decimalMark: z.enum(DECIMAL_MARKS).default('point') }),
    status: 200,
  },
} as const satisfies EndpointTable;
