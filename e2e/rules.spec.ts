import { api } from '@watthall/core/endpoints';

import { createSite, getRelativeTimestamp } from '../test/support/server/site';
import {
  getButton,
  getField,
  openAutomationTab,
  saveEditor,
  selectOption,
  selectTarget,
} from './support/automation';
import { startDevices } from './support/devices';
import { expect, test } from './support/fixtures';

async function createFanSite(server) {
  const site = await createSite(server);
  const fan = await site.addDevice({ name: 'Fan', type: 'motor' });
  return { site, fan, sensor: await site.addSensor({ name: 'Board room' }) };
}

async function openStarter(page, site, starterName) {
  await openAutomationTab(page, site, 'rules');
  await getButton(page, 'New rule').first().click();
  await page.getByRole('button', { name: starterName }).click();
}

function listRules(site) {
  return site.admin.call(api.rules.list, { params: site.params });
}

test('acceptance 6: a reading of 1200 ppm fires the rule and the fan shows on', async ({
  page,
  server,
  startSimulation,
}) => {
  const site = await createSite(server);
  const fan = await site.addDevice({ name: 'Fan', type: 'relay' });
  const sensor = await site.addSensor();
  await site.addRule(sensor, [fan]);
  const simulation = await startDevices(site, startSimulation);
  await openAutomationTab(page, site, 'rules');
  await expect(page.getByTestId('rule-row')).toContainText('Has not fired yet');

  simulation.feedReading({ sourceChannel: sensor.channel, metric: 'co2', value: 1200 });

  await expect(page.getByTestId('rule-row')).toContainText('Running until');
  const [{ lastFiredAt }] = await listRules(site);
  await expect(page.getByTestId('rule-row')).toContainText(lastFiredAt.slice(11, 16));
  await page.getByRole('tab', { name: 'Devices' }).click();
  await expect(page.getByTestId('device-row').getByRole('switch')).toBeChecked();
});

test('builds a sensor rule', async ({ page, server }) => {
  const { site, fan, sensor } = await createFanSite(server);
  await openStarter(page, site, 'Fresh air');

  await getField(page, 'Limit').fill('1,100');
  await selectTarget(page, fan);
  await selectOption(page, 'Applies', 'while open');
  await getButton(page, 'More options').click();
  await getField(page, 'Dead band').fill('150');
  await getField(page, 'Delay').fill('5');
  await saveEditor(page);

  expect(await listRules(site)).toMatchObject([
    {
      name: 'Fresh air',
      event: {
        kind: 'sensor',
        sourceId: sensor.id,
        metric: 'co2',
        comparator: 'gt',
        threshold: 1100,
        deadBand: 150,
        delayMin: 5,
      },
      action: { targetIds: [fan.id], action: 'on', durationMin: 15, repeatWhileTrue: true },
      activeHours: 'open',
    },
  ]);
});

test('builds a meter rule that limits the level', async ({ page, server }) => {
  const { site, fan } = await createFanSite(server);
  const meter = await site.addMeter();
  await openStarter(page, site, 'Start from scratch');

  await getField(page, 'Name').fill('Load shedding');
  await selectOption(page, 'Event', 'Meter');
  await getField(page, 'Limit').fill('55.5');
  await selectTarget(page, fan);
  await getField(page, 'Level').fill('30');
  await saveEditor(page);

  expect(await listRules(site)).toMatchObject([
    {
      event: { kind: 'meter', sourceId: meter.id, threshold: 55.5 },
      action: { action: 'setLevel', level: 30, onlyLower: true },
    },
  ]);
});

test('builds an input rule and registers its missing input', async ({ page, server }) => {
  const { site, fan } = await createFanSite(server);
  await openStarter(page, site, 'Motion light');
  await selectTarget(page, fan);

  await getButton(page, 'Add an input').click();
  await getField(page.getByRole('dialog'), 'Name').fill('Front door');
  await getButton(page.getByRole('dialog'), 'Save').click();
  await expect(getButton(page, 'Input: Front door')).toBeVisible();
  await selectOption(page, 'Change', 'goes off');
  await saveEditor(page);

  expect(await listRules(site)).toMatchObject([
    { event: { kind: 'input', threshold: 0 }, action: { targetIds: [fan.id], durationMin: 10 } },
  ]);
});

test('builds a timer rule', async ({ page, server }) => {
  const { site, fan } = await createFanSite(server);
  await openStarter(page, site, 'Off at closing');

  await selectOption(page, 'Timer', 'at sunset');
  await selectOption(page, 'Shift', 'earlier by');
  await getField(page, 'Shift by').fill('20');
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await selectTarget(page, fan);
  await saveEditor(page);

  expect(await listRules(site)).toMatchObject([
    {
      event: { kind: 'timer', mode: 'sunset', threshold: -20, weekdays: [1, 2, 3, 4, 5, 6] },
      action: { action: 'off', durationMin: null },
    },
  ]);
});

test('the try-out follows an edit of the threshold', async ({ page, server }) => {
  const { site, fan, sensor } = await createFanSite(server);
  await site.addRule(sensor, [fan]);
  for (const [index, co2] of [600, 1100, 600, 1400, 600].entries()) {
    await site.sendReadings(sensor, { co2 }, getRelativeTimestamp(-300 + index * 30));
  }
  await openAutomationTab(page, site, 'rules');
  await expect(page.getByText('Would have fired 2 times · 30 min in all')).toBeVisible();

  await getField(page, 'Limit').fill('1200');

  await expect(page.getByText('Would have fired once · 15 min in all')).toBeVisible();
});
