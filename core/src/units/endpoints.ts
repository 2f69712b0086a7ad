import { z } from 'zod';

import { usageSchema } from './schemas';

export function defineUsagesEndpoint<Name extends string>(collection: Name) {
  return {
    method: 'get',
    path: `/api/${collection}/:id/usages`,
    access: 'viewer',
    response: z.array(usageSchema),
  } as const;
}
