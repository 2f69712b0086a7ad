import { api } from '@watthall/core/endpoints';

import { defineRoute } from '../../lib/routes';
import { getLiveStatus } from './service';

export const liveRoutes = [
  defineRoute(api.live.get, ({ location }, context) => getLiveStatus(context, location.id)),
];
