import { api } from '@watthall/core/endpoints';

import { defineRoute } from '../../lib/routes';
import { listSocialRecords } from './queries';
import { saveSocialYear } from './service';

export const socialRoutes = [
  defineRoute(api.social.list, ({ location, query }, { pool }) =>
    listSocialRecords(pool, [location.id], query.year ? [query.year] : undefined),
  ),

  defineRoute(api.social.save, ({ location, query, body }, { pool }) =>
    saveSocialYear(pool, location.id, body, query.version),
  ),
];
