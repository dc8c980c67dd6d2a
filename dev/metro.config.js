const path = require('node:path');
const rootConfig = require('../metro.config');

module.exports = { ...rootConfig, watchFolders: [path.join(__dirname, '..')] };
