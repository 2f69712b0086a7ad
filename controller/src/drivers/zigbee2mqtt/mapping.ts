import { supportsLevel } from '@watthall/core/devices/types';
import type { ConfigUnit } from '@watthall/core/protocol/config';
import type { Metric } from '@watthall/core/readings/metrics';

import { getStandardFeatures, INPUT_NAMES, type Feature } from './bridgeDevices';

/** The factor to Watthall's unit for each unit in `exposes`; `none` applies when it names none. */
type UnitFactors = Record<string, number>;
type MeasurementTable = Record<string, [Metric, UnitFactors]>;

const POWER = { none: 0.001, W: 0.001, kW: 1 };
const ENERGY = { none: 1, kWh: 1, Wh: 0.001 };
/** Without mV, which is a battery's voltage. */
const VOLTAGE = { V: 1 };
const CURRENT = { none: 1, A: 1, mA: 0.001 };

const METER_MEASUREMENTS: MeasurementTable = {
  power: ['kW', POWER],
  energy: ['kWh', ENERGY],
  produced_energy: ['kWhExport', ENERGY],
  energy_produced: ['kWhExport', ENERGY],
  voltage: ['voltageL1', VOLTAGE],
  voltage_phase_b: ['voltageL2', VOLTAGE],
  voltage_phase_c: ['voltageL3', VOLTAGE],
  current: ['currentL1', CURRENT],
  current_phase_b: ['currentL2', CURRENT],
  current_phase_c: ['currentL3', CURRENT],
  power_factor: ['powerFactor', { none: 1, '%': 0.01 }],
  ac_frequency: ['frequencyHz', { none: 1, Hz: 1 }],
};

const AIR_MEASUREMENTS: MeasurementTable = {
  co2: ['co2', { none: 1, ppm: 1 }],
  temperature: ['temp', { none: 1, '°C': 1 }],
  humidity: ['rh', { none: 1, '%': 1 }],
  pm25: ['pm25', { none: 1, 'ug/m3': 1 }],
  // Without `none`: a unitless VOC index is not a concentration.
  voc: ['tvoc', { 'ug/m3': 1, 'mg/m3': 1000, ppb: 4.5, ppm: 4500 }],
};

const OUTPUT_TYPES = ['light', 'switch', 'fan'];
const LEVEL_NAMES = ['brightness', 'speed'];

/** The properties of a Zigbee device that make up one Watthall unit. */
export interface UnitMapping {
  /** The first of these that a message contains gives the unit's state. */
  states: Feature[];
  level?: Feature;
  measurements: { feature: Feature; metric: Metric; factor: number }[];
}

/** Device definitions spell µg/m³ with the micro sign, with a Greek mu, or in ASCII. */
function normalizeUnit(unit: string): string {
  return unit.normalize('NFKC').replace('\u03bc', 'u');
}

function mapMeasurements(features: Feature[], table: MeasurementTable): UnitMapping {
  const measurements = features.flatMap((feature) => {
    const [metric, factors] = table[feature.name] ?? [];
    const factor = factors?.[normalizeUnit(feature.unit ?? 'none')];
    return metric && factor ? [{ feature, metric, factor }] : [];
  });
  return { states: [], measurements };
}

export function isInputFeature(feature: Feature): boolean {
  return INPUT_NAMES.includes(feature.name) && !feature.parentType && feature.type !== 'enum';
}

export function mapUnit(
  { kind, type }: Pick<ConfigUnit, 'kind' | 'type'>,
  deviceFeatures: Feature[],
  endpoint: string | undefined,
): UnitMapping {
  const features = deviceFeatures.filter((feature) => feature.endpoint === endpoint);
  const topLevelFeatures = features.filter((feature) => !feature.parentType);
  if (kind === 'sensor') return mapMeasurements(topLevelFeatures, AIR_MEASUREMENTS);
  if (type === 'meter') return mapMeasurements(topLevelFeatures, METER_MEASUREMENTS);

  // A ceiling fan has a light and a fan on the same endpoint.
  const isLight = type === 'light' || type === 'dimmableLight';
  const outputs = features.filter(
    ({ name, parentType = '' }) => name === 'state' && OUTPUT_TYPES.includes(parentType),
  );
  const state =
    outputs.find(({ parentType }) => (parentType === 'light') === isLight) ?? outputs[0];
  const states = state ? [state] : [];
  if (kind === 'input') {
    const inputs = features.filter(isInputFeature);
    return { states: inputs.length > 0 ? inputs : states, measurements: [] };
  }
  const level = features.find(
    ({ name, parentType }) => LEVEL_NAMES.includes(name) && parentType === state?.parentType,
  );
  return { states, level: type && supportsLevel(type) ? level : undefined, measurements: [] };
}

/** Like `mapUnit`, with the standard properties for whatever `deviceFeatures` leaves out. */
export function mapUnitWithDefaults(
  unit: Pick<ConfigUnit, 'kind' | 'type'>,
  deviceFeatures: Feature[],
  endpoint: string | undefined,
): UnitMapping {
  const described = mapUnit(unit, deviceFeatures, endpoint);
  const standard = mapUnit(unit, getStandardFeatures(endpoint), endpoint);
  // Writing a standard `state` to a lock, a cover or a multi-gang unit could move the wrong thing.
  const describesState =
    described.states.length > 0 ||
    deviceFeatures.some(({ name, parentType }) => name === 'state' && parentType);
  const missingMeasurements = standard.measurements.filter(
    ({ feature }) => !deviceFeatures.some(({ name }) => name === feature.name),
  );
  return {
    ...(describesState ? described : standard),
    measurements: [...described.measurements, ...missingMeasurements],
  };
}

export function isEmptyMapping({ states, measurements }: UnitMapping): boolean {
  return states.length === 0 && measurements.length === 0;
}
