// A Jest transformer for everything that is not written in Flow. The app loads
// about 2,000 modules, and Babel would take most of a first run to compile them.

const { transformSync } = require('esbuild');

function selectLoader(filePath) {
  if (filePath.endsWith('.ts')) return 'ts';
  return filePath.endsWith('.tsx') ? 'tsx' : 'jsx';
}

exports.process = (source, filePath) =>
  transformSync(source, {
    loader: selectLoader(filePath),
    format: 'cjs',
    target: 'node20',
    jsx: 'automatic',
    sourcefile: filePath,
    sourcemap: true,
    supported: { 'dynamic-import': false },
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
  });
