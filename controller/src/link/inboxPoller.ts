import { MAX_INBOX_WAIT_SECONDS } from '@watthall/core/protocol/messages';

import type { ControllerContext } from '../context';
import { Backoff } from '../lib/backoff';
import { Sleeper } from '../lib/sleeper';
import { getErrorMessage } from '../lib/text';
import type { InboxReply } from './serverLink';

/** A server may answer at once for as long as the controller does not run its configuration. */
const REJECTED_CONFIG_DELAY_MS = 1000;

export interface InboxHandler {
  getConfigVersion(): number;
  /** `transitMs` is an upper bound on the network latency of `reply`. */
  handleReply(reply: InboxReply, transitMs: number): Promise<void>;
  handleConnectionChange(isConnected: boolean): void;
}

/** Long-polls the inbox until the controller stops. */
export async function pollInbox(context: ControllerContext, handler: InboxHandler): Promise<void> {
  const { link, clock, logger, signal } = context;
  const backoff = new Backoff();
  const sleeper = new Sleeper(signal);
  let isConnected = false;
  let lastFailure: string | null = null;

  async function pollOnce(): Promise<void> {
    const wait = isConnected ? MAX_INBOX_WAIT_SECONDS : 0;
    const sentAt = clock.getMonotonicTime();
    const reply = await link.fetchInbox({ configVersion: handler.getConfigVersion(), wait });
    if (signal.aborted) return;
    const transitMs = Math.max(0, clock.getMonotonicTime() - sentAt - reply.waitedMs);
    await handler.handleReply(reply, transitMs);

    if (isConnected) {
      backoff.reset();
    } else {
      logger.info('Connected to the server');
      isConnected = true;
      lastFailure = null;
      handler.handleConnectionChange(true);
    }
    if (reply.config && reply.config.version !== handler.getConfigVersion()) {
      await sleeper.sleep(REJECTED_CONFIG_DELAY_MS);
    }
  }

  while (!signal.aborted) {
    try {
      await pollOnce();
    } catch (error) {
      if (signal.aborted) return;
      const reason = getErrorMessage(error);
      if (reason !== lastFailure) logger.warn({ reason }, 'Cannot reach the server; retrying');
      lastFailure = reason;
      isConnected = false;
      handler.handleConnectionChange(false);
      await sleeper.sleep(backoff.getNextDelayMs());
    }
  }
}
