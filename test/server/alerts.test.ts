import { randomUUID } from 'node:crypto';

import { api } from '@watthall/core/endpoints';
import {
  deleteOldAlertsJob,
  MAX_ALERTS_PER_KIND,
  raiseOfflineAlertsJob,
} from '@watthall/server/features/alerts/jobs';
import { startJobs } from '@watthall/server/lib/jobs';
import { beforeEach, describe, expect, test } from 'vitest';

import { runJob } from '../support/server/jobs';
import { createMember } from '../support/server/organizations';
import { setUpTestServer } from '../support/server/setUpTestServer';
import { createSite, getRelativeTimestamp } from '../support/server/site';

const server = setUpTestServer();

let site;
let firing;
let writeFailure;

beforeEach(async () => {
  site = await createSite(server);
  const fan = await site.addDevice({ name: 'Fan' });
  const rule = await site.addRule(await site.addSensor(), [fan]);
  firing = { kind: 'ruleFired', ruleId: rule.id, reading: { metric: 'co2', value: 1200 } };
  writeFailure = { kind: 'writeStatus', channel: fan.channel, failing: true };
});

function listAlerts(query = {}, member = site.admin) {
  return member.call(api.alerts.list, { query });
}

function markRead(lastReadId) {
  return site.admin.call(api.alerts.markRead, { body: { lastReadId } });
}

describe('raising', () => {
  test('a firing raises one alert, even if its event is repeated', async () => {
    const event = { ...firing, id: randomUUID() };
    await site.sendEvents(event);
    await site.sendEvents(event);
    expect((await listAlerts()).items).toMatchObject([
      { subjectName: 'Fresh air', locationName: 'Harbour Office', reading: firing.reading },
    ]);
  });

  test('a write failure that is reported again raises no second alert', async () => {
    await site.sendEvents(writeFailure);
    await site.sendEvents(writeFailure);
    expect((await listAlerts()).items).toMatchObject([{ kind: 'writeFailed', subjectName: 'Fan' }]);
  });

  test('a write failure after a recovery raises a new alert', async () => {
    await site.sendEvents(writeFailure, { ...writeFailure, failing: false }, writeFailure);
    expect((await listAlerts()).items).toHaveLength(2);
  });

  test('an outage raises one alert, however often the job runs', async () => {
    await site.setControllerLastSeen(getRelativeTimestamp(-6));
    await runJob(server, raiseOfflineAlertsJob);
    await runJob(server, raiseOfflineAlertsJob);
    expect((await listAlerts()).items).toMatchObject([
      { kind: 'controllerOffline', subjectId: site.controller.id },
    ]);
  });

  test('a server that has just started raises no alert for its own outage', async () => {
    await site.setControllerLastSeen(getRelativeTimestamp(-6));
    const stopJobs = startJobs([raiseOfflineAlertsJob], server.context);
    await stopJobs();
    expect((await listAlerts()).items).toEqual([]);
  });

  test('a controller that has never connected raises no alert', async () => {
    await runJob(server, raiseOfflineAlertsJob);
    expect((await listAlerts()).items).toEqual([]);
  });
});

describe('listing', () => {
  test("the list and the unread count follow the user's preferences", async () => {
    await site.sendEvents(firing, writeFailure);
    await site.admin.call(api.account.updatePreferences, { body: { alertKinds: ['writeFailed'] } });
    expect(await listAlerts()).toMatchObject({ items: [{ kind: 'writeFailed' }], unreadCount: 1 });
  });

  test('pages list the alerts of one batch newest first', async () => {
    await site.sendEvents({ ...firing, ts: getRelativeTimestamp(-10) }, writeFailure);
    const { nextCursor: cursor } = await listAlerts({ limit: 1 });
    const lastPage = await listAlerts({ limit: 1, cursor });
    expect(lastPage).toMatchObject({ items: [{ kind: 'ruleFired' }], nextCursor: null });
  });

  test('an alert that arrives after marking is unread, whatever lastReadId was', async () => {
    await site.sendEvents(firing);
    await markRead(1_000_000_000);
    await site.sendEvents(writeFailure);
    expect(await listAlerts()).toMatchObject({
      items: [{ unread: true }, { unread: false }],
      unreadCount: 1,
    });
  });

  test('each member has their own read marker', async () => {
    const viewer = await createMember(server, site.organization, 'viewer');
    await site.sendEvents(firing);
    await markRead((await listAlerts()).items[0].id);
    expect((await listAlerts({}, viewer)).unreadCount).toBe(1);
  });
});

describe('retention', () => {
  test('alerts older than 90 days are deleted', async () => {
    await site.sendEvents(firing);
    await server.pool.query(`update alerts set created_at = now() - interval '91 days'`);
    await runJob(server, deleteOldAlertsJob);
    expect((await listAlerts()).items).toEqual([]);
  });

  test('excess firings are deleted without displacing a fault', async () => {
    await site.sendEvents(writeFailure, firing);
    await server.pool.query(
      `insert into alerts (org_id, location_id, kind, ts, subject_id, subject_name)
       select org_id, location_id, kind, ts, subject_id, subject_name
       from alerts, generate_series(1, $2) where subject_id = $1`,
      [firing.ruleId, MAX_ALERTS_PER_KIND],
    );
    await runJob(server, deleteOldAlertsJob);
    expect((await listAlerts()).unreadCount).toBe(MAX_ALERTS_PER_KIND + 1);
  });
});
