/** `npm run dev` listens here. An Android device reaches it through `adb reverse`. */
const DEBUG_SERVER_URL = 'http://localhost:3000';

/** Reads the settings that Babel inlines into the app, and throws if one is invalid. */
function readBuildSettings(environment, isRelease) {
  const serverUrl =
    environment.AFTERSTAY_SERVER_URL?.trim() ||
    (isRelease ? '' : DEBUG_SERVER_URL);
  const protocols = isRelease ? ['https:'] : ['https:', 'http:'];
  if (
    !URL.canParse(serverUrl) ||
    !protocols.includes(new URL(serverUrl).protocol)
  ) {
    throw new Error(
      `AFTERSTAY_SERVER_URL must be the server's ${protocols.join(' or ')} URL, but it is "${serverUrl}". See docs/building.md.`,
    );
  }
  return {
    serverUrl: new URL(serverUrl).href.replace(/\/+$/, ''),
    sentryDsn: environment.AFTERSTAY_SENTRY_DSN?.trim() ?? '',
  };
}

module.exports = {readBuildSettings};
