import type { EndpointInput } from '@watthall/core/api/endpoint';
import { api } from '@watthall/core/endpoints';
import type { Slot } from '@watthall/core/schedules/schemas';

import type { ApiClient } from '../server/apiClient';

const MONDAY_TO_THURSDAY = [1, 2, 3, 4];
const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

type FindId = (name: string) => string;

function createSlots(weekdays: number[], start: string, end: string, level?: number): Slot[] {
  return weekdays.map((weekday) => ({
    weekday,
    start,
    end,
    action: level ? 'setLevel' : 'on',
    level,
  }));
}

function listSchedules(findId: FindId): EndpointInput<typeof api.schedules.create, 'body'>[] {
  const lightIds = [findId('Open plan lights'), findId('Lobby spots')];
  return [
    {
      name: 'Office lights',
      targetIds: lightIds,
      sweepMin: 120,
      slots: [
        ...createSlots(MONDAY_TO_THURSDAY, '07:00', '12:00', 80),
        ...createSlots(MONDAY_TO_THURSDAY, '12:00', '18:00', 60),
        ...createSlots(MONDAY_TO_THURSDAY, '18:00', '21:00', 25),
        ...createSlots([5], '07:00', '18:00', 80),
        ...createSlots([6], '09:00', '13:00', 25),
      ],
    },
    {
      name: 'Ventilation',
      targetIds: [findId('Garage extractor')],
      slots: createSlots(MONDAY_TO_FRIDAY, '07:30', '18:30', 30),
    },
    {
      name: 'Hot water',
      targetIds: [findId('Water heater')],
      slots: createSlots(MONDAY_TO_FRIDAY, '06:00', '09:00'),
    },
    {
      name: 'Summer hours',
      targetIds: lightIds,
      enabled: false,
      slots: createSlots(MONDAY_TO_FRIDAY, '07:00', '15:00', 40),
    },
  ];
}

function listRules(findId: FindId): EndpointInput<typeof api.rules.create, 'body'>[] {
  return [
    {
      name: 'Peak guard',
      event: { kind: 'meter', sourceId: findId('Main incomer'), comparator: 'gt', threshold: 55 },
      action: {
        targetIds: [findId('Open plan lights')],
        action: 'setLevel',
        level: 30,
        durationMin: 20,
        onlyLower: true,
      },
    },
    {
      name: 'Fresh air',
      event: { kind: 'sensor', sourceId: findId('Board room'), comparator: 'gt', threshold: 1000 },
      action: {
        targetIds: [findId('Board room fan')],
        action: 'setLevel',
        level: 70,
        durationMin: 15,
        repeatWhileTrue: true,
      },
    },
    {
      name: 'Stair motion',
      event: { kind: 'input', sourceId: findId('Stair motion'), threshold: 1 },
      action: {
        targetIds: [findId('Stairs')],
        action: 'on',
        durationMin: 5,
        repeatWhileTrue: true,
      },
    },
    {
      name: 'Car park at dusk',
      event: { kind: 'timer', mode: 'sunset', threshold: 0 },
      action: { targetIds: [findId('Car park')], action: 'on', durationMin: 300 },
    },
  ];
}

/** Gives the demo office a group, schedules, rules and closed days. */
export async function seedAutomation(admin: ApiClient, locationId: string): Promise<void> {
  const params = { id: locationId };
  const { devices, sensors, inputs } = await admin.call(api.live.get, { params });
  const deviceIds = devices.filter(({ name }) => name.startsWith('Open plan')).map(({ id }) => id);
  const group = await admin.call(api.groups.create, {
    params,
    body: { name: 'Open plan lights', deviceIds },
  });

  const findId: FindId = (name) => {
    const record = [group, ...devices, ...sensors, ...inputs].find(
      (candidate) => candidate.name === name,
    );
    if (!record) throw new Error(`The demo office has no unit or group named "${name}"`);
    return record.id;
  };
  for (const body of listSchedules(findId))
    await admin.call(api.schedules.create, { params, body });
  for (const body of listRules(findId)) await admin.call(api.rules.create, { params, body });

  const year = new Date().getFullYear();
  await admin.call(api.locations.setClosedDays, {
    params,
    body: [
      { name: 'May Day', from: `${year}-05-01`, to: `${year}-05-01` },
      { name: 'Christmas', from: `${year}-12-24`, to: `${year}-12-26` },
    ],
  });
}
