import { MAX_READING_AGE_MS } from '../readings/metrics';
import type { Reading } from '../readings/reading';
import { HOUR_MS, SECONDS_PER_HOUR, type Interval } from '../time/durations';
import {
  addToElement,
  createQuarterHours,
  forEachOverlap,
  type QuarterHours,
} from './quarterHours';

// Every list of readings is in time order, and includes the nearest one on each side of `range`.

/** A register reading that cleaning did not skip. */
export interface KeptReading extends Reading {
  isReset?: boolean;
}

function forEachStep(
  readings: KeptReading[],
  visit: (step: Interval, from: Reading, to: KeptReading) => void,
): void {
  let previous: Reading | undefined;
  for (const reading of readings) {
    if (previous) visit({ start: previous.ts, end: reading.ts }, previous, reading);
    previous = reading;
  }
}

function isGap(step: Interval): boolean {
  return step.end - step.start > MAX_READING_AGE_MS;
}

export function listGaps(readings: Reading[]): Interval[] {
  const gaps: Interval[] = [];
  forEachStep(readings, (step) => {
    if (isGap(step)) gaps.push(step);
  });
  return gaps;
}

/** Time-weighted means. A reading holds until the next one, unless that step is a gap. */
export function aggregateMeans(readings: Reading[], range: Interval): QuarterHours {
  const quarterHours = createQuarterHours(range);
  const { values, coveredSeconds } = quarterHours;
  forEachStep(readings, (step, from) => {
    if (isGap(step)) return;
    forEachOverlap(range, step, (index, seconds) => {
      addToElement(values, index, from.value * seconds);
      addToElement(coveredSeconds, index, seconds);
    });
  });
  values.forEach((sum, index) => (values[index] = sum / coveredSeconds[index]!));
  return quarterHours;
}

/** The share of time that a device is on. The newer of its state and level counts; on a tie, off. */
export function aggregateOnTime(
  { state, level }: Record<'state' | 'level', Reading[]>,
  range: Interval,
): QuarterHours {
  const readings = state
    .concat(level)
    .map(({ ts, value }) => ({ ts, value: Math.sign(value) }))
    .sort((left, right) => left.ts - right.ts || right.value - left.value);
  return aggregateMeans(readings, range);
}

interface EnergySources {
  register: KeptReading[];
  /** Signed kW; below 0 is export. */
  power: Reading[];
  direction: 'import' | 'export';
}

/** The register's rise, spread evenly over each step; outside the register's span, kW × time. */
export function aggregateEnergy(
  { register, power, direction }: EnergySources,
  range: Interval,
): QuarterHours {
  const quarterHours = createQuarterHours(range);
  const { values, coveredSeconds, estimatedKwh } = quarterHours;

  function addEnergy(step: Interval, kw: number): void {
    forEachOverlap(range, step, (index, seconds) => {
      const kwh = (kw * seconds) / SECONDS_PER_HOUR;
      addToElement(values, index, kwh);
      if (isGap(step)) addToElement(estimatedKwh, index, kwh);
      else addToElement(coveredSeconds, index, seconds);
    });
  }

  forEachStep(register, (step, from, to) => {
    const hours = (step.end - step.start) / HOUR_MS;
    if (!to.isReset) addEnergy(step, (to.value - from.value) / hours);
  });

  const registerStart = register[0]?.ts ?? Infinity;
  const registerEnd = register.at(-1)?.ts ?? Infinity;
  forEachStep(power, (step, from) => {
    if (isGap(step)) return;
    const kw = Math.max(0, direction === 'import' ? from.value : -from.value);
    const { start, end } = step;
    if (start < registerStart) addEnergy({ start, end: Math.min(end, registerStart) }, kw);
    if (end > registerEnd) addEnergy({ start: Math.max(start, registerEnd), end }, kw);
  });
  return quarterHours;
}
