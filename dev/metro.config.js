const { getDefaultConfig } = require('expo/metro-config');

const { applySharedMetroSettings } = require('../metro.shared');

const config = applySharedMetroSettings(getDefaultConfig(__dirname));

config.watchFolders.push(require('node:path').join(__dirname, '..'));
// Files written here while the app runs would each trigger a refresh.
config.resolver.blockList.push(/[\\/](\.drive|screenshots|test-results)[\\/]/);
// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');
config.server.enhanceMiddleware = (middleware) =>
  require('tsx/cjs/api').require('./server/middleware.ts', __filename).addDevRoutes(middleware);

module.exports = config;
