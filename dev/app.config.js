const appConfig = require('../app.config');

module.exports = {
  ...appConfig,
  platforms: ['web'],
  icon: '../assets/icon.png',
  web: { output: 'single', favicon: require.resolve('../assets/icon.png') },
  plugins: [],
  experiments: { reactCompiler: true },
};
