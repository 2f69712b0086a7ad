import { addSite, createSite } from '../test/support/server/site';
import { VIEWPORTS } from './support/browser';
import { expect, test } from './support/fixtures';
import { openAs } from './support/session';

test('acceptance 2: two locations with the same coordinates form one cluster', async ({
  page,
  server,
}) => {
  const site = await createSite(server);
  await addSite(server, site, { name: 'Showroom' });
  await openAs(page, site.admin);

  const pins = page.getByRole('group', { name: 'Map' }).getByRole('button');
  await expect(pins).toHaveCount(1);
  await pins.getByText('2', { exact: true }).click();

  const sheet = page.getByRole('dialog', { name: '2 locations in this building' });
  await expect(sheet.getByText('Harbour Office')).toBeInViewport();
  await expect(sheet.getByText('Showroom')).toBeInViewport();
});

test('the map fits locations on several continents, also after a resize', async ({
  page,
  server,
}) => {
  const site = await createSite(server, { name: 'Vancouver', lat: 49.28, lng: -123.12 });
  await addSite(server, site, { name: 'Auckland', lat: -36.85, lng: 174.76 });
  await page.setViewportSize(VIEWPORTS.phone);
  await openAs(page, site.admin);
  const westernPin = page.getByRole('button', { name: 'Vancouver' });
  const easternPin = page.getByRole('button', { name: 'Auckland' });
  await expect(easternPin).toBeInViewport({ ratio: 1 });

  await page.setViewportSize(VIEWPORTS.tablet);

  const getPinDistance = async () =>
    (await easternPin.boundingBox()).x - (await westernPin.boundingBox()).x;
  await expect.poll(getPinDistance).toBeGreaterThan(VIEWPORTS.phone.width);
  await expect(westernPin).toBeInViewport({ ratio: 1 });
  await expect(easternPin).toBeInViewport({ ratio: 1 });
});

test('a pin shows markup in a name as text, and opens its location', async ({ page, server }) => {
  const { admin, location } = await createSite(server, { name: '<b>R&D</b>' });
  await openAs(page, admin);
  await page.getByText('<b>R&D</b>').click();
  await expect(page).toHaveURL(`/locations/${location.id}`);
});

test('the table replaces a map that cannot be downloaded', async ({ page, server }) => {
  const { admin } = await createSite(server);
  await page.route('**/LeafletMap-*.js', (route) => route.abort());
  await openAs(page, admin);
  await expect(page.getByRole('cell', { name: 'Harbour Office' })).toBeVisible();
});

test('going back from a deep link shows the map without its parameters', async ({
  page,
  server,
}) => {
  const { admin, location } = await createSite(server);
  await openAs(page, admin, `/locations/${location.id}/settings?selected=hours`);
  await expect(page.getByRole('tab', { name: 'Overview' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Harbour Office' })).toBeInViewport();
  await expect(page).toHaveURL('/');
});
