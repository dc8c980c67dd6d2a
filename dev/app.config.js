const createRootConfig = require('../app.config');

module.exports = (context) => ({
  ...createRootConfig(context),
  platforms: ['ios', 'android', 'web'],
});
