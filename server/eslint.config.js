import path from 'node:path';

import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

import { createFeatureZones } from '../scripts/featureZones.cjs';

const testFiles = ['**/*.test.{ts,tsx}', 'test/**'];

/** A feature imports only from those that follow it. */
const featuresByArea = {
  feeds: ['home'],
  operations: ['storeImport', 'admin', 'accountData', 'publicPages', 'appeals', 'feedback', 'reports', 'maintenance'],
  owner: [
    'analytics',
    'promotions',
    'storeRequests',
    'suggestions',
    'storeManagement',
    'itemImport',
    'itemManagement',
    'offerManagement',
    'wallet',
  ],
  content: ['notifications', 'landmarks', 'news', 'banners', 'targeting'],
  discovery: ['favorites', 'map', 'itemSearch', 'offerSearch', 'storeSearch'],
  marketplace: ['claims', 'offers', 'items', 'staff', 'blocks', 'ratings', 'stores'],
  platform: ['auth', 'users', 'moderation', 'imports', 'textSearch', 'media'],
};
const featureZones = createFeatureZones(path.join(import.meta.dirname, 'src/features'), featuresByArea);
const infrastructureZone = {
  target: ['src/database', 'src/http', 'src/input', 'src/integrations', 'src/jobs'],
  from: 'src/features',
};

export default defineConfig(
  globalIgnores(['**/dist', '.media', 'src/database/tables.d.ts', 'admin/src/api/schema.d.ts']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    languageOptions: { parserOptions: { tsconfigRootDir: import.meta.dirname } },
    plugins: { 'import-x': importX },
    settings: { 'import-x/extensions': ['.ts', '.tsx'], 'import-x/resolver-next': [createNodeResolver()] },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['src/**'],
    ignores: testFiles,
    rules: {
      'import-x/no-restricted-paths': ['error', { zones: [infrastructureZone, ...featureZones] }],
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '\\.\\./(dev|test|bench)/', message: 'src/ must run without dev/, test/ and bench/.' }] },
      ],
    },
  },
  {
    files: ['public/**/*.js'],
    languageOptions: {
      globals: { document: 'readonly', location: 'readonly', navigator: 'readonly', window: 'readonly' },
    },
  },
  {
    files: ['dev/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '\\.\\./bench/', message: 'dev/ must run without bench/.' }] },
      ],
    },
  },
);
