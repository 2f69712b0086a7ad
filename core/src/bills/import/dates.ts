import { formatISO, isValid, parse } from 'date-fns';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';

import { DATE_ORDERS, type DateOrder } from '../schemas';
import { pickInterpretations, type Interpretations } from './conventions';

/** date-fns puts a two-digit year within 50 years of this date, so in 2000–2099. */
const REFERENCE_DATE = new Date(2050, 0, 1);
const MAX_DATE_LENGTH = 60;

const LEADING_WEEKDAY = /^(mo|tu|we|th|fr|sa|su|di|mi|do|so)[a-z]*[.,\s]+/;
// With an offset, only midnight is dropped: 23:00Z is already the next day in Berlin.
const TRAILING_TIME =
  /[t,\s]+(\d{1,2}:\d\d(:\d\d(\.\d+)?)?\s*([ap]m|uhr)?|00:00(:00(\.0+)?)?\s*(z|[+-]\d\d:?\d\d))$/;

/** Reduces a date to lower-case day, month and year, separated by single spaces. */
function normalizeDate(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(LEADING_WEEKDAY, '')
    .replace(TRAILING_TIME, '')
    .replace(/(\d)(st|nd|rd|th)( of)?\b/, '$1')
    .replace(/\bsept\b/, 'sep')
    .replace(/\b(mrz|maerz)\b/, 'mär')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
    .replace(/[\s.,/\p{Dash}]+/gu, ' ')
    .trim();
}

function parseDate(text: string, pattern: string): string | undefined {
  const hasMonthName = pattern.includes('MMMM');
  for (const locale of hasMonthName ? [enUS, de] : [enUS]) {
    const date = parse(text, pattern, REFERENCE_DATE, { locale });
    if (isValid(date)) return formatISO(date, { representation: 'date' });
  }
  return undefined;
}

/** The date-fns pattern of a normalized date. Only all-numeric dates depend on `order`. */
function findPattern(date: string, order: DateOrder): string | undefined {
  const year = / \d{4}$/.test(date) ? 'yyyy' : 'yy';
  if (/^\d{4} \d\d? \d\d?$/.test(date)) return 'yyyy M d';
  if (/^\d{4} \p{L}{3,} \d\d?$/u.test(date)) return 'yyyy MMMM d';
  if (/^\d\d? \p{L}{3,} (\d\d|\d{4})$/u.test(date)) return `d MMMM ${year}`;
  if (/^\p{L}{3,} \d\d? (\d\d|\d{4})$/u.test(date)) return `MMMM d ${year}`;
  if (order === 'ymd') return /^\d\d \d\d \d\d$/.test(date) ? 'yy M d' : undefined;
  if (!/^\d\d? \d\d? (\d\d|\d{4})$/.test(date)) return undefined;
  return order === 'dmy' ? `d M ${year}` : `M d ${year}`;
}

/** Parses an English or German date to `YYYY-MM-DD` under each date order. */
export function interpretDate(text: string): Interpretations<DateOrder, string> {
  if (text.length > MAX_DATE_LENGTH) return {};
  const date = normalizeDate(text);
  // Neither language puts a two-digit year first in a dotted date.
  const orders = /^\d\d\.\d\d\./.test(text) ? (['dmy', 'mdy'] as const) : DATE_ORDERS;
  // Parsing is slow, and the orders share one pattern unless the date is ambiguous.
  const datesByPattern = new Map<string, string | undefined>();
  return pickInterpretations<DateOrder, string>(orders, (order) => {
    const pattern = findPattern(date, order);
    if (!pattern) return undefined;
    if (!datesByPattern.has(pattern)) datesByPattern.set(pattern, parseDate(date, pattern));
    return datesByPattern.get(pattern);
  });
}
