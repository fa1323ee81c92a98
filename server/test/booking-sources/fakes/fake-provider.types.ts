import type {IncomingHttpHeaders} from 'node:http';

/** Fills every field that an adapter must not pass on. */
export const PRIVATE_MARKER = 'PRIVATE-MARKER';

/** Raw fields that replace those of the provider's record. */
type Overrides = Record<string, unknown>;

export interface FakeUnit {
  id: number;
  name: string;
  timeZone: string | null;
  checkInTime: string;
  checkoutTime: string;
  /** Makes this a unit of a multi-unit listing (Hostaway, Guesty, Beds24). */
  parentId?: number;
  overrides?: Overrides;
}

type FakeBookingStatus =
  | 'confirmed'
  | 'inHouse'
  | 'checkedOut'
  | 'cancelled'
  | 'noShow'
  | 'tentative'
  | 'unknown';

export interface FakeSegment {
  unitId: number | null;
  arrivalDate: string;
  departureDate: string;
  status?: FakeBookingStatus;
  guestId?: number;
}

export interface FakeBooking extends FakeSegment {
  id: number;
  firstName: string | null;
  status: FakeBookingStatus;
  arrivalTime?: string;
  departureTime?: string;
  /** The rooms of a split or multi-room booking. They replace `unitId`. */
  segments?: FakeSegment[];
  overrides?: Overrides;
}

export interface FakeRequest {
  method: string;
  path: string;
  query: URLSearchParams;
  headers: IncomingHttpHeaders;
  form: URLSearchParams;
  isTokenRequest: boolean;
}

export interface FakeReply {
  status: number;
  /** A string or a buffer is sent as it is, anything else as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}
