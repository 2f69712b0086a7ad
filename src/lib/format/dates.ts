import type { TFunction } from 'i18next';

import { addDaysToDate, countDays, WEEKDAYS } from '@watthall/core/time/calendar';

import { MISSING_VALUE } from './numbers';

/** An ISO 8601 timestamp, or a date as `YYYY-MM-DD` or `YYYY-MM`. */
type IsoText = string | null | undefined;

const DATE_STYLES = {
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  month: { month: 'long' },
  monthShort: { month: 'short' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;
export type DateStyle = keyof typeof DATE_STYLES;

const REFERENCE_SUNDAY = '2023-01-01';

/** From CLDR's week data, which Hermes does not expose. */
const SUNDAY_FIRST_REGION = /-(BR|CA|CO|HK|ID|IL|IN|JP|KR|MX|PE|PH|PT|SA|SG|TH|TW|US|ZA)(-|$)/;

/** Drops the offset and reads the rest as UTC, so that formatting in UTC shows the wall clock. */
function parseWallClock(isoText: string): Date {
  return new Date(isoText.includes('T') ? isoText.replace(/(Z|[+-]\d\d:\d\d)?$/, 'Z') : isoText);
}

/** `null` on the day of `now`, the weekday within six days of it, else the date. */
function getNearbyDateStyle(timestamp: string, now: string): DateStyle | null {
  const dayDistance = Math.abs(countDays(now.slice(0, 10), timestamp.slice(0, 10)) - 1);
  if (dayDistance === 0) return null;
  return dayDistance <= 6 ? 'weekdayShort' : 'dayMonth';
}

export function createDateFormatters(locale: string, language: string, t: TFunction) {
  // Month and weekday names follow `language`; their order and the clock follow `locale`.
  const dateLocale = locale.replace(/^[a-z]+(-[A-Z][a-z]{3})?/, language);
  const formatCache = new Map<Intl.DateTimeFormatOptions, Intl.DateTimeFormat>();

  function formatWallClock(isoText: IsoText, options: Intl.DateTimeFormatOptions): string {
    if (!isoText) return MISSING_VALUE;
    const format =
      formatCache.get(options) ??
      new Intl.DateTimeFormat(options.hour ? locale : dateLocale, { ...options, timeZone: 'UTC' });
    formatCache.set(options, format);
    return format.format(parseWallClock(isoText));
  }

  const uses24HourClock = formatWallClock(`${REFERENCE_SUNDAY}T13:00`, {
    hour: 'numeric',
  }).includes('13');
  const timeOptions = { hour: uses24HourClock ? '2-digit' : 'numeric', minute: '2-digit' } as const;
  const secondsOptions = { ...timeOptions, second: '2-digit' } as const;

  function formatTime(timestamp: IsoText, precision: 'minutes' | 'seconds' = 'minutes'): string {
    return formatWallClock(timestamp, precision === 'seconds' ? secondsOptions : timeOptions);
  }

  function formatDate(isoText: IsoText, style: DateStyle = 'medium'): string {
    return formatWallClock(isoText, DATE_STYLES[style]);
  }

  /** `from` and `to` are `YYYY-MM-DD`. A year that both share appears once. */
  function formatDateRange(from: string, to: string): string {
    if (from === to) return formatDate(from);
    const isSameYear = from.slice(0, 4) === to.slice(0, 4);
    return `${formatDate(from, isSameYear ? 'dayMonth' : 'medium')} – ${formatDate(to)}`;
  }

  function formatDateTime(timestamp: IsoText, style: DateStyle = 'dayMonth'): string {
    return timestamp ? `${formatDate(timestamp, style)} ${formatTime(timestamp)}` : MISSING_VALUE;
  }

  /** For example "06:00" on the day of `now`, "Mon 06:00" or "11 Jan 06:00". */
  function formatNearbyTime(timestamp: IsoText, now: string): string {
    if (!timestamp) return MISSING_VALUE;
    const dateStyle = getNearbyDateStyle(timestamp, now);
    return dateStyle ? formatDateTime(timestamp, dateStyle) : formatTime(timestamp);
  }

  /** For example "at 06:00" on the day of `now`, "Mon at 06:00" or "11 Jan at 06:00". */
  function formatTimePhrase(timestamp: IsoText, now: string): string {
    if (!timestamp) return MISSING_VALUE;
    const time = formatTime(timestamp);
    const dateStyle = getNearbyDateStyle(timestamp, now);
    if (!dateStyle) return t('time.at', { time });
    return t('time.dateAt', { date: formatDate(timestamp, dateStyle), time });
  }

  /** `clockTime` is `HH:mm`, up to 24:00. */
  function formatClockTime(clockTime: string): string {
    if (clockTime === '24:00' && uses24HourClock) return clockTime;
    return formatTime(`${REFERENCE_SUNDAY}T${clockTime.replace(/^24/, '00')}`);
  }

  /** `weekday` 0 is Sunday. */
  function formatWeekday(weekday: number, length: 'long' | 'short' = 'long'): string {
    const date = addDaysToDate(REFERENCE_SUNDAY, weekday);
    return formatDate(date, length === 'long' ? 'weekday' : 'weekdayShort');
  }

  const firstWeekday = SUNDAY_FIRST_REGION.test(locale) ? 0 : 1;

  return {
    uses24HourClock,
    orderedWeekdays: WEEKDAYS.map((index) => (index + firstWeekday) % 7),
    formatTime,
    formatDate,
    formatDateRange,
    formatDateTime,
    formatNearbyTime,
    formatTimePhrase,
    formatClockTime,
    formatWeekday,
  };
}
