import { api } from '@watthall/core/endpoints';

import { createSite } from '../test/support/server/site';
import {
  getButton,
  getField,
  openAutomationTab,
  saveEditor,
  selectTarget,
} from './support/automation';
import { startDevices } from './support/devices';
import { expect, test } from './support/fixtures';

/** A site whose schedule "Office lights" switches "Stairs" on Monday from 08:00 to 12:00. */
async function createScheduledSite(server) {
  const site = await createSite(server);
  const light = await site.addDevice({ name: 'Stairs' });
  return { site, light, schedule: await site.addSchedule([light]) };
}

async function fillSlotTimes(page, start, end) {
  await getField(page, 'Start').fill(start);
  await getField(page, 'End').fill(end);
}

async function addMondaySlot(page, start, end) {
  await page.getByRole('button', { name: 'Add a slot on Monday' }).first().click();
  await fillSlotTimes(page, start, end);
  await getButton(page, 'Apply').click();
}

test('acceptance 5: an overlapping slot blocks saving', async ({ page, server }) => {
  const { site, schedule } = await createScheduledSite(server);
  await openAutomationTab(page, site, 'schedules', schedule.id);

  await addMondaySlot(page, '11:00', '13:00');

  await expect(page.getByText('Monday 11:00–13:00 overlaps 08:00–12:00 for Stairs.')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('a new schedule switches its device', async ({ page, server, startSimulation }) => {
  const site = await createSite(server);
  const light = await site.addDevice({ name: 'Stairs' });
  await startDevices(site, startSimulation);
  await openAutomationTab(page, site, 'schedules');

  await getButton(page, 'New schedule').first().click();
  await getField(page, 'Name').fill('Always lit');
  await selectTarget(page, light);
  await getButton(page, 'Add slot').click();
  await fillSlotTimes(page, '00:00', '00:00');
  await page.getByRole('radio', { name: 'Set level' }).click();
  await getField(page, 'Level').fill('35');
  await getButton(page, 'Apply').click();
  await getButton(page, 'Copy Monday to other days').click();
  await getButton(page, 'Select all').click();
  await getButton(page, 'Copy').click();
  await saveEditor(page);

  await expect(page.getByTestId('schedule-row')).toContainText('Synced');
  await expect.poll(async () => (await site.getLive()).devices[0].level).toBe(35);
});

test('saving over a newer edit is refused until the editor reloads', async ({ page, server }) => {
  const { site, schedule } = await createScheduledSite(server);
  await openAutomationTab(page, site, 'schedules');
  await getButton(page, 'Schedule settings').click();
  await getField(page, 'Name').fill('Local edit');
  await site.admin.call(api.schedules.update, {
    params: { id: schedule.id },
    body: { name: 'Remote edit' },
  });
  await expect(page.getByTestId('schedule-row')).toContainText('Remote edit');

  await getButton(page, 'Save').click();
  await expect(page.getByText('Not saved: someone else changed this first.')).toBeVisible();
  await expect(getField(page, 'Name')).toHaveValue('Local edit');

  await getButton(page, 'Reload').click();
  await getButton(page, 'Discard').click();
  await expect(getField(page, 'Name')).toHaveValue('Remote edit');
  await getField(page, 'Name').fill('Second local edit');
  await saveEditor(page);
});

test('a deleted schedule leaves the list', async ({ page, server }) => {
  const { site, schedule } = await createScheduledSite(server);
  await openAutomationTab(page, site, 'schedules', schedule.id);

  await getButton(page, 'Schedule settings').click();
  await getButton(page, 'Delete schedule').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('No schedules yet')).toBeVisible();
});

test('leaving with unsaved changes asks first', async ({ page, server }) => {
  const { site } = await createScheduledSite(server);
  await openAutomationTab(page, site, 'schedules');
  await addMondaySlot(page, '14:00', '17:00');

  await page.getByRole('tab', { name: 'Rules' }).click();
  await getButton(page, 'Keep editing').click();
  await expect(getButton(page, 'Monday 14:00–17:00, On')).toBeVisible();

  await page.getByRole('tab', { name: 'Rules' }).click();
  await getButton(page, 'Discard').click();
  await expect(page.getByText('No rules yet')).toBeVisible();
});
