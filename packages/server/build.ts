// Bundles the server's entry points, with @voiela/shared, into dist/ or the
// directory given as the first argument.

import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import packageJson from './package.json' with { type: 'json' };

const externalPackages = Object.keys({
  ...packageJson.dependencies,
  ...packageJson.optionalDependencies,
}).filter(name => name !== '@voiela/shared');

const [customDirectory] = process.argv.slice(2);

if (!customDirectory) await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: {
    server: 'src/server.ts',
    ops: 'src/scripts/ops.ts',
    documentWorker: 'src/services/billing/documents/renderDocument.ts',
  },
  outdir: customDirectory ?? 'dist',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  external: externalPackages,
});
