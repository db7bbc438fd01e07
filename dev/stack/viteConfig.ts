// Runs the app's own source in a browser. The one alias selects the renderer.

import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import type { InlineConfig, Plugin } from 'vite';

// Libraries ship their browser builds as .web.* files. The app has none.
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

const WORKLET_PATH_PATTERN =
  /(packages\/mobile\/src|react-native-(reanimated|worklets|gesture-handler)|@gorhom)\/.*\.[jt]sx?$/;
const WORKLET_CODE_PATTERN =
  /['"]worklet['"]|useAnimated|useDerivedValue|Gesture\b/;

const workletsPlugin = {
  name: 'voiela-worklets',
  enforce: 'pre',
  transform: {
    filter: { id: WORKLET_PATH_PATTERN, code: WORKLET_CODE_PATTERN },
    async handler(code: string, filename: string) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        // Skips each worklet's source map and stack, which only a phone reads.
        envName: 'production',
        retainLines: true,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['typescript', 'jsx'],
        },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return result?.code;
    },
  },
} satisfies Plugin;

export const viteConfig: InlineConfig = {
  configFile: false,
  root: fileURLToPath(new URL('../preview', import.meta.url)),
  cacheDir: '../../.cache/vite',
  logLevel: 'warn',
  plugins: [workletsPlugin, react()],
  define: { global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  // Transforms these files and their static imports before the first page load.
  server: { warmup: { clientFiles: ['./**/*.tsx'] } },
  optimizeDeps: {
    rolldownOptions: {
      plugins: [workletsPlugin],
      resolve: { extensions: EXTENSIONS },
      transform: { define: { global: 'globalThis', __DEV__: 'true' } },
    },
  },
  build: {
    outDir: '../../.cache/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    reportCompressedSize: false,
    rolldownOptions: { checks: { bundlerTimings: false } },
  },
};
