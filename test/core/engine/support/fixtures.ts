import type { ConfigRule, ConfigSchedule, ControllerConfig } from '@watthall/core/protocol/config';
import { DEFAULT_HOURS } from '@watthall/core/locations/schemas';
import { controllerConfigSchema } from '@watthall/core/protocol/config';
import { addDaysToDate } from '@watthall/core/time/calendar';

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const TEST_WEEK_SUNDAY = '2025-01-05';

export function createId(index: number) {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

/** The date of a weekday, such as `Mon`, in the week that the tests use. */
export function getDate(weekdayName: string) {
  return addDaysToDate(TEST_WEEK_SUNDAY, WEEKDAY_NAMES.indexOf(weekdayName));
}

/** Accepts epoch milliseconds, an ISO timestamp, or a UTC time of the test week such as `Mon 08:00`. */
export function parseTime(time: string | number) {
  if (typeof time === 'number') return time;
  const [weekdayName, clockTime] = time.split(' ');
  return Date.parse(clockTime ? `${getDate(weekdayName)}T${clockTime}Z` : time);
}

/** A time as the engine reports it for the default location. */
export function formatTimestamp(time: string) {
  return new Date(parseTime(time)).toISOString().replace('.000Z', '+00:00');
}

/** Open from 08:00 to 18:00, Monday to Friday. */
export const LOCATION = {
  id: createId(0),
  lat: 51.5,
  lng: 0,
  timeZone: 'UTC',
  hours: DEFAULT_HOURS,
  closedDays: [],
};

export function createUnit(channel: number, kind: string, type: string | null = null) {
  const name = `Unit ${channel}`;
  return {
    id: createId(channel),
    locationId: LOCATION.id,
    name,
    channel,
    connection: null,
    kind,
    type,
  };
}

export const DIMMER = createUnit(1, 'device', 'dimmableLight');
export const SECOND_DIMMER = createUnit(2, 'device', 'dimmableLight');
export const MOTOR = createUnit(3, 'device', 'motor');
export const RELAY = createUnit(4, 'device', 'relay');
export const SENSOR = createUnit(5, 'sensor');
export const METER = createUnit(6, 'device', 'meter');
export const INPUT = createUnit(7, 'input');
export const DEVICES = [DIMMER, SECOND_DIMMER, MOTOR, RELAY];
export const UNITS = [...DEVICES, SENSOR, METER, INPUT];

export const SCHEDULE_ID = createId(100);
export const RULE_ID = createId(200);

export const HIGH_CO2 = { kind: 'sensor', sourceId: SENSOR.id, comparator: 'gt', threshold: 1000 };
export const HIGH_POWER = { kind: 'meter', sourceId: METER.id, comparator: 'gt', threshold: 50 };
export const MOTION = { kind: 'input', sourceId: INPUT.id, threshold: 1 };

/** `setting` is an action without a level, or the level for `setLevel`. */
export function createAction(setting: string | number) {
  return typeof setting === 'number' ? { action: 'setLevel', level: setting } : { action: setting };
}

/** `period` has the form `Mon 08:00-18:00`. */
export function createSlot(period: string, setting: string | number = 'on') {
  const [weekdayName, start, end] = period.split(/[ -]/);
  return { weekday: WEEKDAY_NAMES.indexOf(weekdayName), start, end, ...createAction(setting) };
}

export function createSchedule(slots, overrides = {}): ConfigSchedule {
  return {
    id: SCHEDULE_ID,
    locationId: LOCATION.id,
    name: 'Office lights',
    deviceIds: [DIMMER.id],
    slots,
    sweepMin: null,
    runsOnClosedDays: false,
    ...overrides,
  };
}

export function createRule(event, action = {}, overrides = {}): ConfigRule {
  return {
    id: RULE_ID,
    locationId: LOCATION.id,
    name: 'Rule',
    deviceIds: [DIMMER.id],
    event,
    action: { targetIds: [DIMMER.id], action: 'on', ...action },
    activeHours: 'always',
    ...overrides,
  };
}

export function createClosedDays(firstWeekdayName: string, lastWeekdayName = firstWeekdayName) {
  return [{ name: 'Holiday', from: getDate(firstWeekdayName), to: getDate(lastWeekdayName) }];
}

export function createConfig({
  location = {},
  units = UNITS,
  schedules = [],
  rules = [],
} = {}): ControllerConfig {
  const locations = [{ ...LOCATION, ...location }];
  return controllerConfigSchema.parse({ version: 1, locations, units, schedules, rules });
}
