const deviceConfig = require('../device/app.config');

module.exports = {
  ...deviceConfig,
  platforms: ['web'],
  web: { output: 'single', favicon: require.resolve('../../assets/favicon.png') },
};
