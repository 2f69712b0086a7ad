import { HOUR_MS, MINUTE_MS } from '@watthall/core/time/durations';
import fc from 'fast-check';

/** The cleaning rules of docs/history.md, applied literally to a whole series. */
export function cleanRegisterLiterally(readings, maxKw) {
  const events = [];
  let kwh = 0;
  let lastKept = readings[0];
  for (const [index, reading] of readings.entries()) {
    const later = readings.slice(index + 1);
    const soon = later.filter(({ ts }, position) => position < 5 || ts - reading.ts <= HOUR_MS);
    const rise = reading.value - lastKept.value;
    const hours = (reading.ts - lastKept.ts) / HOUR_MS;
    const nextNonZero = later.find(({ value }) => value !== 0);

    let kind;
    if (
      rise > 0 &&
      soon.some(({ value }) => value !== 0 && value < reading.value && value >= lastKept.value)
    )
      kind = 'spike';
    else if (rise < 0 && reading.value === 0 && !(nextNonZero?.value < lastKept.value))
      kind = 'zero';
    else if (rise < 0 && soon.some(({ value }) => value >= lastKept.value)) kind = 'dip';
    else if (rise < 0 || rise > maxKw * Math.max(1, hours)) kind = 'reset';
    else if (
      rise > 0 &&
      lastKept.value === 0 &&
      rise / hours > 10.000001 * getNextRiseKw(reading, soon)
    )
      kind = 'reset';

    if (kind) events.push({ ts: reading.ts, kind });
    else kwh += rise;
    if (!kind || kind === 'reset') lastKept = reading;
  }
  return { events, kwh };
}

function getNextRiseKw(reading, soon) {
  let from = reading;
  for (const next of soon) {
    if (next.value > from.value) return (next.value - from.value) / ((next.ts - from.ts) / HOUR_MS);
    if (next.value === from.value) from = next;
  }
  return Infinity;
}

const episodeArbitrary = fc.record({
  behavior: fc.constantFrom(
    'rise',
    'rise',
    'rise',
    'flat',
    'spike',
    'dip',
    'zero',
    'restart',
    'replace',
  ),
  readingCount: fc.oneof(fc.integer({ min: 1, max: 3 }), fc.integer({ min: 1, max: 25 })),
  stepMinutes: fc.constantFrom(1, 7, 15, 60, 65, 66, 400),
  amount: fc.integer({ min: 1, max: 40 }),
});

/** A register that rises, stalls, spikes, dips, shows zeros, restarts and is replaced. */
export function createRegisterArbitrary(start) {
  return fc
    .array(episodeArbitrary, { minLength: 1, maxLength: 14, size: 'max' })
    .map((episodes) => {
      let ts = start;
      let total = 100;
      return episodes.flatMap(({ behavior, readingCount, stepMinutes, amount }) => {
        if (behavior === 'restart') total = 0;
        if (behavior === 'replace') total = amount * 200;
        return Array.from({ length: readingCount }, () => {
          ts += stepMinutes * MINUTE_MS;
          if (behavior === 'rise') total += amount;
          const faultyValues = {
            spike: total + amount * 30,
            dip: Math.max(0, total - amount),
            zero: 0,
          };
          return { ts, value: faultyValues[behavior] ?? total };
        });
      });
    });
}
