import type { Cause } from '../../devices/control';
import type { CompiledDevice, CompiledRule } from '../compileConfig';
import { resolveSetting } from '../levels';
import type { Activation, RuleState } from '../rules/ruleState';
import type { Layers } from './deviceState';
import { setStanding } from './layers';

interface RuleUpdate {
  rule: CompiledRule;
  state: RuleState;
  activation: Activation | null;
}

export function getRuleCause({ id, name, trigger }: CompiledRule, state: RuleState): Cause {
  if (trigger.kind === 'timer' || state.firedValue === null) return { kind: 'rule', id, name };
  return { kind: 'rule', id, name, reading: { metric: trigger.metric, value: state.firedValue } };
}

/** Copies a rule's state to one of its devices. Only an activation adds a device to a run. */
export function applyRuleState(
  device: CompiledDevice,
  layers: Layers,
  { rule, state, activation }: RuleUpdate,
): void {
  const { lastLevel } = layers;
  const cause = getRuleCause(rule, state);
  if (activation && rule.durationMs === null) {
    const level = resolveSetting(device, rule.setting, lastLevel);
    setStanding(layers, { level, cause, at: activation.at });
  }

  const existingRun = layers.runs.find(({ ruleId }) => ruleId === rule.id);
  layers.runs = layers.runs.filter((run) => run !== existingRun);
  if (state.runUntil === null || (!existingRun && !activation)) return;
  const run = existingRun ?? { ruleId: rule.id, lastLevel };
  layers.runs = [...layers.runs, { ...run, cause, until: state.runUntil }];
}
