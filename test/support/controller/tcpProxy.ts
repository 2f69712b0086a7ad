import { connect } from 'node:net';

import { listenOnLoopback } from '../../../dev/hardware/loopbackServer';

/** A network link to the loopback service at `targetUrl` that a test can cut and restore. */
export async function startTcpProxy(targetUrl) {
  const { protocol, port } = new URL(targetUrl);
  const sockets = new Set();
  let isCut = false;

  const server = await listenOnLoopback(0, (downstream) => {
    if (isCut) return void downstream.destroy();
    const upstream = connect({ host: '127.0.0.1', port: Number(port), noDelay: true });
    sockets.add(downstream);
    upstream.on('error', () => downstream.destroy());
    downstream.on('close', () => {
      sockets.delete(downstream);
      upstream.destroy();
    });
    downstream.pipe(upstream).pipe(downstream);
  });

  return {
    url: `${protocol}//127.0.0.1:${server.port}`,
    cut() {
      isCut = true;
      for (const socket of sockets) socket.destroy();
    },
    restore() {
      isCut = false;
    },
    stop: server.stop,
  };
}
