import { z } from 'zod';

import type { EndpointTable } from '../api/endpoint';
import {
  acknowledgementSchema,
  batchResultSchema,
  inboxQuerySchema,
  inboxSchema,
} from './messages';

/** One entry or an array. Entries are validated one by one, so that a bad one is rejected alone. */
const batchSchema = z
  .unknown()
  .transform((body): unknown[] => (Array.isArray(body) ? body : [body]));

export const protocolEndpoints = {
  sendTelemetry: {
    method: 'post',
    path: '/controller/v1/telemetry',
    access: 'controller',
    body: batchSchema,
    response: batchResultSchema,
  },
  getInbox: {
    method: 'get',
    path: '/controller/v1/inbox',
    access: 'controller',
    query: inboxQuerySchema,
    response: inboxSchema,
  },
  sendAcknowledgement: {
    method: 'post',
    path: '/controller/v1/acks',
    access: 'controller',
    body: acknowledgementSchema,
  },
  sendEvents: {
    method: 'post',
    path: '/controller/v1/events',
    access: 'controller',
    body: batchSchema,
    response: batchResultSchema,
  },
} as const satisfies EndpointTable;
