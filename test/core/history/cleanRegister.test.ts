import { cleanRegister } from '@watthall/core/history/cleanRegister';
import { HOUR_MS, MINUTE_MS } from '@watthall/core/time/durations';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { cleanRegisterLiterally, createRegisterArbitrary } from '../../support/history/registers';

function listKinds(values, stepMs, maxKw = 2000) {
  const readings = values.map((value, index) => ({ ts: index * stepMs, value }));
  return cleanRegister(readings, { maxKw }).map((event) => event.kind);
}

test('looks five readings ahead when they span more than an hour', () => {
  expect(listKinds([100, 50, 51, 52, 53, 54, 100], HOUR_MS)).toEqual(Array(5).fill('dip'));
  expect(listKinds([100, 50, 51, 52, 53, 54, 55, 100], HOUR_MS)).toEqual(['reset']);
});

test('looks an hour ahead when it holds more than five readings', () => {
  expect(listKinds([100, ...Array(60).fill(50), 100], MINUTE_MS)).toEqual(Array(60).fill('dip'));
  expect(listKinds([100, ...Array(61).fill(50), 100], MINUTE_MS)).toEqual(['reset']);
});

test('allows a short step the rise of a whole hour at maxKw', () => {
  expect(listKinds([10.1, 20.1], MINUTE_MS, 10)).toEqual([]);
  expect(listKinds([10.1, 20.2], MINUTE_MS, 10)).toEqual(['reset']);
});

test('allows a long step maxKw for each of its hours', () => {
  expect(listKinds([10, 40], 3 * HOUR_MS, 10)).toEqual([]);
  expect(listKinds([10, 41], 3 * HOUR_MS, 10)).toEqual(['reset']);
});

test('counts the first tick of a coarse register that starts at 0', () => {
  expect(listKinds([0, ...Array(30).fill(0.1), 0.2], MINUTE_MS)).toEqual([]);
});

test('skips zeros that nothing follows yet', () => {
  expect(listKinds([100, 101, 0, 0], HOUR_MS)).toEqual(['zero', 'zero']);
});

test('agrees with the rules applied literally', () => {
  fc.assert(
    fc.property(createRegisterArbitrary(0), fc.constantFrom(20, 2000), (readings, maxKw) => {
      expect(cleanRegister(readings, { maxKw })).toMatchObject(
        cleanRegisterLiterally(readings, maxKw).events,
      );
    }),
  );
});
