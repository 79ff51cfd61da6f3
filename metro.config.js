const { getDefaultConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

// Transformed files hold absolute paths, so two checkouts must not share Metro's cache.
const config = { ...getDefaultConfig(__dirname), cacheVersion: __dirname };

// NativeWind's rem is 14 on phones; 16 gives them the same sizes as desktop.
module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
});
