const { readFileSync } = require('node:fs');
const path = require('node:path');

const { mergeConfig } = require('@react-native/metro-config');

const phoneConfig = require('../../metro.config');

const apiUrl = `http://localhost:${process.env.PORT ?? 3000}`;

function resolveRequest(context, moduleName, platform) {
  const webModuleName = moduleName === 'react-native' ? 'react-native-web' : moduleName;
  // The carousel's prebuilt worklets are too old for Reanimated 4.7, so the preview compiles its source, as phones do.
  const conditionNames = moduleName === 'react-native-reanimated-carousel' ? ['react-native'] : ['browser'];
  return context.resolveRequest(
    { ...context, preferNativePlatform: false, unstable_conditionNames: conditionNames },
    webModuleName,
    platform,
  );
}

function enhanceMiddleware(metroMiddleware) {
  return (request, response, next) => {
    if (!request.headers.accept?.includes('text/html')) {
      metroMiddleware(request, response, next);
      return;
    }
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    response.end(readFileSync(path.join(__dirname, 'index.html'), 'utf8').replace('%API_URL%', apiUrl));
  };
}

module.exports = mergeConfig(phoneConfig, {
  resolver: {
    platforms: ['web'],
    assetExts: [...phoneConfig.resolver.assetExts, 'css'],
    resolverMainFields: ['browser', 'module', 'main'],
    resolveRequest,
  },
  transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
  serializer: { getModulesRunBeforeMainModule: () => [], getPolyfills: () => [] },
  server: { enhanceMiddleware },
});
