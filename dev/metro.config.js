const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const getTransformOptions = require('../metro-transform-options');

const rootDirectory = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);
config.watchFolders = [rootDirectory];
config.transformer.getTransformOptions = getTransformOptions;

module.exports = withNativeWind(config, {
  input: path.join(rootDirectory, 'global.css'),
  configPath: path.join(rootDirectory, 'tailwind.config.js'),
  disableTypeScriptGeneration: true,
});
