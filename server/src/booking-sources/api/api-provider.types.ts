import type {
  Credential,
  ProviderDescription,
  SourceProperty,
  SourceStayStatus,
  SourceTime,
} from '../booking-source.types';
import type {DateWindow} from '../source-values';
import type {ApiReader} from './api-reader';

export interface Unit extends SourceProperty {
  /**
   * Set on a unit that can be booked but is no property, such as a virtual room or the parent
   * of a multi-unit listing. Its bookings occupy these units instead, which may be none.
   */
  linkedUnitIds?: string[];
}

/** `inHouse` is a check-in without a recorded time. `notStay` is a request, hold or block. */
export type BookingStatus = SourceStayStatus | 'inHouse' | 'notStay';

/** One period of a booking in one unit. */
export interface Segment {
  unitId: string;
  arrival: SourceTime;
  departure: SourceTime;
  /** Overrides the booking's status where the provider keeps one per room. */
  status?: BookingStatus;
  /** The argument of `getGuestFirstName`. */
  guestId?: string;
  checkedInAt?: string | null;
}

export interface Booking {
  id: string;
  status: BookingStatus;
  guestFirstName?: string | null;
  /** Empty while no unit is assigned. */
  segments: Segment[];
}

export interface Account {
  units: Unit[];
  bookings: Booking[];
}

export interface RateLimit {
  scope: 'account' | 'address';
  requestCount: number;
  windowMs: number;
}

interface ApiKeyAuthentication {
  type: 'apiKey';
  headerName: string;
  fieldName: string;
}

/** The OAuth 2.0 client credentials grant. */
export interface OAuthAuthentication {
  type: 'oauth';
  tokenUrl: string;
  createTokenRequest(credential: Credential): {
    form?: Record<string, string>;
    auth?: {username: string; password: string};
  };
  /** Time from the token response until the API accepts the token. */
  activationDelayMs?: number;
  /** Minimum time between two renewals that refusals cause. */
  renewalIntervalMs?: number;
}

/** Maps one provider's API. `ApiBookingSource` supplies all behavior that providers share. */
export interface ApiProvider {
  description: ProviderDescription;
  baseUrl: string;
  authentication: ApiKeyAuthentication | OAuthAuthentication;
  /** The credential field that identifies the account. */
  accountFieldName: string;
  rateLimits: RateLimit[];
  /** Reads every unit, and the bookings of every status that overlap `window`. */
  readAccount(reader: ApiReader, window: DateWindow): Promise<Account>;
  /** Reads bookings whatever their dates, and omits those that do not exist. */
  getBookings(reader: ApiReader, bookingIds: string[]): Promise<Booking[]>;
  /** For a provider that can order by update time: one page of the bookings that changed last. */
  listRecentBookings?(
    reader: ApiReader,
    window: DateWindow,
  ): Promise<Booking[]>;
  /** For a provider whose bookings hold no first name. */
  getGuestFirstName?(
    reader: ApiReader,
    guestId: string,
  ): Promise<string | null>;
}
