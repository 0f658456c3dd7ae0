const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

require('./polyfillNode20');

const config = getDefaultConfig(__dirname);
config.watchFolders = [...config.watchFolders, path.resolve(__dirname, '..')];
config.resolver.assetExts.push('wasm');

module.exports = config;
