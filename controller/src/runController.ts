import { once, setMaxListeners } from 'node:events';

import type { Logger } from 'pino';

import type { ControllerContext } from './context';
import { ControllerClock, type Clock } from './control/controllerClock';
import { SiteController } from './control/siteController';
import { loadStoredState } from './control/storedState';
import type { DriverFactory } from './drivers/driver';
import { pollInbox } from './link/inboxPoller';
import { Outbox } from './link/outbox';
import type { ServerLink } from './link/serverLink';
import { Journal } from './store/journal';
import type { Store } from './store/store';

const TICK_INTERVAL_MS = 250;

export interface ControllerDependencies {
  /** By the `driver` of a unit's connection. */
  drivers: Record<string, DriverFactory>;
  store: Store;
  link: ServerLink;
  clock: Clock;
  logger: Logger;
  signal: AbortSignal;
}

/**
 * Runs until `signal` is aborted or the server asks for a restart,
 * and then closes the drivers, the link and the store.
 */
export async function runController(dependencies: ControllerDependencies): Promise<void> {
  const { drivers, store, link, clock, logger } = dependencies;
  const restartController = new AbortController();
  const signal = AbortSignal.any([dependencies.signal, restartController.signal]);
  setMaxListeners(0, signal);

  const stored = await loadStoredState(store);
  const context: ControllerContext = {
    store,
    link,
    logger,
    signal,
    journal: new Journal(store, clock, logger),
    clock: new ControllerClock(clock, stored.time),
  };
  const outbox = await Outbox.load(context);
  const site = new SiteController(context, {
    stored,
    outbox,
    drivers,
    requestRestart: () => restartController.abort(),
  });
  const timer = setInterval(() => site.tick(), TICK_INTERVAL_MS);
  const loops = Promise.all([pollInbox(context, site), outbox.run()]);
  logger.info('Started');

  if (!signal.aborted) await Promise.race([once(signal, 'abort'), loops]);
  clearInterval(timer);
  await site.stop();
  link.close();
  await loops;
  await context.journal.commit({ sync: true });
  await store.close();
  logger.info('Stopped');
}
