import { DECIMAL_MARKS, type DecimalMark } from '../schemas';
import { pickInterpretations, type Interpretations } from './conventions';

const MAX_NUMBER_LENGTH = 40;

// Groups: sign, integer part (plain, or grouped by thousands or in the Indian way), fraction, exponent.
const NUMBER_PATTERNS: Record<DecimalMark, RegExp> = {
  point: /^([+-]?)(\d*|[1-9]\d{0,2}(?:[, ']\d{2,3})*[, ']\d{3})(?:\.(\d+))?(e[+-]?\d\d?)?$/,
  comma: /^([+-]?)(\d*|[1-9]\d{0,2}(?:[. ']\d{3})+)(?:,(\d+))?(e[+-]?\d\d?)?$/,
};

function parseNumber(text: string, decimalMark: DecimalMark): number | undefined {
  const match = NUMBER_PATTERNS[decimalMark].exec(text);
  if (!match) return undefined;
  const [, sign, integerPart = '', fraction = '', exponent = ''] = match;
  const integerDigits = integerPart.replace(/\D/g, '');
  if (integerDigits === '' && fraction === '') return undefined;
  // Scientific notation has no thousands separators, so 1.234E+03 is not ambiguous.
  if (exponent !== '' && integerDigits !== integerPart) return undefined;
  return Number(`${sign}${integerDigits}.${fraction}${exponent}`);
}

/** Parses a number, which may have thousands separators and the unit, under each decimal mark. */
export function interpretKwh(text: string): Interpretations<DecimalMark, number> {
  if (text.length > MAX_NUMBER_LENGTH) return {};
  const number = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/ ?kwh$/, '')
    .replaceAll('’', "'")
    .replace('−', '-');
  return pickInterpretations(DECIMAL_MARKS, (decimalMark) => parseNumber(number, decimalMark));
}
