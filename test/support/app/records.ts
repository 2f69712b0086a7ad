import { randomUUID } from 'node:crypto';

import { accountSchema, DEFAULT_PREFERENCES, type Account } from '@watthall/core/accounts/schemas';
import { controllerSchema, type Controller } from '@watthall/core/controllers/schemas';
import { deviceSchema, type Device } from '@watthall/core/devices/schemas';
import { liveSchema, type Live } from '@watthall/core/live/schemas';
import { DEFAULT_HOURS, locationSchema, type Location } from '@watthall/core/locations/schemas';
import { sensorSchema, type Sensor } from '@watthall/core/sensors/schemas';
import { DAY_MS } from '@watthall/core/time/durations';

/** The time at which every app test starts: a Thursday, while the location is open. */
export const LOCAL_TIME = '2027-01-07T14:20:00+01:00';

export const USER_ID = randomUUID();
export const ORGANIZATION_ID = randomUUID();
export const LOCATION_ID = randomUUID();
export const CONTROLLER_ID = randomUUID();

export function buildToken(expiresAt = Date.parse(LOCAL_TIME) + DAY_MS) {
  const claims = JSON.stringify({ sub: USER_ID, exp: expiresAt / 1000 });
  return `header.${Buffer.from(claims).toString('base64url')}.signature`;
}

export function buildAccount(overrides: Partial<Account> = {}) {
  return accountSchema.parse({
    user: { id: USER_ID, email: 'user@example.com' },
    organization: { id: ORGANIZATION_ID, name: 'Harbour Estates', createdAt: LOCAL_TIME },
    role: 'admin',
    invitations: [],
    preferences: DEFAULT_PREFERENCES,
    ...overrides,
  });
}

export function buildLocation(overrides: Partial<Location> = {}) {
  return locationSchema.parse({
    id: LOCATION_ID,
    orgId: ORGANIZATION_ID,
    name: 'Harbour Office',
    address: 'Kaistrasse 1, 20457 Hamburg',
    lat: 53.54,
    lng: 9.99,
    timeZone: 'Europe/Berlin',
    floorAreaM2: null,
    outdoorCo2Ppm: 420,
    buildingKey: '53.54000,9.99000',
    hours: DEFAULT_HOURS,
    closedDays: [],
    version: 1,
    ...overrides,
  });
}

export function buildController(overrides: Partial<Controller> = {}) {
  return controllerSchema.parse({
    id: CONTROLLER_ID,
    locationId: LOCATION_ID,
    name: 'Ground floor',
    serial: 'WH-1',
    firmware: '1.0.0',
    online: true,
    lastSeen: LOCAL_TIME,
    syncStatus: 'synced',
    nextChannel: 3,
    ...overrides,
  });
}

function buildUnit(name: string, channel: number) {
  return {
    id: randomUUID(),
    locationId: LOCATION_ID,
    controllerId: CONTROLLER_ID,
    name,
    channel,
    connection: null,
    firmware: '2.4.1',
    lastSeen: LOCAL_TIME,
    reachable: true,
    version: 1,
  };
}

export function buildDevice(overrides: Partial<Device> = {}) {
  return deviceSchema.parse({
    ...buildUnit('Open plan east', 1),
    type: 'dimmableLight',
    state: 'on',
    level: 60,
    control: null,
    writeFailedAt: null,
    countsInTotal: null,
    maxKw: null,
    readings: {},
    ...overrides,
  });
}

export function buildSensor(overrides: Partial<Sensor> = {}) {
  return sensorSchema.parse({
    ...buildUnit('Board room', 2),
    co2Ppm: 650,
    tempC: 22,
    rhPct: 45,
    pm25: 5,
    tvoc: null,
    ...overrides,
  });
}

export function buildLive(overrides: Partial<Live> = {}) {
  return liveSchema.parse({
    localTime: LOCAL_TIME,
    isOpen: true,
    openChangesAt: '2027-01-07T18:00:00+01:00',
    powerKw: 42.6,
    powerUpdatedAt: LOCAL_TIME,
    powerStale: false,
    todayKwh: 361,
    todayClosedKwh: 78,
    todayCoveragePct: 100,
    utilizationPct: 74,
    closedOnHours: 0,
    devices: [buildDevice()],
    sensors: [buildSensor()],
    inputs: [],
    controllers: [buildController()],
    ...overrides,
  });
}
