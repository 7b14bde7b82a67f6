module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module:react-native-dotenv',
      {
        // Imported values are inlined into the bundle, so allowlist holds public settings only.
        allowlist: [
          'API_URL',
          'APPLE_REDIRECT_URI',
          'APPLE_SERVICES_ID',
          'GOOGLE_IOS_CLIENT_ID',
          'GOOGLE_MAPS_API_KEY',
          'GOOGLE_WEB_CLIENT_ID',
        ],
        quiet: true,
      },
    ],
    // app/i18n/strings/index.ts uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be the last entry.
    'react-native-worklets/plugin',
  ],
};
