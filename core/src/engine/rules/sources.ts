import type { Metric } from '../../readings/metrics';
import type { CompiledSource } from '../compileConfig';
import type { Transaction } from '../transaction';
import { createReading, recordReading } from './conditions';
import { capExpiry } from './ruleState';
import { updateRule } from './updateRule';

export function handleReading(
  transaction: Transaction,
  source: CompiledSource,
  { metric, value }: { metric: Metric; value: number },
): void {
  if (!Number.isFinite(value)) return;
  const { now } = transaction.clock;
  const reading = createReading(value, now);
  if (source.isInput && metric === 'state') transaction.setInputReading(source.id, reading);
  for (const rule of source.rules) {
    if (rule.trigger.kind === 'timer' || rule.trigger.metric !== metric) continue;
    updateRule(transaction, rule, (state) => recordReading(rule, state, reading, now));
  }
}

export function handleSourceUnreachable(transaction: Transaction, source: CompiledSource): void {
  const { now } = transaction.clock;
  const inputReading = transaction.getInputReading(source.id);
  if (inputReading) transaction.setInputReading(source.id, capExpiry(inputReading, now));
  for (const rule of source.rules) {
    updateRule(transaction, rule, (state) => {
      if (state.reading) state.reading = capExpiry(state.reading, now);
    });
  }
}
