const { getDefaultConfig } = require('expo/metro-config');

const appConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;
// In a browser, expo-sqlite runs as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
