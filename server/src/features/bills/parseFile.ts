import { text as readText } from 'node:stream/consumers';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import type { NamedLocation } from '@watthall/core/bills/import/cellParsers';
import { isHeaderRow, type TableRow } from '@watthall/core/bills/import/columns';
import { parseBillRows, type ParsedRows } from '@watthall/core/bills/import/parseRows';
import { IMPORT_COLUMNS, MAX_IMPORT_ROWS, type ImportFormat } from '@watthall/core/bills/schemas';
import AutoDetectDecoderStream from 'autodetect-decoder-stream';
import Papa from 'papaparse';

import { ApiError } from '../../lib/errors';

const DELIMITER = /[,;\t|]/;
const MAX_ROWS_ABOVE_HEADER = 50;
const MAX_COLUMNS = 200;

/** The first four bytes of a ZIP archive (.xlsx, .ods) and of a compound file (.xls), in hex. */
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];

interface CsvRow extends TableRow {
  hasBrokenQuotes: boolean;
}

function decodeText(bytes: Uint8Array): Promise<string> {
  // Below this confidence the detector mistakes short Western European text for other code pages.
  const options = {
    defaultEncoding: 'windows-1252',
    minConfidence: 0.96,
    consumeSize: bytes.length,
  };
  return readText(new AutoDetectDecoderStream(options).end(bytes)).catch((cause: unknown) => {
    const message = 'The encoding of the file is not supported; use UTF-8, UTF-16 or Windows-1252';
    throw new ApiError(400, 'unsupportedEncoding', message, { cause });
  });
}

function countLineBreaks(text: string): number {
  return text.split('\n').length - 1;
}

/** Returns the rows that are not empty, numbered from `firstRow`. */
function parseCsv(csv: string, firstRow: number): CsvRow[] {
  const rows: CsvRow[] = [];
  let row = firstRow - 1;
  let cursor = 0;
  Papa.parse<string[]>(csv, {
    skipEmptyLines: 'greedy',
    step({ data: cells, errors, meta }) {
      if (rows.length > MAX_IMPORT_ROWS) {
        const message = `The file exceeds the limit of ${MAX_IMPORT_ROWS} rows`;
        throw new ApiError(413, 'tooManyBills', message, { details: { limit: MAX_IMPORT_ROWS } });
      }
      // Skipped rows count, and line breaks inside a cell do not.
      row += countLineBreaks(csv.slice(cursor, meta.cursor)) - countLineBreaks(cells.join(''));
      // A quote that is never closed takes the row's own line break into the cell.
      if (errors.some((error) => error.code === 'MissingQuotes')) row += 1;
      cursor = meta.cursor;
      rows.push({ row, cells, hasBrokenQuotes: errors.some((error) => error.type === 'Quotes') });
    },
  });
  return rows;
}

function rejectFile(row: number, code: string, message: string, details = {}): ParsedRows {
  return { bills: [], problems: [{ row, code, message, details }] };
}

export async function parseBillFile(
  bytes: Uint8Array,
  locations: NamedLocation[],
  format: ImportFormat,
): Promise<ParsedRows> {
  if (WORKBOOK_SIGNATURES.includes(Buffer.from(bytes.subarray(0, 4)).toString('hex'))) {
    return rejectFile(1, 'workbookFile', 'The body is a workbook; save the sheet as CSV');
  }
  const lines = (await decodeText(bytes)).split(/\r\n|\r|\n/);
  // Each stage takes long for a large file, so other requests are served in between.
  await yieldToEventLoop();
  // Lines above the header, such as a title or Excel's `sep=` line, are skipped.
  const headerIndex = lines
    .slice(0, MAX_ROWS_ABOVE_HEADER + 1)
    .findIndex((line) => isHeaderRow(line.split(DELIMITER, MAX_COLUMNS)));
  const rows =
    headerIndex < 0 ? [] : parseCsv(`${lines.slice(headerIndex).join('\n')}\n`, headerIndex + 1);

  const [header, ...dataRows] = rows;
  if (!header) {
    const message = `The body is not a CSV file with the header ${IMPORT_COLUMNS.join(',')}`;
    return rejectFile(1, 'missingHeader', message);
  }
  if (header.cells.length > MAX_COLUMNS) {
    const message = `The header exceeds the limit of ${MAX_COLUMNS} columns`;
    return rejectFile(header.row, 'tooManyColumns', message, { limit: MAX_COLUMNS });
  }
  const brokenRow = rows.find((row) => row.hasBrokenQuotes);
  if (brokenRow) {
    return rejectFile(brokenRow.row, 'brokenQuotes', 'A quoted cell is not closed properly');
  }
  await yieldToEventLoop();
  return parseBillRows(header, dataRows, locations, format);
}
