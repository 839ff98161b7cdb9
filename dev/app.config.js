const appConfig = require('../app.config');

module.exports = {
  ...appConfig,
  platforms: ['web'],
  // nativewind throws on the web dev server with any other value.
  userInterfaceStyle: 'automatic',
  icon: '../assets/icon.png',
  web: { output: 'single', favicon: require.resolve('../assets/icon.png') },
  plugins: [],
  experiments: { reactCompiler: true },
};
