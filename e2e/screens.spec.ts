import AxeBuilder from '@axe-core/playwright';

import { createMember } from '../test/support/server/organizations';
import { expect, test } from './support/fixtures';
import { createPopulatedSite } from './support/screenData';
import { SCREENS } from './support/screenTour';
import { openAs } from './support/session';
import { listEditingControls } from './support/viewerControls';

async function openScreen(page, { clicks, loadedText }) {
  for (const [role, name] of clicks) await page.getByRole(role, { name }).click();
  await expect(page.getByText(loadedText).filter({ visible: true }).first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  // react-native-web gives a modal its role when the opening animation ends.
  await expect(page.locator('[aria-modal]:not([role])')).toHaveCount(0);
}

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const role of ['admin', 'operator', 'viewer']) {
  test(`every screen is accessible and free of errors for the role ${role}`, async ({
    page,
    server,
  }) => {
    test.slow();
    const consoleErrors = [];
    const requestOrigins = new Set();
    page.on(
      'console',
      (message) => message.type() === 'error' && consoleErrors.push(message.text()),
    );
    page.on('request', (request) => requestOrigins.add(new URL(request.url()).origin));
    const { organization } = await createPopulatedSite(server);
    await openAs(page, await createMember(server, organization, role));

    for (const screen of SCREENS.filter(({ isAdminOnly }) => role === 'admin' || !isAdminOnly)) {
      await test.step(screen.name, async () => {
        await openScreen(page, screen);
        expect.soft(await listSeriousViolations(page)).toEqual([]);
        if (role === 'viewer') expect.soft(await listEditingControls(page)).toEqual([]);
      });
    }

    expect(consoleErrors).toEqual([]);
    expect([...requestOrigins]).toEqual([server.url]);
  });
}

test('the check for editing controls finds those of an operator', async ({ page, server }) => {
  const { organization, location } = await createPopulatedSite(server);
  await openAs(
    page,
    await createMember(server, organization, 'operator'),
    `/locations/${location.id}/devices`,
  );

  await expect
    .poll(() => listEditingControls(page))
    .toEqual(
      expect.arrayContaining([
        'switch: Lobby spots',
        'slider: Level of Lobby spots',
        'radio: Until released',
      ]),
    );
});
