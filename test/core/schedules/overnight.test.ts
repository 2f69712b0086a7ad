import { joinOvernightSlots, splitOvernightSlot } from '@watthall/core/schedules/overnight';
import { describe, expect, it } from 'vitest';

import { createSlot } from '../engine/support/fixtures';

describe('splitOvernightSlot', () => {
  it.each([
    ['Fri 22:00-06:00', ['Fri 22:00-24:00', 'Sat 00:00-06:00']],
    ['Sat 22:00-06:00', ['Sat 22:00-24:00', 'Sun 00:00-06:00']],
    ['Fri 22:00-00:00', ['Fri 22:00-24:00']],
    ['Fri 08:00-18:00', ['Fri 08:00-18:00']],
  ])('stores %s as %s', (period, expectedPeriods) => {
    expect(splitOvernightSlot(createSlot(period, 40))).toEqual(
      expectedPeriods.map((expected) => createSlot(expected, 40)),
    );
  });
});

describe('joinOvernightSlots', () => {
  it('restores consecutive nights', () => {
    const slots = ['Fri', 'Sat', 'Sun'].map((name) => createSlot(`${name} 22:00-06:00`, 40));
    expect(joinOvernightSlots(slots.flatMap(splitOvernightSlot))).toEqual(slots);
  });

  it.each([
    {
      name: 'different levels',
      slots: [createSlot('Fri 22:00-24:00', 40), createSlot('Sat 00:00-06:00', 20)],
    },
    {
      name: 'different actions',
      slots: [createSlot('Fri 22:00-24:00'), createSlot('Sat 00:00-06:00', 'off')],
    },
    {
      name: 'a total of 24 hours',
      slots: [createSlot('Fri 06:00-24:00'), createSlot('Sat 00:00-06:00')],
    },
  ])('does not join slots with $name', ({ slots }) => {
    expect(joinOvernightSlots(slots)).toEqual(slots);
  });
});
