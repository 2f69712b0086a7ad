import type { Cause } from '../../devices/control';
import type { CompiledDevice, CompiledRule } from '../compileConfig';
import { isOn, OFF_LEVEL, resolveSetting } from '../levels';
import type { Decision, DeviceRun, Layers, Standing } from './deviceState';

export const INITIAL_CAUSE: Cause = { kind: 'initial' };

/** The latest standing state wins, also when a late tick delivers an earlier one afterwards. */
export function setStanding(layers: Layers, standing: Standing): void {
  if (!layers.standing || standing.at >= layers.standing.at) layers.standing = standing;
}

function applyRun(
  device: CompiledDevice,
  rule: CompiledRule,
  run: DeviceRun,
  lower: Decision | null,
): Decision | null {
  const level = run.override?.level ?? resolveSetting(device, rule.setting, run.lastLevel);
  const cause = run.override?.cause ?? run.cause;
  const endCause: Cause = { kind: 'ruleEnd', id: rule.id, name: rule.name };
  if (!rule.onlyLower) return { level, uncappedLevel: level, cause, until: run.until, endCause };
  if (!lower || lower.level <= level) return lower;
  return { ...lower, level, cause: { ...cause, limited: true }, until: run.until, endCause };
}

/** A hold wins over runs, and runs win by priority over the standing state. */
export function resolveLayers(device: CompiledDevice, layers: Layers): Decision | null {
  if (layers.hold) {
    const { level, cause, until } = layers.hold;
    return { level, uncappedLevel: level, cause, until, endCause: { kind: 'holdEnd' } };
  }
  let decision: Decision | null = null;
  if (layers.standing) {
    const { level, cause } = layers.standing;
    decision = { level, uncappedLevel: level, cause, until: null, endCause: null };
  }
  for (const rule of device.rules) {
    const run = layers.runs.find(({ ruleId }) => ruleId === rule.id);
    if (run) decision = applyRun(device, rule, run, decision);
  }
  return decision;
}

/** Resolves the layers and records the result as the level that a later `on` restores. */
export function commitDecision(
  device: CompiledDevice,
  layers: Layers,
  previous: Decision | null,
): Decision | null {
  // A device that has never reported may still have applied its run's write, so it goes off when that ends.
  if (previous && !layers.standing && !resolveLayers(device, layers)) {
    layers.standing = { level: OFF_LEVEL, cause: INITIAL_CAUSE, at: 0 };
  }
  const decision = resolveLayers(device, layers);
  if (decision && isOn(decision.uncappedLevel)) layers.lastLevel = decision.uncappedLevel;
  return decision;
}

/** Why the level changed: the end of the hold or run that decided it, or the layer that now does. */
export function getChangeCause(
  previous: Decision | null,
  current: Decision,
  layers: Layers,
): Cause {
  const endCause = previous?.endCause;
  if (!endCause) return current.cause;
  const hasEnded =
    endCause.kind === 'holdEnd'
      ? layers.hold === null
      : !layers.runs.some(({ ruleId }) => ruleId === endCause.id);
  return hasEnded ? endCause : current.cause;
}
