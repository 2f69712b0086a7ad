import type { DeviceType } from '@watthall/core/devices/types';
import type { ConfigUnit } from '@watthall/core/protocol/config';
import type { Connection } from '@watthall/core/units/connection';

import { startBroker, type Broker } from '../hardware/broker';
import { startModbusGateway, type ModbusGateway } from '../hardware/modbusGateway';
import { SimulatedSdm630 } from '../hardware/modbusUnits';
import { startZigbeeBridge, type ZigbeeBridge } from '../hardware/zigbeeBridge';
import type { ZigbeeModelName } from '../hardware/zigbeeModels';
import type { SimulatedZigbeeUnit, ZigbeeUnitOptions } from '../hardware/zigbeeUnit';

/** Starts the Zigbee name of a unit whose own connection is missing or is not simulated. */
export const SUBSTITUTE_NAME_PREFIX = 'substitute/';

const MODEL_BY_DEVICE_TYPE: Record<DeviceType, ZigbeeModelName> = {
  light: 'light',
  dimmableLight: 'dimmer',
  motor: 'fan',
  relay: 'relay',
  meter: 'meteringPlug',
};

const FIRMWARE_BY_MODEL: Partial<Record<ZigbeeModelName, string>> = {
  dimmer: '2.4.1',
  fan: '1.8.2',
  airSensor: '3.1.0',
};

/** Paired but not registered, so that commissioning has something to find. */
const SPARE_UNITS: ZigbeeUnitOptions[] = [
  { name: 'Reception pendant', model: 'dimmer' },
  { name: 'Corridor switch', model: 'multiGang' },
  { name: 'Printer plug', model: 'meteringPlug' },
  { name: 'Workshop air', model: 'airSensor' },
  { name: 'Terrace door', model: 'contact' },
];

function getZigbeeName({ connection }: ConfigUnit): string | undefined {
  return connection?.driver === 'zigbee2mqtt' ? connection.name : undefined;
}

function selectModel(unit: ConfigUnit): ZigbeeModelName {
  if (unit.type) return MODEL_BY_DEVICE_TYPE[unit.type];
  return unit.kind === 'sensor' ? 'airSensor' : 'motion';
}

/** One controller's MQTT broker, Zigbee2MQTT bridge and Modbus gateway, all on loopback. */
export class SimulatedHardware {
  private readonly meters = new Map<number, { unitId: number; meter: SimulatedSdm630 }>();

  private constructor(
    readonly broker: Broker,
    private readonly bridge: ZigbeeBridge,
    private readonly gateway: ModbusGateway,
  ) {}

  static async start(setDelayMs?: number): Promise<SimulatedHardware> {
    const broker = await startBroker();
    const bridge = await startZigbeeBridge(broker.url, setDelayMs);
    for (const unit of SPARE_UNITS) bridge.addUnit(unit);
    return new SimulatedHardware(broker, bridge, await startModbusGateway());
  }

  /** Creates hardware for each new unit, and returns the units with connections that reach it. */
  connectUnits(units: ConfigUnit[]): ConfigUnit[] {
    return units.map((unit) => ({ ...unit, connection: this.connectUnit(unit, units) }));
  }

  getZigbeeUnit(unit: ConfigUnit): SimulatedZigbeeUnit | undefined {
    return this.bridge.getUnit(getZigbeeName(unit) ?? '');
  }

  getModbusMeter(unit: ConfigUnit): SimulatedSdm630 | undefined {
    return this.meters.get(unit.channel)?.meter;
  }

  async stop(): Promise<void> {
    await this.bridge.stop();
    await Promise.all([this.broker.stop(), this.gateway.stop()]);
  }

  private connectUnit(unit: ConfigUnit, allUnits: ConfigUnit[]): Connection {
    const { connection } = unit;
    if (connection?.driver === 'zigbee2mqtt') {
      if (this.bridge.getUnit(connection.name)) return connection;
      if (!connection.endpoint) {
        const isPlug = allUnits.some(
          (other) => other.type === 'meter' && getZigbeeName(other) === connection.name,
        );
        return this.pairZigbeeUnit(connection.name, isPlug ? 'meteringPlug' : selectModel(unit));
      }
    }
    if (unit.type === 'meter') return this.attachModbusMeter(unit.channel);
    const model = selectModel(unit);
    return this.pairZigbeeUnit(`${SUBSTITUTE_NAME_PREFIX}${model}-${unit.channel}`, model);
  }

  private pairZigbeeUnit(name: string, model: ZigbeeModelName): Connection {
    if (!this.bridge.getUnit(name))
      this.bridge.addUnit({ name, model, firmware: FIRMWARE_BY_MODEL[model] });
    return { driver: 'zigbee2mqtt', name };
  }

  private attachModbusMeter(channel: number): Connection {
    const unitId = this.meters.get(channel)?.unitId ?? this.meters.size + 1;
    if (!this.meters.has(channel)) {
      this.meters.set(channel, {
        unitId,
        meter: this.gateway.addUnit(unitId, new SimulatedSdm630()),
      });
    }
    const { host, port } = this.gateway;
    return { driver: 'modbus', host, port, unitId, profile: 'sdm630' };
  }
}
