import { api } from '@watthall/core/endpoints';

import { defineRoute } from '../../lib/routes';
import { assertCurrentVersion } from '../../lib/versions';
import { changeAutomation } from '../automation/service';
import { assertNoOverlap, assertValidScheduleTargets } from './checks';
import {
  deleteSchedule,
  getSchedule,
  insertSchedule,
  listSchedules,
  updateSchedule,
} from './queries';

export const scheduleRoutes = [
  defineRoute(api.schedules.list, ({ location }, { pool }) => listSchedules(pool, location.id)),

  defineRoute(api.schedules.get, ({ params }, { pool }) => getSchedule(pool, params.id)),

  defineRoute(api.schedules.create, async ({ body, ...scope }, { pool }) => {
    const scheduleId = await changeAutomation(pool, scope, (client, automation) => {
      assertValidScheduleTargets(automation, body);
      assertNoOverlap(automation, body);
      return insertSchedule(client, scope.location.id, body);
    });
    return getSchedule(pool, scheduleId);
  }),

  defineRoute(api.schedules.update, async ({ params, body, ...scope }, { pool }) => {
    await changeAutomation(pool, scope, async (client, automation) => {
      const schedule = await getSchedule(client, params.id);
      assertCurrentVersion(schedule, body.version);
      const changedSchedule = { ...schedule, ...body };
      // A schedule whose last device with levels is gone can still be renamed or disabled.
      if (body.targetIds || body.slots) assertValidScheduleTargets(automation, changedSchedule);
      assertNoOverlap(automation, changedSchedule);
      await updateSchedule(client, changedSchedule);
    });
    return getSchedule(pool, params.id);
  }),

  defineRoute(api.schedules.delete, ({ params, ...scope }, { pool }) =>
    changeAutomation(pool, scope, (client) => deleteSchedule(client, params.id)),
  ),
];
