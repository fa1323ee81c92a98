export const CONNECTION_FAILURES = [
  'credentialRefused',
  'providerUnreachable',
  'providerRateLimited',
  'responseMalformed',
  'feedUrlInvalid',
  'feedAddressBlocked',
  'feedNotFound',
  'feedTooLarge',
  'feedIsWebPage',
  'feedUnsupported',
] as const;

export type ConnectionFailure = (typeof CONNECTION_FAILURES)[number];

interface FailureDetails {
  httpStatus?: number;
  /** How long the provider asked us to wait. */
  retryAfterMs?: number;
}

/** Takes no message and no `cause`, so that no body, URL or credential can reach a log. */
export class BookingSourceError extends Error {
  override readonly name = 'BookingSourceError';
  readonly httpStatus: number | null;
  readonly retryAfterMs: number | null;

  constructor(
    readonly failure: ConnectionFailure,
    {httpStatus, retryAfterMs}: FailureDetails = {},
  ) {
    super(
      `Booking source read failed: failure=${failure}, httpStatus=${httpStatus ?? 'none'}`,
    );
    this.httpStatus = httpStatus ?? null;
    this.retryAfterMs = retryAfterMs ?? null;
  }
}
