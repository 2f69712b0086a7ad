import { api } from '@watthall/core/endpoints';

import { defineRoute } from '../../lib/routes';
import { assertCurrentVersion } from '../../lib/versions';
import { assertSwitchableDevices } from '../automation/checks';
import { listUsages, removeReferences } from '../automation/references';
import { changeAutomation } from '../automation/service';
import { assertValidGroupChange } from './checks';
import { deleteGroup, getGroup, insertGroup, listGroups, updateGroup } from './queries';

export const groupRoutes = [
  defineRoute(api.groups.list, ({ location }, { pool }) => listGroups(pool, location.id)),

  defineRoute(api.groups.get, ({ params }, { pool }) => getGroup(pool, params.id)),

  defineRoute(api.groups.listUsages, async ({ params }, { pool }) => {
    const group = await getGroup(pool, params.id);
    return listUsages(pool, group.locationId, group.id);
  }),

  defineRoute(api.groups.create, ({ body, ...scope }, { pool }) =>
    changeAutomation(pool, scope, (client, automation) => {
      assertSwitchableDevices(automation, body.deviceIds, 'deviceIds');
      return insertGroup(client, scope.location.id, body);
    }),
  ),

  defineRoute(api.groups.update, ({ params, body, ...scope }, { pool }) =>
    changeAutomation(pool, scope, async (client, automation) => {
      const group = await getGroup(client, params.id);
      assertCurrentVersion(group, body.version);
      const changedGroup = { ...group, ...body };
      assertValidGroupChange(automation, changedGroup);
      return updateGroup(client, changedGroup);
    }),
  ),

  defineRoute(api.groups.delete, ({ params, ...scope }, { pool }) =>
    changeAutomation(pool, scope, async (client, automation) => {
      const group = await getGroup(client, params.id);
      await removeReferences(client, automation, group.id);
      await deleteGroup(client, group.id);
    }),
  ),
];
