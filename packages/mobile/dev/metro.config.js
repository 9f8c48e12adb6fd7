// Metro configuration for the browser preview (platform=web only).
const fs = require('node:fs');
const path = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');
const baseConfig = require('../metro.config');

const fontDirectory = path.join(__dirname, '../src/assets/fonts');
const apiUrl = `http://127.0.0.1:${process.env.API_PORT ?? 8000}`;

function renderPage() {
  return fs
    .readFileSync(path.join(__dirname, 'index.html'), 'utf8')
    .replace('%API_URL%', apiUrl)
    .replace('%IS_DEV%', process.env.PREVIEW_IS_DEV ?? 'true');
}

function resolveRequest(context, moduleName, platform) {
  return context.resolveRequest(
    { ...context, preferNativePlatform: false },
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

function enhanceMiddleware(metroMiddleware) {
  return (request, response, next) => {
    const fontName = fs
      .readdirSync(fontDirectory)
      .find(name => request.url === `/fonts/${name}`);
    if (fontName) {
      response.end(fs.readFileSync(path.join(fontDirectory, fontName)));
    } else if (
      request.url === '/' ||
      request.headers.accept?.includes('text/html')
    ) {
      response.setHeader('Content-Type', 'text/html; charset=utf-8');
      response.end(renderPage());
    } else {
      metroMiddleware(request, response, next);
    }
  };
}

module.exports = mergeConfig(baseConfig, {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest,
  },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
    // A query parameter keeps the browser from normalizing "../.." in hoisted asset paths.
    publicPath: '/assets/?unstable_path=.',
  },
  server: { enhanceMiddleware },
});
