import { api } from '@watthall/core/endpoints';
import { afterAll, expect, test } from 'vitest';

import { buildController } from '../support/controller/controllerProcess';
import { deploySite } from '../support/controller/deployedSite';
import { setUpTestServer } from '../support/server/setUpTestServer';

const build = await buildController();
afterAll(build.deleteFiles);

const server = setUpTestServer();

async function runOperation({ admin, controller, get }, endpoint) {
  const { id } = await admin.call(endpoint, { params: controller });
  await expect
    .poll(async () => (await get('controllers', controller)).operation)
    .toMatchObject({ id, status: 'completed' });
}

test('a remote restart needs no supervisor, and SIGTERM still ends the process', async () => {
  const site = await deploySite(server, build);
  await runOperation(site, api.controllers.restart);
  expect(await site.runCommand(site.light, { action: 'on' })).toBe('confirmed');
  expect(await site.process.stop('SIGTERM')).toBe(0);
  expect(site.process.getOutput().match(/Started|Stopped/g)).toEqual([
    'Started',
    'Stopped',
    'Started',
    'Stopped',
  ]);
});

test('a full sync finds a change that the device never reported', async () => {
  const site = await deploySite(server, build);
  site.light.hardware.state.state = 'ON';
  await runOperation(site, api.controllers.sync);
  await expect
    .poll(() => site.get('devices', site.light))
    .toMatchObject({ state: 'on', level: 100, firmware: '1.0.0' });
});
