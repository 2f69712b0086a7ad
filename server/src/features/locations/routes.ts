import { api } from '@watthall/core/endpoints';

import { defineRoute } from '../../lib/routes';
import { resolveLocationIds } from '../../lib/scope';
import { getLocation, insertLocation, listLocations } from './queries';
import { changeLocation, removeLocation } from './service';

export const locationRoutes = [
  defineRoute(api.locations.list, async ({ caller }, { pool }) =>
    listLocations(pool, await resolveLocationIds(pool, caller.orgId, undefined)),
  ),

  defineRoute(api.locations.get, ({ location }, { pool }) => getLocation(pool, location.id)),

  defineRoute(api.locations.create, ({ caller, body }, { pool }) =>
    insertLocation(pool, caller.orgId, body),
  ),

  defineRoute(api.locations.update, ({ body, ...scope }, { pool }) =>
    changeLocation(pool, scope, body),
  ),

  defineRoute(api.locations.setHours, async ({ body, query, ...scope }, { pool }) => {
    const location = await changeLocation(pool, scope, { hours: body, version: query.version });
    return location.hours;
  }),

  defineRoute(api.locations.setClosedDays, async ({ body, query, ...scope }, { pool }) => {
    const location = await changeLocation(pool, scope, {
      closedDays: body,
      version: query.version,
    });
    return location.closedDays;
  }),

  defineRoute(api.locations.delete, ({ query, ...scope }, { pool }) =>
    removeLocation(pool, scope, query.confirmName),
  ),
];
