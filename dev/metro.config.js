const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const { withEmulatorRelay } = require('./emulator-relay');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.server.enhanceMiddleware = withEmulatorRelay;

module.exports = withNativeWind(config, {
  input: '../src/theme/global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
