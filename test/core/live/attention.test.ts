import { describe, expect, it } from 'vitest';

import type { Cause } from '@watthall/core/devices/control';
import { listAttentionItems } from '@watthall/core/live/attention';
import type { Live } from '@watthall/core/live/schemas';

import {
  createController,
  createDevice,
  createInput,
  createLive,
  createSensor,
  createTimestamp,
} from '../../support/liveFixtures';

function listReasons(overrides: Partial<Live>) {
  return listAttentionItems(createLive(overrides)).map(
    ({ subjectName, reason }) => `${subjectName}: ${reason}`,
  );
}

function createLight(kind: Cause['kind'], until: string | null = null) {
  return createDevice('Lobby', { control: { cause: { kind }, until, next: null } });
}

describe('listAttentionItems', () => {
  it('lists nothing for a healthy location', () => {
    expect(
      listReasons({
        devices: [createLight('command')],
        sensors: [createSensor('Kitchen')],
        inputs: [createInput('Door')],
      }),
    ).toEqual([]);
  });

  it('lists an unreachable device with a failing write once, with the time of the failure', () => {
    const writeFailedAt = createTimestamp('13:58');
    const live = createLive({
      devices: [createDevice('Extractor', { writeFailedAt, reachable: false })],
    });
    expect(listAttentionItems(live)).toMatchObject([
      { reason: 'writeFailed', subjectKind: 'device', time: writeFailedAt },
    ]);
  });

  it.each([
    ['unreachable', { lastSeen: createTimestamp('11:00') }],
    ['neverSeen', { lastSeen: null, connection: { driver: 'zigbee2mqtt', name: 'kitchen' } }],
    ['notConnected', { lastSeen: null, connection: null }],
  ] as const)('lists a silent sensor as %s', (reason, overrides) => {
    expect(
      listReasons({ sensors: [createSensor('Kitchen', { reachable: false, ...overrides })] }),
    ).toEqual([`Kitchen: ${reason}`]);
  });

  it('lists an offline controller instead of its units', () => {
    const controllers = [createController({ name: 'Basement', online: false })];
    expect(
      listReasons({ controllers, inputs: [createInput('Door', { reachable: false })] }),
    ).toEqual(['Basement: controllerOffline']);
  });

  it('lists a controller that has never called as not connected', () => {
    const controllers = [createController({ name: 'Basement', online: false, lastSeen: null })];
    expect(listReasons({ controllers })).toEqual(['Basement: notConnected']);
  });

  it('puts the most urgent item first', () => {
    const devices = [
      createDevice('Stairs', { reachable: false }),
      createLight('command'),
      createDevice('Extractor', { writeFailedAt: createTimestamp('13:58') }),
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
        expect(listReasons({ isOpen: false, devices: [createLight(kind)] })).toEqual([
          'Lobby: onWhileClosed',
        ]);
      },
    );

    it.each([
      ['on by a schedule', createLight('schedule')],
      ['on by a rule', createLight('rule')],
      ['held on', createLight('hold')],
      ['dimmed by hand during a run', createLight('atDevice', createTimestamp('14:30'))],
      ['off', createDevice('Lobby', { state: 'off', level: 0 })],
      ['a meter', createDevice('Main', { type: 'meter' })],
    ])('ignores a device that is %s', (_description, device) => {
      expect(listReasons({ isOpen: false, devices: [device] })).toEqual([]);
    });
  });
});
