const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const getTransformOptions = require('./metro-transform-options');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = getTransformOptions;

// inlineRem defaults to 14 on native. 16 makes `h-11` 44 points there, as on the web.
module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
