const {readBuildSettings} = require('./scripts/build-settings');

module.exports = api => {
  const {serverUrl, sentryDsn} = readBuildSettings(
    process.env,
    api.env('production'),
  );
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      [
        'transform-define',
        {__SERVER_URL__: serverUrl, __SENTRY_DSN__: sentryDsn},
      ],
      // zod 4 uses `export * as`, which the preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      'react-native-worklets/plugin',
    ],
  };
};
