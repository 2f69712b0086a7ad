import { api } from '@watthall/core/endpoints';
import { DAY_MS } from '@watthall/core/time/durations';
import getPort from 'get-port';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { ApiClient } from '../../dev/server/apiClient';
import { startDevBackend } from '../../dev/server/devBackend';
import { createSite } from '../support/server/site';
import { createTestDatabase } from '../support/server/testDatabase';

let database;
let backend;

beforeAll(async () => {
  database = await createTestDatabase();
  backend = await startDevBackend({
    databaseUrl: database.url,
    port: await getPort({ host: '127.0.0.1' }),
    historyStart: Date.now() - DAY_MS,
    extraReturnUrls: [],
    serveApp: (_request, response) => response.end(),
  });
});
afterAll(async () => {
  await backend.stop();
  await database.drop();
});

function postToPanel(path, body) {
  return new ApiClient(backend.url).send({ method: 'post', path }, { body });
}

test('a test login opens the demo organization with the chosen role', async () => {
  const { token } = await (await postToPanel('/dev/sessions', { role: 'viewer' })).json();
  expect(await new ApiClient(backend.url, token).call(api.account.get)).toMatchObject({
    role: 'viewer',
    organization: { name: 'Harbour Estates' },
  });
});

test('a device without a connection, on a new controller, confirms a command', async () => {
  const site = await createSite(backend);
  const params = await site.addDevice();
  const command = await site.admin.call(api.commands.create, { params, body: { action: 'on' } });
  const outcome = await site.admin.call(api.commands.get, { params: command, query: { wait: 12 } });
  expect(outcome.status).toBe('confirmed');
});

test('a telemetry message fed to the panel fires a rule on the controller', async () => {
  const site = await createSite(backend);
  const fan = await site.addDevice({ type: 'motor' });
  const sensor = await site.addSensor();
  const rule = await site.addRule(sensor, [fan]);
  await expect
    .poll(() => site.admin.call(api.rules.get, { params: rule }))
    .toMatchObject({ syncStatus: 'synced' });

  await postToPanel('/dev/telemetry', {
    controllerSerial: site.controller.serial,
    readings: [{ sourceChannel: sensor.channel, metric: 'co2', value: 1200 }],
  });

  await expect
    .poll(() => site.admin.call(api.devices.get, { params: fan }))
    .toMatchObject({ state: 'on' });
});
