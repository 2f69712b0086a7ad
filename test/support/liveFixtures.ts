import type { Controller } from '@watthall/core/controllers/schemas';
import type { Device } from '@watthall/core/devices/schemas';
import type { ExternalInput } from '@watthall/core/inputs/schemas';
import type { Live } from '@watthall/core/live/schemas';
import type { Sensor } from '@watthall/core/sensors/schemas';
import type { Unit } from '@watthall/core/units/schemas';

export const LOCAL_TIME = '2026-12-16T14:20:00+01:00';

/** `clockTime` is `HH:mm` on the day of `LOCAL_TIME`. */
export function createTimestamp(clockTime: string): string {
  return `2026-12-16T${clockTime}:00+01:00`;
}

function createUnit(name: string): Unit {
  return {
    id: name,
    name,
    locationId: 'location',
    controllerId: 'controller',
    channel: 1,
    connection: null,
    firmware: '2.4.1',
    lastSeen: LOCAL_TIME,
    reachable: true,
    version: 1,
  };
}

export function createDevice(name: string, overrides: Partial<Device> = {}): Device {
  return {
    ...createUnit(name),
    type: 'dimmableLight',
    state: 'on',
    level: 60,
    control: null,
    writeFailedAt: null,
    countsInTotal: null,
    maxKw: null,
    readings: {},
    ...overrides,
  };
}

export function createSensor(name: string, overrides: Partial<Sensor> = {}): Sensor {
  return {
    ...createUnit(name),
    co2Ppm: 600,
    tempC: 22,
    rhPct: 45,
    pm25: 8,
    tvoc: 200,
    ...overrides,
  };
}

export function createInput(name: string, overrides: Partial<ExternalInput> = {}): ExternalInput {
  return { ...createUnit(name), state: 'off', ...overrides };
}

export function createController(overrides: Partial<Controller> = {}): Controller {
  return {
    id: 'controller',
    locationId: 'location',
    name: 'Ground floor controller',
    serial: 'WH-1',
    firmware: '1.0.0',
    online: true,
    lastSeen: LOCAL_TIME,
    syncStatus: 'synced',
    nextChannel: 2,
    ...overrides,
  };
}

export function createLive(overrides: Partial<Live> = {}): Live {
  return {
    localTime: LOCAL_TIME,
    isOpen: true,
    openChangesAt: createTimestamp('18:00'),
    powerKw: null,
    powerUpdatedAt: null,
    powerStale: false,
    todayKwh: null,
    todayClosedKwh: null,
    todayCoveragePct: null,
    utilizationPct: null,
    closedOnHours: null,
    devices: [],
    sensors: [],
    inputs: [],
    controllers: [createController()],
    ...overrides,
  };
}
