import {randomUUID} from 'node:crypto';
import {FakeProviderServer} from './fake-provider-server';
import {
  type FakeBooking,
  type FakeReply,
  type FakeRequest,
  type FakeSegment,
  type FakeUnit,
  PRIVATE_MARKER,
} from './fake-provider.types';

const DEFAULT_LIMIT = 25;
const MAX_LIMIT = 100;
const MAX_LOOKUP_ID_COUNT = 10;
const MAX_TOKEN_COUNT = 5;
const TOKEN_LIFETIME_SECONDS = 86_400;
const UNAUTHORIZED = {
  status: 401,
  body: {error: {code: 'UNAUTHORIZED', message: PRIVATE_MARKER}},
};

const STATUSES = {
  confirmed: {reservation: 'confirmed', guest: 'not_set'},
  inHouse: {reservation: 'confirmed', guest: 'checked_in'},
  checkedOut: {reservation: 'confirmed', guest: 'checked_out'},
  cancelled: {reservation: 'canceled', guest: 'not_set'},
  noShow: {reservation: 'confirmed', guest: 'no_show'},
  tentative: {reservation: 'reserved', guest: 'not_set'},
  unknown: {reservation: 'future_value', guest: 'not_set'},
};

export class FakeGuestyServer extends FakeProviderServer {
  readonly providerId = 'guesty';
  protected override readonly tokenPath = '/oauth2/token';
  private readonly clientId = randomUUID();
  private tokenCount = 0;

  get credential(): Record<string, string> {
    return {clientId: this.clientId, clientSecret: this.secret};
  }

  protected createReply(request: FakeRequest): FakeReply {
    const {path, query} = request;
    if (request.isTokenRequest) {
      return this.createToken(request);
    }
    if (!this.hasValidToken(request)) {
      return UNAUTHORIZED;
    }
    switch (path) {
      case '/v1/listings':
        return this.listListings(query);
      case '/v1/reservations-v3/search':
        return this.searchReservations(query);
      case '/v1/reservations-v3':
        return this.getReservations(query.getAll('reservationIds[]'));
      default:
        return this.getGuest(path, query);
    }
  }

  private createToken(request: FakeRequest): FakeReply {
    if (!this.isValidTokenForm(request, this.clientId, 'open-api')) {
      return UNAUTHORIZED;
    }
    return ++this.tokenCount > MAX_TOKEN_COUNT
      ? {status: 429, headers: {'retry-after': String(TOKEN_LIFETIME_SECONDS)}}
      : this.issueToken(TOKEN_LIFETIME_SECONDS);
  }

  private listListings(query: URLSearchParams): FakeReply {
    const listings = this.groupUnitsByListing().flatMap(([id, units]) =>
      units[0].parentId
        ? [
            renderListing({...units[0], id, name: `Building ${id}`}, 'MTL'),
            ...units.map(unit => renderListing(unit, 'MTL_CHILD')),
          ]
        : renderListing(units[0], 'SINGLE'),
    );
    return {
      status: 200,
      body: {results: getPage(listings, query).results, count: listings.length},
    };
  }

  private searchReservations(query: URLSearchParams): FakeReply {
    const statuses = query.get('filter[status]')?.split(',');
    const reservations = this.filterBookings(
      query.get('filter[checkOut][gte]'),
      query.get('filter[checkIn][lte]'),
    )
      .filter(
        booking =>
          statuses?.includes(STATUSES[booking.status].reservation) ?? true,
      )
      .map(booking => ({
        reservationId: String(booking.id),
        ...renderReservation(booking),
        stay: this.getSegments(booking).map(segment => ({
          listingId: String(segment.unitId ?? this.getListingId(null)),
          ...renderDates(segment),
        })),
        ...booking.overrides,
      }));
    return {status: 200, body: getPage(reservations, query)};
  }

  private getReservations(ids: string[]): FakeReply {
    const body = this.bookings
      .filter(booking => ids.includes(String(booking.id)))
      .map(booking => ({
        _id: String(booking.id),
        ...renderReservation(booking),
        stay: this.getSegments(booking).map(segment => ({
          unitId: segment.unitId?.toString(),
          unitTypeId: String(this.getListingId(segment.unitId)),
          ...renderDates(segment),
        })),
      }));
    return ids.length > MAX_LOOKUP_ID_COUNT
      ? {status: 400}
      : {status: 200, body};
  }

  private getGuest(path: string, query: URLSearchParams): FakeReply {
    const booking = this.bookings.find(
      ({id}) => path === `/v1/guests-crud/guest-${id}`,
    );
    if (!booking) {
      return {status: 404};
    }
    return query.has('fields')
      ? {
          status: 200,
          body: {
            _id: PRIVATE_MARKER,
            firstName: booking.firstName ?? undefined,
          },
        }
      : {status: 400};
  }
}

function renderListing(unit: FakeUnit, type: string): object {
  return {
    _id: String(unit.id),
    type,
    title: unit.name,
    timezone: unit.timeZone ?? undefined,
    defaultCheckInTime: unit.checkInTime,
    defaultCheckOutTime: unit.checkoutTime,
    accountId: PRIVATE_MARKER,
    ...unit.overrides,
  };
}

function renderReservation(booking: FakeBooking): object {
  return {
    status: STATUSES[booking.status].reservation,
    guestId: `guest-${booking.id}`,
    guestStay: {status: STATUSES[booking.status].guest},
    ...renderDates(booking),
    notes: {keyCode: PRIVATE_MARKER},
    channelMetadata: {phone: PRIVATE_MARKER},
  };
}

/** The instants are local times with a `Z` suffix, as a live account is reported to send them. */
function renderDates({arrivalDate, departureDate}: FakeSegment): object {
  return {
    checkInDateLocalized: arrivalDate,
    checkOutDateLocalized: departureDate,
    checkIn: `${arrivalDate}T15:00:00.000Z`,
    checkOut: `${departureDate}T11:00:00.000Z`,
  };
}

function getPage(items: object[], query: URLSearchParams) {
  const skip = Number(query.get('skip'));
  const limit = Math.min(
    Number(query.get('limit') ?? DEFAULT_LIMIT),
    MAX_LIMIT,
  );
  return {
    results: items.slice(skip, skip + limit),
    pagination: {skip, limit, hasMore: skip + limit < items.length},
  };
}
