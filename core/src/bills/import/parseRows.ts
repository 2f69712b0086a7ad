import {
  billInputSchema,
  IMPORT_COLUMNS,
  type ImportColumn,
  type ImportedBill,
  type ImportFormat,
  type ImportProblem,
} from '../schemas';
import {
  createLocationParser,
  createValueParser,
  DATE_TYPE,
  KWH_TYPE,
  type CellParser,
  type NamedLocation,
} from './cellParsers';
import {
  findHeaderProblems,
  identifyColumn,
  isHeaderRow,
  REQUIRED_COLUMNS,
  type TableRow,
} from './columns';

export type ParsedBill = Omit<ImportedBill, 'status'>;

export interface ParsedRows {
  bills: ParsedBill[];
  problems: ImportProblem[];
}

type BillRow = TableRow & Record<ImportColumn, string> & { hasExtraCells: boolean };

interface CellParsers {
  parseLocation: CellParser<NamedLocation>;
  parseDate: CellParser<string>;
  parseKwh: CellParser<number>;
}

const TOTAL_LABEL = /^((grand |sub-?)?totals?|sum|(zwischen|gesamt)?summe|gesamt(ergebnis)?):?$/i;

/** Spreadsheets mark a cell as text with a leading apostrophe, or as `="text"`. */
function unwrapCell(cell: string): string {
  return cell
    .trim()
    .replace(/^'/, '')
    .replace(/^="(.*)"$/, '$1')
    .trim();
}

function mapColumns({ row, cells }: TableRow, columns: (ImportColumn | undefined)[]): BillRow {
  const texts = cells.map(unwrapCell);
  const getText = (column: ImportColumn) => texts[columns.indexOf(column)] ?? '';
  const extraCells = texts.slice(columns.length);
  // An unquoted comma splits "1234,5" in two, and may push only an empty cell past the header.
  const isKwhSplit =
    extraCells.length > 0 && /^[\d.]+$/.test(texts[columns.indexOf('kwh') + 1] ?? '');
  return {
    row,
    cells: texts,
    location: getText('location'),
    from: getText('from'),
    to: getText('to'),
    kwh: getText('kwh'),
    reference: getText('reference').normalize().replace(/\s+/g, ' '),
    hasExtraCells: isKwhSplit || extraCells.some((cell) => cell !== ''),
  };
}

/** False for a repeated header, a total row, and a row of the template that was left unfilled. */
function isBillRow(row: BillRow, parseLocation: CellParser<NamedLocation>): boolean {
  if (row.from !== '' || row.to !== '')
    return !isHeaderRow([row.location, row.from, row.to, row.kwh]);
  const filledCells = row.cells.filter((cell) => cell !== '');
  if (parseLocation(row.location).value) return filledCells.length > 1;
  return !filledCells.some((cell) => TOTAL_LABEL.test(cell));
}

function validateBill(bill: ParsedBill, row: BillRow): ImportProblem[] {
  return (billInputSchema.safeParse(bill).error?.issues ?? []).map((issue) => {
    const column = IMPORT_COLUMNS.find((name) => name === issue.path[0]);
    const limitCode = column === 'kwh' ? 'kwhOutOfRange' : 'referenceTooLong';
    const code = issue.code === 'custom' ? String(issue.params?.code) : limitCode;
    return { row: row.row, column, code, message: issue.message, details: {} };
  });
}

function parseRow(row: BillRow, parsers: CellParsers): ParsedRows {
  if (row.hasExtraCells) {
    const message =
      'The row has more cells than the header; quote cells that contain the delimiter';
    return { bills: [], problems: [{ row: row.row, code: 'extraCells', message, details: {} }] };
  }
  const results = {
    location: parsers.parseLocation(row.location),
    from: parsers.parseDate(row.from),
    to: parsers.parseDate(row.to),
    kwh: parsers.parseKwh(row.kwh),
  };
  const { location, from, to, kwh } = results;
  if (location.problem || from.problem || to.problem || kwh.problem) {
    const emptyCell = { code: 'emptyCell', message: 'The cell is empty', details: {} };
    const problems = REQUIRED_COLUMNS.flatMap((column) => {
      const problem = row[column] === '' ? emptyCell : results[column].problem;
      return problem ? [{ row: row.row, column, ...problem }] : [];
    });
    return { bills: [], problems };
  }
  const bill = {
    row: row.row,
    locationId: location.value.id,
    locationName: location.value.name,
    from: from.value,
    to: to.value,
    kwh: kwh.value,
    reference: row.reference || null,
  };
  const problems = validateBill(bill, row);
  return { bills: problems.length === 0 ? [bill] : [], problems };
}

/** Converts the rows below `header` to bills. Each row yields either a bill or problems. */
export function parseBillRows(
  header: TableRow,
  dataRows: TableRow[],
  locations: NamedLocation[],
  format: ImportFormat,
): ParsedRows {
  const headerProblems = findHeaderProblems(header);
  if (headerProblems.length > 0) return { bills: [], problems: headerProblems };

  const columns = header.cells.map(identifyColumn);
  const parseLocation = createLocationParser(locations);
  const rows = dataRows
    .map((row) => mapColumns(row, columns))
    .filter((row) => isBillRow(row, parseLocation));
  if (rows.length === 0) {
    const message = 'The file has no bills below its header';
    return { bills: [], problems: [{ row: header.row, code: 'noBills', message, details: {} }] };
  }

  const dateTexts = rows.flatMap((row) => [row.from, row.to]);
  const kwhTexts = rows.map((row) => row.kwh);
  const parsers = {
    parseLocation,
    parseDate: createValueParser(DATE_TYPE, dateTexts, format.dateOrder),
    parseKwh: createValueParser(KWH_TYPE, kwhTexts, format.decimalMark),
  };
  const results = rows.map((row) => parseRow(row, parsers));
  return {
    bills: results.flatMap((result) => result.bills),
    problems: results.flatMap((result) => result.problems),
  };
}
