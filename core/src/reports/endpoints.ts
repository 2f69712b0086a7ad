import { z } from 'zod';

import type { EndpointTable } from '../api/endpoint';
import { createPageSchema } from '../api/fields';
import { co2ReportSchema } from './responses/co2';
import { customReportSchema } from './responses/custom';
import { healthReportSchema } from './responses/health';
import { sampleSchema } from './responses/samples';
import { scorecardReportSchema } from './responses/scorecard';
import { socialReportSchema } from './responses/social';
import {
  exportQuerySchema,
  optionalRangeQuerySchema,
  reportQuerySchema,
  sampleQuerySchema,
  savedReportInputSchema,
  savedReportSchema,
  type ReportKind,
} from './schemas';

function defineReportEndpoint<Kind extends ReportKind, Response extends z.ZodType>(
  kind: Kind,
  response: Response,
) {
  const path = `/api/reports/${kind}` as const;
  return { method: 'get', path, access: 'viewer', query: reportQuerySchema, response } as const;
}

export const reportEndpoints = {
  scorecard: {
    ...defineReportEndpoint('scorecard', scorecardReportSchema),
    query: optionalRangeQuerySchema,
  },
  co2: defineReportEndpoint('co2', co2ReportSchema),
  health: defineReportEndpoint('health', healthReportSchema),
  social: defineReportEndpoint('social', socialReportSchema),
  custom: defineReportEndpoint('custom', customReportSchema),
  listSamples: {
    method: 'get',
    path: '/api/reports/:kind/samples',
    access: 'viewer',
    query: sampleQuerySchema,
    response: createPageSchema(sampleSchema),
  },
  /** Streams a CSV file. Answers 429 `tooManyExports` while too many exports are running. */
  export: {
    method: 'get',
    path: '/api/reports/:kind/export',
    access: 'viewer',
    query: exportQuerySchema,
  },
} as const satisfies EndpointTable;

export const savedReportEndpoints = {
  list: {
    method: 'get',
    path: '/api/saved-reports',
    access: 'viewer',
    response: z.array(savedReportSchema),
  },
  create: {
    method: 'post',
    path: '/api/saved-reports',
    access: 'operator',
    body: savedReportInputSchema,
    response: savedReportSchema,
    status: 201,
  },
  replace: {
    method: 'put',
    path: '/api/saved-reports/:id',
    access: 'operator',
    body: savedReportInputSchema,
    response: savedReportSchema,
  },
  delete: { method: 'delete', path: '/api/saved-reports/:id', access: 'operator' },
} as const satisfies EndpointTable;
