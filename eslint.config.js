import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';
import { importBoundaries } from './eslint.boundaries.js';

const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**'];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.cache',
    'test-results',
    'playwright-report',
    'packages/mobile/android',
    'packages/mobile/ios',
  ]),
  js.configs.recommended,
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommended],
    rules: { eqeqeq: 'error', 'no-nested-ternary': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: { '@typescript-eslint/no-non-null-assertion': 'error' },
  },
  {
    files: ['packages/mobile/src/**/*.{ts,tsx}', 'dev/preview/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['packages/mobile/src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'packages/mobile/src/theme/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document'],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Define colours in src/theme.',
        },
        {
          selector:
            'MemberExpression[property.name=/^(RelativeTimeFormat|ListFormat|DisplayNames|formatRange|toSorted)$/]',
          message: 'Hermes does not implement this API.',
        },
      ],
    },
  },
  importBoundaries
);
