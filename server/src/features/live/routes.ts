import { api } from '@watthall/core/endpoints';

import { createLoadShedder } from '../../lib/loadShedding';
import { defineRoute } from '../../lib/routes';
import { getLiveStatus } from './service';

const MAX_CONCURRENT_CALLS = 4;

const runUnlessOverloaded = createLoadShedder(MAX_CONCURRENT_CALLS);

export const liveRoutes = [
  defineRoute(api.live.get, ({ location }, context) =>
    runUnlessOverloaded(context.pool, () => getLiveStatus(context, location.id)),
  ),
];
