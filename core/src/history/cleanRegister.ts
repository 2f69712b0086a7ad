import type { Reading } from '../readings/reading';
import { roundFigure } from '../reports/arithmetic';
import { HOUR_MS } from '../time/durations';

/** "Soon after" a reading is the next five readings or the next hour, whichever holds more. */
export const LOOKAHEAD_COUNT = 5;
export const LOOKAHEAD_MS = HOUR_MS;

const MAX_RISE_FROM_ZERO_RATIO = 10;

/** A reading that is a reset, or that is skipped (every other kind). */
export interface RegisterEvent extends Reading {
  kind: 'spike' | 'dip' | 'zero' | 'reset';
  /** The last kept reading before this one. */
  previous: Reading;
}

export interface CleaningContext {
  maxKw: number;
  /** The last kept reading before the list. */
  lastKept?: Reading;
  /** The first non-zero value after the list. */
  nextNonZeroValue?: number;
}

export function isSkipped(event: RegisterEvent | undefined): boolean {
  return event !== undefined && event.kind !== 'reset';
}

/** Answers questions about what follows a reading, in constant time while the register behaves. */
class Lookahead {
  private readonly nextFallIndexes: Float64Array;
  private readonly nextNonZeroValues: Float64Array;

  constructor(
    private readonly readings: Reading[],
    nextNonZeroValue = Infinity,
  ) {
    this.nextFallIndexes = new Float64Array(readings.length);
    this.nextNonZeroValues = new Float64Array(readings.length);
    let nextFallIndex = readings.length;
    for (let index = readings.length - 1; index >= 0; index -= 1) {
      this.nextFallIndexes[index] = nextFallIndex;
      this.nextNonZeroValues[index] = nextNonZeroValue;
      const { value } = readings[index]!;
      if (index > 0 && value < readings[index - 1]!.value) nextFallIndex = index;
      if (value !== 0) nextNonZeroValue = value;
    }
  }

  /** Returns Infinity when no non-zero reading follows. */
  getNextNonZeroValue(index: number): number {
    return this.nextNonZeroValues[index]!;
  }

  /** Whether a non-zero reading soon after `index` is below it, but not below `minValue`. */
  hasLowerValueSoon(index: number, minValue: number): boolean {
    const { value } = this.readings[index]!;
    let laterIndex = this.nextFallIndexes[index]!;
    while (this.isSoon(index, laterIndex)) {
      const laterValue = this.readings[laterIndex]!.value;
      if (laterValue < value && laterValue !== 0 && laterValue >= minValue) return true;
      // After a reading at or above `value`, none is below it before the next fall.
      laterIndex = laterValue < value ? laterIndex + 1 : this.nextFallIndexes[laterIndex]!;
    }
    return false;
  }

  /** Returns the index of the first matching reading soon after `index`, or -1. */
  private findIndexSoon(index: number, matches: (value: number) => boolean): number {
    for (let laterIndex = index + 1; this.isSoon(index, laterIndex); laterIndex += 1) {
      if (matches(this.readings[laterIndex]!.value)) return laterIndex;
    }
    return -1;
  }

  hasValueSoon(index: number, matches: (value: number) => boolean): boolean {
    return this.findIndexSoon(index, matches) !== -1;
  }

  /** The rate, in kWh per millisecond, of the first step soon after `index` that rises above it. */
  findNextRiseRate(index: number): number | undefined {
    const { value } = this.readings[index]!;
    const riseIndex = this.findIndexSoon(index, (laterValue) => laterValue > value);
    if (riseIndex === -1) return undefined;
    const to = this.readings[riseIndex]!;
    const from = this.readings.slice(index, riseIndex).findLast((item) => item.value === value)!;
    return (to.value - from.value) / (to.ts - from.ts);
  }

  private isSoon(index: number, laterIndex: number): boolean {
    if (laterIndex >= this.readings.length) return false;
    return (
      laterIndex - index <= LOOKAHEAD_COUNT ||
      this.readings[laterIndex]!.ts - this.readings[index]!.ts <= LOOKAHEAD_MS
    );
  }
}

/** Finds the resets and the readings to skip among `readings`, which are in time order. */
export function cleanRegister(readings: Reading[], context: CleaningContext): RegisterEvent[] {
  const lookahead = new Lookahead(readings, context.nextNonZeroValue);

  function classifyFall(reading: Reading, index: number, previous: Reading) {
    if (reading.value === 0 && lookahead.getNextNonZeroValue(index) >= previous.value)
      return 'zero';
    return lookahead.hasValueSoon(index, (value) => value >= previous.value) ? 'dip' : 'reset';
  }

  function classifyRise(reading: Reading, index: number, previous: Reading) {
    if (lookahead.hasLowerValueSoon(index, previous.value)) return 'spike';

    const rise = reading.value - previous.value;
    const stepMs = reading.ts - previous.ts;
    if (roundFigure(rise) > context.maxKw * Math.max(1, stepMs / HOUR_MS)) return 'reset';
    if (previous.value !== 0) return undefined;
    const nextRate = lookahead.findNextRiseRate(index) ?? Infinity;
    return roundFigure(rise / stepMs / nextRate) > MAX_RISE_FROM_ZERO_RATIO ? 'reset' : undefined;
  }

  const events: RegisterEvent[] = [];
  let previous = context.lastKept;
  readings.forEach((reading, index) => {
    if (previous && reading.value !== previous.value) {
      const classify = reading.value < previous.value ? classifyFall : classifyRise;
      const kind = classify(reading, index, previous);
      if (kind) events.push({ ...reading, kind, previous });
      if (kind && kind !== 'reset') return;
    }
    previous = reading;
  });
  return events;
}
