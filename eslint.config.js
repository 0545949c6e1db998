import importPlugin from 'eslint-plugin-import';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import tseslint from 'typescript-eslint';

const TESTS = ['**/test/**', '**/__tests__/**', 'e2e/**'];

const forbidImports = (group, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});

// Jest runs on Node, so only lint can notice what the phone's engine lacks.
const missingOnHermes = [
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
  { property: 'toSorted' },
  { property: 'toRelative' },
].map((rule) => ({ ...rule, message: 'Hermes does not have it.' }));

export default tseslint.config(
  { ignores: ['**/dist/', '**/.expo/', 'test-results/'] },
  tseslint.configs.strict,
  {
    plugins: { import: importPlugin, 'simple-import-sort': importSort },
    settings: {
      'import/resolver': { typescript: true },
      'import/extensions': ['.ts', '.tsx'],
      'import/ignore': ['node_modules'],
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'simple-import-sort/imports': 'error',
      'simple-import-sort/exports': 'error',
      'import/no-cycle': [
        'error',
        { ignoreExternal: true, allowUnsafeDynamicCyclicDependency: true },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['core/src/**'],
    rules: {
      ...forbidImports(
        ['@gym/*', '**/server/**', '**/app/**', 'node:*', 'react*'],
        'core is pure and depends on neither side.'
      ),
      'no-restricted-properties': [
        'error',
        ...missingOnHermes,
        { object: 'Date', property: 'now', message: 'Time is an argument.' },
      ],
    },
  },
  {
    files: ['server/src/**'],
    rules: forbidImports(
      ['@gym/app', '**/app/src/**', '**/core/src/**'],
      'The server imports only @gym/core.'
    ),
  },
  {
    files: ['app/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      ...forbidImports(
        ['@gym/server', '**/server/src/**', '**/core/src/**'],
        'The app imports only @gym/core.'
      ),
      'no-restricted-properties': ['error', ...missingOnHermes],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: [...TESTS, 'app/*.js'],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  }
);
