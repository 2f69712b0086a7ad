import { isDeepStrictEqual } from 'node:util';

import type { Output } from '@watthall/core/devices/control';

import { Backoff } from '../../lib/backoff';
import { Sleeper } from '../../lib/sleeper';
import { getErrorMessage } from '../../lib/text';
import type { DriverFault, DriverListener, DriverUnit, Fault, UnitValues } from '../driver';
import { resolveProfile, type Profile, type ReadBlock } from './profiles';
import { decodeRegister, encodeOutput, getWordCount } from './registers';
import { ModbusTcpClient, NoResponseError } from './tcpClient';

/** One lost frame on a serial bus does not make a unit unreachable. */
const FAILURES_UNTIL_UNREACHABLE = 2;
const MAX_RETRY_DELAY_MS = 60_000;

export interface ModbusTiming {
  responseTimeoutMs: number;
  inputPollMs: number;
  outputPollMs: number;
  powerPollMs: number;
  measurementPollMs: number;
}

interface Channel {
  unit: DriverUnit<'modbus'>;
  profile: Profile;
  nextPollAt: number;
  /** Until then, a meter's polls read its power only. */
  nextFullPollAt?: number;
  writtenLevel: number | null;
  readFault?: Fault;
  writeFault?: Fault;
}

interface QueuedWrite {
  channel: Channel;
  output: Output;
  expiresAt: number;
  resolve(): void;
  reject(error: unknown): void;
}

/** Serves the units behind one host and port with one request at a time, writes before polls. */
export class Gateway {
  private readonly client: ModbusTcpClient;
  private readonly abortController = new AbortController();
  private readonly sleeper = new Sleeper(this.abortController.signal);
  private readonly loop: Promise<void>;
  /** By unit id, so that a dead relay board costs one timeout and not one for each relay. */
  private readonly failures = new Map<number, { count: number; backoff: Backoff }>();
  private channels = new Map<number, Channel>();
  private writes: QueuedWrite[] = [];

  constructor(
    address: { host: string; port: number },
    private readonly listener: DriverListener,
    private readonly timing: ModbusTiming,
  ) {
    this.client = new ModbusTcpClient(address, timing.responseTimeoutMs);
    this.loop = this.runLoop();
  }

  setUnits(units: DriverUnit<'modbus'>[]): void {
    const channels = units.map((unit): Channel => {
      const previous = this.channels.get(unit.channel);
      if (previous && isDeepStrictEqual(previous.unit, unit)) return previous;
      const profile = resolveProfile(unit.connection.profile);
      return { unit, profile, nextPollAt: 0, writtenLevel: previous?.writtenLevel ?? null };
    });
    this.channels = new Map(channels.map((channel) => [channel.unit.channel, channel]));
    this.sleeper.wake();
  }

  hasChannel(channelNumber: number): boolean {
    return this.channels.has(channelNumber);
  }

  write(channelNumber: number, output: Output, expiresInMs: number): Promise<void> {
    return new Promise((resolve, reject) => {
      const channel = this.channels.get(channelNumber);
      if (!channel) throw new Error(`Channel ${channelNumber} is not on this gateway`);
      const expiresAt = performance.now() + expiresInMs;
      this.writes.push({ channel, output, expiresAt, resolve, reject });
      this.sleeper.wake();
    });
  }

  refresh(): void {
    for (const channel of this.channels.values()) {
      channel.nextPollAt = 0;
      channel.nextFullPollAt = 0;
    }
    this.sleeper.wake();
  }

  getFaults(): DriverFault[] {
    return [...this.channels.values()].flatMap(({ unit, readFault, writeFault }) => {
      const fault = readFault ?? writeFault;
      return fault ? { channel: unit.channel, ...fault } : [];
    });
  }

  async stop(): Promise<void> {
    this.channels.clear();
    this.abortController.abort();
    await this.loop;
    this.client.disconnect();
    for (const write of this.writes) write.reject(new Error('The Modbus connection was closed'));
  }

  private async runLoop(): Promise<void> {
    while (!this.abortController.signal.aborted) {
      const write = this.writes.shift();
      const channel = this.findNextPoll();
      const delayMs = (channel?.nextPollAt ?? Infinity) - performance.now();
      if (write) await this.performWrite(write).then(write.resolve, write.reject);
      else if (channel && delayMs <= 0) await this.pollChannel(channel);
      else await this.sleeper.sleep(delayMs);
    }
  }

