// Bundles the server's entry points, with @voiela/shared, into dist/.

import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import packageJson from './package.json' with { type: 'json' };

const externalPackages = Object.keys({
  ...packageJson.dependencies,
  ...packageJson.optionalDependencies,
}).filter(name => name !== '@voiela/shared');

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: {
    server: 'src/server.ts',
    ops: 'src/scripts/ops.ts',
    documentWorker: 'src/services/billing/documents/renderDocument.ts',
  },
  outdir: 'dist',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  external: externalPackages,
});
