import { createSite } from '../test/support/server/site';
import { VIEWPORTS } from './support/browser';
import { expect, test } from './support/fixtures';
import { openAs } from './support/session';

const PORTRAIT_TABLET = { width: 820, height: 1180 };

test('pressing the open tab on a phone returns from a detail to its list', async ({
  page,
  server,
}) => {
  const site = await createSite(server);
  const device = await site.addDevice();
  await page.setViewportSize(VIEWPORTS.phone);
  await openAs(page, site.admin, `/locations/${site.location.id}/devices?selected=${device.id}`);

  await page.getByRole('tab', { name: 'Devices' }).click();

  await expect(page.getByRole('searchbox')).toBeVisible();
});

test('the tabs of a location have labels on a portrait tablet', async ({ page, server }) => {
  const site = await createSite(server);
  await page.setViewportSize(PORTRAIT_TABLET);
  await openAs(page, site.admin, `/locations/${site.location.id}`);

  await expect(page.getByRole('tab', { name: 'Schedules' })).toContainText('Schedules');
});

test('a table shows a scroll hint only while columns are hidden', async ({ page, server }) => {
  const site = await createSite(server);
  const scrollHint = page.getByText('Scroll sideways for more columns');
  await page.setViewportSize(VIEWPORTS.phone);
  await openAs(page, site.admin);

  await page.getByRole('radio', { name: 'Table' }).click();
  await expect(scrollHint).toBeVisible();

  await page.setViewportSize(VIEWPORTS.tablet);
  await expect(scrollHint).toBeHidden();
});
