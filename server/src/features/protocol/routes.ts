import { api } from '@watthall/core/endpoints';

import { defineRoute } from '../../lib/routes';
import { acknowledgeCommand } from '../commands/acknowledgements';
import { storeEvents } from './events/service';
import { waitForInbox } from './inbox';

export const protocolRoutes = [
  defineRoute(api.protocol.getInbox, (request, context) => waitForInbox(context, request)),

  defineRoute(api.protocol.sendAcknowledgement, ({ caller, body }, context) =>
    acknowledgeCommand(context, caller.controllerId, body),
  ),

  defineRoute(api.protocol.sendEvents, ({ caller, body }, context) =>
    storeEvents(context, caller, body),
  ),
];
