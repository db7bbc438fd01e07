// Serves the preview with Vite, proxies /api to the server and mounts /dev.

import express, { type RequestHandler, type Router } from 'express';
import { build, createServer, mergeConfig, preview, type Plugin } from 'vite';
import { parseNetworkCookie } from '../networkCookie';
import { viteConfig } from './viteConfig';

interface PreviewServerOptions {
  port: number;
  apiUrl: string;
  isBuilt: boolean;
  controlRouters: Router[];
}

const simulateNetwork: RequestHandler = (request, _response, next) => {
  const { isOffline, delayMs } = parseNetworkCookie(
    request.get('cookie') ?? ''
  );
  if (isOffline) request.socket.destroy();
  else setTimeout(next, delayMs);
};

function createMiddlewarePlugin(controlRouters: Router[]): Plugin {
  const app = express();
  app.use('/api', simulateNetwork);
  app.use('/dev', express.json({ limit: '5mb' }), controlRouters);
  return {
    name: 'voiela-dev-middleware',
    configureServer: server => void server.middlewares.use(app),
    configurePreviewServer: server => void server.middlewares.use(app),
  };
}

export async function startPreviewServer({
  port,
  apiUrl,
  isBuilt,
  controlRouters,
}: PreviewServerOptions): Promise<{ close: () => Promise<void> }> {
  const serverOptions = {
    port,
    strictPort: true,
    proxy: {
      '/api/': {
        target: apiUrl,
        rewrite: (path: string) => path.slice('/api'.length),
      },
    },
  };
  const config = mergeConfig(viteConfig, {
    plugins: [createMiddlewarePlugin(controlRouters)],
    define: { __DEV__: String(!isBuilt) },
    server: serverOptions,
    preview: serverOptions,
  });

  if (!isBuilt) return (await createServer(config)).listen();
  await build(config);
  return preview(config);
}
