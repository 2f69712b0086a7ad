import type { CompiledConfig } from './compileConfig';
import {
  correctDeviceTimes,
  reconcileDevice,
  resetDeviceConnection,
} from './devices/reconcileDevice';
import { advanceDebounce } from './devices/reports';
import { emitWriteStatus } from './devices/writes';
import { parseRecordKey, type RecordKind } from './recordKeys';
import { reconcileRule } from './rules/reconcileRule';
import type { RuleState } from './rules/ruleState';
import { emitRunStatus } from './rules/updateRule';
import { advanceDevice } from './tick';
import type { Transaction } from './transaction';
import type { EngineInput } from './types';

/** The inputs that concern every device and rule. */
type SiteInput = Extract<
  EngineInput,
  { kind: 'start' | 'clockChanged' | 'configChanged' | 'sync' }
>;

function isConfigured(config: CompiledConfig, kind: RecordKind, id: string): boolean {
  if (kind === 'device') return config.devicesById.has(id);
  if (kind === 'input') return config.sourcesById.has(id);
  if (kind === 'rule') return config.rulesById.has(id);
  return kind === 'clock';
}

function deleteOrphanedRecords(transaction: Transaction): void {
  for (const key of transaction.memory.listKeys()) {
    const { kind, id } = parseRecordKey(key);
    if (isConfigured(transaction.config, kind, id)) continue;
    if (kind === 'rule' && transaction.readRecord<RuleState>(key)?.runUntil) {
      transaction.emitEvent({ kind: 'runStatus', ruleId: id, until: null });
    }
    transaction.deleteRecord(key);
  }
}

/** Recomputes the state of the whole site from the memory, the configuration and the clock. */
export function reconcileSite(transaction: Transaction, input: SiteInput): void {
  const hasNewClock = input.kind === 'start' || input.kind === 'clockChanged';
  if (hasNewClock) transaction.setClockTrusted(input.isClockTrusted);
  deleteOrphanedRecords(transaction);

  for (const device of transaction.config.devicesById.values()) {
    const context = transaction.editDevice(device);
    if (input.kind === 'start') resetDeviceConnection(context, input.isAfterPowerLoss);
    if (hasNewClock) correctDeviceTimes(context);
    // A debounced change at the device is older than any edge that is applied below.
    advanceDebounce(context);
    reconcileDevice(context);
    advanceDevice(context);
    if (input.kind === 'sync') {
      context.state.status = null;
      emitWriteStatus(context);
    }
  }
  for (const rule of transaction.config.rulesById.values()) {
    reconcileRule(transaction, rule);
    if (input.kind === 'sync') emitRunStatus(transaction, rule);
  }
}
