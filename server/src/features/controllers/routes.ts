import { api } from '@watthall/core/endpoints';

import { defineRoute } from '../../lib/routes';
import { listUnregisteredUnits } from './discovery';
import { requestOperation } from './operations';
import { getController, listOrganizationControllers, listServingControllers } from './queries';
import {
  addController,
  changeController,
  getControllerDetail,
  removeController,
  replaceController,
} from './service';

export const controllerRoutes = [
  defineRoute(api.controllers.listAll, ({ caller }, { pool }) =>
    listOrganizationControllers(pool, caller.orgId),
  ),

  defineRoute(api.controllers.list, ({ location }, { pool }) =>
    listServingControllers(pool, location.id),
  ),

  defineRoute(api.controllers.get, ({ params, location }, context) =>
    getControllerDetail(context, params.id, location),
  ),

  defineRoute(api.controllers.listDiscovered, ({ params }, { pool }) =>
    listUnregisteredUnits(pool, params.id),
  ),

  defineRoute(api.controllers.create, ({ body, ...scope }, { pool }) =>
    addController(pool, scope, body),
  ),

  defineRoute(api.controllers.update, ({ params, body }, { pool }) =>
    changeController(pool, params.id, body),
  ),

  defineRoute(api.controllers.replace, ({ params, body, ...scope }, { pool }) =>
    replaceController(pool, scope, params.id, body.serial),
  ),

  defineRoute(api.controllers.delete, ({ params, ...scope }, { pool }) =>
    removeController(pool, scope, params.id),
  ),

  ...(['restart', 'sync'] as const).map((kind) =>
    defineRoute(api.controllers[kind], async ({ params, location }, { pool }) => {
      const controller = await getController(pool, params.id);
      return requestOperation(pool, controller.id, kind, location.timeZone);
    }),
  ),
];
