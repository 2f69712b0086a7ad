import { createSite, getRelativeTimestamp } from '../test/support/server/site';
import { expect, test } from './support/fixtures';
import { openAs } from './support/session';

/** A time zone in which it is about noon, so that the last hours are all on the same local day. */
function getMiddayTimeZone() {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

/** Opens the overview of a site whose meter has measured 42 kW for two hours. */
async function openMeteredSite(page, server) {
  const site = await createSite(server, { timeZone: getMiddayTimeZone() });
  const meter = await site.addMeter();
  for (const hour of [0, 1, 2]) {
    await site.sendReadings(
      meter,
      { kW: 42, kWh: 1000 + 42 * hour },
      getRelativeTimestamp((hour - 2) * 60),
    );
  }
  await openAs(page, site.admin, `/locations/${site.location.id}`);
  return { site, meter, chart: page.getByRole('img', { name: /^Power in the last 24 hours/ }) };
}

test('the overview shows the energy of ingested readings', async ({ page, server }) => {
  await openMeteredSite(page, server);
  await expect(page.getByTestId('today-tile')).toContainText(/84\.\dkWh/);
});

test('the power tile follows a new reading', async ({ page, server }) => {
  const { site, meter } = await openMeteredSite(page, server);
  await expect(page.getByTestId('power-tile')).toContainText('42.0');
  await site.sendReadings(meter, { kW: 17.5 });
  await expect(page.getByTestId('power-tile')).toContainText('17.5');
});

test('the chart is drawn in a browser without WebGL', async ({ page, server }) => {
  await page.addInitScript(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function (type, options) {
      return type === '2d' ? getContext.call(this, type, options) : null;
    };
  });
  const { chart } = await openMeteredSite(page, server);
  const hasDrawnPixels = () =>
    chart
      .locator('canvas')
      .evaluate((canvas) =>
        canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height).data.some(Boolean),
      );
  await expect.poll(hasDrawnPixels).toBe(true);
});

test('the tiles work when CanvasKit cannot be downloaded', async ({ page, server }) => {
  await page.route('**/canvaskit.wasm', (route) => route.abort());
  await openMeteredSite(page, server);
  await expect(page.getByText('Reload the page to see this chart.')).toBeVisible();
  await expect(page.getByTestId('power-tile')).toContainText('42.0');
});

test('hovering over the chart shows the value at that time', async ({ page, server }) => {
  const { chart } = await openMeteredSite(page, server);
  await expect(chart.locator('canvas')).toBeVisible();
  const { width, height } = await chart.boundingBox();
  await chart.hover({ position: { x: width * 0.95, y: height / 2 } });
  await expect(page.getByTestId('chart-tooltip')).toContainText('42 kW');
});

test('a silent sensor needs attention and links to its detail', async ({ page, server }) => {
  const site = await createSite(server);
  await site.sendReadings(await site.addSensor({ name: 'Board room' }), { co2: 600 });
  await site.sendReadings(
    await site.addSensor({ name: 'Kitchen' }),
    { co2: 700 },
    getRelativeTimestamp(-190),
  );
  await openAs(page, site.admin, `/locations/${site.location.id}`);

  await page.getByRole('button', { name: 'Kitchen Last seen 3 h ago' }).click();

  await expect(page.getByRole('img', { name: 'CO₂: 700 ppm, Not live' })).toBeVisible();
});
