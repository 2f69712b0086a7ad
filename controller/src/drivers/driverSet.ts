import type { ControllerHealth, DiscoveredUnit } from '@watthall/core/controllers/schemas';
import type { Output } from '@watthall/core/devices/control';
import type { ConfigUnit } from '@watthall/core/protocol/config';

import { sanitizeText } from '../lib/text';
import type { Driver, DriverFactory, DriverListener } from './driver';

export type UnitListener = Omit<DriverListener, 'onDiscovery'>;

/** All drivers of one controller; routes each channel to the driver that its connection names. */
export class DriverSet {
  /** Replaced, never modified, so that a change shows in its identity. Null until one is known. */
  discoveredUnits: DiscoveredUnit[] | null = null;
  private readonly drivers = new Map<string, Driver>();
  private driverNames = new Map<number, string | undefined>();

  constructor(factories: Record<string, DriverFactory>, listener: UnitListener) {
    const discoveries = new Map<string, DiscoveredUnit[]>();
    for (const [name, createDriver] of Object.entries(factories)) {
      const driver = createDriver({
        onReport: (channel, values) => listener.onReport(channel, values),
        onUnreachable: (channel) => listener.onUnreachable(channel),
        onFirmware: (channel, firmware) => listener.onFirmware(channel, firmware),
        onDiscovery: (units) => {
          discoveries.set(name, units);
          this.discoveredUnits = [...discoveries.values()].flat();
        },
      });
      this.drivers.set(name, driver);
    }
  }

  setUnits(units: ConfigUnit[]): void {
    this.driverNames = new Map(units.map((unit) => [unit.channel, unit.connection?.driver]));
    for (const driver of this.drivers.values()) driver.setUnits(units);
  }

  async write(channel: number, output: Output, expiresInMs: number): Promise<void> {
    const driver = this.drivers.get(this.driverNames.get(channel) ?? '');
    if (!driver) throw new Error(`Channel ${channel} has no connection`);
    if (expiresInMs <= 0) throw new Error(`The write to channel ${channel} has expired`);
    await driver.write(channel, output, expiresInMs);
  }

  refresh(): void {
    for (const driver of this.drivers.values()) driver.refresh();
  }

  getFaults(): ControllerHealth['driverFaults'] {
    return [...this.drivers].flatMap(([name, driver]) =>
      driver.getFaults().map(({ channel, code, message }) => ({
        driver: name,
        channel,
        code,
        message: sanitizeText(message, 500),
      })),
    );
  }

  async stop(): Promise<void> {
    await Promise.all([...this.drivers.values()].map((driver) => driver.stop()));
  }
}
