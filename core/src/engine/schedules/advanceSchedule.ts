import { DAY_MS } from '../../time/durations';
import { findEarliest } from '../clock';
import type { CompiledConfig, CompiledDevice } from '../compileConfig';
import type { CurrentSlot, Layers } from '../devices/deviceState';
import { setStanding } from '../devices/layers';
import { OFF_LEVEL, resolveSetting } from '../levels';
import { listEdges, listOccurrences, type Edge } from './timeline';

/** Slots repeat weekly, so the latest edge is never further back than this. */
const LOOKBACK_MS = 8 * DAY_MS;
const LOOKAHEAD_MS = 3 * DAY_MS;

function applyEdge(device: CompiledDevice, layers: Layers, { at, schedule, setting }: Edge): void {
  setStanding(layers, {
    level: resolveSetting(device, setting, layers.lastLevel),
    cause: { kind: 'schedule', id: schedule.id, name: schedule.name },
    at,
  });
}

/** The latest edge since `scheduleDueAt`. Earlier ones are superseded, and never replayed. */
function findDueEdge(device: CompiledDevice, layers: Layers, now: number): Edge | undefined {
  if (layers.scheduleDueAt === null || layers.scheduleDueAt > now) return undefined;
  const start = Math.max(layers.scheduleDueAt, now - LOOKBACK_MS);
  const edges = listEdges(listOccurrences(device, { start, end: now }));
  return edges.filter(({ at }) => start <= at && at <= now).at(-1);
}

function updateCurrentSlot(device: CompiledDevice, layers: Layers, now: number): void {
  layers.currentSlot = null;
  layers.scheduleDueAt = null;
  if (device.slots.length === 0) return;

  const recheckAt = now + LOOKAHEAD_MS;
  const occurrences = listOccurrences(device, { start: now, end: recheckAt });
  const boundaries = occurrences.flatMap(({ start, end }) => [start, end]);
  layers.scheduleDueAt = findEarliest([recheckAt, ...boundaries.filter((at) => at > now)]);

  const current = occurrences.find(({ start, end }) => start <= now && now < end);
  if (!current || current.isSkipped) return;
  const { schedule, start, end, setting } = current;
  layers.currentSlot = { scheduleId: schedule.id, start, end, setting };
}

/** Applies the latest edge that is due, and returns whether there was one. */
export function advanceSchedule(device: CompiledDevice, layers: Layers, now: number): boolean {
  const edge = findDueEdge(device, layers, now);
  if (edge) applyEdge(device, layers, edge);
  updateCurrentSlot(device, layers, now);
  return edge !== undefined;
}

function isSlotChanged(previous: CurrentSlot | null, current: CurrentSlot, now: number): boolean {
  if (previous?.setting !== current.setting) return true;
  // A slot that ended during downtime with no edge was followed by a touching one.
  if (previous.end <= now) return false;
  return (
    previous.scheduleId !== current.scheduleId ||
    previous.start !== current.start ||
    previous.end !== current.end
  );
}

/**
 * After a save, a device takes a new or changed current slot at once, and goes off if it lost its
 * current slot. A schedule that was disabled or deleted leaves the device as it is.
 */
export function reconcileSchedule(
  config: CompiledConfig,
  device: CompiledDevice,
  layers: Layers,
  now: number,
): void {
  const previous = layers.currentSlot;
  const hasAppliedEdge = advanceSchedule(device, layers, now);
  if (hasAppliedEdge) return;

  const applySlot = ({ scheduleId, setting }: CurrentSlot) => {
    const schedule = config.schedulesById.get(scheduleId);
    if (schedule) applyEdge(device, layers, { at: now, schedule, setting });
  };
  const current = layers.currentSlot;
  if (current && isSlotChanged(previous, current, now)) applySlot(current);
  if (!current && previous && previous.setting !== OFF_LEVEL) {
    applySlot({ ...previous, setting: OFF_LEVEL });
  }
}
