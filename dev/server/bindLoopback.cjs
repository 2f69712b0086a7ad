// Preloaded into `expo start`, which has no option for the address that Metro listens on
// and would otherwise accept connections from the whole network.
const { Server } = require('node:net');

const { listen } = Server.prototype;

Server.prototype.listen = function listenOnLoopback(port, host, ...rest) {
  const lacksHost = typeof port === 'number' && host === undefined;
  return listen.call(this, port, lacksHost ? '127.0.0.1' : host, ...rest);
};
