import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';

import { controllerEventSchema } from '@watthall/core/protocol/events';
import { acknowledgementSchema } from '@watthall/core/protocol/messages';
import { telemetryMessageSchema } from '@watthall/core/protocol/telemetry';

/** The server's side of the protocol, for the faults that the real server cannot be made to show. */
export async function startProtocolStub(config) {
  const changes = new EventEmitter();
  const pendingReplies = [];

  async function answerInbox(query, response) {
    const isOutdated = () => Number(query.get('configVersion')) !== stub.config.version;
    const receivedAt = stub.getTime();
    stub.runningVersion = Number(query.get('configVersion'));
    if (query.get('wait') !== '0' && !isOutdated() && pendingReplies.length === 0) {
      await Promise.race([once(changes, 'change'), once(response, 'close')]);
    }
    if (response.destroyed) return {};
    const reply = {
      serverTime: new Date(stub.getTime()).toISOString(),
      waitedMs: stub.getTime() - receivedAt,
      commands: [],
      config: isOutdated() ? stub.config : undefined,
      ...pendingReplies.shift(),
    };
    stub.onInboxReply(reply);
    return reply;
  }

  async function answerRequest(request, response) {
    const { pathname, searchParams } = new URL(request.url, stub.url);
    if (pathname.endsWith('/inbox')) return answerInbox(searchParams, response);
    const body = await json(request);
    if (pathname.endsWith('/acks')) {
      stub.acknowledgements.push(acknowledgementSchema.parse(body));
    } else if (pathname.endsWith('/events')) {
      stub.events.push(...controllerEventSchema.array().parse(body));
    } else {
      await stub.onTelemetry(body);
      const index = body.findIndex(({ controllerSerial }) => controllerSerial !== stub.serial);
      const rejection = { reason: 'wrongSerial', message: 'Wrong controllerSerial', index };
      if (index >= 0) return { accepted: 0, rejected: [rejection] };
      stub.telemetry.push(...telemetryMessageSchema.array().parse(body));
    }
    return { accepted: 0, rejected: [] };
  }

  const server = http.createServer((request, response) => {
    answerRequest(request, response).then(
      (reply) => response.end(JSON.stringify(reply)),
      () => response.writeHead(500).end(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const stub = {
    url: `http://127.0.0.1:${server.address().port}`,
    config,
    serial: 'WH-1',
    runningVersion: null,
    telemetry: [],
    events: [],
    acknowledgements: [],
    getTime: () => Date.now(),
    /** Runs after the reply has been stamped. */
    onInboxReply(_reply) {},
    /** May delay the response, or throw to make it a 500. */
    onTelemetry(_messages) {},
    getEvents: (kind) => stub.events.filter((event) => event.kind === kind),
    /** Returns `{time, value}` in order of arrival. */
    getReadings: (channel, metric) =>
      stub.telemetry.flatMap(({ ts, readings }) =>
        readings
          .filter((reading) => reading.sourceChannel === channel && reading.metric === metric)
          .map(({ value }) => ({ time: Date.parse(ts), value })),
      ),
    getValues: (channel, metric) => stub.getReadings(channel, metric).map(({ value }) => value),
    sendReply(fields) {
      pendingReplies.push(fields);
      changes.emit('change');
    },
    sendCommand(command) {
      const commandId = randomUUID();
      stub.sendReply({ commands: [{ commandId, expiresInMs: 10_000, ...command }] });
      return commandId;
    },
    async stop() {
      server.close();
      server.closeAllConnections();
    },
  };
  return stub;
}
