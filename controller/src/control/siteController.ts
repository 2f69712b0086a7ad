import { controllerConfigSchema, type ControllerConfig } from '@watthall/core/protocol/config';
import { SECOND_MS } from '@watthall/core/time/durations';
import { z } from 'zod';

import type { ControllerContext } from '../context';
import type { DriverFactory } from '../drivers/driver';
import { DriverSet } from '../drivers/driverSet';
import { getErrorMessage, sanitizeText } from '../lib/text';
import type { InboxHandler } from '../link/inboxPoller';
import type { Outbox } from '../link/outbox';
import type { InboxReply } from '../link/serverLink';
import type { ClockChange } from './controllerClock';
import { EngineRunner } from './engineRunner';
import { StatusReporter } from './statusReporter';
import { STATE_KEYS, type StoredState } from './storedState';
import { UnitTracker } from './unitTracker';

/** Control waits this long for the server's time, so that a wrong system clock ends no hold. */
const SERVER_TIME_TIMEOUT_MS = 2 * SECOND_MS;
/** A power cut loses at most this much of the readings, which are not synced one by one. */
const CHECKPOINT_INTERVAL_MS = 30 * SECOND_MS;

interface SiteOptions {
  stored: StoredState;
  outbox: Outbox;
  drivers: Record<string, DriverFactory>;
  requestRestart(): void;
}

function haveCommonUnit(first: ControllerConfig, second: ControllerConfig): boolean {
  const unitIds = new Set(first.units.map(({ id }) => id));
  return second.units.some(({ id }) => unitIds.has(id));
}

/** Connects the inbox, the clock and the drivers to the engine. */
export class SiteController implements InboxHandler {
  private readonly outbox: Outbox;
  private readonly tracker: UnitTracker;
  private readonly drivers: DriverSet;
  private readonly engine: EngineRunner;
  private readonly statusReporter: StatusReporter;
  private readonly requestRestart: () => void;
  private readonly createdAt: number;
  private config: ControllerConfig;
  /** True until the first configuration under a changed CONTROLLER_KEY has been applied. */
  private hasNewKey: boolean;
  private rejectedVersion: number | null = null;
  private checkpointAt: number;
  private isControlling = false;
  private isConnected = false;

  constructor(
    private readonly context: ControllerContext,
    { stored, outbox, drivers, requestRestart }: SiteOptions,
  ) {
    const { clock, link, journal } = context;
    this.outbox = outbox;
    this.requestRestart = requestRestart;
    this.tracker = new UnitTracker(clock, outbox, (input, now) =>
      this.engine.handleInput(input, now),
    );
    this.drivers = new DriverSet(drivers, this.tracker);
    this.engine = new EngineRunner(context, outbox, this.drivers, stored);
    this.statusReporter = new StatusReporter(context, outbox, this.drivers);
    this.hasNewKey = stored.keyHash !== undefined && stored.keyHash !== link.keyHash;
    // Versions count for each controller, so under another key the stored one means nothing.
    this.config = this.hasNewKey ? { ...stored.config, version: 0 } : stored.config;
    this.createdAt = clock.getMonotonicTime();
    this.checkpointAt = this.createdAt;

    if (stored.restartOperationId) {
      outbox.sendEvent({ kind: 'operationCompleted', operationId: stored.restartOperationId });
      journal.putState(STATE_KEYS.restartOperationId, null);
    }
  }

  getConfigVersion(): number {
    return this.config.version;
  }

  async handleReply(reply: InboxReply, transitMs: number): Promise<void> {
    const { clock, journal } = this.context;
    this.handleClockChange(clock.followServerTime(Date.parse(reply.serverTime), transitMs));
    const sentAt = clock.getTime() - Math.ceil(transitMs);
    this.startControl();

    if (reply.config && (reply.sync || reply.config.version !== this.rejectedVersion)) {
      this.applyConfig(reply.config);
    }
    for (const { expiresInMs, ...command } of reply.commands) {
      const deadline = sentAt + expiresInMs;
      this.engine.handleInput({ kind: 'command', command: { ...command, deadline } });
    }
    if (reply.sync) this.runFullSync(reply.operationId);
    if (reply.restart) {
      journal.putState(STATE_KEYS.restartOperationId, reply.operationId ?? null);
      this.requestRestart();
    }
    // The next poll tells the server that this version is running.
    if (reply.config) await journal.commit({ sync: true });
  }

