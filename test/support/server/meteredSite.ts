import { api } from '@watthall/core/endpoints';
import { MAX_BATCH_LENGTH } from '@watthall/core/protocol/messages';
import { HOUR_MS } from '@watthall/core/time/durations';

import { createSite } from './site';

/** A test site, in UTC by default, with helpers that send series and query their history. */
export async function createMeteredSite(server, locationOverrides = {}) {
  const site = await createSite(server, { timeZone: 'UTC', ...locationOverrides });
  const { admin, controller, controllerClient } = site;

  function createMessage(ts, readings) {
    return { controllerSerial: controller.serial, ts: new Date(ts).toISOString(), readings };
  }

  const sendMessages = (body) => controllerClient.call(api.protocol.sendTelemetry, { body });

  /** Sends `{unit, metric, ts, value}` entries, and throws unless all are accepted. */
  async function sendEntries(readings) {
    const messages = readings.map(({ unit, metric, ts, value }) =>
      createMessage(ts, [{ sourceChannel: unit.channel, metric, value }]),
    );
    for (let offset = 0; offset < messages.length; offset += MAX_BATCH_LENGTH) {
      const { rejected } = await sendMessages(messages.slice(offset, offset + MAX_BATCH_LENGTH));
      if (rejected.length > 0) throw new Error(`A reading was rejected: ${rejected[0].message}`);
    }
  }

  function listPoints(unit, metric, from, to = from, interval = 'day') {
    const query = { sourceId: unit.id, metric, from, to, interval };
    return admin.call(api.history.listReadings, { query });
  }

  return Object.assign(site, {
    createMessage,
    sendMessages,
    sendEntries,
    /** Sends one value every `stepMs`; null leaves that reading out. */
    sendSeries: (unit, metric, start, values, stepMs = HOUR_MS) =>
      sendEntries(
        values
          .map((value, index) => ({
            unit,
            metric,
            ts: new Date(start).getTime() + index * stepMs,
            value,
          }))
          .filter(({ value }) => value !== null),
      ),
    listPoints,
    listValues: async (...query: Parameters<typeof listPoints>) =>
      (await listPoints(...query)).map((point) => point.value),
  });
}
