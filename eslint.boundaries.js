// Import direction between layers, enforced with no-restricted-imports.

const NATIVE_ONLY_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/*',
  '@react-native-documents/picker',
  '@sentry/react-native',
  'react-native-blob-util',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-maps',
  'react-native-pdf',
  'react-native-print',
  'react-native-share',
];

const NATIVE_LIBRARY_PATTERN = {
  group: NATIVE_ONLY_LIBRARIES,
  message: 'Only src/native may import a native-only library.',
};

const ICON_BARREL_PATTERN = {
  regex: '^lucide-react-native(/icons)?$',
  allowTypeImports: true,
  message:
    'Import lucide-react-native/icons/<name>: Metro does not tree-shake.',
};

function restrictImports(files, forbiddenDirectories, extraPatterns = []) {
  const directories = ['dev', 'test', 'e2e', ...forbiddenDirectories];
  const layerPattern = {
    regex: `^(\\./|(\\.\\./)+)(${directories.join('|')})/`,
    message: `This layer must not import ${directories.join(', ')}.`,
  };
  return {
    files: [files],
    ignores: ['**/__tests__/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [layerPattern, ...extraPatterns] },
      ],
    },
  };
}

function restrictMobileImports(directoryGlob, forbiddenDirectories) {
  return restrictImports(
    `packages/mobile/src/${directoryGlob}/*.{ts,tsx}`,
    ['native', ...forbiddenDirectories],
    [NATIVE_LIBRARY_PATTERN, ICON_BARREL_PATTERN]
  );
}

const UI_DIRECTORIES = ['screens', 'components', 'hooks'];
const SERVER_ENTRY_DIRECTORIES = ['routes', 'middleware', 'jobs', 'scripts'];

// For a file that matches several entries, the last entry applies.
export const importBoundaries = [
  restrictImports('packages/**/*.{ts,tsx}', []),
  restrictMobileImports('**', []),
  restrictMobileImports('screens/**', ['services']),
  restrictMobileImports('components/**', ['services', 'screens']),
  restrictMobileImports('hooks/**', ['screens', 'components']),
  restrictMobileImports('{services,helpers}/**', UI_DIRECTORIES),
  restrictMobileImports('stores/**', [...UI_DIRECTORIES, 'services']),
  restrictImports('packages/mobile/src/native/**/*.{ts,tsx}', [
    'screens',
    'services',
    'stores',
  ]),
  restrictImports(
    'packages/server/src/services/**/*.ts',
    SERVER_ENTRY_DIRECTORIES
  ),
  restrictImports('packages/server/src/db/**/*.ts', [
    ...SERVER_ENTRY_DIRECTORIES,
    'services',
  ]),
  {
    files: ['packages/**/__tests__/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(\\.\\./)+(dev|test|e2e)/' }] },
      ],
    },
  },
];
