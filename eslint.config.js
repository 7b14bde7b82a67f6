const path = require('node:path');

const reactNativeConfig = require('@react-native/eslint-config/flat');
const { createNodeResolver, importX } = require('eslint-plugin-import-x');
const globals = require('globals');

const { createFeatureZones } = require('./scripts/featureZones.cjs');

const testFiles = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** A feature imports only from those that follow it. */
const featuresByArea = {
  account: ['onboarding', 'settings', 'accountData', 'auth'],
  owner: [
    'analytics',
    'promotions',
    'myStores',
    'staff',
    'offerManagement',
    'itemImport',
    'itemManagement',
    'ownership',
    'suggestions',
    'storeForm',
    'wallet',
  ],
  explore: ['feed', 'landmarks'],
  discovery: ['home', 'search', 'map', 'landmarkCards', 'news', 'banners', 'voiceSearch'],
  marketplace: ['storeDetail', 'itemDetail', 'claims', 'offers', 'items', 'ratings', 'moderation', 'stores'],
  common: ['notifications', 'filters', 'location', 'gallery', 'photoUpload', 'categories', 'session'],
};
const featureZones = createFeatureZones(path.join(__dirname, 'app/features'), featuresByArea);

/** entry → App → navigation → features → ui → i18n → services */
const layerZones = [
  { target: ['app', 'App.tsx', 'index.js'], from: ['dev', 'test', 'e2e', 'server'] },
  { target: 'dev', from: ['test', 'e2e', 'server'] },
  { target: 'app/features', from: 'app/navigation', except: ['./routes.ts'] },
  { target: 'app/features', from: 'app/providers' },
  {
    target: ['app/ui', 'app/i18n', 'app/services'],
    from: ['app/features', 'app/navigation', 'app/providers', 'app/state'],
  },
  { target: ['app/i18n', 'app/services'], from: 'app/ui', except: ['./theme'] },
];

module.exports = [
  { ignores: ['server', 'build', 'android', 'ios', 'test-results', 'app/services/api/schema.d.ts'] },
  ...reactNativeConfig,
  { files: ['**/*.config.js', '**/*.cjs'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      'no-nested-ternary': 'error',
      'react-native/no-raw-text': ['error', { skip: ['CanvasText'] }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['**/*.{ts,tsx}', 'index.js'],
    ignores: testFiles,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx', '.js', '.json'] })],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones] }],
    },
  },
  {
    files: ['app/features/**'],
    ignores: testFiles,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text', 'TextInput', 'Switch', 'Alert', 'I18nManager'],
          message: 'Use app/ui or app/i18n, which follow the theme and the language.',
        },
        {
          name: 'date-fns',
          message: 'Import one function from date-fns/<name>; Metro bundles the whole index otherwise.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(margin|padding|border)(Left|Right)/]',
          message: 'Use the Start or End property, which mirrors in Arabic.',
        },
      ],
    },
  },
  { files: ['**/*.test.{ts,tsx}'], rules: { 'jest/expect-expect': 'error' } },
];
