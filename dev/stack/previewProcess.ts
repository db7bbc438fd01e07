// Serves the preview with Vite, and proxies /api and /dev to the parent process.
// It is a process of its own, so that it compiles while the demo data loads.

import { once } from 'node:events';
import {
  build,
  createServer,
  mergeConfig,
  preview,
  type Connect,
  type InlineConfig,
  type Plugin,
} from 'vite';
import { parseNetworkCookie } from '../networkCookie';
import { viteConfig } from './viteConfig';

export interface PreviewOptions {
  port: number;
  apiUrl: string;
  controlUrl: string;
  isBuilt: boolean;
}

const { port, apiUrl, controlUrl, isBuilt } = JSON.parse(
  process.argv[2] ?? ''
) as PreviewOptions;

/** The parent sends one message, once the API is listening. */
const apiReadyPromise = once(process, 'message');
process.on('disconnect', () => process.exit());
if (!process.connected) process.exit();

const waitForApi: Connect.NextHandleFunction = (_request, _response, next) => {
  void apiReadyPromise.then(() => next());
};

const simulateNetwork: Connect.NextHandleFunction = (
  request,
  _response,
  next
) => {
  const { isOffline, delayMs } = parseNetworkCookie(
    request.headers.cookie ?? ''
  );
  if (isOffline) request.socket.destroy();
  else setTimeout(next, delayMs);
};

function addMiddlewares({
  middlewares,
}: {
  middlewares: Connect.Server;
}): void {
  middlewares.use(waitForApi).use('/api', simulateNetwork);
}

const middlewarePlugin: Plugin = {
  name: 'voiela-dev-middleware',
  configureServer: addMiddlewares,
  configurePreviewServer: addMiddlewares,
};

const serverOptions = {
  port,
  strictPort: true,
  proxy: {
    '/api/': {
      target: apiUrl,
      rewrite: (path: string) => path.slice('/api'.length),
    },
    '/dev/': controlUrl,
  },
};

const config: InlineConfig = mergeConfig(viteConfig, {
  plugins: [middlewarePlugin],
  define: { __DEV__: String(!isBuilt) },
  server: serverOptions,
  preview: serverOptions,
});

if (isBuilt) {
  await build(config);
  await preview(config);
} else {
  const server = await (await createServer(config)).listen();
  const { client } = server.environments;
  await client.waitForRequestsIdle();
  await client.depsOptimizer?.scanProcessing;
  const dependencies = client.depsOptimizer?.metadata.depInfoList ?? [];
  for (const { processing } of dependencies) await processing;
}
process.send?.('ready');
