import { formatClockTime } from '../time/calendar';
import { DAY_MS, MINUTE_MS, MINUTES_PER_DAY, SECOND_MS } from '../time/durations';
import { formatLocalIso, getOffsetMs } from '../time/zone';

const CLOCK_TIMES = Array.from({ length: MINUTES_PER_DAY }, (_, minute) => formatClockTime(minute));

/** `:ss`, or `:ss.SSS` when there are milliseconds. */
function formatSeconds(msOfMinute: number): string {
  const seconds = msOfMinute / SECOND_MS;
  return (seconds < 10 ? ':0' : ':') + (Number.isInteger(seconds) ? seconds : seconds.toFixed(3));
}

/**
 * Returns an equivalent of `formatLocalIso` for millions of ascending instants. It formats the date
 * and the offset only when they change.
 */
export function createTimestampFormatter(timeZone: string): (instant: number) => string {
  let day = { index: NaN, offsetMs: NaN, prefix: '', suffix: '' };
  return (instant) => {
    const offsetMs = getOffsetMs(instant, timeZone);
    const index = Math.floor((instant + offsetMs) / DAY_MS);
    if (index !== day.index || offsetMs !== day.offsetMs) {
      const text = formatLocalIso(instant, timeZone);
      day = {
        index,
        offsetMs,
        prefix: text.slice(0, 'YYYY-MM-DDT'.length),
        suffix: text.slice(-'+HH:mm'.length),
      };
    }
    const msOfDay = instant + offsetMs - index * DAY_MS;
    return (
      day.prefix +
      CLOCK_TIMES[Math.floor(msOfDay / MINUTE_MS)] +
      formatSeconds(msOfDay % MINUTE_MS) +
      day.suffix
    );
  };
}
