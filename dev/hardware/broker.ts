import { Aedes } from 'aedes';

import { listenOnLoopback } from './loopbackServer';

export interface Broker {
  url: string;
  port: number;
  stop(): Promise<void>;
}

/** Starts an in-process MQTT broker. To simulate a restart, stop it and pass its `port` again. */
export async function startBroker(port = 0): Promise<Broker> {
  const aedes = await Aedes.createBroker();
  const server = await listenOnLoopback(port, (socket) => aedes.handle(socket));
  return {
    url: `mqtt://127.0.0.1:${server.port}`,
    port: server.port,
    async stop() {
      await server.stop();
      await new Promise<void>((resolve) => aedes.close(resolve));
    },
  };
}
