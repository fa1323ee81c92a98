import {readBuildSettings} from '../../scripts/build-settings';

const IS_RELEASE = true;
const IS_NOT_RELEASE = false;

it('uses the local server and no crash reports in a debug build', () => {
  expect(readBuildSettings({}, IS_NOT_RELEASE)).toEqual({
    serverUrl: 'http://localhost:3000',
    sentryDsn: '',
  });
});

it.each([undefined, '', 'example.com', 'http://example.com'])(
  'refuses a release build with the server address %p',
  serverUrl => {
    expect(() =>
      readBuildSettings({AFTERSTAY_SERVER_URL: serverUrl}, IS_RELEASE),
    ).toThrow("AFTERSTAY_SERVER_URL must be the server's https: URL");
  },
);

it('normalizes the server address', () => {
  const environment = {AFTERSTAY_SERVER_URL: ' HTTPS://Example.com/api/ '};

  expect(readBuildSettings(environment, IS_RELEASE).serverUrl).toBe(
    'https://example.com/api',
  );
});
