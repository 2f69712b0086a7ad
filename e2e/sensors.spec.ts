import { createSite } from '../test/support/server/site';
import { expect, test } from './support/fixtures';
import { openAs } from './support/session';

test('acceptance 12: sorting by CO2 in descending order lists the highest reading first', async ({
  page,
  server,
}) => {
  const site = await createSite(server);
  await site.addSensor({ name: 'Archive' });
  for (const [name, co2] of Object.entries({ 'Board room': 950, Kitchen: 1400, Lobby: 480 })) {
    await site.sendReadings(await site.addSensor({ name }), { co2 });
  }
  await openAs(page, site.admin, `/locations/${site.location.id}/sensors`);

  await page.getByRole('button', { name: 'Sort by: Name' }).click();
  await page.getByRole('menuitem', { name: 'CO₂' }).click();
  await page.getByRole('button', { name: 'Switch to descending' }).click();

  await expect(page.getByTestId('sensor-row')).toHaveText([
    /Kitchen.*1,400 ppm/,
    /Board room.*950 ppm/,
    /Lobby.*480 ppm/,
    /Archive.*Not connected/,
  ]);
});
