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

/** Writes every digit of `value`, without grouping or an exponent. */
export function formatCsvNumber(value: number, { decimalMark }: CsvFormat): string {
  // The same digits as String(value), which V8 allocates in the old generation for its cache.
  const shortestText = JSON.stringify(value);
  const text = shortestText.includes('e') ? positionalFormat.format(value) : shortestText;
  return decimalMark === '.' ? text : text.replace('.', decimalMark);
}
