import {randomInt} from 'node:crypto';
import {FakeProviderServer} from './fake-provider-server';
import {
  type FakeBooking,
  type FakeReply,
  type FakeRequest,
  type FakeUnit,
  PRIVATE_MARKER,
} from './fake-provider.types';

const DEFAULT_LIMIT = 100;
const TOKEN_LIFETIME_SECONDS = 15_897_600;
// Just under the documented second, since a timer can fire slightly before the wall clock.
const TOKEN_ACTIVATION_DELAY_MS = 900;

const STATUSES = {
  confirmed: 'new',
  inHouse: 'modified',
  checkedOut: 'modified',
  cancelled: 'cancelled',
  noShow: 'cancelled',
  tentative: 'inquiry',
  unknown: 'futureValue',
};

export class FakeHostawayServer extends FakeProviderServer {
  readonly providerId = 'hostaway';
  protected override readonly tokenPath = '/v1/accessTokens';
  private readonly accountId = String(randomInt(10_000_000, 100_000_000));

  get credential(): Record<string, string> {
    return {accountId: this.accountId, clientSecret: this.secret};
  }

  override getPropertyExternalId(unitId: number): string {
    const parentId = this.findUnit(unitId)?.parentId;
    return parentId ? `${parentId}-${unitId}` : String(unitId);
  }

  /** The most recently updated reservation is listed first. The others are in the order of their addition. */
  override updateBooking(id: number, changes: Partial<FakeBooking>): void {
    super.updateBooking(id, changes);
    this.bookings = [
      ...this.bookings.filter(booking => booking.id === id),
      ...this.bookings.filter(booking => booking.id !== id),
    ];
  }

  protected createReply(request: FakeRequest): FakeReply {
    if (request.isTokenRequest) {
      return this.isValidTokenForm(request, this.accountId, 'general')
        ? this.issueToken(TOKEN_LIFETIME_SECONDS)
        : createFailure(401);
    }
    if (!this.hasValidToken(request, TOKEN_ACTIVATION_DELAY_MS)) {
      return createFailure(403);
    }
    const [, , resource, id] = request.path.split('/');
    switch (resource) {
      case 'listings':
        return this.listListings(request.query);
      case 'listingUnits':
        return createList(
          this.units
            .filter(unit => unit.parentId === Number(id))
            .map(renderUnit),
        );
      case 'reservations':
        return id
          ? this.getReservation(id, request.query)
          : this.listReservations(request.query);
      default:
        return createFailure(404);
    }
  }

  private listListings(query: URLSearchParams): FakeReply {
    const listings = this.groupUnitsByListing()
      .map(([id, units]) =>
        renderListing(id, units, query.has('includeResources')),
      )
      .filter(
        listing =>
          !query.has('specialStatus[]') || listing.specialStatus === null,
      );
    return createList(
      listings,
      Number(query.get('offset')),
      query.get('limit'),
    );
  }

  private listReservations(query: URLSearchParams): FakeReply {
    const bookings = this.filterBookings(
      query.get('departureStartDate'),
      query.get('arrivalEndDate'),
    );
    const offset =
      bookings.findIndex(
        booking => String(booking.id) === query.get('afterId'),
      ) + 1;
    return createList(bookings, offset, query.get('limit'), booking =>
      this.renderReservation(booking, query),
    );
  }

  private getReservation(id: string, query: URLSearchParams): FakeReply {
    const booking = this.bookings.find(
      candidate => String(candidate.id) === id,
    );
    return booking
      ? {
          status: 200,
          body: {
            status: 'success',
            result: this.renderReservation(booking, query),
          },
        }
      : createFailure(404);
  }

  private renderReservation(
    booking: FakeBooking,
    query: URLSearchParams,
  ): object {
    const reservationUnit = this.getSegments(booking)
      .filter(
        ({unitId}) =>
          query.has('includeResources') && this.findUnit(unitId)?.parentId,
      )
      .map(({unitId}) => ({listingUnitId: unitId, guestName: PRIVATE_MARKER}));
    return {
      id: booking.id,
      listingMapId: this.getListingId(booking.unitId),
      status: STATUSES[booking.status],
      guestFirstName: booking.firstName,
      arrivalDate: booking.arrivalDate,
      departureDate: booking.departureDate,
      checkInTime: parseHour(booking.arrivalTime),
      checkOutTime: parseHour(booking.departureTime),
      isDatesUnspecified: 0,
      reservationUnit,
      guestName: PRIVATE_MARKER,
      guestLastName: PRIVATE_MARKER,
      guestEmail: PRIVATE_MARKER,
      phone: PRIVATE_MARKER,
      doorCode: PRIVATE_MARKER,
      ...booking.overrides,
    };
  }
}

function renderListing(id: number, units: FakeUnit[], hasResources: boolean) {
  const [unit] = units;
  return {
    id,
    name: unit.parentId ? `Building ${id}` : unit.name,
    internalListingName: null,
    timeZoneName: unit.timeZone,
    checkInTimeStart: parseHour(unit.checkInTime),
    checkOutTime: parseHour(unit.checkoutTime),
    specialStatus: null,
    listingUnits: unit.parentId && hasResources ? units.map(renderUnit) : [],
    wifiPassword: PRIVATE_MARKER,
    doorSecurityCode: PRIVATE_MARKER,
    address: PRIVATE_MARKER,
    ...unit.overrides,
  };
}

function renderUnit({id, name}: FakeUnit): object {
  return {id, name, unitNumber: PRIVATE_MARKER};
}

function parseHour(time: string | undefined): number | null {
  return time ? Number.parseInt(time, 10) : null;
}

function createList<Item extends object>(
  items: Item[],
  offset = 0,
  limitText: string | null = null,
  renderItem = (item: Item): object => item,
): FakeReply {
  const limit = Number(limitText ?? DEFAULT_LIMIT);
  const result = items.slice(offset, offset + limit).map(renderItem);
  return {
    status: 200,
    body: {status: 'success', result, count: items.length, limit, offset},
  };
}

function createFailure(status: number): FakeReply {
  return {status, body: {status: 'fail', result: PRIVATE_MARKER}};
}
