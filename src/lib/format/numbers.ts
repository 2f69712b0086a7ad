export const MISSING_VALUE = '—';

type OptionalNumber = number | null | undefined;

export function createNumberFormatters(locale: string) {
  const decimalMark = new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.';
  const formatCache = new Map<number | undefined, Intl.NumberFormat>();

  /** Shows exactly `fractionDigits` decimals, or up to two when it is omitted. */
  function formatNumber(value: OptionalNumber, fractionDigits?: number): string {
    if (value == null || !Number.isFinite(value)) return MISSING_VALUE;
    const maximumFractionDigits = fractionDigits ?? 2;
    const format =
      formatCache.get(fractionDigits) ??
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: fractionDigits ?? 0,
        maximumFractionDigits,
      });
    formatCache.set(fractionDigits, format);
    const roundsToZero = Number(value.toFixed(maximumFractionDigits)) === 0;
    return format.format(roundsToZero ? 0 : value).replace('-', '−');
  }

  function formatQuantity(value: OptionalNumber, unit: string, fractionDigits?: number): string {
    const number = formatNumber(value, fractionDigits);
    return number === MISSING_VALUE ? number : `${number} ${unit}`;
  }

  /** `value` is in percent, from 0 to 100. */
  function formatPercent(value: OptionalNumber, fractionDigits = 0): string {
    return formatQuantity(value, '%', fractionDigits);
  }

  function formatPercentChange(value: OptionalNumber): string {
    return `${value != null && value > 0 ? '+' : ''}${formatPercent(value, 1)}`;
  }

  /** The editable text of a number: full precision and no grouping. */
  function formatDecimalInput(value: OptionalNumber): string {
    return value == null || Number.isNaN(value) ? '' : String(value).replace('.', decimalMark);
  }

  /**
   * Returns `null` for blank `text` and `NaN` for invalid `text`. The locale's grouping mark is
   * read as a decimal mark wherever it cannot be grouping, since keypads offer only one of the two.
   */
  function parseDecimal(text: string): number | null {
    const compactText = text.replace(/[\s'’]/g, '').replace('−', '-');
    if (compactText === '') return null;
    const groupingMark = decimalMark === ',' ? '.' : ',';
    const groupedPattern = new RegExp(
      `^[+-]?[1-9]\\d{0,2}([${groupingMark}]\\d{3})+([${decimalMark}]\\d*)?$`,
    );
    const ungroupedText = groupedPattern.test(compactText)
      ? compactText.replaceAll(groupingMark, '')
      : compactText;
    return parseUngroupedDecimal(ungroupedText);
  }

  return {
    decimalMark,
    formatNumber,
    formatQuantity,
    formatPercent,
    formatPercentChange,
    formatDecimalInput,
    parseDecimal,
  };
}

const ARABIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';

/** The number pads of Arabic regions type their own digits and decimal mark. */
function convertArabicNumerals(text: string): string {
  return text
    .replace(/[\u0660-\u0669]/g, (digit) => String(ARABIC_DIGITS.indexOf(digit)))
    .replace('\u066b', '.');
}

/** For values below 1,000, such as coordinates, where either mark can only be the decimal mark. */
export function parseUngroupedDecimal(text: string): number | null {
  const normalizedText = convertArabicNumerals(text).trim().replace('−', '-').replace(',', '.');
  if (normalizedText === '') return null;
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : NaN;
}
