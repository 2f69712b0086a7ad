import { isDeepStrictEqual } from 'node:util';

import type { Output } from '@watthall/core/devices/control';
import type { ConfigUnit } from '@watthall/core/protocol/config';
import { MINUTE_MS, SECOND_MS } from '@watthall/core/time/durations';

import { parseJson } from '../../lib/text';
import { selectUnits } from '../driver';
import type { Driver, DriverFault, DriverListener, DriverUnit, Fault } from '../driver';
import { parseBridgeDevices, type BridgeDevice } from './bridgeDevices';
import { BrokerConnection } from './brokerConnection';
import { discoverUnits } from './discovery';
import { findMismatch } from './findMismatch';
import { mapUnitWithDefaults, type UnitMapping } from './mapping';
import { decodePayload, encodeSetPayload, getPollProperties, type Payload } from './payloads';
import { ReplayFilter } from './replayFilter';

const BASE_TOPIC = 'zigbee2mqtt';
const AVAILABILITY_SUFFIX = '/availability';

const DEFAULT_TIMING = {
  /** A mains-powered device is polled after this long without a report. */
  pollIntervalMs: 5 * MINUTE_MS,
  /** The time between two polls, which keeps a full read from flooding the Zigbee network. */
  pollSpacingMs: 50,
  /** Units stay reachable through a broker outage shorter than this. */
  brokerTimeoutMs: 30 * SECOND_MS,
  /** Zigbee2MQTT reads a device that rejoins after 2 s, and has an outdated cache until then. */
  rejoinDelayMs: 5 * SECOND_MS,
};

interface MappedUnit extends DriverUnit<'zigbee2mqtt'> {
  mapping: UnitMapping;
  fault: Fault | null;
  writtenLevel: number | null;
}

function parseObject(text: string): Payload {
  return Object(parseJson(text)) as Payload;
}

export class ZigbeeDriver implements Driver {
  private readonly broker: BrokerConnection;
  private readonly timing: typeof DEFAULT_TIMING;
  private readonly timer: NodeJS.Timeout;
  private readonly replayFilter = new ReplayFilter();
  private readonly offlineNames = new Set<string>();
  /** For a name that has been offline, when its state is current again; null until it reports. */
  private readonly rejoinDeadlines = new Map<string, number | null>();
  /** A name without an entry is due for a poll. */
  private readonly nextPollTimes = new Map<string, number>();
  private devices: Map<string, BridgeDevice> | null = null;
  private units = new Map<number, MappedUnit>();
  private unitsByName = new Map<string, MappedUnit[]>();
  private isBridgeOffline = false;
  private hasBrokerTimedOut = false;

  constructor(
    private readonly listener: DriverListener,
    brokerUrl: string,
    timing: Partial<typeof DEFAULT_TIMING> = {},
  ) {
    this.timing = { ...DEFAULT_TIMING, ...timing };
    this.broker = new BrokerConnection(brokerUrl, BASE_TOPIC, {
      onConnect: () => this.refresh(),
      onMessage: (topic, payload, retained) => this.handleMessage(topic, payload, retained),
    });
    this.timer = setInterval(() => {
      this.checkBrokerTimeout();
      this.pollNextDevice();
    }, this.timing.pollSpacingMs);
  }

  setUnits(units: ConfigUnit[]): void {
    const previousUnits = this.units;
    this.units = new Map();
    this.unitsByName = new Map();
    for (const unit of selectUnits(units, 'zigbee2mqtt')) {
      const { name, endpoint } = unit.connection;
      const device = this.devices?.get(name);
      const mapping = mapUnitWithDefaults(unit, device?.features ?? [], endpoint);
      const previous = previousUnits.get(unit.channel);
      const fault = this.devices && findMismatch(unit, device);
      const mappedUnit = { ...unit, mapping, fault, writtenLevel: previous?.writtenLevel ?? null };
      this.units.set(unit.channel, mappedUnit);
      this.unitsByName.set(name, [...(this.unitsByName.get(name) ?? []), mappedUnit]);

      if (!isDeepStrictEqual(mappedUnit, previous)) this.nextPollTimes.delete(name);
      if (device?.firmware) this.listener.onFirmware(unit.channel, device.firmware);
      if (this.isBridgeOffline || this.offlineNames.has(name)) this.reportUnreachable([mappedUnit]);
    }
  }

  async write(channel: number, output: Output): Promise<void> {
    const unit = this.units.get(channel);
    const payload = unit && encodeSetPayload(unit.mapping, output);
    if (!unit || !payload) throw new Error(`Channel ${channel} has no switchable Zigbee property`);
    if (this.isBridgeOffline) throw new Error('Zigbee2MQTT is offline');
    unit.writtenLevel = output.level;
    await this.broker.publish(`${unit.connection.name}/set`, payload);
  }

  refresh(): void {
    this.nextPollTimes.clear();
  }

