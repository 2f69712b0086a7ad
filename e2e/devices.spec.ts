import { api } from '@watthall/core/endpoints';

import { createMember } from '../test/support/server/organizations';
import { createSite, getRelativeTimestamp } from '../test/support/server/site';
import { openDetail, setSliderLevel, startDevices } from './support/devices';
import { expect, test } from './support/fixtures';

const ALL_WEEK_SLOTS = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
  weekday,
  start: '00:00',
  end: '24:00',
  action: 'setLevel',
  level: 60,
}));

/** A site with a dimmable light that a schedule keeps at level 60. */
async function createLitSite(server, startSimulation) {
  const site = await createSite(server);
  const light = await site.addDevice({ name: 'Open plan east' });
  await site.addSchedule([light], { slots: ALL_WEEK_SLOTS });
  await startDevices(site, startSimulation);
  await expect.poll(async () => (await site.getLive()).devices[0].level).toBe(60);
  return { site, light };
}

test('acceptance 3: a level is pending, then confirmed', async ({
  page,
  server,
  startSimulation,
}) => {
  const { site, light } = await createLitSite(server, startSimulation);
  // The simulated light answers at once, so the request is delayed until pending has been seen.
  let releaseRequest;
  const requestReleased = new Promise((resolve) => (releaseRequest = resolve));
  await page.route('**/commands', (route) => requestReleased.then(() => route.continue()));
  const detail = await openDetail(page, site.admin, light);

  await setSliderLevel(detail.getByRole('slider'), 40);
  await expect(detail.getByText('Waiting for the device · was 60')).toBeVisible();
  releaseRequest();

  await expect(detail.getByText('Confirmed by the device')).toBeVisible();
  await expect(detail.getByTestId('readout')).toHaveText('40 %');
  expect(await site.admin.call(api.devices.get, { params: { id: light.id } })).toMatchObject({
    level: 40,
  });
});

test('acceptance 4: an unacknowledged command reverts', async ({
  page,
  server,
  startSimulation,
}) => {
  const site = await createSite(server);
  const light = await site.addDevice({ type: 'light' });
  const simulation = await startDevices(site, startSimulation);
  const detail = await openDetail(page, site.admin, light);
  simulation.setResponsive(false);

  await detail.getByRole('switch', { checked: false }).click();
  await expect(detail.getByText('Waiting for the device · was off')).toBeVisible();

  await expect(page.getByText('Device did not respond')).toBeVisible({ timeout: 20_000 });
  await expect(detail.getByRole('switch')).not.toBeChecked();
});

test('acceptance 10: a viewer sees readings and no controls', async ({
  page,
  server,
  startSimulation,
}) => {
  const { site, light } = await createLitSite(server, startSimulation);
  const viewer = await createMember(server, site.organization, 'viewer');
  const detail = await openDetail(page, viewer, light);

  await expect(detail.getByTestId('readout')).toHaveText('60 %');
  await expect(page.getByRole('switch')).toHaveCount(0);
  await expect(page.getByRole('slider')).toHaveCount(0);
});

test('acceptance 11: offline, cached values appear and controls are disabled', async ({
  page,
  server,
  startSimulation,
}) => {
  const { site, light } = await createLitSite(server, startSimulation);
  const detail = await openDetail(page, site.admin, light);
  const readCache = () => page.evaluate(() => sessionStorage.getItem('watthall.cache') ?? '');
  await expect.poll(readCache, { intervals: [200] }).toContain(light.name);

  await page.route('**/api/**', (route) => route.abort('internetdisconnected'));
  await page.reload();

  await expect(page.getByText(/^Offline – last updated/)).toBeVisible();
  await expect(detail.getByTestId('readout')).toHaveText('60 %');
  await expect(detail.getByRole('switch')).toBeDisabled();
  await expect(detail.getByRole('slider')).toBeDisabled();
  await expect(detail.getByRole('radio', { name: '30 min' })).toBeDisabled();
});

test('releasing a hold returns the device to its schedule', async ({
  page,
  server,
  startSimulation,
}) => {
  const { site, light } = await createLitSite(server, startSimulation);
  const detail = await openDetail(page, site.admin, light);
  await detail.getByRole('radio', { name: 'Until released' }).click();
  await setSliderLevel(detail.getByRole('slider'), 80);
  await expect(detail.getByText(/^Held at 80 by .*@example\.com/)).toBeVisible();

  await detail.getByRole('button', { name: 'Release' }).click();

  await expect(detail.getByText(/^At 60 because of schedule Office lights\./)).toBeVisible();
});

test('rapid taps in the list end in the last requested state', async ({
  page,
  server,
  startSimulation,
}) => {
  const { site, light } = await createLitSite(server, startSimulation);
  const detail = await openDetail(page, site.admin, light);

  for (let tapIndex = 0; tapIndex < 3; tapIndex += 1)
    await page.getByTestId('device-row').getByRole('switch').click();

  await expect(detail.getByText('Confirmed by the device')).toBeVisible();
  await expect(detail.getByTestId('readout')).toHaveText('Off');
  expect((await site.getLive()).devices[0].state).toBe('off');
});

test('a change at the wall appears in the activity log', async ({
  page,
  server,
  startSimulation,
}) => {
  const site = await createSite(server);
  const light = await site.addDevice({ type: 'light' });
  const simulation = await startDevices(site, startSimulation);
  const detail = await openDetail(page, site.admin, light);

  simulation.feedReading({ sourceChannel: light.channel, metric: 'state', value: 1 });

  await expect(detail.getByTestId('activity-row').first()).toHaveText(/On.* · at the device$/);
});

test('the activity log loads older pages', async ({ page, server }) => {
  const site = await createSite(server);
  const light = await site.addDevice();
  const events = Array.from({ length: 51 }, (_, index) => ({
    kind: 'deviceChanged',
    channel: light.channel,
    ts: getRelativeTimestamp(-index),
    state: 'on',
    level: index + 1,
    cause: { kind: 'atDevice' },
    until: null,
  }));
  await site.sendEvents(...events);
  const detail = await openDetail(page, site.admin, light);
  await detail.getByRole('button', { name: 'Show all activity' }).click();

  await page.getByRole('button', { name: 'Show more' }).click();

  await expect(page.getByText('Level 51')).toBeVisible();
});

test('"Used by" links to the schedule', async ({ page, server }) => {
  const site = await createSite(server);
  const light = await site.addDevice();
  const schedule = await site.addSchedule([await site.addGroup([light])]);
  const detail = await openDetail(page, site.admin, light);

  await detail.getByRole('button', { name: 'Office lights Mon 08:00–12:00' }).click();

  await expect(page).toHaveURL(new RegExp(`/schedules\\?.*selected=${schedule.id}`));
});
