import { z } from 'zod';

import { localeSchema } from '../accounts/schemas';
import { defineCollectionEndpoints } from '../api/collection';
import type { EndpointTable } from '../api/endpoint';
import { DEFAULT_EXPORT_LOCALE } from '../exports/csvFormat';
import {
  billInputSchema,
  billSchema,
  billUpdateSchema,
  importFileSchema,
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
    body: importFileSchema,
    response: importResultSchema,
  },
  /** A CSV file with the import's columns and a row for each location. */
  downloadTemplate: {
    method: 'get',
    path: '/api/bills/import/template',
    access: 'operator',
    query: z.object({ locale: localeSchema.default(DEFAULT_EXPORT_LOCALE) }),
    status: 200,
  },
} as const satisfies EndpointTable;
