// Babel replaces both identifiers with the values from scripts/build-settings.js.
declare global {
  const __SERVER_URL__: string;
  const __SENTRY_DSN__: string;
}

export const SERVER_URL = __SERVER_URL__;

/** Empty when crash reporting is off. */
export const SENTRY_DSN = __SENTRY_DSN__;
