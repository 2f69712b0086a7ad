import { createSite, getRelativeTimestamp } from '../test/support/server/site';
import { expect, test } from './support/fixtures';
import { openAs } from './support/session';

let site;
let fan;
let firing;

test.beforeEach(async ({ server }) => {
  site = await createSite(server);
  fan = await site.addDevice({ name: 'Fan' });
  const rule = await site.addRule(await site.addSensor(), [fan]);
  firing = { kind: 'ruleFired', ruleId: rule.id, reading: { metric: 'co2', value: 1200 } };
  await site.sendEvents(
    { kind: 'writeStatus', channel: fan.channel, failing: true, ts: getRelativeTimestamp(-1) },
    firing,
  );
});

test('an alert links to its subject', async ({ page }) => {
  await openAs(page, site.admin, '/alerts');
  await page.getByText('“Fan” did not respond').click();
  await expect(page).toHaveURL(`/locations/${site.location.id}/devices?selected=${fan.id}`);
});

test('marking all as read clears the count on the tab', async ({ page }) => {
  await openAs(page, site.admin, '/settings');
  await page.getByRole('tab', { name: 'Alerts, 2 unread' }).click();
  await page.getByRole('button', { name: 'Mark all as read' }).click();
  await expect(page.getByRole('tab', { name: 'Alerts', exact: true })).toBeVisible();
});

test('the list follows the alert preferences', async ({ page }) => {
  await openAs(page, site.admin, '/settings');
  await page.getByRole('switch', { name: 'A device does not respond' }).click();
  await page.getByRole('tab', { name: 'Alerts, 1 unread' }).click();
  await expect(page.getByTestId('alert-list').getByRole('button')).toHaveText([
    /Rule “Fresh air” fired.*CO₂ 1,200 ppm/,
  ]);
});

test('scrolling to the end loads older alerts', async ({ page }) => {
  await site.sendEvents(...Array(55).fill(firing));
  await openAs(page, site.admin, '/alerts');
  await expect(async () => {
    await page.getByTestId('alert-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    expect(await page.getByText('“Fan” did not respond').isVisible()).toBe(true);
  }).toPass();
});
