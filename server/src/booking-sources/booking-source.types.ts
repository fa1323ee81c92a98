export type ConnectionKind = 'his' | 'channelManager' | 'calendarFeed';

/** A value in each language of the host app. */
export type Localized<Value> = Record<'en' | 'es' | 'fr' | 'de', Value>;

export type Credential = Record<string, string>;

/** A property-local `YYYY-MM-DD` and `HH:mm` (null: the property's default), or a UTC instant. */
export type SourceTime =
  {date: string; time: string | null} | {instant: string};

/** One bookable unit. Null means that the provider gave no usable value. */
export interface SourceProperty {
  externalId: string;
  name: string;
  groupName: string | null;
  timeZone: string | null;
  defaultCheckInTime: string | null;
  defaultCheckoutTime: string | null;
}

/** A stored stay that has not ended, as an earlier snapshot reported it. */
export interface KnownStay {
  /** Stable for one booking in one unit for one period. */
  externalId: string;
  propertyExternalId: string;
  guestFirstName: string | null;
  arrival: SourceTime;
  departure: SourceTime;
}

/**
 * `cancelled` includes no-shows and the vacated unit of a room move.
 * `unknown` neither creates nor changes a stay, and the stay is not missing.
 */
export type SourceStayStatus =
  'confirmed' | 'cancelled' | 'checkedOut' | 'unknown';

export interface SourceStay extends KnownStay {
  status: SourceStayStatus;
  /** UTC instant of the front-desk check-in, if the provider records one. */
  checkedInAt: string | null;
}

/** A malformed record. It holds no field values, so it is safe to log. */
export interface SkippedRecord {
  recordType: 'property' | 'stay';
  recordId: string | null;
  invalidFields: string[];
}

export interface SourceSnapshot {
  properties: SourceProperty[];
  /** Every stay belongs to one of `properties`, and no `externalId` repeats. */
  stays: SourceStay[];
  skippedRecords: SkippedRecord[];
  /** Delay until the next poll, from the number of requests that this read took. */
  pollIntervalMs: number;
}

export interface AccessToken {
  value: string;
  expiresAtMs: number;
  /** A refusal before this time does not cause another token request. */
  renewableAtMs: number;
}

/** Durable, encrypted storage. Keys are digests of the credential, not connection ids. */
export interface TokenStore {
  readToken(key: string): Promise<AccessToken | null>;
  /** Runs `update` under a lock on `key` that holds across instances, and stores its result. */
  updateToken(
    key: string,
    update: (storedToken: AccessToken | null) => Promise<AccessToken>,
  ): Promise<AccessToken>;
}

export interface RequestQuota {
  key: string;
  requestCount: number;
  windowMs: number;
}

export interface RequestLimiter {
  /**
   * Resolves when one more request fits the fixed window of `quota`, across instances.
   * Rejects with `providerRateLimited` when the wait would be long.
   */
  acquirePermit(quota: RequestQuota): Promise<void>;
}

export interface ReadContext {
  credential: Credential;
  now: Date;
  tokenStore: TokenStore;
  requestLimiter: RequestLimiter;
  knownStays: KnownStay[];
  /** Counts the connections of all hosts to this provider. */
  countConnections(): Promise<number>;
}

export interface CredentialField {
  name: string;
  type: 'text' | 'secret' | 'url';
  label: Localized<string>;
  hint: Localized<string>;
}

/** Everything that the phone needs to render a provider's connection form. */
export interface ProviderDescription {
  id: string;
  kind: ConnectionKind;
  name: Localized<string>;
  credentialHelp: Localized<string>;
  fields: CredentialField[];
  /** The source has one unnamed property, whose name, zone and times the host enters. */
  requiresProperty: boolean;
  /** Null when the provider's dashboard cannot register a webhook. */
  webhookHelp: Localized<string> | null;
}

/** A read-only view of one booking system. Methods throw `BookingSourceError`. */
export interface BookingSource {
  readonly description: ProviderDescription;
  /** Whether `readRecentStays` can return any stay. */
  readonly canReadRecentStays?: boolean;
  /** Validates typed input and returns the normalized form that is stored. */
  parseCredential(input: Credential): Credential;
  /** Equal for credentials of one account. It can be a secret: store only its digest. */
  getAccountId(credential: Credential): string;
  /** Returns a complete snapshot or throws; it never returns part of one. */
  readSnapshot(context: ReadContext): Promise<SourceSnapshot>;
  /** Reads, in one request, the stays in `properties` of the bookings that changed last. */
  readRecentStays?(
    context: ReadContext,
    properties: SourceProperty[],
  ): Promise<SourceStay[]>;
}
