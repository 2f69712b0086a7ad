import type { Output } from '../devices/control';
import type { ControllerEvent } from '../protocol/events';
import type { Acknowledgement, InboxCommand } from '../protocol/messages';
import type { Metric } from '../readings/metrics';

/*
 * The engine's public interface. All times are epoch milliseconds.
 *
 *   const config = compileConfig(controllerConfig);         // compileConfig.ts, once per version
 *   const memory = new EngineMemory(storedEntries);         // memory.ts, once per process
 *   const result = handleInput(config, memory, input, now); // handleInput.ts, mutates nothing
 *   // Store result.changes on disk, and only then perform result.writes.
 *   memory.applyChanges(result.changes);
 *   memory.getNextTickAt();                                 // when to send `tick`, or null
 */

export interface DeviceWrite {
  channel: number;
  output: Output;
  /** A driver that cannot send the write by then must drop it. */
  deadline: number;
}

export interface EngineCommand extends Omit<InboxCommand, 'expiresInMs'> {
  /** When the command times out, by the clock that supplies `now`. */
  deadline: number;
}

export type EngineInput =
  /**
   * The process has started; read every device afterwards. No schedule or timer runs while
   * `isClockTrusted` is false. With `isAfterPowerLoss`, every device counts as unreachable.
   */
  | { kind: 'start'; isClockTrusted: boolean; isAfterPowerLoss: boolean }
  /** `now` has jumped in either direction, or the clock has become trusted. */
  | { kind: 'clockChanged'; isClockTrusted: boolean }
  /** The `config` argument differs from that of the previous call. */
  | { kind: 'configChanged' }
  /** Reports every control, write and run status again. */
  | { kind: 'sync' }
  | { kind: 'tick' }
  /** A fresh value of a sensor, a meter, or an input (metric `state`, value 0 or 1). */
  | { kind: 'reading'; channel: number; metric: Metric; value: number }
  /** A fresh report of a switchable device, changed or not. `level` is null if not reported. */
  | { kind: 'deviceReport'; channel: number; output: Output }
  /** A unit of any kind is unreachable until its next reading or report. */
  | { kind: 'unreachable'; channel: number }
  | { kind: 'command'; command: EngineCommand }
  /** The driver could not send `write`. The engine itself detects a write that gets no report. */
  | { kind: 'writeFailed'; write: DeviceWrite };

type EngineEventKind =
  'deviceChanged' | 'controlStatus' | 'writeStatus' | 'ruleFired' | 'runStatus';

type WithoutId<Event> = Event extends unknown ? Omit<Event, 'id'> : never;

/** The caller adds the `id`. */
export type EngineEvent = WithoutId<Extract<ControllerEvent, { kind: EngineEventKind }>>;

/** A small JSON object, opaque to the caller. */
export interface MemoryRecord {
  /** When the record next needs a tick. */
  dueAt: number | null;
}

export interface MemoryChange {
  key: string;
  /** Null deletes the key. */
  record: MemoryRecord | null;
}

export interface EngineResult {
  changes: MemoryChange[];
  writes: DeviceWrite[];
  /** A command that times out gets no acknowledgement; the server marks it `timedOut`. */
  acknowledgements: Acknowledgement[];
  events: EngineEvent[];
}
