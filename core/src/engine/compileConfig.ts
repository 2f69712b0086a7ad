import { isSwitchable, supportsLevel } from '../devices/types';
import type {
  ConfigLocation,
  ConfigRule,
  ConfigSchedule,
  ConfigUnit,
  ControllerConfig,
} from '../protocol/config';
import { MINUTE_MS } from '../time/durations';
import { getSetting, type Setting } from './levels';
import { compileRuleTiming, type RuleTiming } from './rules/compileRule';
import { compileSlots, type CompiledSlot } from './schedules/compileSchedule';

/** A switchable device with everything that can act on it. */
export interface CompiledDevice {
  id: string;
  channel: number;
  hasLevels: boolean;
  location: ConfigLocation;
  scheduleIds: string[];
  /** The slots of all its schedules, by ascending `startMinute`. */
  slots: CompiledSlot[];
  /** The shortest sweep among its schedules. */
  sweep: { durationMs: number; schedule: ConfigSchedule } | null;
  /** By ascending priority. */
  rules: CompiledRule[];
}

/** A sensor, meter or input. */
export interface CompiledSource {
  id: string;
  isInput: boolean;
  /** By ascending priority. */
  rules: CompiledRule[];
}

export interface CompiledRule extends RuleTiming {
  id: string;
  name: string;
  /** The higher number wins. */
  priority: number;
  setting: Setting;
  onlyLower: boolean;
  devices: CompiledDevice[];
}

/** The configuration, indexed so that an input finds what it touches without a scan. */
export interface CompiledConfig {
  devicesById: Map<string, CompiledDevice>;
  devicesByChannel: Map<number, CompiledDevice>;
  sourcesById: Map<string, CompiledSource>;
  sourcesByChannel: Map<number, CompiledSource>;
  schedulesById: Map<string, ConfigSchedule>;
  /** By ascending priority. */
  rulesById: Map<string, CompiledRule>;
}

function getLocation(config: ControllerConfig, locationId: string): ConfigLocation {
  const location = config.locations.find(({ id }) => id === locationId);
  if (!location) throw new Error(`config.locations has no entry for locationId ${locationId}`);
  return location;
}

function findDevices(compiled: CompiledConfig, deviceIds: string[]): CompiledDevice[] {
  return [...new Set(deviceIds)].flatMap((id) => compiled.devicesById.get(id) ?? []);
}

function addUnit(compiled: CompiledConfig, unit: ConfigUnit, location: ConfigLocation): void {
  const { id, channel, type } = unit;
  if (type !== null && isSwitchable(type)) {
    const hasLevels = supportsLevel(type);
    const device = {
      id,
      channel,
      hasLevels,
      location,
      scheduleIds: [],
      slots: [],
      sweep: null,
      rules: [],
    };
    compiled.devicesById.set(id, device);
    compiled.devicesByChannel.set(channel, device);
  } else {
    const source = { id, isInput: unit.kind === 'input', rules: [] };
    compiled.sourcesById.set(id, source);
    compiled.sourcesByChannel.set(channel, source);
  }
}

function addSchedule(compiled: CompiledConfig, schedule: ConfigSchedule): void {
  compiled.schedulesById.set(schedule.id, schedule);
  const slots = compileSlots(schedule);
  const sweepMs = (schedule.sweepMin ?? Infinity) * MINUTE_MS;
  for (const device of findDevices(compiled, schedule.deviceIds)) {
    device.scheduleIds.push(schedule.id);
    device.slots.push(...slots);
    device.slots.sort((first, second) => first.startMinute - second.startMinute);
    if (sweepMs < (device.sweep?.durationMs ?? Infinity)) {
      device.sweep = { durationMs: sweepMs, schedule };
    }
  }
}

function addRule(compiled: CompiledConfig, rule: ConfigRule, location: ConfigLocation): void {
  const compiledRule: CompiledRule = {
    ...compileRuleTiming(rule, location),
    id: rule.id,
    name: rule.name,
    priority: compiled.rulesById.size,
    setting: getSetting(rule.action),
    onlyLower: rule.action.onlyLower,
    devices: findDevices(compiled, rule.deviceIds),
  };
  compiled.rulesById.set(rule.id, compiledRule);
  for (const device of compiledRule.devices) device.rules.push(compiledRule);
  if (rule.event.kind !== 'timer') {
    compiled.sourcesById.get(rule.event.sourceId)?.rules.push(compiledRule);
  }
}

export function compileConfig(config: ControllerConfig): CompiledConfig {
  const compiled: CompiledConfig = {
    devicesById: new Map(),
    devicesByChannel: new Map(),
    sourcesById: new Map(),
    sourcesByChannel: new Map(),
    schedulesById: new Map(),
    rulesById: new Map(),
  };
  for (const unit of config.units) addUnit(compiled, unit, getLocation(config, unit.locationId));
  for (const schedule of config.schedules) addSchedule(compiled, schedule);
  for (const rule of [...config.rules].reverse()) {
    addRule(compiled, rule, getLocation(config, rule.locationId));
  }
  return compiled;
}
