export interface CrashReporter {
  /** `operation` is a constant such as `checkout.clearPass`, never user data. */
  reportError(error: unknown, operation: string): void;
}
