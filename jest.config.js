// The app's tests: packages/mobile's unit tests, and test/app, which renders the
// whole app against the stand-in server.

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  'standard-navigation',
  'react-error-boundary',
  'supercluster',
  'kdbush',
  'uuid',
];

const BABEL_TRANSFORMER = [
  'babel-jest',
  { configFile: './packages/mobile/babel.config.js' },
];

export default {
  preset: '@react-native/jest-preset',
  roots: ['packages/mobile', 'test/app'],
  testMatch: ['**/*.test.{ts,tsx}'],
  resolver: 'react-native-reanimated/jest/resolver',
  // The first match applies. Only Babel strips Flow, builds worklets and hoists jest.mock.
  transform: {
    'node_modules/@?react-native/(?!Libraries/Renderer/implementations/).*\\.js$':
      BABEL_TRANSFORMER,
    'ReanimatedSwipeable\\.js$': BABEL_TRANSFORMER,
    '(__tests__/.*|setupJest)\\.tsx?$': BABEL_TRANSFORMER,
    '\\.[jt]sx?$': '<rootDir>/test/app/support/esbuildTransformer.cjs',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
  // These select a library's own CommonJS build.
  moduleNameMapper: {
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/app/support/setupJest.ts'],
  testTimeout: 60_000,
  maxWorkers: 2,
};
