import { findOverlaps } from '@watthall/core/schedules/overlap';
import { expect, it } from 'vitest';

import { createSlot } from '../engine/support/fixtures';

const MORNING_SLOT = createSlot('Mon 08:00-12:00');
const LUNCH_SLOT = createSlot('Mon 11:00-13:00');
const SAVED = {
  id: 'saved',
  name: 'Office',
  targetIds: ['lamp'],
  slots: [MORNING_SLOT],
  enabled: true,
};
const CANDIDATE = { targetIds: ['lamp'], slots: [LUNCH_SLOT] };

it('names the slot, the other slot, its schedule and the device', () => {
  const slots = [createSlot('Tue 08:00-09:00'), LUNCH_SLOT];
  expect(findOverlaps({ ...CANDIDATE, slots }, [SAVED], [])).toEqual([
    {
      slotIndex: 1,
      otherSlotIndex: 0,
      otherSlot: MORNING_SLOT,
      otherSchedule: { id: 'saved', name: 'Office' },
      deviceIds: ['lamp'],
    },
  ]);
});

it('expands the groups of both schedules', () => {
  const groups = [
    { id: 'hall', deviceIds: ['lamp', 'fan'] },
    { id: 'office', deviceIds: ['fan', 'heater'] },
  ];
  const overlaps = findOverlaps(
    { ...CANDIDATE, targetIds: ['hall'] },
    [{ ...SAVED, targetIds: ['office'] }],
    groups,
  );
  expect(overlaps).toMatchObject([{ deviceIds: ['fan'] }]);
});

it('reports an overlap within the candidate once, at the later slot', () => {
  expect(findOverlaps({ ...CANDIDATE, slots: [MORNING_SLOT, LUNCH_SLOT] }, [], [])).toMatchObject([
    { slotIndex: 1, otherSlotIndex: 0, otherSchedule: null },
  ]);
});

it.each([
  { name: 'a touching slot', candidate: { slots: [createSlot('Mon 12:00-13:00')] } },
  { name: 'another weekday', candidate: { slots: [createSlot('Tue 08:00-12:00')] } },
  { name: 'another device', candidate: { targetIds: ['fan'] } },
  { name: 'its own saved version', candidate: { id: 'saved' } },
  { name: 'a disabled schedule', saved: { enabled: false } },
])('finds no overlap with $name', ({ candidate, saved }) => {
  expect(findOverlaps({ ...CANDIDATE, ...candidate }, [{ ...SAVED, ...saved }], [])).toEqual([]);
});
