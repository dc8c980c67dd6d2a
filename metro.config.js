const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// The project root is the working directory, so that the dev workspace can extend this file.
module.exports = withNativeWind(getDefaultConfig(process.cwd()), {
  input: path.join(__dirname, 'src/global.css'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
