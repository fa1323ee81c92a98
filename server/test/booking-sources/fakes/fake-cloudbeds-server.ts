import {FakeProviderServer, slicePage} from './fake-provider-server';
import {
  type FakeBooking,
  type FakeReply,
  type FakeRequest,
  type FakeSegment,
  PRIVATE_MARKER,
} from './fake-provider.types';

const HOTEL_ID = '90001';
const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 100;
const FAILURE: FakeReply = {
  status: 200,
  body: {success: false, message: PRIVATE_MARKER},
};

const STATUSES = {
  confirmed: {reservation: 'confirmed', room: 'not_checked_in'},
  inHouse: {reservation: 'checked_in', room: 'in_house'},
  checkedOut: {reservation: 'checked_out', room: 'checked_out'},
  cancelled: {reservation: 'canceled', room: 'cancelled'},
  noShow: {reservation: 'no_show', room: 'not_checked_in'},
  tentative: {reservation: 'not_confirmed', room: 'not_checked_in'},
  unknown: {reservation: 'future_value', room: 'not_checked_in'},
};

/** One hotel, whose zone and default times are those of the first unit. */
export class FakeCloudbedsServer extends FakeProviderServer {
  readonly providerId = 'cloudbeds';

  get credential(): Record<string, string> {
    return {apiKey: this.secret};
  }

  override getPropertyExternalId(unitId: number): string {
    return `400100-${unitId}`;
  }

  protected createReply({path, query, headers}: FakeRequest): FakeReply {
    if (!this.isValidSecret(headers['x-api-key'])) {
      return {
        status: 401,
        body: {error: 'access_denied', message: PRIVATE_MARKER},
      };
    }
    switch (path.replace('/api/v1.3/', '')) {
      case 'getHotels':
        return createList([this.renderHotel()], query);
      case 'getHotelDetails':
        return this.getHotelDetails();
      case 'getRooms':
        return this.listRooms(query);
      case 'getReservations':
        return this.listReservations(query);
      case 'getReservation':
        return this.getReservation(query);
      case 'getGuest':
        return this.getGuest(query);
      default:
        return {status: 404};
    }
  }

  private renderHotel(): object {
    return {
      propertyID: HOTEL_ID,
      propertyName: 'Hotel Miradouro',
      propertyTimezone: this.units[0]?.timeZone ?? '',
      propertyDescription: PRIVATE_MARKER,
    };
  }

  private getHotelDetails(): FakeReply {
    return createItem({
      propertyID: HOTEL_ID,
      propertyEmail: PRIVATE_MARKER,
      propertyPolicy: {
        propertyCheckInTime: this.units[0]?.checkInTime,
        propertyCheckOutTime: this.units[0]?.checkoutTime,
        propertyTermsAndConditions: PRIVATE_MARKER,
      },
    });
  }

  private listRooms(query: URLSearchParams): FakeReply {
    const rooms = slicePage(
      this.units,
      query.get('pageNumber'),
      getPageSize(query),
    ).map(unit => ({
      roomID: this.getPropertyExternalId(unit.id),
      roomName: unit.name,
      isPrivate: true,
      isVirtual: false,
      doorlockID: PRIVATE_MARKER,
      ...unit.overrides,
      ...(query.get('includeRoomRelations') !== '1' && {
        linkedRoomIDs: undefined,
      }),
    }));
    const data = [{propertyID: HOTEL_ID, rooms}];
    return {
      status: 200,
      body: {success: true, data, count: 1, total: this.units.length},
    };
  }

  private listReservations(query: URLSearchParams): FakeReply {
    const bookings = this.filterBookings(
      query.get('checkOutFrom'),
      query.get('checkInTo'),
    );
    const reservations = bookings.map(booking => {
      const rooms = this.getSegments(booking).map(segment => ({
        ...this.renderRoom(booking, segment),
        roomCheckIn: segment.arrivalDate,
        roomCheckOut: segment.departureDate,
        roomStatus: STATUSES[segment.status ?? booking.status].room,
      }));
      return {
        ...renderReservation(booking),
        guestID: String(booking.id),
        ...(query.get('includeAllRooms') === 'true' && {rooms}),
        ...booking.overrides,
      };
    });
    return createList(reservations, query);
  }

  private getReservation(query: URLSearchParams): FakeReply {
    const booking = this.bookings.find(
      ({id}) => String(id) === query.get('reservationID'),
    );
    if (!booking) {
      return FAILURE;
    }
    const assigned = this.getSegments(booking)
      .filter(segment => segment.unitId !== null)
      .map(segment => ({
        ...this.renderRoom(booking, segment),
        startDate: segment.arrivalDate,
        endDate: segment.departureDate,
      }));
    return createItem({
      ...renderReservation(booking),
      guestEmail: PRIVATE_MARKER,
      assigned,
    });
  }

  /** A booking's main guest has the booking's id. */
  private getGuest(query: URLSearchParams): FakeReply {
    const booking = this.bookings.find(
      ({id}) => String(id) === query.get('guestID'),
    );
    if (!booking) {
      return FAILURE;
    }
    const firstName = booking.firstName ?? '';
    return createItem({
      firstName,
      lastName: PRIVATE_MARKER,
      documentNumber: PRIVATE_MARKER,
    });
  }

  private renderRoom(
    booking: FakeBooking,
    {unitId, guestId}: FakeSegment,
  ): object {
    return {
      subReservationID: String(booking.id),
      roomID: unitId === null ? null : this.getPropertyExternalId(unitId),
      guestID: String(guestId ?? booking.id),
      guestName: PRIVATE_MARKER,
    };
  }
}

function renderReservation(booking: FakeBooking): object {
  return {
    propertyID: HOTEL_ID,
    reservationID: String(booking.id),
    status: STATUSES[booking.status].reservation,
    startDate: booking.arrivalDate,
    endDate: booking.departureDate,
    guestName: PRIVATE_MARKER,
    thirdPartyIdentifier: PRIVATE_MARKER,
  };
}

function getPageSize(query: URLSearchParams): number {
  return Math.min(
    Number(query.get('pageSize') ?? DEFAULT_PAGE_SIZE),
    MAX_PAGE_SIZE,
  );
}

function createList(items: object[], query: URLSearchParams): FakeReply {
  const data = slicePage(items, query.get('pageNumber'), getPageSize(query));
  return {
    status: 200,
    body: {success: true, data, count: data.length, total: items.length},
  };
}

function createItem(data: object): FakeReply {
  return {status: 200, body: {success: true, data}};
}
