import * as Sentry from '@sentry/react-native';
import {getBundleId, getModel, getVersion} from 'react-native-device-info';
import type {CrashReporter} from '../../CrashReporter';
import {scrubBreadcrumb, scrubEvent} from './sentryScrubbing';

/** With an empty `dsn`, Sentry is not started and nothing is reported. */
export function createSentryCrashReporter(dsn: string): CrashReporter {
  if (dsn === '') {
    return {reportError: () => {}};
  }
  Sentry.init({
    dsn,
    release: `${getBundleId()}@${getVersion()}`,
    initialScope: {tags: {deviceModel: getModel()}},
    // The native SDKs send their own events and breadcrumbs, which bypass the two hooks below.
    enableNative: false,
    enableAutoSessionTracking: false,
    beforeBreadcrumb: scrubBreadcrumb,
    beforeSend: scrubEvent,
  });
  return {
    reportError(error, operation) {
      Sentry.captureException(error, {tags: {operation}});
    },
  };
}
