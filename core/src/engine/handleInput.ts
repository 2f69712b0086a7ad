import type { CompiledConfig } from './compileConfig';
import { finalizeDevice } from './devices/finalizeDevice';
import { handleReport } from './devices/reports';
import { handleWriteFailure } from './devices/writeFailure';
import type { EngineMemory } from './memory';
import { reconcileSite } from './reconcile';
import { handleReading, handleSourceUnreachable } from './rules/sources';
import { advanceDueRecords } from './tick';
import { Transaction } from './transaction';
import type { EngineCommand, EngineInput, EngineResult } from './types';

function enqueueCommand(transaction: Transaction, command: EngineCommand): void {
  const device = transaction.config.devicesByChannel.get(command.channel);
  if (!device) {
    transaction.acknowledgements.push({ commandId: command.commandId, status: 'failed' });
    return;
  }
  const { state } = transaction.editDevice(device);
  state.queuedCommands = [...state.queuedCommands, command];
}

/** Applies an input that concerns one unit. Channels that are not configured are ignored. */
function applyUnitInput(transaction: Transaction, input: EngineInput): void {
  const { devicesByChannel, sourcesByChannel } = transaction.config;
  switch (input.kind) {
    case 'command':
      enqueueCommand(transaction, input.command);
      break;
    case 'reading': {
      const source = sourcesByChannel.get(input.channel);
      if (source) handleReading(transaction, source, input);
      break;
    }
    case 'deviceReport': {
      const device = devicesByChannel.get(input.channel);
      if (device) handleReport(transaction, device, input.output);
      break;
    }
    case 'unreachable': {
      const source = sourcesByChannel.get(input.channel);
      if (source) handleSourceUnreachable(transaction, source);
      const device = devicesByChannel.get(input.channel);
      if (device) transaction.editDevice(device).state.isReachable = false;
      break;
    }
    case 'writeFailed': {
      const device = devicesByChannel.get(input.write.channel);
      if (device) handleWriteFailure(transaction.editDevice(device), input.write);
      break;
    }
  }
}

/** The engine's entry point. It is pure: the caller applies the returned changes to `memory`. */
export function handleInput(
  config: CompiledConfig,
  memory: EngineMemory,
  input: EngineInput,
  now: number,
): EngineResult {
  const transaction = new Transaction(config, memory, now);
  switch (input.kind) {
    case 'start':
    case 'clockChanged':
    case 'configChanged':
    case 'sync':
      reconcileSite(transaction, input);
      break;
    default:
      // Every input is also a tick, so the result does not depend on a tick arriving first.
      advanceDueRecords(transaction);
      applyUnitInput(transaction, input);
  }
  for (const context of transaction.editedDevices.values()) finalizeDevice(context);
  return transaction.getResult();
}
