import { api } from '@watthall/core/endpoints';
import type { HistoryPoint } from '@watthall/core/history/schemas';

import { buildTimestamp } from './liveRecords';
import type { StandInServer } from './StandInServer';

/** Answers every readings query with one period that has the fields of `point`. */
export function addHistoryHandlers(server: StandInServer, point: Partial<HistoryPoint> = {}) {
  server.setHandler(api.history.listReadings, ({ query }) => [
    { periodStart: `${query.from}T00:00:00+01:00`, value: null, coveragePct: 0, ...point },
  ]);
  server.setHandler(api.history.listClosedIntervals, () => []);
  server.setHandler(api.history.getRecentPower, () => ({
    start: buildTimestamp('00:00'),
    end: buildTimestamp('14:30'),
    points: [],
    closedIntervals: [],
  }));
}