  handleConnectionChange(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.startControl();
    if (!isConnected) return;
    this.statusReporter.reportAll();
    this.outbox.resume();
  }

  tick(): void {
    const { clock } = this.context;
    const now = clock.getMonotonicTime();
    this.handleClockChange(clock.followSystemTime());
    if (now - this.createdAt >= SERVER_TIME_TIMEOUT_MS) this.startControl();
    if (!this.isControlling) return;

    this.tracker.tick();
    this.engine.tick();
    if (this.isConnected) this.statusReporter.tick();
    if (now - this.checkpointAt >= CHECKPOINT_INTERVAL_MS) void this.writeCheckpoint();
  }

  async stop(): Promise<void> {
    await this.drivers.stop();
    await this.writeCheckpoint();
  }

  private startControl(): void {
    if (this.isControlling) return;
    this.isControlling = true;
    const { clock } = this.context;
    this.engine.handleInput({
      kind: 'start',
      isClockTrusted: clock.isTrusted,
      isAfterPowerLoss: clock.isAfterPowerLoss(),
    });
    this.connectUnits();
  }

  private connectUnits(): void {
    this.tracker.setUnits(this.config.units);
    this.drivers.setUnits(this.config.units);
  }

  private handleClockChange(change: ClockChange | null): void {
    if (!change) return;
    this.context.logger.warn({ jumpMs: change.jumpMs }, 'Corrected the time');
    if (change.isRetroactive) this.outbox.correctTimestamps(change.jumpMs);
    if (this.isControlling) this.engine.handleInput({ kind: 'clockChanged', isClockTrusted: true });
    void this.writeCheckpoint();
  }

  private applyConfig(receivedConfig: { version: number }): void {
    const { journal, link, logger } = this.context;
    const { version } = receivedConfig;
    const isFirstConfig = this.config.version === 0;
    try {
      const config = controllerConfigSchema.parse(receivedConfig);
      // On another controller, the channels of unsent messages would name other units.
      if (this.hasNewKey && !haveCommonUnit(this.config, config)) this.outbox.discardMessages();
      this.engine.setConfig(config);
      this.config = config;
    } catch (error) {
      const reason = error instanceof z.ZodError ? z.prettifyError(error) : getErrorMessage(error);
      this.rejectedVersion = version;
      logger.error({ version, reason }, 'Rejected the configuration');
      this.outbox.sendEvent({
        kind: 'configRejected',
        version,
        message: sanitizeText(reason, 500),
      });
      return;
    }
    journal.putState(STATE_KEYS.config, this.config);
    journal.putState(STATE_KEYS.keyHash, link.keyHash);
    this.connectUnits();
    // Replacing a controller clears its statuses on the server.
    if (this.hasNewKey) this.runFullSync();
    // The server may still show the runs and write failures of a data directory that was lost.
    else if (isFirstConfig) this.engine.handleInput({ kind: 'sync' });
    this.hasNewKey = false;
    logger.info({ version }, 'Applied the configuration');
  }

  private runFullSync(operationId?: string): void {
    this.engine.handleInput({ kind: 'sync' });
    this.drivers.refresh();
    this.tracker.reportAll();
    this.statusReporter.reportAll();
    if (operationId) this.outbox.sendEvent({ kind: 'operationCompleted', operationId });
  }

  private writeCheckpoint(): Promise<void> {
    const { clock, journal } = this.context;
    this.checkpointAt = clock.getMonotonicTime();
    journal.putState(STATE_KEYS.time, clock.getTime());
    return journal.commit({ sync: true });
  }
}
