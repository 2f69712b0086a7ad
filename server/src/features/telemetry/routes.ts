import { api } from '@watthall/core/endpoints';

import { createLoadShedder } from '../../lib/loadShedding';
import { defineRoute } from '../../lib/routes';
import { identifySender } from './senders';
import { ingestTelemetry } from './service';

const MAX_CONCURRENT_CALLS = 6;

const runUnlessOverloaded = createLoadShedder(MAX_CONCURRENT_CALLS);

export const telemetryRoutes = [
  defineRoute(
    api.protocol.sendTelemetry,
    ({ caller, body }, { pool, clock }) =>
      runUnlessOverloaded(pool, () => ingestTelemetry(pool, caller, body, clock.now())),
    { authenticator: identifySender },
  ),
];
