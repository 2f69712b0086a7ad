import { describe, expect, it } from 'vitest';

import { DEFAULT_HOURS } from '@watthall/core/locations/schemas';
import {
  createScheduleDraft,
  createScheduleInput,
  EMPTY_SCHEDULE_DRAFT,
} from '@watthall/core/schedules/draft';
import { findDraftOverlaps } from '@watthall/core/schedules/draftOverlaps';
import {
  copyDaySlots,
  createSlotsFromHours,
  listFreeRanges,
  slotFormSchema,
  suggestTimeRange,
} from '@watthall/core/schedules/editing';
import { scheduleInputSchema } from '@watthall/core/schedules/schemas';

function buildSlot(weekday, start, end) {
  return { weekday, start, end, action: 'on' };
}

function buildDraft(slots, overrides = {}) {
  return { ...EMPTY_SCHEDULE_DRAFT, targetIds: ['light'], slots, ...overrides };
}

const MONDAY_NIGHT = buildSlot(1, '22:00', '06:00');

describe('slot editing', () => {
  it('copies an overnight slot as one, replacing the slots of the target day', () => {
    const slots = copyDaySlots([MONDAY_NIGHT, buildSlot(2, '08:00', '12:00')], 1, [2]);
    expect(slots).toEqual([MONDAY_NIGHT, buildSlot(2, '22:00', '06:00')]);
  });

  it('creates a slot for each open day', () => {
    const hours = [
      { weekday: 0, open: '08:00', close: '18:00', closed: true },
      { weekday: 5, open: '18:00', close: '00:00', closed: false },
      { weekday: 6, open: '18:00', close: '02:00', closed: false },
    ];
    expect(createSlotsFromHours(hours)).toEqual([
      buildSlot(5, '18:00', '24:00'),
      buildSlot(6, '18:00', '02:00'),
    ]);
  });

  it('splits free time at the end of an overnight slot and at the hours of operation', () => {
    expect(listFreeRanges([MONDAY_NIGHT], DEFAULT_HOURS, 2)).toEqual([
      { start: '06:00', end: '08:00' },
      { start: '08:00', end: '18:00' },
      { start: '18:00', end: '24:00' },
    ]);
  });

  it('suggests the first free range from the opening time on', () => {
    expect(suggestTimeRange([buildSlot(1, '08:00', '12:00')], DEFAULT_HOURS, 1)).toEqual({
      start: '12:00',
      end: '18:00',
    });
  });

  it('rejects a slot whose end equals its start', () => {
    const { error } = slotFormSchema.safeParse({
      weekdays: [1],
      start: '08:00',
      end: '08:00',
      action: 'on',
    });
    expect(error.issues).toMatchObject([{ path: ['end'], params: { code: 'emptySlot' } }]);
  });
});

describe('the sweep', () => {
  it.each([
    [['light', 'dimmableLight'], 120],
    [['light', 'motor'], null],
    [[], null],
  ])('for the target types %j defaults to %s', (targetTypes, expectedSweepMin) => {
    expect(createScheduleInput(EMPTY_SCHEDULE_DRAFT, targetTypes).sweepMin).toBe(expectedSweepMin);
  });

  it('stays disabled in a saved schedule of lights', () => {
    const draft = createScheduleDraft(buildDraft([], { sweepMin: null }));
    expect(createScheduleInput(draft, ['light']).sweepMin).toBeNull();
  });

  it('is invalid when enabled with blank minutes', () => {
    const { sweepMin } = createScheduleInput(
      buildDraft([], { hasSweep: true, sweepMin: null }),
      [],
    );
    expect(scheduleInputSchema.shape.sweepMin.safeParse(sweepMin).success).toBe(false);
  });
});

describe('findDraftOverlaps', () => {
  const nightSchedule = {
    ...createScheduleInput(buildDraft([MONDAY_NIGHT]), []),
    id: 'night',
    name: 'Night',
  };

  it('reports two overnight slots once, with their full ranges', () => {
    const slot = buildSlot(1, '23:00', '02:00');
    expect(findDraftOverlaps(buildDraft([slot]), [nightSchedule], [])).toEqual([
      {
        slot,
        otherSlot: MONDAY_NIGHT,
        otherSchedule: { id: 'night', name: 'Night' },
        deviceIds: ['light'],
      },
    ]);
  });

  it('finds an overlap across the end of the week', () => {
    const [saturdayNight, sundayMorning] = [
      buildSlot(6, '22:00', '06:00'),
      buildSlot(0, '05:00', '09:00'),
    ];
    expect(findDraftOverlaps(buildDraft([saturdayNight, sundayMorning]), [], [])).toMatchObject([
      { slot: sundayMorning, otherSlot: saturdayNight, otherSchedule: null },
    ]);
  });

  it('ignores other schedules while the draft is disabled', () => {
    expect(
      findDraftOverlaps(buildDraft([MONDAY_NIGHT], { enabled: false }), [nightSchedule], []),
    ).toEqual([]);
  });
});
