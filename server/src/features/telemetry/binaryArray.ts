import pg from 'pg';

const HEADER_BYTES = 20;
const LENGTH_PREFIX_BYTES = 4;
const FLOAT8_BYTES = 8;

/**
 * Encodes a `float8[]` parameter in PostgreSQL's binary format (`array_recv`). `pg` sends a Buffer
 * as it is, which spares both sides from formatting and parsing every number.
 */
export function encodeFloat8Array(values: number[]): Buffer {
  const elementBytes = LENGTH_PREFIX_BYTES + FLOAT8_BYTES;
  const buffer = Buffer.allocUnsafe(HEADER_BYTES + values.length * elementBytes);
  const view = new DataView(buffer.buffer, buffer.byteOffset, buffer.length);
  // Dimension count, null flag, element type, element count, lower bound.
  const header = [1, 0, pg.types.builtins.FLOAT8, values.length, 1];
  header.forEach((field, index) => view.setInt32(index * 4, field));
  values.forEach((value, index) => {
    const offset = HEADER_BYTES + index * elementBytes;
    view.setInt32(offset, FLOAT8_BYTES);
    view.setFloat64(offset + LENGTH_PREFIX_BYTES, value);
  });
  return buffer;
}
