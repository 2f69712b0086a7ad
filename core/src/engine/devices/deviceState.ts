import type { Cause, ControlStatus } from '../../devices/control';
import type { Interval } from '../../time/durations';
import type { CompiledDevice } from '../compileConfig';
import { FULL_LEVEL, type Setting } from '../levels';
import type { EngineCommand, MemoryRecord } from '../types';

// A state is edited as a shallow copy, so nested values are read-only and replaced as a whole.

export type Standing = Readonly<{ level: number; cause: Cause; at: number; sweepAt?: number }>;

/** `until` is null for a hold until released. */
type ActiveHold = Readonly<{
  level: number;
  cause: Cause;
  at: number;
  until: number | null;
}>;

/** A device's membership in a rule's run. */
export type DeviceRun = Readonly<{
  ruleId: string;
  cause: Cause;
  until: number;
  /** The device's `lastLevel` when it joined; the level of an `on` action. */
  lastLevel: number;
  /** A level that a person set for the rest of this run. */
  override?: Readonly<{ level: number; cause: Cause }>;
}>;

export type CurrentSlot = Readonly<Interval & { scheduleId: string; setting: Setting }>;

/** Everything that decides which level a device should have. */
export interface Layers {
  hold: ActiveHold | null;
  runs: readonly DeviceRun[];
  standing: Standing | null;
  /** The last level above 0, ignoring "limit to" caps. */
  lastLevel: number;
  currentSlot: CurrentSlot | null;
  /** The next start or end of a slot. */
  scheduleDueAt: number | null;
}

/** The result of the layers. */
export type Decision = Readonly<{
  level: number;
  uncappedLevel: number;
  cause: Cause;
  until: number | null;
  /** The cause to report when the deciding hold or run ends; null for the standing state. */
  endCause: Cause | null;
}>;

/** A write of the decided level that the device has not confirmed yet. */
type PendingWrite = Readonly<{
  failureCount: number;
  /** While true, `dueAt` is the timeout for a report; otherwise it is the time of the retry. */
  isInFlight: boolean;
  dueAt: number;
}>;

export type RecentWrite = Readonly<{ level: number; sentAt: number; confirmedAt: number | null }>;

export interface DeviceState extends Layers, MemoryRecord {
  /** An edit of the device's type that changes this resets the stored levels. */
  hasLevels: boolean;
  decision: Decision | null;
  /** The cause to log when the device confirms a write of the decided level. */
  changeCause: Cause | null;
  /** The last `controlStatus` event. */
  status: ControlStatus | null;

  isReachable: boolean;
  reportedLevel: number | null;
  /** The level of the last `deviceChanged` event. */
  loggedLevel: number | null;
  /** When a level reported just after a write counts as a change at the device, if it persists. */
  debounceUntil: number | null;

  activeCommand: Readonly<{ command: EngineCommand; level: number }> | null;
  queuedCommands: readonly EngineCommand[];
  pendingWrite: PendingWrite | null;
  recentWrites: readonly RecentWrite[];
  isWriteFailing: boolean;
}

export function createDeviceState(device: CompiledDevice): DeviceState {
  return {
    dueAt: null,
    hold: null,
    runs: [],
    standing: null,
    lastLevel: FULL_LEVEL,
    currentSlot: null,
    scheduleDueAt: null,
    hasLevels: device.hasLevels,
    decision: null,
    changeCause: null,
    status: null,
    isReachable: false,
    reportedLevel: null,
    loggedLevel: null,
    debounceUntil: null,
    activeCommand: null,
    queuedCommands: [],
    pendingWrite: null,
    recentWrites: [],
    isWriteFailing: false,
  };
}
