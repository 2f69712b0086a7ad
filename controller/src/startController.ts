import { pino, type Logger } from 'pino';

import { systemClock } from './control/controllerClock';
import { createDrivers } from './drivers/registry';
import { createServerLink } from './link/serverLink';
import { runController } from './runController';
import type { ControllerSettings } from './settings';
import { openLevelStore } from './store/levelStore';
import type { Store } from './store/store';

export interface RunningController {
  /** Stores what is pending, and closes every connection. */
  stop(): Promise<void>;
  /** Resolves after `stop`, and rejects on a fatal error. */
  stopped: Promise<void>;
}

/**
 * Starts a controller with the real drivers, store, link and clock. A remote restart closes all
 * of them and builds new ones from disk, so it needs no supervisor.
 */
export async function startController(
  settings: ControllerSettings,
  logger: Logger = pino({ base: undefined }),
  factories = { createDrivers, createServerLink },
): Promise<RunningController> {
  const abortController = new AbortController();
  const { signal } = abortController;
  const drivers = factories.createDrivers(settings);

  async function runUntilStopped(firstStore: Store): Promise<void> {
    for (let store = firstStore; ; store = await openLevelStore(settings.dataDirectory)) {
      const link = factories.createServerLink(settings);
      await runController({ drivers, store, link, clock: systemClock, logger, signal });
      if (signal.aborted) return;
    }
  }

  const stopped = runUntilStopped(await openLevelStore(settings.dataDirectory));
  return {
    stopped,
    stop() {
      abortController.abort();
      return stopped;
    },
  };
}
