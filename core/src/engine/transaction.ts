import type { ControlStatus } from '../devices/control';
import type { Acknowledgement } from '../protocol/messages';
import type { Clock } from './clock';
import type { CompiledConfig, CompiledDevice, CompiledRule } from './compileConfig';
import { createDeviceState, type DeviceState } from './devices/deviceState';
import type { EngineMemory } from './memory';
import { formatRecordKey } from './recordKeys';
import { createRuleState, type RuleState, type SourceReading } from './rules/ruleState';
import type { DeviceWrite, EngineEvent, EngineResult, MemoryRecord } from './types';

const CLOCK_KEY = formatRecordKey('clock', 'status');

interface ClockRecord extends MemoryRecord {
  isTrusted: boolean;
}

interface InputRecord extends MemoryRecord {
  reading: SourceReading;
}

type WithoutTimestamp<Event> = Event extends unknown ? Omit<Event, 'ts'> : never;

/** A device that the present input has touched, with its editable state. */
export interface DeviceContext {
  transaction: Transaction;
  device: CompiledDevice;
  state: DeviceState;
  /** A level that a person set, and that the present input confirms; it needs no write. */
  manualLevel?: number;
}

export function isSameJson(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Collects the effects of one input. Records are copied before an edit, so `memory` never changes. */
export class Transaction {
  readonly clock: Clock;
  readonly writes: DeviceWrite[] = [];
  readonly acknowledgements: Acknowledgement[] = [];
  readonly editedDevices = new Map<CompiledDevice, DeviceContext>();
  /** Devices that are switched together share one forecast. */
  readonly forecastCache = new Map<string, ControlStatus['next']>();
  private readonly events: EngineEvent[] = [];
  private readonly drafts = new Map<string, MemoryRecord | null>();

  constructor(
    readonly config: CompiledConfig,
    readonly memory: EngineMemory,
    now: number,
  ) {
    this.clock = { now, isTrusted: this.readRecord<ClockRecord>(CLOCK_KEY)?.isTrusted ?? true };
  }

  readRecord<Stored extends MemoryRecord>(key: string): Readonly<Stored> | undefined {
    return (this.drafts.get(key) ?? this.memory.getRecord(key)) as Stored | undefined;
  }

  deleteRecord(key: string): void {
    this.drafts.set(key, null);
  }

  setClockTrusted(isTrusted: boolean): void {
    const record: ClockRecord = { dueAt: null, isTrusted };
    this.drafts.set(CLOCK_KEY, record);
    this.clock.isTrusted = isTrusted;
  }

  readDevice(device: CompiledDevice): Readonly<DeviceState> {
    const key = formatRecordKey('device', device.id);
    return this.readRecord<DeviceState>(key) ?? createDeviceState(device);
  }

  editDevice(device: CompiledDevice): DeviceContext {
    let context = this.editedDevices.get(device);
    if (!context) {
      context = { transaction: this, device, state: { ...this.readDevice(device) } };
      this.editedDevices.set(device, context);
      this.drafts.set(formatRecordKey('device', device.id), context.state);
    }
    return context;
  }

  readRule(rule: CompiledRule): Readonly<RuleState> {
    const key = formatRecordKey('rule', rule.id);
    return this.readRecord<RuleState>(key) ?? createRuleState(rule, this.clock.now);
  }

  editRule(rule: CompiledRule): RuleState {
    const state = { ...this.readRule(rule) };
    this.drafts.set(formatRecordKey('rule', rule.id), state);
    return state;
  }

  getInputReading(inputId: string): SourceReading | undefined {
    return this.readRecord<InputRecord>(formatRecordKey('input', inputId))?.reading;
  }

  setInputReading(inputId: string, reading: SourceReading): void {
    const record: InputRecord = { dueAt: null, reading };
    this.drafts.set(formatRecordKey('input', inputId), record);
  }

  getTimestamp(): string {
    return new Date(this.clock.now).toISOString();
  }

  emitEvent(event: WithoutTimestamp<EngineEvent>): void {
    this.events.push({ ...event, ts: this.getTimestamp() });
  }

  getResult(): EngineResult {
    const changes = [...this.drafts]
      .filter(([key, record]) => !isSameJson(record, this.memory.getRecord(key)))
      .map(([key, record]) => ({ key, record }));
    const { writes, acknowledgements, events } = this;
    return { changes, writes, acknowledgements, events };
  }
}
