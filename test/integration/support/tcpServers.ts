// Loopback TCP servers that last for the current test.

import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import pg from 'pg';
import { onTestFinished } from 'vitest';

export async function startTcpServer(onConnection: (socket: Socket) => void) {
  const sockets = new Set<Socket>();
  const server = createServer({ noDelay: true }, socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket)).on('error', () => {});
    onConnection(socket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const closeConnections = () => sockets.forEach(socket => socket.destroy());
  onTestFinished(() => {
    closeConnections();
    server.close();
  });
  return { port: server.address().port, sockets, closeConnections };
}

/** A proxy to PostgreSQL. Faults affect only connections made to its `url`. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port, noDelay: true };
  let state: 'forwarding' | 'cut' | 'frozen' = 'forwarding';
  const frozenSockets = new WeakSet<Socket>();

  const server = await startTcpServer(socket => {
    if (state === 'cut') socket.destroy();
    if (state !== 'forwarding') return;
    const upstream = connect(target).on('error', () => {});
    for (const [source, destination] of [
      [socket, upstream],
      [upstream, socket],
    ]) {
      source.on('close', () => destination.destroy());
      source.on('data', chunk => {
        if (!frozenSockets.has(socket)) destination.write(chunk);
      });
    }
  });

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${server.port}`;
  url.searchParams.delete('host');
  return {
    url: url.href,
    /** Closes open and new connections. */
    cutConnections() {
      state = 'cut';
      server.closeConnections();
    },
    /** Leaves open and new connections silent, even after `acceptConnections`. */
    freezeConnections() {
      state = 'frozen';
      server.sockets.forEach(socket => frozenSockets.add(socket));
    },
    acceptConnections() {
      state = 'forwarding';
    },
  };
}
