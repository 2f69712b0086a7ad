import { expect } from './fixtures';
import { openAs } from './session';

/** Starts the real controller of `site`, and waits until each of its devices has reported. */
export async function startDevices(site, startSimulation) {
  const { simulation } = await startSimulation(site.controller);
  const countSilentDevices = async () =>
    (await site.getLive()).devices.filter(
      ({ controllerId, reachable }) => controllerId === site.controller.id && !reachable,
    ).length;
  await expect.poll(countSilentDevices).toBe(0);
  return simulation;
}

/** Opens the detail of a device or group, and returns its pane. */
export async function openDetail(page, client, { id, locationId }) {
  await openAs(page, client, `/locations/${locationId}/devices?selected=${id}`);
  return page.getByTestId('detail-pane');
}

export async function setSliderLevel(slider, level) {
  const thumbWidth = 28;
  const { width, height } = await slider.boundingBox();
  const x = thumbWidth / 2 + ((width - thumbWidth) * level) / 100;
  await slider.click({ position: { x, y: height / 2 } });
}
