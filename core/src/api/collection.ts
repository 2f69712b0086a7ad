import { z } from 'zod';

import type { Role } from '../accounts/roles';

/** The five standard calls of a collection that belongs to a location. */
export function defineCollectionEndpoints<
  Name extends string,
  WriteRole extends Role,
  Item extends z.ZodType,
  Create extends z.ZodType,
  Update extends z.ZodType,
>(name: Name, writeRole: WriteRole, schemas: { item: Item; create: Create; update: Update }) {
  const listPath = `/api/locations/:id/${name}` as const;
  const itemPath = `/api/${name}/:id` as const;
  const { item, create, update } = schemas;
  return {
    list: { method: 'get', path: listPath, access: 'viewer', response: z.array(item) },
    create: {
      method: 'post',
      path: listPath,
      access: writeRole,
      body: create,
      response: item,
      status: 201,
    },
    get: { method: 'get', path: itemPath, access: 'viewer', response: item },
    update: { method: 'patch', path: itemPath, access: writeRole, body: update, response: item },
    delete: { method: 'delete', path: itemPath, access: writeRole },
  } as const;
}
