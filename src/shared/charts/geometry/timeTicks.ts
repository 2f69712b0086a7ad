import type { DateStyle } from '@/lib/format/dates';
import { DAY_MS, HOUR_MS } from '@watthall/core/time/durations';

export interface TimeTick {
  /** Epoch milliseconds. */
  time: number;
  /** The location's wall clock as `YYYY-MM-DDTHH:mm`. */
  wallClock: string;
  style: DateStyle | 'time' | 'year';
}

interface TickStep {
  durationMs: number;
  minWidth: number;
  style: TimeTick['style'];
  /** Shifts the ticks from multiples of `durationMs` since the epoch. */
  phaseMs?: number;
  maxRangeMs?: number;
}

const MONTH_MS = 30 * DAY_MS;
const FIRST_MONDAY_MS = 4 * DAY_MS;

const TICK_STEPS: TickStep[] = [
  ...[0.25, 1, 2, 3, 6, 12].map((hours): TickStep => ({
    durationMs: hours * HOUR_MS,
    minWidth: 62,
    style: 'time',
    maxRangeMs: 4 * DAY_MS,
  })),
  {
    durationMs: DAY_MS,
    minWidth: 34,
    style: 'weekdayShort',
    phaseMs: DAY_MS / 2,
    maxRangeMs: 8 * DAY_MS,
  },
  ...[1, 2, 7, 14].map((days): TickStep => ({
    durationMs: days * DAY_MS,
    minWidth: 58,
    style: 'dayMonth',
    phaseMs: FIRST_MONDAY_MS,
  })),
  ...[1, 2, 3, 6, 12, 24].map((months): TickStep => ({
    durationMs: months * MONTH_MS,
    minWidth: 42,
    style: 'monthShort',
  })),
];
const DECADE_STEP: TickStep = { durationMs: 120 * MONTH_MS, minWidth: 0, style: 'monthShort' };

/** Wall clock times are represented as the epoch milliseconds that they would be in UTC. */
function parseWallClockMs(timestamp: string): number {
  return Date.parse(timestamp.replace(/[+-]\d\d:\d\d$/, 'Z'));
}

function listWallClockTicks(start: number, end: number, step: TickStep): number[] {
  const ticks: number[] = [];
  if (step.style === 'monthShort') {
    const year = new Date(start).getUTCFullYear();
    for (let month = 0; Date.UTC(year, month) <= end; month += step.durationMs / MONTH_MS) {
      ticks.push(Date.UTC(year, month));
    }
    return ticks.filter((tick) => tick >= start);
  }
  const { durationMs, phaseMs = 0 } = step;
  const firstTick = Math.ceil((start - phaseMs) / durationMs) * durationMs + phaseMs;
  for (let tick = firstTick; tick <= end; tick += durationMs) ticks.push(tick);
  return ticks;
}

function getTickStyle(wallClock: string, step: TickStep, rangeMs: number): TimeTick['style'] {
  if (step.style === 'monthShort' && wallClock.includes('-01-01T')) return 'year';
  const spansDays = rangeMs > 1.5 * DAY_MS;
  return step.style === 'time' && spansDays && wallClock.endsWith('T00:00')
    ? 'weekdayShort'
    : step.style;
}

/**
 * Returns ticks at round wall clock times that fit into `width`. The app has no time zone data, so
 * each tick takes the UTC offset of the last of `timestamps` (ascending) that precedes it.
 */
export function createTimeTicks(
  range: { from: string; to: string },
  timestamps: string[],
  width: number,
): TimeTick[] {
  const rangeMs = Date.parse(range.to) - Date.parse(range.from);
  const step =
    TICK_STEPS.find(
      ({ durationMs, minWidth, maxRangeMs = Infinity }) =>
        rangeMs <= maxRangeMs && (durationMs / rangeMs) * width >= minWidth,
    ) ?? DECADE_STEP;
  const references = [range.from, ...timestamps, range.to];
  const referenceWallClocks = references.map(parseWallClockMs);

  function convertToEpochMs(wallClockMs: number): number {
    const nextIndex = referenceWallClocks.findIndex((candidate) => candidate >= wallClockMs);
    const isExactMatch = referenceWallClocks[nextIndex] === wallClockMs;
    const next = references[nextIndex] ?? range.to;
    const reference = isExactMatch ? next : (references[nextIndex - 1] ?? range.from);
    return Date.parse(reference) + wallClockMs - parseWallClockMs(reference);
  }

  const ticks = listWallClockTicks(parseWallClockMs(range.from), parseWallClockMs(range.to), step);
  const wallClocksByTime = new Map(
    references.map((ts, index) => [Date.parse(ts), referenceWallClocks[index]]),
  );
  return ticks.flatMap((wallClockMs) => {
    const time = convertToEpochMs(wallClockMs);
    const isSkippedByDst = (wallClocksByTime.get(time) ?? wallClockMs) !== wallClockMs;
    if (isSkippedByDst) return [];
    const wallClock = new Date(wallClockMs).toISOString().slice(0, 16);
    return [{ time, wallClock, style: getTickStyle(wallClock, step, rangeMs) }];
  });
}
