import type { Location } from '../../locations/schemas';
import {
  DATE_ORDERS,
  DECIMAL_MARKS,
  type DateOrder,
  type DecimalMark,
  type ImportFormat,
  type ImportProblem,
} from '../schemas';
import { findPossibleConventions, pickInterpretations, type Interpretations } from './conventions';
import { interpretDate } from './dates';
import { interpretKwh } from './numbers';

export type NamedLocation = Pick<Location, 'id' | 'name'>;

type CellProblem = Omit<ImportProblem, 'row' | 'column'>;
type CellResult<Value> =
  { value: Value; problem?: undefined } | { value?: undefined; problem: CellProblem };
export type CellParser<Value> = (text: string) => CellResult<Value>;

const MAX_QUOTED_LENGTH = 100;

function rejectCell(code: string, text: string, reason: string, details = {}): CellResult<never> {
  const value = text.slice(0, MAX_QUOTED_LENGTH);
  return { problem: { code, message: `"${value}" ${reason}`, details: { value, ...details } } };
}

interface ValueType<Convention extends string, Value> {
  option: keyof ImportFormat;
  conventions: readonly Convention[];
  interpret(text: string): Interpretations<Convention, Value>;
  description: string;
  invalidCode: string;
  ambiguousCode: string;
}

export const DATE_TYPE: ValueType<DateOrder, string> = {
  option: 'dateOrder',
  conventions: DATE_ORDERS,
  interpret: interpretDate,
  description: 'a date such as 2024-01-31',
  invalidCode: 'invalidDate',
  ambiguousCode: 'ambiguousDate',
};

export const KWH_TYPE: ValueType<DecimalMark, number> = {
  option: 'decimalMark',
  conventions: DECIMAL_MARKS,
  interpret: interpretKwh,
  description: 'a number of kWh such as 1234.5',
  invalidCode: 'invalidNumber',
  ambiguousCode: 'ambiguousNumber',
};

/**
 * Parses cells by `chosenConvention`, or else by what `allTexts`, the file's cells of this type,
 * prove about it. A cell that still has two values is a problem, whose details list them.
 */
export function createValueParser<Convention extends string, Value>(
  type: ValueType<Convention, Value>,
  allTexts: string[],
  chosenConvention?: Convention,
): CellParser<Value> {
  const cells = new Map([...new Set(allTexts)].map((text) => [text, type.interpret(text)]));
  const conventions = chosenConvention
    ? [chosenConvention]
    : findPossibleConventions(type.conventions, [...cells.values()]);

  return (text) => {
    const cell = cells.get(text);
    if (!cell || Object.keys(cell).length === 0) {
      return rejectCell(type.invalidCode, text, `is not ${type.description}`);
    }
    const candidates = pickInterpretations(conventions, (convention) => cell[convention]);
    const [value, otherValue] = new Set(Object.values<Value | undefined>(candidates));
    if (value === undefined) {
      return rejectCell('formatMismatch', text, `contradicts ${type.option}=${chosenConvention}`);
    }
    if (otherValue === undefined) return { value };
    const choices = Object.entries(candidates)
      .map(([convention, candidate]) => `${type.option}=${convention} for ${candidate}`)
      .join(' or ');
    return rejectCell(type.ambiguousCode, text, `is ambiguous; set ${choices}`, candidates);
  };
}

function normalizeLocationName(name: string): string {
  return name
    .normalize('NFKC')
    .toUpperCase()
    .replace(/\s+/g, ' ')
    .replace(/\p{Dash}/gu, '-')
    .replace(/\p{Quotation_Mark}/gu, '');
}

/** Finds a location by its id or its name, ignoring letter case and typographic differences. */
export function createLocationParser(locations: NamedLocation[]): CellParser<NamedLocation> {
  const locationsByKey = new Map<string, NamedLocation[]>();
  for (const location of locations) {
    for (const key of [location.id, location.name].map(normalizeLocationName)) {
      locationsByKey.set(key, [...(locationsByKey.get(key) ?? []), location]);
    }
  }
  return (text) => {
    const [location, otherLocation] = locationsByKey.get(normalizeLocationName(text)) ?? [];
    if (!location) return rejectCell('unknownLocation', text, 'is not the name of a location');
    if (!otherLocation) return { value: location };
    return rejectCell('ambiguousLocation', text, 'names several locations; use the location id');
  };
}
