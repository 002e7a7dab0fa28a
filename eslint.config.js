const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];
const SHARED_DIRECTORIES = [
  'api',
  'auth',
  'components',
  'hooks',
  'i18n',
  'services',
  'themes',
  'utils',
];

module.exports = defineConfig([
  globalIgnores([
    'server',
    '**/dist',
    '**/.expo',
    '.data',
    'coverage',
    'playwright-report',
    'test-results',
    'src/api/schema.d.ts',
  ]),
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      // These rules parse every imported library to repeat checks that tsc makes.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: ['./index.tsx', './src'],
              from: ['./dev', './test'],
              message: 'Production code receives fakes only through the services prop of App.',
            },
            {
              target: SHARED_DIRECTORIES.map((directory) => `./src/${directory}`),
              from: './src/screens',
              message: 'Screens depend on shared modules, never the reverse.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['test/playwright/**'],
    // Playwright requires an object pattern as a fixture's first parameter, even an empty one.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
]);
