import type { ConfigUnit, ControllerConfig } from '@watthall/core/protocol/config';
import type { TelemetryReading } from '@watthall/core/protocol/telemetry';
import { AIR_METRICS, type Metric } from '@watthall/core/readings/metrics';
import { HOUR_MS, MINUTE_MS } from '@watthall/core/time/durations';

import { getPeakKw } from '../demo/sites';
import {
  computeAir,
  computeBaseLoadKw,
  computeDeviceKw,
  computeSdm630Values,
  getConditions,
  type Conditions,
} from './physics';
import type { SimulatedHardware } from './simulatedHardware';

/** How long a value from `feedReading` overrides the simulated one. */
const OVERRIDE_DURATION_MS = MINUTE_MS;
const CO2_TIME_CONSTANT_MS = 5 * MINUTE_MS;
/** Below the demo rule's limit at any time of day, so that the rule starts armed. */
const INITIAL_CO2_PPM = 650;
const MAX_ZIGBEE_LEVEL = 254;

interface UnitState {
  updatedAt: number;
  registerKwh: number;
  co2: number;
  overrides: Partial<Record<Metric, number>>;
  overridesUntil: number;
}

/** Makes the simulated meters and sensors react to the time of day and to the devices. */
export class SiteSimulation {
  config: ControllerConfig = { version: 0, locations: [], units: [], schedules: [], rules: [] };
  isResponsive = true;
  private readonly states = new Map<string, UnitState>();

  constructor(
    private readonly hardware: SimulatedHardware,
    private readonly initialKwhByUnitId: Map<string, number>,
  ) {}

  /** Returns `config` with every unit connected to simulated hardware. */
  adoptConfig(config: ControllerConfig): ControllerConfig {
    this.config = { ...config, units: this.hardware.connectUnits(config.units) };
    this.setResponsive(this.isResponsive);
    this.updateUnits();
    return this.config;
  }

  setResponsive(isResponsive: boolean): void {
    this.isResponsive = isResponsive;
    for (const unit of this.config.units) {
      const zigbeeUnit = this.hardware.getZigbeeUnit(unit);
      if (zigbeeUnit) zigbeeUnit.responsive = isResponsive;
    }
  }

  /** Makes the hardware on a channel report a value. For a device, that is a manual change. */
  feedReading({ sourceChannel, metric, value }: TelemetryReading): void {
    const unit = this.config.units.find(({ channel }) => channel === sourceChannel);
    if (!unit || !listFeedableMetrics(unit).includes(metric)) {
      throw new RangeError(
        `No unit on sourceChannel ${sourceChannel} reports the metric ${metric}`,
      );
    }
    const zigbeeUnit = this.hardware.getZigbeeUnit(unit);
    if (unit.kind === 'input') {
      const isContact = zigbeeUnit && 'contact' in zigbeeUnit.state;
      zigbeeUnit?.publish(isContact ? { contact: value === 0 } : { occupancy: value > 0 });
    } else if (metric === 'state') {
      zigbeeUnit?.publish({ [getStateProperty(unit)]: value > 0 ? 'ON' : 'OFF' });
    } else {
      const state = this.getState(unit);
      state.overrides[metric] = value;
      state.overridesUntil = Date.now() + OVERRIDE_DURATION_MS;
      this.updateUnit(unit);
    }
  }

  updateUnits(): void {
    for (const unit of this.config.units) this.updateUnit(unit);
  }

  private getState(unit: ConfigUnit): UnitState {
    const state = this.states.get(unit.id) ?? {
      updatedAt: Date.now(),
      registerKwh: this.initialKwhByUnitId.get(unit.id) ?? 0,
      co2: INITIAL_CO2_PPM,
      overrides: {},
      overridesUntil: 0,
    };
    this.states.set(unit.id, state);
    return state;
  }

  private updateUnit(unit: ConfigUnit): void {
    const now = Date.now();
    const state = this.getState(unit);
    if (now > state.overridesUntil) state.overrides = {};
    const location = this.config.locations.find(({ id }) => id === unit.locationId);
    const conditions = getConditions(now, location?.timeZone ?? 'UTC');
    if (unit.type === 'meter') this.updateMeter(unit, state, conditions);
    if (unit.kind === 'sensor') this.updateSensor(unit, state, conditions);
    if (unit.kind === 'input') this.hardware.getZigbeeUnit(unit)?.publish();
    state.updatedAt = now;
  }

  private updateMeter(meter: ConfigUnit, state: UnitState, conditions: Conditions): void {
    const plug = this.hardware.getZigbeeUnit(meter);
    const devices = this.config.units.filter((unit) =>
      plug ? this.hardware.getZigbeeUnit(unit) === plug : unit.locationId === meter.locationId,
    );
    const deviceKw = devices.reduce(
      (sum, unit) => sum + (unit.type ? computeDeviceKw(unit.type, this.getLevel(unit)) : 0),
      0,
    );
    const baseLoadKw = plug ? 0 : computeBaseLoadKw(meter.name, getPeakKw(meter.name), conditions);
    const kw = state.overrides.kW ?? baseLoadKw + deviceKw;

    const elapsedHours = (conditions.instant - state.updatedAt) / HOUR_MS;
    state.registerKwh = state.overrides.kWh ?? state.registerKwh + Math.max(0, kw) * elapsedHours;
    plug?.publish({ power: Math.round(kw * 1000), energy: Number(state.registerKwh.toFixed(3)) });
    this.hardware.getModbusMeter(meter)?.setValues(computeSdm630Values(kw, state.registerKwh));
  }

  private updateSensor(sensor: ConfigUnit, state: UnitState, conditions: Conditions): void {
    const fanLevels = this.config.units
      .filter((unit) => unit.type === 'motor' && unit.locationId === sensor.locationId)
      .map((fan) => this.getLevel(fan));
    const air = computeAir(sensor.name, conditions, Math.max(0, ...fanLevels) / 100);

    const decay = Math.exp(-(conditions.instant - state.updatedAt) / CO2_TIME_CONSTANT_MS);
    const co2 = air.co2 + (state.co2 - air.co2) * decay;
    const values = { ...air, co2, ...state.overrides };
    state.co2 = values.co2;
    this.hardware.getZigbeeUnit(sensor)?.publish({
      co2: Math.round(values.co2),
      temperature: values.temp,
      humidity: values.rh,
      pm25: values.pm25,
      voc: values.tvoc,
    });
  }

  private getLevel(device: ConfigUnit): number {
    const state = this.hardware.getZigbeeUnit(device)?.state;
    if (state?.[getStateProperty(device)] !== 'ON') return 0;
    return (100 * Number(state.brightness ?? state.speed ?? MAX_ZIGBEE_LEVEL)) / MAX_ZIGBEE_LEVEL;
  }
}

function getStateProperty({ connection }: ConfigUnit): string {
  return connection?.driver === 'zigbee2mqtt' && connection.endpoint
    ? `state_${connection.endpoint}`
    : 'state';
}

export function listFeedableMetrics(unit: ConfigUnit): Metric[] {
  if (unit.kind === 'sensor') return [...AIR_METRICS];
  return unit.type === 'meter' ? ['kW', 'kWh'] : ['state'];
}
