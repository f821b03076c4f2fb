const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const { withEmulatorRelay } = require('./emulators/relay');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.server.enhanceMiddleware = withEmulatorRelay;

// A phone gets one whole bundle, because it can't fetch a lazy import from outside this folder.
const { rewriteRequestUrl } = config.server;
config.server.rewriteRequestUrl = (url) =>
  url.includes('platform=web')
    ? rewriteRequestUrl(url)
    : rewriteRequestUrl(url).replace('lazy=true', 'lazy=false');

module.exports = withNativeWind(config, {
  input: '../src/theme/global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
