import { createTimestampFormatter } from '@watthall/core/exports/timestampFormatter';
import { DAY_MS, SECOND_MS } from '@watthall/core/time/durations';
import { formatLocalIso } from '@watthall/core/time/zone';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const elapsedMsArbitrary = fc.oneof(
  fc.nat(3 * DAY_MS),
  fc.nat((3 * DAY_MS) / SECOND_MS).map((seconds) => seconds * SECOND_MS),
);

test.each([
  ['Europe/Berlin', '2025-10-25'],
  ['America/St_Johns', '2025-03-08'],
])('the cached formatter equals formatLocalIso across a clock change in %s', (timeZone, date) => {
  fc.assert(
    fc.property(fc.array(elapsedMsArbitrary), (elapsedTimes) => {
      const instants = elapsedTimes.map((elapsedMs) => Date.parse(date) + elapsedMs);
      expect(instants.map(createTimestampFormatter(timeZone))).toEqual(
        instants.map((instant) => formatLocalIso(instant, timeZone)),
      );
    }),
  );
});
