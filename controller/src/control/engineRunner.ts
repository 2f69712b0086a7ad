import { compileConfig, type CompiledConfig } from '@watthall/core/engine/compileConfig';
import { handleInput } from '@watthall/core/engine/handleInput';
import { EngineMemory } from '@watthall/core/engine/memory';
import type { DeviceWrite, EngineInput, EngineResult } from '@watthall/core/engine/types';
import type { ControllerConfig } from '@watthall/core/protocol/config';

import type { ControllerContext } from '../context';
import type { DriverSet } from '../drivers/driverSet';
import { getErrorMessage } from '../lib/text';
import type { Outbox } from '../link/outbox';
import { STATE_KEYS, type StoredState } from './storedState';

/**
 * True if the result has a write, event or acknowledgement. An unconfirmed command needs no disk
 * sync, since it expires before the controller can restart after a power loss.
 */
function needsSync(input: EngineInput, { writes, events, acknowledgements }: EngineResult) {
  if (acknowledgements.length > 0) return true;
  return input.kind !== 'command' && writes.length + events.length > 0;
}

/** Runs the engine, and persists each result before performing its writes and acknowledgements. */
export class EngineRunner {
  private readonly memory: EngineMemory;
  private config: CompiledConfig;

  constructor(
    private readonly context: ControllerContext,
    private readonly outbox: Outbox,
    private readonly drivers: DriverSet,
    stored: StoredState,
  ) {
    this.memory = new EngineMemory(stored.memory);
    this.config = compileConfig(stored.config);
  }

  /** Throws, and keeps the previous configuration, if the engine cannot run `config`. */
  setConfig(config: ControllerConfig): void {
    const compiledConfig = compileConfig(config);
    this.runStep(compiledConfig, { kind: 'configChanged' }, this.context.clock.getTime());
    this.config = compiledConfig;
  }

  handleInput(input: EngineInput, now = this.context.clock.getTime()): void {
    try {
      this.runStep(this.config, input, now);
    } catch (error) {
      this.context.logger.error({ err: error, input: input.kind }, 'The engine failed');
    }
  }

  tick(): void {
    const nextTickAt = this.memory.getNextTickAt() ?? Infinity;
    if (nextTickAt <= this.context.clock.getTime()) this.handleInput({ kind: 'tick' });
  }

  private runStep(config: CompiledConfig, input: EngineInput, now: number): void {
    const { journal } = this.context;
    const result = handleInput(config, this.memory, input, now);
    this.memory.applyChanges(result.changes);
    for (const { key, record } of result.changes) {
      journal.putState(STATE_KEYS.memoryPrefix + key, record);
    }
    if (result.changes.length > 0) journal.putState(STATE_KEYS.time, now);
    for (const event of result.events) this.outbox.sendEvent(event);

    void journal.commit({ sync: needsSync(input, result) }).then(() => {
      for (const write of result.writes) void this.performWrite(write);
      for (const acknowledgement of result.acknowledgements) {
        void this.outbox.sendAcknowledgement(acknowledgement);
      }
    });
  }

  private async performWrite(write: DeviceWrite): Promise<void> {
    const { clock, logger, signal } = this.context;
    try {
      await this.drivers.write(write.channel, write.output, write.deadline - clock.getTime());
    } catch (error) {
      if (signal.aborted) return;
      logger.warn({ channel: write.channel, reason: getErrorMessage(error) }, 'A write failed');
      this.handleInput({ kind: 'writeFailed', write });
    }
  }
}
