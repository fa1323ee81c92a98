const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const {AFTERSTAY_SERVER_URL, AFTERSTAY_SENTRY_DSN} = process.env;

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the build settings, so cached output is valid only for the same values.
  cacheVersion: JSON.stringify([AFTERSTAY_SERVER_URL, AFTERSTAY_SENTRY_DSN]),
});
