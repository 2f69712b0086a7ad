import type { Cause } from '../../devices/control';
import type { CompiledDevice } from '../compileConfig';
import { isOn, OFF_LEVEL } from '../levels';
import type { Layers } from './deviceState';
import { resolveLayers } from './layers';

/** A plain command or a change at the device. */
interface ManualChange {
  level: number;
  cause: Cause;
  at: number;
  /** False for the commands `on` and `off`, which are never a change of level only. */
  setsLevel: boolean;
}

/**
 * Stores a change of level only in the run that keeps the device on, so that the device still goes
 * off when that run ends. Returns false if the change is not of that kind.
 */
function overrideRunLevel(device: CompiledDevice, layers: Layers, change: ManualChange): boolean {
  const { level, cause, setsLevel } = change;
  const wasOn = isOn(resolveLayers(device, layers)?.level ?? null);
  const isLevelOnly = device.hasLevels && setsLevel && wasOn && isOn(level);
  if (!isLevelOnly || layers.hold || isOn(layers.standing?.level ?? null)) return false;

  // The device leaves "limit to" runs as usual; they would undo the person's level.
  const runs = layers.runs.filter((run) =>
    device.rules.some((rule) => rule.id === run.ruleId && !rule.onlyLower),
  );
  const decidingRuleId = resolveLayers(device, { ...layers, runs })?.endCause?.id;
  layers.runs = runs.map((run) =>
    run.ruleId === decidingRuleId ? { ...run, override: { level, cause } } : run,
  );
  return true;
}

function getSweepAt(device: CompiledDevice, layers: Layers, change: ManualChange) {
  const isScheduledOn = layers.currentSlot !== null && layers.currentSlot.setting !== OFF_LEVEL;
  if (!device.sweep || !isOn(change.level) || isScheduledOn) return undefined;
  return change.at + device.sweep.durationMs;
}

/** Ends the hold, takes the device out of its runs and sets the standing state. */
export function applyManualChange(
  device: CompiledDevice,
  layers: Layers,
  change: ManualChange,
): void {
  if (overrideRunLevel(device, layers, change)) return;
  const { level, cause, at } = change;
  layers.hold = null;
  layers.runs = [];
  layers.standing = { level, cause, at, sweepAt: getSweepAt(device, layers, change) };
}
