import { api } from '@watthall/core/endpoints';

import { useCommandLog } from '@/features/commands/commandLog';

import { addHistoryHandlers } from './historyHandlers';
import { LOCATION_ID } from './records';

export const LIVE_POLL_INTERVAL_MS = 3000;

/** The server's live data at the time of the fake clock. */
export function getCurrentLive(server) {
  const localTime = new Date(Date.now() + 3_600_000).toISOString().replace('Z', '+01:00');
  return api.live.get.response.parse({ ...server.live, localTime });
}

/** Opens the Devices tab on a tablet, where the first item's detail is shown. */
export function openDevicesScreen(
  app,
  devices,
  { groups = [], schedules = [], rules = [], activity = [], selectedId = '' } = {},
) {
  const { server } = app;
  useCommandLog.setState({ entries: [] });
  server.live.devices = devices;
  addHistoryHandlers(server);
  server.setHandler(api.live.get, () => getCurrentLive(server));
  server.setHandler(api.groups.list, () => groups);
  server.setHandler(api.schedules.list, () => schedules);
  server.setHandler(api.rules.list, () => rules);
  server.setHandler(api.devices.listActivity, () => ({ items: activity, nextCursor: null }));
  return app.launchSignedIn(`/locations/${LOCATION_ID}/devices?selected=${selectedId}`, {
    device: 'tablet',
  });
}
