import { isDue } from './clock';
import type { CompiledRule } from './compileConfig';
import { advanceLayers } from './devices/advanceLayers';
import { advanceDebounce } from './devices/reports';
import { parseRecordKey } from './recordKeys';
import { updateRule } from './rules/updateRule';
import type { DeviceContext, Transaction } from './transaction';

export function advanceDevice(context: DeviceContext): void {
  const { transaction, device, state } = context;
  if (isDue(state.activeCommand?.command.deadline, transaction.clock.now)) {
    state.activeCommand = null;
  }
  advanceDebounce(context);
  advanceLayers(device, state, transaction.clock);
}

/**
 * Advances the records that are due. Rules follow devices, by ascending priority, so that among
 * standing states set at the same instant the highest rule's is the latest.
 */
export function advanceDueRecords(transaction: Transaction): void {
  const { config, memory, clock } = transaction;
  const dueRules: CompiledRule[] = [];
  for (const { kind, id } of memory.listDueKeys(clock.now).map(parseRecordKey)) {
    const device = kind === 'device' && config.devicesById.get(id);
    if (device) advanceDevice(transaction.editDevice(device));
    const rule = kind === 'rule' && config.rulesById.get(id);
    if (rule) dueRules.push(rule);
  }
  dueRules.sort((first, second) => first.priority - second.priority);
  for (const rule of dueRules) updateRule(transaction, rule);
}
