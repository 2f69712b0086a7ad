import type { Output } from '@watthall/core/devices/control';
import type { ConfigUnit } from '@watthall/core/protocol/config';

import {
  selectUnits,
  type Driver,
  type DriverFault,
  type DriverListener,
  type DriverUnit,
} from '../driver';
import { Gateway, type ModbusTiming } from './gateway';

const DEFAULT_TIMING: ModbusTiming = {
  responseTimeoutMs: 1000,
  inputPollMs: 500,
  outputPollMs: 2000,
  powerPollMs: 10_000,
  measurementPollMs: 30_000,
};

function getGatewayKey({ connection }: DriverUnit<'modbus'>): string {
  return `${connection.host.toLowerCase()}:${connection.port}`;
}

export class ModbusDriver implements Driver {
  private readonly gateways = new Map<string, Gateway>();
  private readonly timing: ModbusTiming;

  constructor(
    private readonly listener: DriverListener,
    timing: Partial<ModbusTiming> = {},
  ) {
    this.timing = { ...DEFAULT_TIMING, ...timing };
  }

  setUnits(allUnits: ConfigUnit[]): void {
    const units = selectUnits(allUnits, 'modbus');
    for (const unit of units) {
      const key = getGatewayKey(unit);
      if (this.gateways.has(key)) continue;
      const { host, port } = unit.connection;
      this.gateways.set(key, new Gateway({ host, port }, this.listener, this.timing));
    }
    for (const [key, gateway] of this.gateways) {
      const gatewayUnits = units.filter((unit) => getGatewayKey(unit) === key);
      if (gatewayUnits.length > 0) {
        gateway.setUnits(gatewayUnits);
      } else {
        this.gateways.delete(key);
        void gateway.stop();
      }
    }
  }

  async write(channel: number, output: Output, expiresInMs: number): Promise<void> {
    const gateway = [...this.gateways.values()].find((candidate) => candidate.hasChannel(channel));
    if (!gateway) throw new Error(`Channel ${channel} has no Modbus connection`);
    await gateway.write(channel, output, expiresInMs);
  }

  refresh(): void {
    for (const gateway of this.gateways.values()) gateway.refresh();
  }

  getFaults(): DriverFault[] {
    return [...this.gateways.values()].flatMap((gateway) => gateway.getFaults());
  }

  async stop(): Promise<void> {
    await Promise.all([...this.gateways.values()].map((gateway) => gateway.stop()));
  }
}
