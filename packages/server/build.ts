// Bundles the server's entry points into dist/, or into the directory given as
// the first argument.

import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import packageJson from './package.json' with { type: 'json' };

// Loading these packages' hundreds of modules one by one is half of a
// command's start-up time.
const BUNDLED_PACKAGES = [
  '@voiela/shared',
  'csv-parse',
  'kysely',
  'uuid',
  'yup',
];

const externalPackages = Object.keys({
  ...packageJson.dependencies,
  ...packageJson.optionalDependencies,
}).filter(name => !BUNDLED_PACKAGES.includes(name));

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
