export interface CsvFormat {
  decimalMark: '.' | ',';
  delimiter: ',' | ';';
}

export const DEFAULT_EXPORT_LOCALE = 'en-US';

/** Latin digits are requested because a spreadsheet reads the Arabic decimal mark as text. */
export function getCsvFormat(locale: string): CsvFormat {
  const numberFormat = new Intl.NumberFormat([locale, DEFAULT_EXPORT_LOCALE], {
    numberingSystem: 'latn',
  });
  return numberFormat.format(0.5).includes(',')
    ? { decimalMark: ',', delimiter: ';' }
    : { decimalMark: '.', delimiter: ',' };
}

const positionalFormat = new Intl.NumberFormat('en-US', {
  useGrouping: false,
  maximumSignificantDigits: 17,
});

// Within these limits a number has at most 15 digits, so no other decimal gives the same double.
const MAX_SHORT_MAGNITUDE = 1e7;
const MAX_SHORT_SCALE = 1e8;

/** Formats a number of up to 8 decimals as two integers, which is several times faster. */
function formatShortDecimal(value: number, decimalMark: string): string | undefined {
  const magnitude = Math.abs(value);
  if (magnitude >= MAX_SHORT_MAGNITUDE) return undefined;
  const integerText = (value < 0 ? '-' : '') + Math.floor(magnitude);
  if (Number.isInteger(value)) return integerText;
  for (let scale = 10; scale <= MAX_SHORT_SCALE; scale *= 10) {
    const scaled = Math.round(magnitude * scale);
    if (scaled / scale !== magnitude) continue;
    // The added leading 1 keeps the fraction's leading zeros.
    return integerText + decimalMark + String(scale + (scaled % scale)).slice(1);
  }
  return undefined;
}

function formatAnyDecimal(value: number, decimalMark: string): string {
  // The same digits as String(value), which V8 allocates in the old generation for its cache.
  const shortestText = JSON.stringify(value);
  const text = shortestText.includes('e') ? positionalFormat.format(value) : shortestText;
  return decimalMark === '.' ? text : text.replace('.', decimalMark);
}

/** Writes every digit of `value`, without grouping or an exponent. */
export function formatCsvNumber(value: number, { decimalMark }: CsvFormat): string {
  return formatShortDecimal(value, decimalMark) ?? formatAnyDecimal(value, decimalMark);
}
