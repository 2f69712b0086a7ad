/** The four Modbus tables of one unit. Reading or writing a missing address is exception 2. */
export class SimulatedModbusUnit {
  readonly coils: boolean[] = [];
  readonly discreteInputs: boolean[] = [];
  readonly holdingRegisters: number[] = [];
  readonly inputRegisters: number[] = [];
  /** While false, the gateway sends no response for this unit. */
  responsive = true;
  /** While true, writes are answered but not applied, like a drive in local mode. */
  ignoresWrites = false;
  /** While true, writes are applied, but the gateway reports that the unit did not respond. */
  losesWriteResponses = false;

  acceptsRead(_address: number, _count: number): boolean {
    return true;
  }
}

/** Addresses of an Eastron SDM630, in its own units. */
const SDM630_ADDRESSES = {
  voltsL1: 0x00,
  voltsL2: 0x02,
  voltsL3: 0x04,
  ampsL1: 0x06,
  ampsL2: 0x08,
  ampsL3: 0x0a,
  wattsL1: 0x0c,
  wattsL2: 0x0e,
  wattsL3: 0x10,
  totalWatts: 0x34,
  powerFactor: 0x3e,
  hertz: 0x46,
  importKwh: 0x48,
  exportKwh: 0x4a,
  totalKwh: 0x156,
} as const;
export type Sdm630Values = Partial<Record<keyof typeof SDM630_ADDRESSES, number>>;

export class SimulatedSdm630 extends SimulatedModbusUnit {
  constructor(values: Sdm630Values = {}) {
    super();
    this.inputRegisters.push(...new Array<number>(0x180).fill(0));
    this.setValues({ voltsL1: 230, voltsL2: 230, voltsL3: 230, powerFactor: 1, hertz: 50 });
    this.setValues(values);
  }

  setValues(values: Sdm630Values): void {
    const bytes = Buffer.alloc(4);
    for (const [name, value] of Object.entries(values)) {
      const address = SDM630_ADDRESSES[name as keyof Sdm630Values];
      bytes.writeFloatBE(value);
      this.inputRegisters.splice(address, 2, bytes.readUInt16BE(0), bytes.readUInt16BE(2));
    }
  }

  override acceptsRead(address: number, count: number): boolean {
    return count <= 60 && address % 2 === 0 && count % 2 === 0;
  }
}

/** Relays on coils and digital inputs on discrete inputs, both from address 0. */
export class SimulatedRelayBoard extends SimulatedModbusUnit {
  constructor(channelCount = 8) {
    super();
    this.coils.push(...new Array<boolean>(channelCount).fill(false));
    this.discreteInputs.push(...new Array<boolean>(channelCount).fill(false));
  }
}

const DRIVE = { controlAddress: 0x2000, speedAddress: 0x2001, run: 0x12, stop: 0x01 } as const;

/** The `profile` of a connection to a `SimulatedDrive`: 5000 (50.00 Hz) is level 100. */
export const DRIVE_PROFILE = [
  {
    metric: 'state',
    table: 'holdingRegister',
    address: DRIVE.controlAddress,
    onValue: DRIVE.run,
    offValue: DRIVE.stop,
  },
  { metric: 'level', table: 'holdingRegister', address: DRIVE.speedAddress, scale: 0.02 },
] as const;

/** A variable frequency drive with a control word and a speed reference in 0.01 Hz. */
export class SimulatedDrive extends SimulatedModbusUnit {
  constructor() {
    super();
    this.holdingRegisters[DRIVE.controlAddress] = DRIVE.stop;
    this.holdingRegisters[DRIVE.speedAddress] = 0;
  }

  get running(): boolean {
    return this.holdingRegisters[DRIVE.controlAddress] === DRIVE.run;
  }

  get frequencyHz(): number {
    return (this.holdingRegisters[DRIVE.speedAddress] ?? 0) / 100;
  }
}
