import { api } from '@watthall/core/endpoints';

import { defineRoute } from '../../lib/routes';
import { formatTimestamp } from '../../lib/timestamps';
import { listActivity } from './queries';

export const activityRoutes = [
  defineRoute(api.devices.listActivity, async ({ params, query, location }, { pool }) => {
    const page = await listActivity(pool, params.id, query);
    const items = page.items.map((entry) => ({
      ...entry,
      ts: formatTimestamp(entry.ts, location.timeZone),
      until: formatTimestamp(entry.until, location.timeZone),
    }));
    return { ...page, items };
  }),
];
