import type { Logger } from 'pino';

import type { ControllerClock } from './control/controllerClock';
import type { ServerLink } from './link/serverLink';
import type { Journal } from './store/journal';
import type { Store } from './store/store';

/** What the parts of one running controller share. */
export interface ControllerContext {
  /** For reading; writes go through `journal`. */
  store: Store;
  journal: Journal;
  link: ServerLink;
  clock: ControllerClock;
  logger: Logger;
  /** Aborted when the controller stops. */
  signal: AbortSignal;
}
