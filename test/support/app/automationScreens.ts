import { randomUUID } from 'node:crypto';

import { api } from '@watthall/core/endpoints';
import { ruleSchema } from '@watthall/core/rules/schemas';
import { scheduleSchema } from '@watthall/core/schedules/schemas';

import { LOCAL_TIME, LOCATION_ID } from './records';

const EMPTY_TRY_OUT = {
  from: '2026-12-31T14:20:00+01:00',
  to: LOCAL_TIME,
  points: [],
  firings: [],
  runs: [],
  totalRunMin: 0,
};

function buildRecord(name) {
  return {
    id: randomUUID(),
    locationId: LOCATION_ID,
    name,
    enabled: true,
    syncStatus: 'synced',
    version: 1,
  };
}

/** Switches the first device of `live` on Monday from 08:00 to 12:00. */
export function buildSchedule(live, overrides = {}) {
  return scheduleSchema.parse({
    ...buildRecord('Office lights'),
    targetIds: [live.devices[0].id],
    slots: [{ weekday: 1, start: '08:00', end: '12:00', action: 'on' }],
    sweepMin: null,
    runsOnClosedDays: false,
    ...overrides,
  });
}

/** Switches the first device of `live` on when its first sensor is above 1000 ppm. */
export function buildRule(live, overrides = {}) {
  return ruleSchema.parse({
    ...buildRecord('Fresh air'),
    event: { kind: 'sensor', sourceId: live.sensors[0].id, comparator: 'gt', threshold: 1000 },
    action: { targetIds: [live.devices[0].id], action: 'on', durationMin: 15 },
    activeHours: 'always',
    lastFiredAt: null,
    runningUntil: null,
    ...overrides,
  });
}

/** Opens the `schedules` or `rules` tab. The server's handlers mutate `records`. */
export function openAutomationScreen(
  app,
  tab,
  records,
  { device = 'tablet', selectedId = '' } = {},
) {
  const findIndex = (params) => records.findIndex(({ id }) => id === params.id);
  app.server.setHandler(api.groups.list, () => []);
  app.server.setHandler(api.rules.tryOut, () => EMPTY_TRY_OUT);
  app.server.setHandler(api[tab].list, () => [...records]);
  app.server.setHandler(api[tab].delete, ({ params }) => void records.splice(findIndex(params), 1));
  app.server.setHandler(api[tab].update, ({ params, body }) => {
    const index = findIndex(params);
    records[index] = { ...records[index], ...body, version: records[index].version + 1 };
    return records[index];
  });
  return app.launchSignedIn(`/locations/${LOCATION_ID}/${tab}?selected=${selectedId}`, { device });
}
