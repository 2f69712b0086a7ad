import { api } from '@watthall/core/endpoints';

import { defineRoute } from '../../lib/routes';
import { getUser } from '../accounts/queries';
import { advanceReadMarker, countUnreadAlerts, listAlerts } from './queries';

export const alertRoutes = [
  defineRoute(api.alerts.list, async ({ caller, query }, { pool }) => {
    const { preferences } = await getUser(pool, caller.userId);
    return {
      ...(await listAlerts(pool, caller, preferences.alertKinds, query)),
      unreadCount: await countUnreadAlerts(pool, caller, preferences.alertKinds),
    };
  }),

  defineRoute(api.alerts.markRead, ({ caller, body }, { pool }) =>
    advanceReadMarker(pool, caller, body.lastReadId),
  ),
];
