import type { ControllerSettings } from '../settings';
import type { DriverFactory, DriverName } from './driver';
import { ModbusDriver } from './modbus/driver';
import { ZigbeeDriver } from './zigbee2mqtt/driver';

/** Has one entry for each `driver` of `connectionSchema`; a missing one is a type error. */
export function createDrivers(settings: ControllerSettings): Record<DriverName, DriverFactory> {
  return {
    zigbee2mqtt: (listener) => new ZigbeeDriver(listener, settings.mqttUrl),
    modbus: (listener) => new ModbusDriver(listener),
  };
}
