import { api } from '@watthall/core/endpoints';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { ApiClient } from '../../dev/server/apiClient';
import { createDeployment } from '../support/server/serverProcess';
import { createSite } from '../support/server/site';

/** Tells the server's database connections from the test's own. */
const SERVER_SETTINGS = { PGAPPNAME: 'server-under-test' };
const MESSAGES_PER_BATCH = 100;
const HISTORY_START = Date.parse('2025-01-01T00:00:00Z');

let deployment;
let serverProcess;

beforeAll(async () => {
  deployment = await createDeployment();
  serverProcess = await deployment.startProcess(SERVER_SETTINGS);
});
afterAll(() => deployment.stop());

async function restartServer() {
  await serverProcess.kill('SIGKILL');
  serverProcess = await deployment.startProcess(SERVER_SETTINGS);
}

/** One reading a minute, of a register that rises by 1 kWh each time. */
function sendBatch(site, meter, batchIndex) {
  const body = Array.from({ length: MESSAGES_PER_BATCH }, (_, index) => {
    const minute = batchIndex * MESSAGES_PER_BATCH + index;
    return {
      controllerSerial: site.controller.serial,
      ts: new Date(HISTORY_START + minute * 60_000).toISOString(),
      readings: [{ sourceChannel: meter.channel, metric: 'kWh', value: 1000 + minute }],
    };
  });
  return site.controllerClient.call(api.protocol.sendTelemetry, { body });
}

async function countReadings(meter) {
  const { rows } = await deployment.pool.query(
    'select count(*) from readings join series on series.id = series_id where unit_id = $1',
    [meter.id],
  );
  return rows[0].count;
}

/** Blocks inserts of readings until the returned function is called. */
async function blockIngest() {
  const client = await deployment.pool.connect();
  await client.query('begin; lock table readings in share mode');
  return () => client.release(true);
}

function waitForBlockedIngest() {
  const statement = `select from pg_locks join pg_database on pg_database.oid = database
    where datname = current_database() and relation = 'readings'::regclass and not granted`;
  return expect
    .poll(async () => (await deployment.pool.query(statement)).rowCount)
    .toBeGreaterThan(0);
}

/** Resolves once the server holds the call; `reply` resolves when it answers. */
async function openInbox(site) {
  const { version } = await site.syncConfig();
  const reply = site.getInbox({ configVersion: version, wait: 25, firmware: 'waiting' });
  await expect.poll(async () => (await site.getLive()).controllers[0].firmware).toBe('waiting');
  return { reply };
}

function sendCommand(client, device) {
  return client.call(api.commands.create, { params: device, body: { action: 'on' } });
}

function confirmCommand(site, command) {
  const body = { commandId: command.id, status: 'confirmed', state: 'on' };
  return site.controllerClient.call(api.protocol.sendAcknowledgement, { body });
}

test('kill -9 during ingest loses no acknowledged reading and stores no resent one twice', async () => {
  const site = await createSite(deployment, { timeZone: 'UTC' });
  const meter = await site.addMeter();
  await sendBatch(site, meter, 0);
  const unblockIngest = await blockIngest();
  const interruptedBatch = sendBatch(site, meter, 1).catch((error) => error);
  await waitForBlockedIngest();
  await serverProcess.kill('SIGKILL');
  unblockIngest();
  expect(await interruptedBatch).toBeInstanceOf(Error);

  await restartServer();
  await sendBatch(site, meter, 1);

  const query = {
    sourceId: meter.id,
    metric: 'kWh',
    from: '2025-01-01',
    to: '2025-01-01',
    interval: 'day',
  };
  expect(await countReadings(meter)).toBe(200);
  expect(await site.admin.call(api.history.listReadings, { query })).toMatchObject([
    { value: 199 },
  ]);
});

test('kill -9 during a command hands it out once, and it can still be confirmed', async () => {
  const site = await createSite(deployment);
  const command = await sendCommand(site.admin, await site.addDevice());
  // The restart may take longer than the command's 10 s on a slow machine.
  await deployment.pool.query(
    `update commands set expires_at = now() + interval '1 minute' where id = $1`,
    [command.id],
  );
  expect((await site.getInbox()).commands).toHaveLength(1);

  await restartServer();

  expect((await site.getInbox()).commands).toEqual([]);
  await confirmCommand(site, command);
  expect((await site.admin.call(api.commands.get, { params: command })).status).toBe('confirmed');
});

test('a waiting inbox still wakes after every database connection was cut', async () => {
  const site = await createSite(deployment);
  const device = await site.addDevice();

  const { rows } = await deployment.pool.query(
    `select query, pg_terminate_backend(pid, 5000) from pg_stat_activity
     where datname = current_database() and application_name = $1`,
    [SERVER_SETTINGS.PGAPPNAME],
  );
  expect(rows.map((row) => row.query)).toContain('listen watthall');
  await expect.poll(async () => (await fetch(`${deployment.url}/healthz`)).status).toBe(200);

  const { reply } = await openInbox(site);
  const command = await sendCommand(site.admin, device);
  expect((await reply).commands).toMatchObject([{ commandId: command.id }]);
});

test('a command sent to one process is confirmed through another', async () => {
  const otherProcess = await deployment.startExtraProcess();
  const site = await createSite(deployment);
  const device = await site.addDevice();
  const { reply } = await openInbox(site);

  const otherClient = new ApiClient(otherProcess.url, site.admin.token);
  const command = await sendCommand(otherClient, device);
  const outcome = otherClient.call(api.commands.get, { params: command, query: { wait: 12 } });
  await reply;
  await confirmCommand(site, command);

  expect((await outcome).status).toBe('confirmed');
  await otherProcess.kill();
});

test('SIGTERM answers the calls in progress and then exits with code 0', async () => {
  const site = await createSite(deployment);
  const meter = await site.addMeter();
  await sendBatch(site, meter, 0);
  const { reply } = await openInbox(site);
  const unblockIngest = await blockIngest();
  const batch = sendBatch(site, meter, 1);
  await waitForBlockedIngest();

  const exitCode = serverProcess.kill('SIGTERM');
  expect((await reply).commands).toEqual([]);
  unblockIngest();

  expect((await batch).accepted).toBe(MESSAGES_PER_BATCH);
  expect(await exitCode).toBe(0);
});
