import {FakeProviderServer, slicePage} from './fake-provider-server';
import {
  type FakeBooking,
  type FakeReply,
  type FakeRequest,
  type FakeUnit,
  PRIVATE_MARKER,
} from './fake-provider.types';

const PAGE_SIZE = 100;

const STATUSES = {
  confirmed: 'confirmed',
  inHouse: 'confirmed',
  checkedOut: 'confirmed',
  cancelled: 'cancelled',
  noShow: 'confirmed',
  tentative: 'request',
  unknown: 'futureValue',
};

/** Each listing is a property with one room type of the same id. */
export class FakeBeds24Server extends FakeProviderServer {
  readonly providerId = 'beds24';

  get credential(): Record<string, string> {
    return {token: this.secret};
  }

  override getPropertyExternalId(unitId: number): string {
    return `${this.getListingId(unitId)}-${this.getUnitNumber(unitId)}`;
  }

  protected createReply({path, query, headers}: FakeRequest): FakeReply {
    if (!this.isValidSecret(headers.token)) {
      return {
        status: 401,
        body: {success: false, type: 'error', code: 401, error: PRIVATE_MARKER},
      };
    }
    switch (path) {
      case '/api/v2/properties':
        return this.listProperties(query);
      case '/api/v2/bookings':
        return this.listBookings(query);
      default:
        return {status: 404};
    }
  }

  private listProperties(query: URLSearchParams): FakeReply {
    const properties = this.groupUnitsByListing().map(([id, units]) => ({
      id,
      name: units[0].parentId ? `Building ${id}` : units[0].name,
      checkInStart: units[0].checkInTime,
      checkOutEnd: units[0].checkoutTime,
      email: PRIVATE_MARKER,
      ...(query.get('includeAllRooms') === 'true' && {
        roomTypes: [this.renderRoomType(id, units)],
      }),
      ...units[0].overrides,
    }));
    return createList(properties, query);
  }

  private listBookings(query: URLSearchParams): FakeReply {
    const ids = query.getAll('id');
    const statuses = query.getAll('status');
    const bookings = this.filterBookings(
      query.get('departureFrom'),
      query.get('arrivalTo'),
    )
      .filter(({id}) => ids.length === 0 || ids.includes(String(id)))
      .filter(({status}) =>
        statuses.length > 0
          ? statuses.includes(STATUSES[status])
          : status !== 'cancelled',
      );
    return createList(
      bookings.map(booking => this.renderBooking(booking)),
      query,
    );
  }

  private renderRoomType(id: number, units: FakeUnit[]): object {
    return {
      id,
      name: 'Double',
      qty: units.length,
      units: units.map(unit => ({
        id: this.getUnitNumber(unit.id),
        name: unit.name,
        note: PRIVATE_MARKER,
      })),
    };
  }

  private renderBooking(booking: FakeBooking): object {
    const listingId = this.getListingId(booking.unitId);
    return {
      id: booking.id,
      propertyId: listingId,
      roomId: listingId,
      unitId: booking.unitId === null ? 0 : this.getUnitNumber(booking.unitId),
      roomQty: 1,
      status: STATUSES[booking.status],
      subStatus: booking.status === 'noShow' ? 'noShow' : 'none',
      arrival: booking.arrivalDate,
      departure: booking.departureDate,
      firstName: booking.firstName ?? '',
      lastName: PRIVATE_MARKER,
      email: PRIVATE_MARKER,
      stripeToken: PRIVATE_MARKER,
      ...booking.overrides,
    };
  }

  private getUnitNumber(unitId: number): number {
    return this.findUnit(unitId)?.parentId ? unitId : 1;
  }
}

function createList(items: object[], query: URLSearchParams): FakeReply {
  const data = slicePage(items, query.get('page'), PAGE_SIZE);
  const nextPageExists =
    Number(query.get('page') ?? 1) * PAGE_SIZE < items.length;
  const pages = {nextPageExists, nextPageLink: null};
  return {status: 200, body: {success: true, count: data.length, pages, data}};
}
