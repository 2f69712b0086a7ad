import { z } from 'zod';

import type { EndpointTable } from '../api/endpoint';
import { deviceSchema } from '../devices/schemas';
import { externalInputSchema } from '../inputs/schemas';
import { sensorSchema } from '../sensors/schemas';
import {
  controllerDetailSchema,
  controllerInputSchema,
  controllerOperationSchema,
  controllerSchema,
  controllerWithKeySchema,
  discoveredUnitSchema,
  unitBatchSchema,
} from './schemas';

export const controllerEndpoints = {
  /** Every controller of the organization, since a unit may sit on another location's. */
  listAll: {
    method: 'get',
    path: '/api/controllers',
    access: 'viewer',
    response: z.array(controllerSchema),
  },
  /** The controllers that serve the location. */
  list: {
    method: 'get',
    path: '/api/locations/:id/controllers',
    access: 'viewer',
    response: z.array(controllerSchema),
  },
  create: {
    method: 'post',
    path: '/api/locations/:id/controllers',
    access: 'admin',
    body: controllerInputSchema,
    response: controllerWithKeySchema,
    status: 201,
  },
  get: {
    method: 'get',
    path: '/api/controllers/:id',
    access: 'viewer',
    response: controllerDetailSchema,
  },
  update: {
    method: 'patch',
    path: '/api/controllers/:id',
    access: 'admin',
    body: controllerInputSchema.partial(),
    response: controllerSchema,
  },
  delete: { method: 'delete', path: '/api/controllers/:id', access: 'admin' },
  replace: {
    method: 'post',
    path: '/api/controllers/:id/replace',
    access: 'admin',
    body: controllerInputSchema.pick({ serial: true }),
    response: controllerWithKeySchema,
  },
  restart: {
    method: 'post',
    path: '/api/controllers/:id/restart',
    access: 'operator',
    response: controllerOperationSchema,
    status: 202,
  },
  sync: {
    method: 'post',
    path: '/api/controllers/:id/sync',
    access: 'operator',
    response: controllerOperationSchema,
    status: 202,
  },
  /** Discovered hardware that is not yet registered. */
  listDiscovered: {
    method: 'get',
    path: '/api/controllers/:id/discovered-units',
    access: 'viewer',
    response: z.array(discoveredUnitSchema),
  },
  addUnits: {
    method: 'post',
    path: '/api/locations/:id/units',
    access: 'admin',
    body: unitBatchSchema,
    response: z.object({
      devices: z.array(deviceSchema),
      sensors: z.array(sensorSchema),
      inputs: z.array(externalInputSchema),
    }),
    status: 201,
  },
} as const satisfies EndpointTable;
