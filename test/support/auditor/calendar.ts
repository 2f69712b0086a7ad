const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
export const QUARTER_HOUR_MS = 900_000;

function parseMinuteOfDay(clockTime) {
  const [hour, minute] = clockTime.split(':').map(Number);
  return hour * 60 + minute;
}

function isClosedDate(hours, date) {
  return hours.some((row) => row.kind === 'closedDays' && row.from <= date && date <= row.to);
}

/** The opening that starts on `date`, in minutes after that midnight. It may end past 1440. */
function findOpening(hours, date) {
  const row = hours.find(({ weekday }) => weekday === new Date(date).getUTCDay());
  if (row.closed || isClosedDate(hours, date)) return { open: 0, close: 0 };
  const [open, close] = [row.open, row.close].map(parseMinuteOfDay);
  return { open, close: close < open ? close + 1440 : close };
}

function countOpenMinutes(hours, date, firstMinute, minuteCount) {
  if (isClosedDate(hours, date)) return 0;
  const today = findOpening(hours, date);
  const yesterday = findOpening(
    hours,
    new Date(Date.parse(date) - DAY_MS).toISOString().slice(0, 10),
  );
  return Array.from({ length: minuteCount }, (_, index) => firstMinute + index).filter(
    (minute) => (today.open <= minute && minute < today.close) || minute + 1440 < yesterday.close,
  ).length;
}

/** Each local day of the pack, with its quarter-hours, and its length and open time up to `asOf`. */
export function listDays({ timeZone, hours, from, to, asOf }) {
  const wallClockFormat = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const days: Record<
    string,
    { date: string; instants: number[]; seconds: number; openSeconds: number }
  > = {};
  const end = Date.parse(to) + 2 * DAY_MS;
  for (let instant = Date.parse(from) - DAY_MS; instant < end; instant += QUARTER_HOUR_MS) {
    const [date, clockTime] = wallClockFormat.format(instant).split(' ');
    if (date < from || date > to) continue;
    const minuteCount = Math.max(0, Math.min(15, (asOf - instant) / MINUTE_MS));
    days[date] ??= { date, instants: [], seconds: 0, openSeconds: 0 };
    days[date].instants.push(instant);
    days[date].seconds += minuteCount * 60;
    days[date].openSeconds +=
      countOpenMinutes(hours, date, parseMinuteOfDay(clockTime), minuteCount) * 60;
  }
  return Object.values(days);
}
