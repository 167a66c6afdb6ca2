const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The preview never opens SQLite, but expo-sqlite's browser code imports a WebAssembly file.
config.resolver.assetExts.push('wasm');

module.exports = config;
