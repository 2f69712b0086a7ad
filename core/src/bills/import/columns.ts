import { IMPORT_COLUMNS, type ImportColumn, type ImportProblem } from '../schemas';

/** One CSV record. `row` is its number in a spreadsheet. */
export interface TableRow {
  row: number;
  cells: string[];
}

// Matched against a header cell's letters only. An energy column must name kWh, so that
// a column in MWh or a price per kWh is never taken for it.
const HEADER_PATTERNS: Record<ImportColumn, RegExp> = {
  location: /^(location|site|building|standort|gebäude|liegenschaft)(name|id)?$/,
  from: /^(period|date|zeitraum|datum)?(from|start|firstday|von|beginn|erstertag)(date|datum)?$/,
  to: /^(period|date|zeitraum|datum)?(to|until|end|lastday|bis|ende|letztertag)(date|datum)?$/,
  kwh: /^((consumption|usage|energy|electricity|energie|verbrauch|stromverbrauch)(in)?)?kwh$/,
  reference:
    /^(reference|ref|invoice(number|no)?|referenz|rechnung(snummer|snr)?|beleg(nummer|nr)?)$/,
};

export const REQUIRED_COLUMNS = ['location', 'from', 'to', 'kwh'] as const;

export function identifyColumn(headerCell: string): ImportColumn | undefined {
  const letters = headerCell.normalize('NFKC').toLowerCase().replace(/\P{L}/gu, '');
  return IMPORT_COLUMNS.find((column) => HEADER_PATTERNS[column].test(letters));
}

/** A header may lack one required column, so that the problem can name it. */
export function isHeaderRow(cells: string[]): boolean {
  const columns = new Set(cells.map(identifyColumn));
  return REQUIRED_COLUMNS.filter((column) => !columns.has(column)).length <= 1;
}

export function findHeaderProblems({ row, cells }: TableRow): ImportProblem[] {
  const columns = cells.map(identifyColumn);
  const missing = REQUIRED_COLUMNS.filter((column) => !columns.includes(column)).map((column) => ({
    column,
    code: 'missingColumn',
    message: `The header has no column "${column}"`,
  }));
  const repeated = IMPORT_COLUMNS.filter(
    (column) => columns.indexOf(column) !== columns.lastIndexOf(column),
  ).map((column) => ({
    column,
    code: 'repeatedColumn',
    message: `The header has more than one column for "${column}"`,
  }));
  return [...missing, ...repeated].map((problem) => ({ row, ...problem, details: {} }));
}
