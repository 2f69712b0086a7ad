import { api } from '@watthall/core/endpoints';

import { defineRoute } from '../../lib/routes';
import { identifySender } from './senders';
import { ingestTelemetry } from './service';

export const telemetryRoutes = [
  defineRoute(
    api.protocol.sendTelemetry,
    ({ caller, body }, { pool, clock }) => ingestTelemetry(pool, caller, body, clock.now()),
    { authenticator: identifySender },
  ),
];
