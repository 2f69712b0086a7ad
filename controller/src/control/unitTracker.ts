import { isDeepStrictEqual } from 'node:util';

import type { EngineInput } from '@watthall/core/engine/types';
import type { ConfigUnit } from '@watthall/core/protocol/config';
import type { TelemetryReading } from '@watthall/core/protocol/telemetry';
import { MAX_READING_AGE_MS } from '@watthall/core/readings/metrics';
import { MINUTE_MS } from '@watthall/core/time/durations';
import { listSupportedMetrics } from '@watthall/core/units/connectionCheck';

import type { UnitValues } from '../drivers/driver';
import type { UnitListener } from '../drivers/driverSet';
import { sanitizeText } from '../lib/text';
import type { Outbox } from '../link/outbox';
import type { ControllerClock } from './controllerClock';

const STATE_REPORT_INTERVAL_MS = 5 * MINUTE_MS;

interface TrackedUnit {
  unit: ConfigUnit;
  /** Null until the first report or failure. */
  reachable: boolean | null;
  firmware: string | null;
  /** Monotonic; starts when the unit is configured. */
  lastReportAt: number;
  /** The last state and level of a reachable switchable device or input. */
  stateReadings: TelemetryReading[];
}

function isMeasuring({ kind, type }: ConfigUnit): boolean {
  return kind === 'sensor' || type === 'meter';
}

function convertToReadings(unit: ConfigUnit, values: UnitValues): TelemetryReading[] {
  const unitType = unit.type ?? (unit.kind === 'sensor' ? 'sensor' : 'input');
  return listSupportedMetrics(unitType).flatMap((metric) => {
    const value = metric === 'level' && values.state === 0 ? 0 : values[metric];
    const isValid = value !== undefined && Number.isFinite(value);
    return isValid ? [{ sourceChannel: unit.channel, metric, value }] : [];
  });
}

/** Turns the drivers' reports into engine inputs, telemetry and `unitStatus` events. */
export class UnitTracker implements UnitListener {
  private units = new Map<number, TrackedUnit>();
  private statesReportedAt: number;

  constructor(
    private readonly clock: ControllerClock,
    private readonly outbox: Outbox,
    private readonly handleInput: (input: EngineInput, now?: number) => void,
  ) {
    this.statesReportedAt = clock.getMonotonicTime();
  }

  setUnits(units: ConfigUnit[]): void {
    const lastReportAt = this.clock.getMonotonicTime();
    const trackedUnits = units.map((unit): TrackedUnit => {
      const previous = this.units.get(unit.channel);
      const isSameHardware = isDeepStrictEqual(previous?.unit.connection, unit.connection);
      if (previous && isSameHardware) return { ...previous, unit };
      if (previous?.reachable) this.onUnreachable(unit.channel);
      return { unit, reachable: null, firmware: null, lastReportAt, stateReadings: [] };
    });
    this.units = new Map(trackedUnits.map((tracked) => [tracked.unit.channel, tracked]));
  }

  onReport(channel: number, values: UnitValues): void {
    const tracked = this.units.get(channel);
    const readings = tracked ? convertToReadings(tracked.unit, values) : [];
    if (!tracked || readings.length === 0) return;
    tracked.lastReportAt = this.clock.getMonotonicTime();
    this.setReachable(tracked, true);

    const now = this.clock.createTimestamp(channel);
    if (!isDeepStrictEqual(readings, tracked.stateReadings))
      this.outbox.sendReadings(now, readings);
    if (!isMeasuring(tracked.unit)) tracked.stateReadings = readings;

    if (isMeasuring(tracked.unit) || tracked.unit.kind === 'input') {
      for (const { metric, value } of readings) {
        this.handleInput({ kind: 'reading', channel, metric, value }, now);
      }
    } else {
      const state = values.state === 0 ? 'off' : 'on';
      const level = readings.find(({ metric }) => metric === 'level')?.value ?? null;
      this.handleInput({ kind: 'deviceReport', channel, output: { state, level } }, now);
    }
  }

  onUnreachable(channel: number): void {
    const tracked = this.units.get(channel);
    if (!tracked || tracked.reachable === false) return;
    tracked.stateReadings = [];
    this.setReachable(tracked, false);
    this.handleInput({ kind: 'unreachable', channel });
  }

  onFirmware(channel: number, reportedFirmware: string): void {
    const tracked = this.units.get(channel);
    const firmware = sanitizeText(reportedFirmware, 100) || null;
    if (!tracked || tracked.firmware === firmware) return;
    tracked.firmware = firmware;
    this.reportStatus(tracked);
  }

  tick(): void {
    const now = this.clock.getMonotonicTime();
    for (const { unit, lastReportAt } of this.units.values()) {
      const isSilent = now - lastReportAt >= MAX_READING_AGE_MS;
      if (isSilent && unit.connection) this.onUnreachable(unit.channel);
    }
    if (now - this.statesReportedAt >= STATE_REPORT_INTERVAL_MS) this.reportStates();
  }

  reportAll(): void {
    for (const tracked of this.units.values()) this.reportStatus(tracked);
    this.reportStates();
  }

  private reportStates(): void {
    this.statesReportedAt = this.clock.getMonotonicTime();
    for (const { unit, stateReadings } of this.units.values()) {
      if (stateReadings.length === 0) continue;
      this.outbox.sendReadings(this.clock.createTimestamp(unit.channel), stateReadings);
    }
  }

  private setReachable(tracked: TrackedUnit, reachable: boolean): void {
    if (tracked.reachable === reachable) return;
    tracked.reachable = reachable;
    this.reportStatus(tracked);
  }

  private reportStatus({ unit, reachable, firmware }: TrackedUnit): void {
    if (reachable === null) return;
    this.outbox.sendEvent({ kind: 'unitStatus', channel: unit.channel, reachable, firmware });
  }
}
