import type { DriverFaultCode } from '@watthall/core/controllers/driverFaults';
import type { DiscoveredUnit } from '@watthall/core/controllers/schemas';
import type { Output } from '@watthall/core/devices/control';
import type { ConfigUnit } from '@watthall/core/protocol/config';
import type { Metric } from '@watthall/core/readings/metrics';
import type { Connection } from '@watthall/core/units/connection';

/** Values in Watthall's units. `state` is 0 or 1, and `level` is 0 to 100. */
export type UnitValues = Partial<Record<Metric, number>>;

export type DriverName = Connection['driver'];

export type DriverUnit<Name extends DriverName> = ConfigUnit & {
  connection: Extract<Connection, { driver: Name }>;
};

export interface Fault {
  /** Selects the explanation that the app shows in the user's language. */
  code?: DriverFaultCode;
  /** The technical detail, such as the address and the error. */
  message: string;
}

export interface DriverFault extends Fault {
  /** Null for a fault of the whole driver. */
  channel: number | null;
}

export interface DriverListener {
  /** Values that the unit has just reported, changed or not; never cached or replayed ones. */
  onReport(channel: number, values: UnitValues): void;
  /** The unit counts as unreachable until its next report. */
  onUnreachable(channel: number): void;
  onFirmware(channel: number, firmware: string): void;
  /** The complete list of hardware that the driver can see. */
  onDiscovery(units: DiscoveredUnit[]): void;
}

export interface Driver {
  /** Receives all configured units; `selectUnits` picks the driver's own. New units are read. */
  setUnits(units: ConfigUnit[]): void;
  /**
   * Sends `output` within `expiresInMs`, or rejects and never sends it.
   * Only a later report confirms it, and the engine does any retrying.
   */
  write(channel: number, output: Output, expiresInMs: number): Promise<void>;
  /** Reads every unit again. */
  refresh(): void;
  getFaults(): DriverFault[];
  stop(): Promise<void>;
}

export type DriverFactory = (listener: DriverListener) => Driver;

export function selectUnits<Name extends DriverName>(units: ConfigUnit[], driverName: Name) {
  return units.filter((unit): unit is DriverUnit<Name> => unit.connection?.driver === driverName);
}
