import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Express } from 'express';

interface LoopbackServer {
  url: string;
  stop: () => Promise<void>;
}

/** Serves `app` on a free loopback port. */
export async function listenOnLoopback(app: Express): Promise<LoopbackServer> {
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