  getFaults(): DriverFault[] {
    const failure = this.broker.getFailure();
    if (failure) {
      const message = `MQTT broker unavailable: ${failure.message}`;
      return [{ channel: null, code: 'brokerUnavailable', message }];
    }
    if (this.isBridgeOffline) {
      return [{ channel: null, code: 'bridgeOffline', message: 'Zigbee2MQTT is offline' }];
    }
    return [...this.units.values()].flatMap(({ channel, fault }) =>
      fault ? { channel, ...fault } : [],
    );
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    await this.broker.close();
  }

  private handleMessage(topic: string, payload: Buffer, retained: boolean): void {
    if (this.unitsByName.has(topic)) {
      this.handleState(topic, payload.toString(), retained);
    } else if (topic === 'bridge/state') {
      this.handleBridgeState(parseObject(payload.toString()).state, retained);
    } else if (topic === 'bridge/info' && !retained) {
      this.replayFilter.handleBridgeInfo(parseJson(payload.toString()));
    } else if (topic === 'bridge/devices') {
      this.handleDeviceList(parseJson(payload.toString()));
    } else if (topic.endsWith(AVAILABILITY_SUFFIX)) {
      const name = topic.slice(0, -AVAILABILITY_SUFFIX.length);
      this.handleAvailability(name, parseObject(payload.toString()).state);
    }
  }

  private handleState(name: string, text: string, retained: boolean): void {
    const payload = parseObject(text);
    const message = { name, text, retained, lastSeen: payload.last_seen };
    if (!this.replayFilter.acceptMessage(message, Date.now())) {
      // Without `last_seen`, a poll's response can be mistaken for a replay, so poll again.
      if (payload.last_seen === undefined) this.nextPollTimes.delete(name);
      return;
    }
    const now = performance.now();
    // With `last_seen` enabled, the announcement of a lamp that boots republishes its cached state.
    const rejoinDeadline = payload.last_seen === undefined ? 0 : this.getRejoinDeadline(name, now);
    const isRejoining = now < rejoinDeadline;
    this.nextPollTimes.set(name, isRejoining ? rejoinDeadline : now + this.timing.pollIntervalMs);
    for (const { channel, kind, mapping, writtenLevel } of this.unitsByName.get(name) ?? []) {
      if (isRejoining && kind === 'device') continue;
      const values = decodePayload(mapping, payload, writtenLevel);
      if (Object.keys(values).length > 0) this.listener.onReport(channel, values);
    }
  }

  private getRejoinDeadline(name: string, now: number): number {
    if (this.rejoinDeadlines.get(name) === null) {
      this.rejoinDeadlines.set(name, now + this.timing.rejoinDelayMs);
    }
    return this.rejoinDeadlines.get(name) ?? 0;
  }

  private handleBridgeState(state: unknown, retained: boolean): void {
    if (state === 'offline') {
      this.isBridgeOffline = true;
      this.reportUnreachable(this.units.values());
    } else if (state === 'online') {
      if (!retained) this.replayFilter.handleBridgeOnline(Date.now());
      this.isBridgeOffline = false;
      this.refresh();
    }
  }

  private handleAvailability(name: string, state: unknown): void {
    if (state === 'offline') {
      this.offlineNames.add(name);
      this.rejoinDeadlines.set(name, null);
      this.reportUnreachable(this.unitsByName.get(name) ?? []);
    } else if (this.offlineNames.delete(name)) {
      this.nextPollTimes.delete(name);
    }
  }

  private handleDeviceList(entries: unknown): void {
    if (!Array.isArray(entries)) return;
    const devices = parseBridgeDevices(entries);
    this.devices = new Map(devices.map((device) => [device.name, device]));
    this.setUnits([...this.units.values()]);
    this.listener.onDiscovery(devices.flatMap(discoverUnits));
  }

  private reportUnreachable(units: Iterable<MappedUnit>): void {
    for (const { channel } of units) this.listener.onUnreachable(channel);
  }

  private checkBrokerTimeout(): void {
    const failedSince = this.broker.getFailure()?.since ?? Infinity;
    const hasTimedOut = performance.now() - failedSince >= this.timing.brokerTimeoutMs;
    if (hasTimedOut && !this.hasBrokerTimedOut) this.reportUnreachable(this.units.values());
    this.hasBrokerTimedOut = hasTimedOut;
  }

  private pollNextDevice(): void {
    if (!this.broker.isConnected || this.isBridgeOffline) return;
    const now = performance.now();
    for (const [name, units] of this.unitsByName) {
      if (now < (this.nextPollTimes.get(name) ?? 0)) continue;
      this.nextPollTimes.set(name, now + this.timing.pollIntervalMs);
      const properties = units.flatMap(({ mapping }) => getPollProperties(mapping));
      if (properties.length === 0 || this.devices?.get(name)?.batteryPowered) continue;

      const payload = Object.fromEntries(properties.map((property) => [property, '']));
      this.broker.publish(`${name}/get`, payload).catch(() => this.nextPollTimes.delete(name));
      return;
    }
  }
}
