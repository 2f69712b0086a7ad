import { once } from 'node:events';
import { connect, type Socket } from 'node:net';

import ModbusRTU from 'modbus-serial';

import { getErrorMessage } from '../../lib/text';
import type { ReadBlock } from './profiles';
import type { RegisterWrite } from './registers';

/** "Gateway path unavailable" and "gateway target device failed to respond". */
const GATEWAY_EXCEPTION_CODES = [0x0a, 0x0b];

/** The unit or its gateway did not respond. Any other error means that the unit is reachable. */
export class NoResponseError extends Error {}

/** One Modbus TCP connection, opened on demand. The caller makes one request at a time. */
export class ModbusTcpClient {
  private connection: { socket: Socket; client: ModbusRTU } | undefined;

  constructor(
    private readonly address: { host: string; port: number },
    private readonly timeoutMs: number,
  ) {}

  /** Returns one number for each address; a bit is 0 or 1. */
  async read(unitId: number, { table, address, count }: ReadBlock): Promise<number[]> {
    const { data } = await this.sendRequest<{ data: (number | boolean)[] }>(unitId, (client) => {
      if (table === 'coil') return client.readCoils(address, count);
      if (table === 'discreteInput') return client.readDiscreteInputs(address, count);
      if (table === 'holdingRegister') return client.readHoldingRegisters(address, count);
      return client.readInputRegisters(address, count);
    });
    return data.map(Number);
  }

  async write(unitId: number, { table, address, words }: RegisterWrite): Promise<void> {
    const [firstWord = 0] = words;
    await this.sendRequest<unknown>(unitId, (client) => {
      if (table === 'coil') return client.writeCoil(address, firstWord === 1);
      if (words.length === 1) return client.writeRegister(address, firstWord);
      return client.writeRegisters(address, words);
    });
  }

  /** Resets the connection, so that the kernel cannot deliver a buffered write later. */
  disconnect(): void {
    const socket = this.connection?.socket;
    if (socket?.readyState === 'open') socket.resetAndDestroy();
    else socket?.destroy();
    this.connection = undefined;
  }

  private async getClient(): Promise<ModbusRTU> {
    if (this.connection?.socket.readyState === 'open') return this.connection.client;
    const socket = connect({ ...this.address, noDelay: true });
    const client = new ModbusRTU();
    this.connection = { socket, client };
    await once(socket, 'connect', { signal: AbortSignal.timeout(this.timeoutMs) });
    await client.linkTCP(socket, { port: this.address.port });
    client.setTimeout(this.timeoutMs);
    return client;
  }

  private async sendRequest<Result>(
    unitId: number,
    send: (client: ModbusRTU) => Promise<Result>,
  ): Promise<Result> {
    try {
      const client = await this.getClient();
      client.setID(unitId);
      return await send(client);
    } catch (error) {
      const { modbusCode } = error as { modbusCode?: number };
      if (modbusCode === undefined) this.disconnect();
      else if (!GATEWAY_EXCEPTION_CODES.includes(modbusCode)) throw error;
      const { host, port } = this.address;
      throw new NoResponseError(
        `No response from unit ${unitId} at ${host}:${port}: ${getErrorMessage(error)}`,
      );
    }
  }
}