  private findNextPoll(): Channel | undefined {
    let next: Channel | undefined;
    for (const channel of this.channels.values()) {
      if (!next || channel.nextPollAt < next.nextPollAt) next = channel;
    }
    return next;
  }

  private async performWrite({ channel, output, expiresAt }: QueuedWrite): Promise<void> {
    if (performance.now() >= expiresAt) throw new Error('The write expired while the bus was busy');
    const { unitId } = channel.unit.connection;
    try {
      for (const request of encodeOutput(channel.profile.registers, output)) {
        await this.client.write(unitId, request);
      }
    } catch (error) {
      if (error instanceof NoResponseError) this.handleNoResponse(unitId, error);
      else channel.writeFault = { code: 'writeRejected', message: getErrorMessage(error) };
      // The unit may have applied the write. Read later, that would count as a change at the device.
      if (this.isReachable(unitId)) await this.pollChannel(channel);
      throw error;
    }
    channel.writeFault = undefined;
    channel.writtenLevel = output.level;
    await this.pollChannel(channel);
  }

  private async pollChannel(channel: Channel): Promise<void> {
    const { unit, profile, nextFullPollAt = 0 } = channel;
    const now = performance.now();
    const isFullPoll = unit.type !== 'meter' || now >= nextFullPollAt;
    const blocks = isFullPoll ? profile.blocks : profile.powerBlocks;
    channel.nextPollAt = now + this.getPollIntervalMs(unit);
    if (blocks.length === 0) return;
    try {
      const values = await this.readValues(channel, blocks);
      if (isFullPoll) channel.nextFullPollAt = now + this.timing.measurementPollMs;
      channel.readFault = undefined;
      this.failures.delete(unit.connection.unitId);
      if (this.channels.get(unit.channel) === channel) this.listener.onReport(unit.channel, values);
    } catch (error) {
      if (error instanceof NoResponseError) {
        this.handleNoResponse(unit.connection.unitId, error);
      } else {
        channel.readFault = { code: 'readRejected', message: getErrorMessage(error) };
        this.listener.onUnreachable(unit.channel);
      }
    }
  }

  private async readValues(
    { unit, writtenLevel }: Channel,
    blocks: ReadBlock[],
  ): Promise<UnitValues> {
    const values: UnitValues = {};
    for (const block of blocks) {
      const blockWords = await this.client.read(unit.connection.unitId, block);
      for (const register of block.registers) {
        const offset = register.address - block.address;
        const words = blockWords.slice(offset, offset + getWordCount(register));
        values[register.metric] = decodeRegister(register, words, writtenLevel);
      }
    }
    if (values.level !== undefined) values.state ??= Math.sign(values.level);
    return values;
  }

  private getPollIntervalMs({ kind, type }: DriverUnit<'modbus'>): number {
    if (kind === 'input') return this.timing.inputPollMs;
    if (kind === 'sensor') return this.timing.measurementPollMs;
    return type === 'meter' ? this.timing.powerPollMs : this.timing.outputPollMs;
  }

  private isReachable(unitId: number): boolean {
    return (this.failures.get(unitId)?.count ?? 0) < FAILURES_UNTIL_UNREACHABLE;
  }

  private handleNoResponse(unitId: number, error: NoResponseError): void {
    const failure = this.failures.get(unitId) ?? {
      count: 0,
      backoff: new Backoff(2 * this.timing.responseTimeoutMs, MAX_RETRY_DELAY_MS),
    };
    this.failures.set(unitId, failure);
    failure.count += 1;

    const isOnUnit = (channel: Channel) => channel.unit.connection.unitId === unitId;
    const unitChannels = [...this.channels.values()].filter(isOnUnit);
    const retryAt = performance.now() + failure.backoff.getNextDelayMs();
    for (const channel of unitChannels) channel.nextPollAt = retryAt;
    if (this.isReachable(unitId)) return;

    for (const channel of unitChannels) {
      channel.readFault = { code: 'noResponse', message: error.message };
      this.listener.onUnreachable(channel.unit.channel);
    }
    for (const write of this.writes) if (isOnUnit(write.channel)) write.reject(error);
    this.writes = this.writes.filter((write) => !isOnUnit(write.channel));
  }
}
