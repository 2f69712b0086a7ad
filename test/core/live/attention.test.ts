import { describe, expect, it } from 'vitest';

import type { Cause } from '@watthall/core/devices/control';
import { listAttentionItems } from '@watthall/core/live/attention';
import type { Live } from '@watthall/core/live/schemas';

import { buildInput, buildTimestamp } from '../../support/app/liveRecords';
import { buildController, buildDevice, buildLive, buildSensor } from '../../support/app/records';

function listReasons(overrides: Partial<Live>) {
  return listAttentionItems(buildLive(overrides)).map(
    ({ subjectName, reason }) => `${subjectName}: ${reason}`,
  );
}

function buildLight(kind: Cause['kind'], until: string | null = null) {
  return buildDevice({ name: 'Lobby', control: { cause: { kind }, until, next: null } });
}

describe('listAttentionItems', () => {
  it('lists nothing for a healthy location', () => {
    expect(
      listReasons({
        devices: [buildLight('command')],
        sensors: [buildSensor()],
        inputs: [buildInput()],
      }),
    ).toEqual([]);
  });

  it('lists an unreachable device with a failing write once, with the time of the failure', () => {
    const writeFailedAt = buildTimestamp('13:58');
    const live = buildLive({
      devices: [buildDevice({ name: 'Extractor', writeFailedAt, reachable: false })],
    });
    expect(listAttentionItems(live)).toMatchObject([
      { reason: 'writeFailed', subjectKind: 'device', time: writeFailedAt },
    ]);
  });

  it.each([
    ['unreachable', { lastSeen: buildTimestamp('11:00') }],
    ['neverSeen', { lastSeen: null, connection: { driver: 'zigbee2mqtt', name: 'kitchen' } }],
    ['notConnected', { lastSeen: null, connection: null }],
  ] as const)('lists a silent sensor as %s', (reason, overrides) => {
    expect(
      listReasons({ sensors: [buildSensor({ name: 'Kitchen', reachable: false, ...overrides })] }),
    ).toEqual([`Kitchen: ${reason}`]);
  });

  it('lists an offline controller instead of its units', () => {
    const controllers = [buildController({ name: 'Basement', online: false })];
    expect(
      listReasons({ controllers, inputs: [buildInput({ name: 'Door', reachable: false })] }),
    ).toEqual(['Basement: controllerOffline']);
  });

  it('lists a controller that has never called as not connected', () => {
    const controllers = [buildController({ name: 'Basement', online: false, lastSeen: null })];
    expect(listReasons({ controllers })).toEqual(['Basement: notConnected']);
  });

  it('puts the most urgent item first', () => {
    const devices = [
      buildDevice({ name: 'Stairs', reachable: false }),
      buildLight('command'),
      buildDevice({ name: 'Extractor', writeFailedAt: buildTimestamp('13:58') }),
    ];
    expect(listReasons({ isOpen: false, devices })).toEqual([
      'Extractor: writeFailed',
      'Lobby: onWhileClosed',
      'Stairs: unreachable',
    ]);
  });

  describe('while the location is closed', () => {
    it.each(['command', 'atDevice', 'initial'] as const)(
      'lists a device that is on with the cause %s',
      (kind) => {
        expect(listReasons({ isOpen: false, devices: [buildLight(kind)] })).toEqual([
          'Lobby: onWhileClosed',
        ]);
      },
    );

    it('lists a device that a disabled schedule left on', () => {
      const cause = { kind: 'schedule', withdrawn: true } as const;
      const devices = [buildDevice({ name: 'Lobby', control: { cause, until: null, next: null } })];
      expect(listReasons({ isOpen: false, devices })).toEqual(['Lobby: onWhileClosed']);
    });

    it.each([
      ['on by a schedule', buildLight('schedule')],
      ['on by a rule', buildLight('rule')],
      ['held on', buildLight('hold')],
      ['dimmed manually during a run', buildLight('atDevice', buildTimestamp('14:30'))],
      ['off', buildDevice({ name: 'Lobby', state: 'off', level: 0 })],
      ['a meter', buildDevice({ name: 'Main', type: 'meter' })],
    ])('ignores a device that is %s', (_description, device) => {
      expect(listReasons({ isOpen: false, devices: [device] })).toEqual([]);
    });
  });
});
