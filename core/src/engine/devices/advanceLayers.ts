import { findEarliest, isDue, type Clock } from '../clock';
import type { CompiledDevice } from '../compileConfig';
import { OFF_LEVEL } from '../levels';
import { advanceSchedule } from '../schedules/advanceSchedule';
import type { Layers } from './deviceState';

function advanceSweep(device: CompiledDevice, layers: Layers, now: number): void {
  const sweepAt = layers.standing?.sweepAt;
  if (!device.sweep || sweepAt === undefined || sweepAt > now) return;
  const { id, name } = device.sweep.schedule;
  layers.standing = { level: OFF_LEVEL, cause: { kind: 'sweep', id, name }, at: sweepAt };
}

/** Applies what time alone does to a device: a hold's end, a schedule edge and a sweep. */
export function advanceLayers(device: CompiledDevice, layers: Layers, clock: Clock): void {
  const { now, isTrusted } = clock;
  if (isDue(layers.hold?.until, now)) layers.hold = null;
  if (isTrusted && isDue(layers.scheduleDueAt, now)) advanceSchedule(device, layers, now);
  advanceSweep(device, layers, now);
}

export function getLayersDueAt(layers: Layers, clock: Clock): number | null {
  const scheduleDueAt = clock.isTrusted ? layers.scheduleDueAt : null;
  return findEarliest([layers.hold?.until, layers.standing?.sweepAt, scheduleDueAt]);
}
