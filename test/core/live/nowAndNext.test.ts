import { describe, expect, it } from 'vitest';

import type { ControlStatus } from '@watthall/core/devices/control';
import type { Device } from '@watthall/core/devices/schemas';
import { listNowAndNext } from '@watthall/core/live/nowAndNext';

import { createDevice, createLive, createTimestamp } from '../../support/liveFixtures';

const SCHEDULE = { kind: 'schedule', id: 'schedule', name: 'Office lights' } as const;
const RULE = { kind: 'rule', id: 'rule', name: 'Fresh air' } as const;
const RUN: ControlStatus = { cause: RULE, until: createTimestamp('14:32'), next: null };

function createScheduledLight(name: string, next: Partial<ControlStatus['next']> = {}) {
  return createDevice(name, {
    control: {
      cause: SCHEDULE,
      until: null,
      next: { state: 'on', level: 25, at: createTimestamp('18:00'), cause: SCHEDULE, ...next },
    },
  });
}

function createHeldLight(name: string, until: string | null) {
  return createDevice(name, {
    control: { cause: { kind: 'hold', id: `command-${name}` }, until, next: null },
  });
}

function listEntries(...devices: Device[]) {
  return listNowAndNext(createLive({ devices }));
}

function listGroupNames(...devices: Device[]) {
  return listEntries(...devices).map((entry) => entry.devices.map(({ name }) => name));
}

describe('listNowAndNext', () => {
  it('groups devices with the same upcoming change', () => {
    expect(listEntries(createScheduledLight('East'), createScheduledLight('West'))).toMatchObject([
      {
        kind: 'upcoming',
        cause: SCHEDULE,
        output: { level: 25 },
        time: createTimestamp('18:00'),
        devices: [{ name: 'East' }, { name: 'West' }],
      },
    ]);
  });

  it.each([
    ['level', { level: 30 }],
    ['time', { at: createTimestamp('19:00') }],
    ['schedule', { cause: { ...SCHEDULE, id: 'other' } }],
  ])('keeps changes with a different %s apart', (_field, next) => {
    expect(
      listGroupNames(createScheduledLight('East'), createScheduledLight('West', next)),
    ).toEqual([['East'], ['West']]);
  });

  it('groups plain and dimmable lights that go off together', () => {
    const dimmable = createScheduledLight('Dimmable', { state: 'off', level: 0 });
    const plain = createScheduledLight('Plain', { state: 'off', level: null });
    expect(listGroupNames(dimmable, plain)).toEqual([['Dimmable', 'Plain']]);
  });

  it('groups the holds of one group command', () => {
    const east = createHeldLight('East', '2026-12-16T16:00:01+01:00');
    const west = createHeldLight('West', '2026-12-16T16:00:02+01:00');
    expect(listGroupNames(east, west)).toEqual([['East', 'West']]);
  });

  it('orders runs, holds and upcoming changes, each by time', () => {
    const names = listGroupNames(
      createScheduledLight('Late change', { at: createTimestamp('21:00') }),
      createScheduledLight('Early change'),
      createHeldLight('Open-ended hold', null),
      createHeldLight('Timed hold', createTimestamp('22:00')),
      createDevice('Run', { control: RUN }),
    );
    expect(names.flat()).toEqual([
      'Run',
      'Timed hold',
      'Open-ended hold',
      'Early change',
      'Late change',
    ]);
  });

  it('does not repeat the end of a run as an upcoming change', () => {
    const next = {
      state: 'off',
      level: 0,
      at: createTimestamp('14:32'),
      cause: { ...RULE, kind: 'ruleEnd' },
    } as const;
    expect(listEntries(createDevice('Fan', { control: { ...RUN, next } }))).toMatchObject([
      { kind: 'ruleRun' },
    ]);
  });

  it.each<[string, Partial<Device>]>([
    ['a rule without a duration', { control: { ...RUN, until: null } }],
    ['a run whose end has passed', { control: { ...RUN, until: createTimestamp('14:00') } }],
    ['a device in an unknown state', { control: RUN, state: 'unknown' }],
    [
      'a device that did not accept the write',
      { control: RUN, writeFailedAt: createTimestamp('14:17') },
    ],
  ])('lists no run for %s', (_description, overrides) => {
    expect(listEntries(createDevice('Fan', overrides))).toEqual([]);
  });
});
