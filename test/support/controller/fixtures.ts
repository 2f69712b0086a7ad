import { randomUUID } from 'node:crypto';

import { controllerConfigSchema } from '@watthall/core/protocol/config';
import { WEEKDAYS } from '@watthall/core/time/calendar';
import { connectionSchema } from '@watthall/core/units/connection';

export const LOCATION_ID = randomUUID();

/** `unitClass` is a device type, `sensor` or `input`. */
export function createUnit(channel, unitClass, connection) {
  const isDevice = unitClass !== 'sensor' && unitClass !== 'input';
  return {
    id: randomUUID(),
    locationId: LOCATION_ID,
    name: `Unit ${channel}`,
    channel,
    kind: isDevice ? 'device' : unitClass,
    type: isDevice ? unitClass : null,
    connection: connection ? connectionSchema.parse(connection) : null,
  };
}

export function createZigbeeUnit(channel, unitClass, name, endpoint?) {
  return createUnit(channel, unitClass, { driver: 'zigbee2mqtt', name, endpoint });
}

export function createDailySlots(start, end) {
  return WEEKDAYS.map((weekday) => ({ weekday, start, end, action: 'on' }));
}

export function createConfig({ units, schedules = [], rules = [] }) {
  const hours = WEEKDAYS.map((weekday) => ({
    weekday,
    open: '08:00',
    close: '18:00',
    closed: false,
  }));
  return controllerConfigSchema.parse({
    version: 1,
    locations: [{ id: LOCATION_ID, lat: 0, lng: 0, timeZone: 'UTC', hours, closedDays: [] }],
    units,
    schedules,
    rules,
  });
}

/** A driver listener that records every call. */
export function createRecordingListener() {
  const reports = [];
  const listener = {
    unreachableChannels: new Set(),
    firmwareByChannel: new Map(),
    discoveredUnits: [],
    getReports: (channel) =>
      reports.filter((report) => report.channel === channel).map((report) => report.values),
    getLastReport: (channel) => listener.getReports(channel).at(-1),
    onReport(channel, values) {
      reports.push({ channel, values });
      listener.unreachableChannels.delete(channel);
    },
    onUnreachable: (channel) => listener.unreachableChannels.add(channel),
    onFirmware: (channel, firmware) => listener.firmwareByChannel.set(channel, firmware),
    onDiscovery(units) {
      listener.discoveredUnits = units;
    },
  };
  return listener;
}
