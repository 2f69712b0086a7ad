import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import type { ControlStatus } from '@watthall/core/devices/control';
import type { Device } from '@watthall/core/devices/schemas';
import { listNowAndNext } from '@watthall/core/live/nowAndNext';

import { buildTimestamp } from '../../support/app/liveRecords';
import { buildDevice, buildLive } from '../../support/app/records';

const SCHEDULE = { kind: 'schedule', id: randomUUID(), name: 'Office lights' } as const;
const RULE = { kind: 'rule', id: randomUUID(), name: 'Fresh air' } as const;
const RUN: ControlStatus = { cause: RULE, until: buildTimestamp('14:32'), next: null };

function buildScheduledLight(name: string, next: Partial<ControlStatus['next']> = {}) {
  return buildDevice({
    name,
    control: {
      cause: SCHEDULE,
      until: null,
      next: { state: 'on', level: 25, at: buildTimestamp('18:00'), cause: SCHEDULE, ...next },
    },
  });
}

function buildHeldLight(name: string, until: string | null) {
  return buildDevice({
    name,
    control: { cause: { kind: 'hold', id: randomUUID() }, until, next: null },
  });
}

function listEntries(...devices: Device[]) {
  return listNowAndNext(buildLive({ devices }));
}

function listGroupNames(...devices: Device[]) {
  return listEntries(...devices).map((entry) => entry.devices.map(({ name }) => name));
}

describe('listNowAndNext', () => {
  it('groups devices with the same upcoming change', () => {
    expect(listEntries(buildScheduledLight('East'), buildScheduledLight('West'))).toMatchObject([
      {
        kind: 'upcoming',
        cause: SCHEDULE,
        output: { level: 25 },
        time: buildTimestamp('18:00'),
        devices: [{ name: 'East' }, { name: 'West' }],
      },
    ]);
  });

  it.each([
    ['level', { level: 30 }],
    ['time', { at: buildTimestamp('19:00') }],
    ['schedule', { cause: { ...SCHEDULE, id: randomUUID() } }],
  ])('keeps changes with a different %s apart', (_field, next) => {
    expect(listGroupNames(buildScheduledLight('East'), buildScheduledLight('West', next))).toEqual([
      ['East'],
      ['West'],
    ]);
  });

  it('groups plain and dimmable lights that go off together', () => {
    const dimmable = buildScheduledLight('Dimmable', { state: 'off', level: 0 });
    const plain = buildScheduledLight('Plain', { state: 'off', level: null });
    expect(listGroupNames(dimmable, plain)).toEqual([['Dimmable', 'Plain']]);
  });

  it('groups the holds of one group command', () => {
    const east = buildHeldLight('East', '2027-01-07T16:00:01+01:00');
    const west = buildHeldLight('West', '2027-01-07T16:00:02+01:00');
    expect(listGroupNames(east, west)).toEqual([['East', 'West']]);
  });

  it('orders runs, holds and upcoming changes, each by time', () => {
    const names = listGroupNames(
      buildScheduledLight('Late change', { at: buildTimestamp('21:00') }),
      buildScheduledLight('Early change'),
      buildHeldLight('Open-ended hold', null),
      buildHeldLight('Timed hold', buildTimestamp('22:00')),
      buildDevice({ name: 'Run', control: RUN }),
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
      at: buildTimestamp('14:32'),
      cause: { ...RULE, kind: 'ruleEnd' },
    } as const;
    expect(listEntries(buildDevice({ name: 'Fan', control: { ...RUN, next } }))).toMatchObject([
      { kind: 'ruleRun' },
    ]);
  });

  it.each<[string, Partial<Device>]>([
    ['a rule without a duration', { control: { ...RUN, until: null } }],
    ['a run whose end has passed', { control: { ...RUN, until: buildTimestamp('14:00') } }],
    ['a device in an unknown state', { control: RUN, state: 'unknown' }],
    [
      'a device that did not accept the write',
      { control: RUN, writeFailedAt: buildTimestamp('14:17') },
    ],
  ])('lists no run for %s', (_description, overrides) => {
    expect(listEntries(buildDevice(overrides))).toEqual([]);
  });
});
