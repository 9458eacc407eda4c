const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const TESTS = ['test/**', '**/*.test.{ts,tsx}'];

const forbid = (target, from, message, except) => ({ target, from, message, except });
const restrictImports = (group, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});

module.exports = defineConfig([
  { ignores: ['dist', '.expo', 'test-results', 'android', 'ios'] },
  expo,
  { files: ['*.js', 'scripts/**', 'test/**'], languageOptions: { globals: globals.node } },
  { files: ['scripts/bench/stopwatch.js'], languageOptions: { globals: globals.browser } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'scripts/**/*.ts'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            forbid(
              'src/config',
              ['src/services', 'src/components'],
              'Imports run components → services → config.',
            ),
            forbid('src/services', 'src/components', 'Imports run components → services → config.'),
            forbid('src/services/payroll', 'src/services', 'The payroll rules are pure.', ['./payroll']),
            forbid('src/components/ui', 'src/components', 'ui/ takes props.', ['./ui']),
            forbid('src/components/ui', 'src/services/store', 'ui/ takes props.'),
          ],
        },
      ],
    },
  },
  {
    files: ['src/services/payroll/**/*.ts'],
    ignores: TESTS,
    rules: restrictImports(
      ['react*', '@react*', '@reduxjs/*', 'expo*', 'axios', 'node:*'],
      'The payroll rules are pure.',
    ),
  },
]);
