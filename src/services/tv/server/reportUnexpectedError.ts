import {isAxiosError} from 'axios';
import type {CrashReporter} from '../../../native/CrashReporter';
import {RegistrationDeferredError} from './TvApi';

/** A failed request is routine for a TV, and its error holds the device token. */
export function reportUnexpectedError(
  crashReporter: CrashReporter,
  error: unknown,
  operation: string,
): void {
  if (!isAxiosError(error) && !(error instanceof RegistrationDeferredError)) {
    crashReporter.reportError(error, operation);
  }
}
