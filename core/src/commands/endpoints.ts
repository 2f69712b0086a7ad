import { z } from 'zod';

import type { EndpointTable } from '../api/endpoint';
import { idSchema } from '../api/fields';
import { commandInputSchema, commandSchema } from './schemas';

/** Seconds to wait for the pending commands to resolve, which their timeout bounds. */
const waitQuerySchema = z.object({ wait: z.coerce.number<number>().min(0).default(0) });

/** A command to a group: one command for each member. */
const commandBatchSchema = z.object({ id: idSchema, commands: z.array(commandSchema) });
export type CommandBatch = z.infer<typeof commandBatchSchema>;

export const commandEndpoints = {
  create: {
    method: 'post',
    path: '/api/devices/:id/commands',
    access: 'operator',
    body: commandInputSchema,
    response: commandSchema,
    status: 201,
  },
  releaseHold: {
    method: 'delete',
    path: '/api/devices/:id/hold',
    access: 'operator',
    response: commandSchema,
  },
  get: {
    method: 'get',
    path: '/api/commands/:id',
    access: 'viewer',
    query: waitQuerySchema,
    response: commandSchema,
  },
  createBatch: {
    method: 'post',
    path: '/api/groups/:id/commands',
    access: 'operator',
    body: commandInputSchema,
    response: commandBatchSchema,
    status: 201,
  },
  getBatch: {
    method: 'get',
    path: '/api/command-batches/:id',
    access: 'viewer',
    query: waitQuerySchema,
    response: commandBatchSchema,
  },
} as const satisfies EndpointTable;
