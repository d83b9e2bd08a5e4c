const { withNativeWind } = require('nativewind/metro');
const baseConfig = require('./metro.base.config');

module.exports = withNativeWind(baseConfig, {
  input: './global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
