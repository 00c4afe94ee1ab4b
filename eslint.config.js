import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const WORKSPACES = ['backend', 'frontend'];
const TESTS = ['**/*.test.{ts,tsx}', '**/test/**'];

/** Imports run one way: each workspace may import `domain`, and none another. */
const keepApart = (workspace) => ({
  files: [`${workspace}/**`],
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: WORKSPACES.filter((other) => other !== workspace).flatMap((other) => [
          `@cafe-finder/${other}`,
          `**/../${other}/{src,app,components,services}/**`,
        ]),
      },
    ],
  },
});

export default defineConfig([
  globalIgnores([
    '**/dist',
    '**/.dist-draft',
    '**/.expo',
    '.state',
    'test-results',
    'frontend/{public,ios,android}',
    '**/expo-env.d.ts',
  ]),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: Object.assign({}, ...typescript.configs.recommended.map(({ rules }) => rules)),
  },
  {
    // tsc and the bundlers check imports, and far faster.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-duplicates',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // Metro and Jest take assets and mocks through require.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    ignores: ['frontend/**'],
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  { files: ['frontend/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  ...['domain', ...WORKSPACES].map(keepApart),
]);
