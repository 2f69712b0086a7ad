import type { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { listenOnLoopback } from './loopbackServer';
import type { SimulatedModbusUnit } from './modbusUnits';

/** Transaction id, protocol id and length; the length counts from the unit id that follows. */
const HEADER_LENGTH = 6;
const FUNCTION_CODES = {
  readCoils: 1,
  readDiscreteInputs: 2,
  readHoldingRegisters: 3,
  readInputRegisters: 4,
  writeCoil: 5,
  writeRegister: 6,
  writeRegisters: 16,
} as const;
const EXCEPTIONS = { illegalFunction: 1, illegalAddress: 2, targetFailedToRespond: 11 } as const;

interface ModbusRequest {
  unitId: number;
  functionCode: number;
  address: number;
}

export interface ModbusGatewayOptions {
  port?: number;
  /** The time that one request takes on the serial bus behind the gateway. */
  responseDelayMs?: number;
  onRequest?: (request: ModbusRequest) => void;
}

export interface ModbusGateway {
  host: string;
  port: number;
  addUnit<Unit extends SimulatedModbusUnit>(unitId: number, unit: Unit): Unit;
  /** The most requests that were ever being answered at the same time. */
  getMaxConcurrentRequests(): number;
  stop(): Promise<void>;
}

function encodeException(request: Buffer, exceptionCode: number): Buffer {
  return Buffer.from([request.readUInt8(0) | 0x80, exceptionCode]);
}

function encodeBits(bits: boolean[]): number[] {
  const bytes = new Array<number>(Math.ceil(bits.length / 8)).fill(0);
  bits.forEach((bit, index) => {
    const byteIndex = Math.floor(index / 8);
    bytes[byteIndex] = (bytes[byteIndex] ?? 0) | (Number(bit) << (index % 8));
  });
  return bytes;
}

function encodeWords(words: number[]): number[] {
  return words.flatMap((word) => [word >> 8, word & 0xff]);
}

/** Returns the response PDU for a request PDU. */
function executeRequest(unit: SimulatedModbusUnit, request: Buffer): Buffer {
  const address = request.readUInt16BE(1);
  const countOrValue = request.readUInt16BE(3);

  function readTable<Value>(table: Value[], encode: (values: Value[]) => number[]): Buffer {
    const values = Object.values(table.slice(address, address + countOrValue));
    if (values.length < countOrValue || !unit.acceptsRead(address, countOrValue)) {
      return encodeException(request, EXCEPTIONS.illegalAddress);
    }
    const bytes = encode(values);
    return Buffer.from([request.readUInt8(0), bytes.length, ...bytes]);
  }

  function writeTable<Value>(table: Value[], values: Value[]): Buffer {
    if (values.some((_value, offset) => table[address + offset] === undefined)) {
      return encodeException(request, EXCEPTIONS.illegalAddress);
    }
    if (!unit.ignoresWrites) table.splice(address, values.length, ...values);
    if (unit.losesWriteResponses) return encodeException(request, EXCEPTIONS.targetFailedToRespond);
    return request.subarray(0, 5);
  }

  switch (request.readUInt8(0)) {
    case FUNCTION_CODES.readCoils:
      return readTable(unit.coils, encodeBits);
    case FUNCTION_CODES.readDiscreteInputs:
      return readTable(unit.discreteInputs, encodeBits);
    case FUNCTION_CODES.readHoldingRegisters:
      return readTable(unit.holdingRegisters, encodeWords);
    case FUNCTION_CODES.readInputRegisters:
      return readTable(unit.inputRegisters, encodeWords);
    case FUNCTION_CODES.writeCoil:
      return writeTable(unit.coils, [countOrValue === 0xff00]);
    case FUNCTION_CODES.writeRegister:
      return writeTable(unit.holdingRegisters, [countOrValue]);
    case FUNCTION_CODES.writeRegisters:
      return writeTable(
        unit.holdingRegisters,
        Array.from({ length: countOrValue }, (_, index) => request.readUInt16BE(6 + 2 * index)),
      );
    default:
      return encodeException(request, EXCEPTIONS.illegalFunction);
  }
}

/**
 * Starts a simulated Modbus TCP gateway on loopback. It does its own framing, because
 * modbus-serial's server cannot listen on a port that the operating system chooses.
 */
export async function startModbusGateway(
  options: ModbusGatewayOptions = {},
): Promise<ModbusGateway> {
  const units = new Map<number, SimulatedModbusUnit>();
  let concurrentRequests = 0;
  let maxConcurrentRequests = 0;

  async function answerFrame(socket: Socket, frame: Buffer): Promise<void> {
    const unitId = frame.readUInt8(HEADER_LENGTH);
    const request = frame.subarray(HEADER_LENGTH + 1);
    const functionCode = request.readUInt8(0);
    options.onRequest?.({ unitId, functionCode, address: request.readUInt16BE(1) });
    const unit = units.get(unitId);
    if (!unit?.responsive) return;

    concurrentRequests += 1;
    maxConcurrentRequests = Math.max(maxConcurrentRequests, concurrentRequests);
    await sleep(options.responseDelayMs ?? 0);
    concurrentRequests -= 1;

    const response = executeRequest(unit, request);
    const header = Buffer.from(frame.subarray(0, HEADER_LENGTH + 1));
    header.writeUInt16BE(response.length + 1, 4);
    if (socket.writable) socket.write(Buffer.concat([header, response]));
  }

  const server = await listenOnLoopback(options.port ?? 0, (socket) => {
    let received = Buffer.alloc(0);
    socket.on('data', (chunk) => {
      received = Buffer.concat([received, chunk]);
      while (received.length >= HEADER_LENGTH) {
        const frameLength = HEADER_LENGTH + received.readUInt16BE(4);
        if (received.length < frameLength) return;
        void answerFrame(socket, received.subarray(0, frameLength));
        received = received.subarray(frameLength);
      }
    });
  });

  return {
    host: '127.0.0.1',
    port: server.port,
    addUnit(unitId, unit) {
      units.set(unitId, unit);
      return unit;
    },
    getMaxConcurrentRequests: () => maxConcurrentRequests,
    stop: server.stop,
  };
}
