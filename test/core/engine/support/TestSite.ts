import { COMMAND_TIMEOUT_MS } from '@watthall/core/commands/schemas';
import { supportsLevel } from '@watthall/core/devices/types';
import { compileConfig } from '@watthall/core/engine/compileConfig';
import { handleInput } from '@watthall/core/engine/handleInput';
import { EngineMemory } from '@watthall/core/engine/memory';
import type { EngineInput } from '@watthall/core/engine/types';

import { createAction, createConfig, createId, DEVICES, DIMMER, parseTime } from './fixtures';

const DEFAULT_METRICS = { sensor: 'co2', device: 'kW', input: 'state' };

/** 0 is off, and a relay that is on counts as 100. */
export function getOutputLevel({ state, level }) {
  return state === 'off' ? 0 : (level ?? 100);
}

/** Makes any mutation of a stored record throw. */
function deepFreeze(value) {
  if (typeof value === 'object' && value !== null) Object.values(value).forEach(deepFreeze);
  return Object.freeze(value);
}

/** Runs the engine as the controller does, with a simulated clock, disk and devices. */
export class TestSite {
  /** While true, each device applies a write and reports at once. */
  areDevicesResponding = true;
  now: number;
  writes = [];
  events = [];
  acknowledgements = [];
  memory = new EngineMemory();

  private config;
  private readonly disk = new Map<string, string>();
  private readonly levelsByChannel = new Map<number, number>();
  private commandCount = 0;

  constructor({ startAt = 'Mon 00:00', ...configOptions } = {}) {
    this.now = parseTime(startAt);
    this.config = compileConfig(createConfig(configOptions));
    this.restart();
  }

  sendInput(input: EngineInput) {
    const result = handleInput(this.config, this.memory, input, this.now);
    for (const { key, record } of result.changes) {
      if (record) this.disk.set(key, JSON.stringify(deepFreeze(record)));
      else this.disk.delete(key);
    }
    this.memory.applyChanges(result.changes);
    this.events.push(...result.events);
    this.acknowledgements.push(...result.acknowledgements);
    for (const { channel, output, deadline } of result.writes) {
      const level = getOutputLevel(output);
      this.writes.push({ channel, output, deadline, at: this.now, level });
      const device = DEVICES.find((unit) => unit.channel === channel);
      if (this.areDevicesResponding) this.reportLevel(level, device);
    }
    return result;
  }

  advanceTo(time: string | number) {
    const end = parseTime(time);
    while ((this.memory.getNextTickAt() ?? Infinity) <= end) {
      const tickAt = this.memory.getNextTickAt();
      if (tickAt <= this.now) throw new Error(`tick at ${tickAt} is not after now (${this.now})`);
      this.now = tickAt;
      this.sendInput({ kind: 'tick' });
    }
    this.now = end;
    return this;
  }

  /** Stops now and starts at `time` from what is on disk, then reads every device. */
  restart(
    time: string | number = this.now,
    { isClockTrusted = true, isAfterPowerLoss = true } = {},
  ) {
    this.now = parseTime(time);
    const entries = [...this.disk].map(([key, json]) => [key, deepFreeze(JSON.parse(json))]);
    this.memory = new EngineMemory(entries);
    this.sendInput({ kind: 'start', isClockTrusted, isAfterPowerLoss });
    return this.pollDevices();
  }

  pollDevices() {
    for (const device of DEVICES) this.reportLevel(this.getLevel(device), device);
    return this;
  }

  setClock(time: string) {
    this.now = parseTime(time);
    this.sendInput({ kind: 'clockChanged', isClockTrusted: true });
  }

  saveConfig(configOptions) {
    this.config = compileConfig(createConfig(configOptions));
    this.sendInput({ kind: 'configChanged' });
  }

  reportLevel(level: number, { channel, type } = DIMMER) {
    this.levelsByChannel.set(channel, level);
    const output = { state: level > 0 ? 'on' : 'off', level: supportsLevel(type) ? level : null };
    return this.sendInput({ kind: 'deviceReport', channel, output });
  }

  sendReading({ channel, kind }, value: number, metric = DEFAULT_METRICS[kind]) {
    return this.sendInput({ kind: 'reading', channel, metric, value });
  }

  sendReadings(source, values: number[], metric?) {
    for (const value of values) this.sendReading(source, value, metric);
  }

  /** Reports that the driver could not send an entry of `writes`. */
  failWrite({ channel, output, deadline } = this.writes.at(-1)) {
    this.sendInput({ kind: 'writeFailed', write: { channel, output, deadline } });
  }

  markUnreachable({ channel }) {
    this.sendInput({ kind: 'unreachable', channel });
  }

  /** Returns the command's id. */
  sendCommand(setting, { device = DIMMER, hold, expiresInMs = COMMAND_TIMEOUT_MS } = {}) {
    const commandId = createId(1000 + this.commandCount++);
    const deadline = this.now + expiresInMs;
    const command = {
      commandId,
      channel: device.channel,
      hold,
      deadline,
      ...createAction(setting),
    };
    this.sendInput({ kind: 'command', command });
    return commandId;
  }

  getLevel({ channel } = DIMMER) {
    return this.levelsByChannel.get(channel) ?? 0;
  }

  getStatus({ channel } = DIMMER) {
    return this.listEvents('controlStatus').findLast((event) => event.channel === channel).control;
  }

  listEvents(kind: string) {
    return this.events.filter((event) => event.kind === kind);
  }

  listFiringTimes() {
    return this.listEvents('ruleFired').map(({ ts }) => Date.parse(ts));
  }

  /** Comparable with the results of `createWrite`. */
  listWrites({ channel } = DIMMER) {
    return this.writes
      .filter((write) => write.channel === channel)
      .map(({ at, level }) => createWrite(at, level));
  }

  listWrittenLevels(device = DIMMER) {
    return this.listWrites(device).map(({ level }) => level);
  }
}

export function createWrite(time: string | number, level: number) {
  return { at: new Date(parseTime(time)).toISOString(), level };
}
