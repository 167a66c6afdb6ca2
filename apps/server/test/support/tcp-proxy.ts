import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

import { onTestFinished } from 'vitest';

const DEFAULT_POSTGRES_PORT = 5432;

/** Forwards a loopback port to `targetUrl` until the test ends, and can simulate an outage. */
export async function startTcpProxy(targetUrl: string) {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let state: 'forwarding' | 'disconnected' | 'hanging' = 'forwarding';

  function trackSocket(socket: Socket) {
    sockets.add(socket);
    socket.on('error', () => socket.destroy());
    socket.on('close', () => sockets.delete(socket));
    return socket;
  }

  function destroySockets() {
    for (const socket of sockets) socket.destroy();
  }

  const server = createServer((client) => {
    trackSocket(client);
    if (state === 'disconnected') client.destroy();
    if (state === 'hanging') client.resume();
    if (state !== 'forwarding') return;
    const upstream = trackSocket(connect(Number(target.port || DEFAULT_POSTGRES_PORT), target.hostname));
    client.pipe(upstream).pipe(client);
    client.on('close', () => upstream.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    destroySockets();
    server.close();
  });

  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  return {
    url: url.href,

    /** Closes every connection, and each new one at once. */
    disconnect() {
      state = 'disconnected';
      destroySockets();
    },

    /** Discards all traffic. The connections stay open and never answer again, even after `restore`. */
    hang() {
      state = 'hanging';
      for (const socket of sockets) socket.unpipe().resume();
    },

    /** Forwards new connections again. */
    restore() {
      state = 'forwarding';
    },
  };
}
