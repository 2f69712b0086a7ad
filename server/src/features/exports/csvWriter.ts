import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { isTimestampColumn, type CsvCell } from '@watthall/core/exports/columns';
import { formatCsvNumber, type CsvFormat } from '@watthall/core/exports/csvFormat';
import { stringify } from 'csv-stringify/sync';

const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';

/** Bounds the time for which encoding blocks the event loop to about a millisecond. */
const CHUNK_LENGTH = 48 * 1024;

type RowBatches<Row> = Iterable<Row[]> | AsyncIterable<Row[]>;

function encodeCell(value: CsvCell, format: CsvFormat): string {
  if (value === null) return '';
  if (typeof value === 'number') return formatCsvNumber(value, format);
  if (typeof value === 'boolean') return String(value);
  // Text with either delimiter is quoted, in case the file is opened under another locale.
  return stringify([[value]], { escape_formulas: true, quoted_match: /[,;\r\n]/, eof: false });
}

/** Reuses the last result, because most columns repeat their value over many rows. */
function createCellEncoder(column: string, format: CsvFormat, terminator: string) {
  // A timestamp needs no quoting, and differs in every row.
  if (isTimestampColumn(column)) return (value: CsvCell) => (value ?? '') + terminator;
  let lastValue: CsvCell = null;
  let lastText = terminator;
  return (value: CsvCell): string => {
    if (value !== lastValue) {
      lastValue = value;
      lastText = encodeCell(value, format) + terminator;
    }
    return lastText;
  };
}

/** Encodes a CSV file, and pulls `batches` only as fast as the output is consumed. */
export async function* encodeCsv<Key extends string>(
  keys: readonly Key[],
  batches: RowBatches<Record<NoInfer<Key>, CsvCell>>,
  format: CsvFormat,
): AsyncGenerator<Buffer> {
  const columns = keys.map((key, index) => {
    const terminator = index === keys.length - 1 ? LINE_END : format.delimiter;
    return { key, encode: createCellEncoder(key, format, terminator) };
  });

  let text = BYTE_ORDER_MARK + keys.join(format.delimiter) + LINE_END;
  for await (const batch of batches) {
    for (const row of batch) {
      for (const { key, encode } of columns) text += encode(row[key]);
      if (text.length < CHUNK_LENGTH) continue;
      yield Buffer.from(text);
      text = '';
      await yieldToEventLoop();
    }
  }
  if (text) yield Buffer.from(text);
}
