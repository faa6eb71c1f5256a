const { getDefaultConfig } = require('expo/metro-config');
const { join } = require('node:path');

const config = getDefaultConfig(__dirname);
config.watchFolders = [join(__dirname, '..')];
// expo-sqlite runs in the browser as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
