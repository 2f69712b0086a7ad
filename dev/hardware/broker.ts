import { once } from 'node:events';

import { Aedes } from 'aedes';

import { listenOnLoopback } from './loopbackServer';

export interface Broker {
  url: string;
  port: number;
  stop(): Promise<void>;
}

/** Starts an in-process MQTT broker. To simulate a restart, stop it and pass its `port` again. */
export async function startBroker(port = 0): Promise<Broker> {
  const aedes = await Aedes.createBroker({
    // Keeps a client's messages in order; otherwise a plain one overtakes a retained one.
    authorizePublish: (_client, _packet, callback) => setImmediate(callback),
  });
  const server = await listenOnLoopback(port, (socket) => aedes.handle(socket));
  return {
    url: `mqtt://127.0.0.1:${server.port}`,
    port: server.port,
    async stop() {
      if (aedes.closed) return;
      aedes.close();
      await Promise.all([once(aedes, 'closed'), server.stop()]);
    },
  };
}
