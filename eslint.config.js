const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const i18next = require('eslint-plugin-i18next');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{js,jsx}', 'test/**'];

module.exports = defineConfig([
  globalIgnores([
    '**/.expo',
    'android',
    '**/dist',
    'ios',
    'playwright-report',
    'screenshots',
    'server',
    'src/api/schema.d.ts',
    'test-results',
  ]),
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'jsconfig.json' } } },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['index.js', 'src/**/*.{js,jsx}'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'accessibilityHint',
              'accessibilityLabel',
              'alt',
              'aria-label',
              'description',
              'hint',
              'label',
              'message',
              'placeholder',
              'subtitle',
              'title',
            ],
          },
        },
      ],
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'document', 'localStorage', 'window'],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'date-fns', message: 'Import date-fns/<name>; Metro bundles the whole index.' },
          ],
          patterns: [
            {
              group: ['**/dev/**', '**/test/**', '@test/*'],
              message: 'Production code receives fakes only through registerApp(services).',
            },
          ],
        },
      ],
    },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['**/*.config.js', 'dev/**', 'e2e/**', 'scripts/**'],
    languageOptions: { globals: globals.node },
  },
  // A Playwright fixture must destructure its first parameter, and its `use` is not React's hook.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' } },
]);
