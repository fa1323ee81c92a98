import {randomUUID} from 'node:crypto';
import {DateTime} from 'luxon';
import {FakeProviderServer, slicePage} from './fake-provider-server';
import {
  type FakeBooking,
  type FakeReply,
  type FakeRequest,
  type FakeUnit,
  PRIVATE_MARKER,
} from './fake-provider.types';

const HOTEL_ID = 'LIS';
const MAX_PAGE_SIZE = 500;
const TOKEN_LIFETIME_SECONDS = 3_600;
const RESERVATIONS_PATH = '/booking/v1/reservations';
const DATE_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(Z|[+-]\d\d:\d\d)$/;

const STATUSES = {
  confirmed: 'Confirmed',
  inHouse: 'InHouse',
  checkedOut: 'CheckedOut',
  cancelled: 'Canceled',
  noShow: 'NoShow',
  tentative: 'Tentative',
  unknown: 'FutureValue',
};

/** One hotel, whose zone and default times are those of the first unit. */
export class FakeApaleoServer extends FakeProviderServer {
  readonly providerId = 'apaleo';
  protected override readonly tokenPath = '/connect/token';
  private readonly clientId = randomUUID();

  get credential(): Record<string, string> {
    return {clientId: this.clientId, clientSecret: this.secret};
  }

  override getPropertyExternalId(unitId: number): string {
    return `${HOTEL_ID}-${unitId}`;
  }

  protected createReply(request: FakeRequest): FakeReply {
    const {path, query} = request;
    if (request.isTokenRequest) {
      return this.isValidClient(request)
        ? this.issueToken(TOKEN_LIFETIME_SECONDS)
        : {status: 400, body: {error: 'invalid_client'}};
    }
    if (!this.hasValidToken(request)) {
      return {status: 401};
    }
    switch (path) {
      case '/inventory/v1/properties':
        return createList('properties', [this.renderHotel()], query);
      case '/inventory/v1/units':
        return createList(
          'units',
          this.units.map(unit => this.renderUnit(unit, query)),
          query,
        );
      case `/settings/v1/properties/${HOTEL_ID}/time-slice-definitions`:
        return createList(
          'timeSliceDefinitions',
          this.renderTimeSlices(),
          query,
        );
      case RESERVATIONS_PATH:
        return this.listReservations(query);
      default:
        return this.getReservation(path, query);
    }
  }

  private isValidClient({method, headers, form}: FakeRequest): boolean {
    const [clientId, secret] = atob(
      headers.authorization?.replace('Basic ', '') ?? '',
    ).split(':');
    return (
      method === 'POST' &&
      form.get('grant_type') === 'client_credentials' &&
      clientId === this.clientId &&
      this.isValidSecret(secret)
    );
  }

  private listReservations(query: URLSearchParams): FakeReply {
    const [from, to] = [query.get('from') ?? '', query.get('to') ?? ''];
    if (
      query.get('dateFilter') !== 'Stay' ||
      !DATE_TIME.test(from) ||
      !DATE_TIME.test(to)
    ) {
      return {status: 422, body: {messages: [PRIVATE_MARKER]}};
    }
    const bookings = this.filterBookings(from.slice(0, 10), to.slice(0, 10));
    const reservations = bookings.map(booking =>
      this.renderReservation(booking, query),
    );
    return createList('reservations', reservations, query);
  }

  private getReservation(path: string, query: URLSearchParams): FakeReply {
    const booking = this.bookings.find(
      ({id}) => path === `${RESERVATIONS_PATH}/BOOKING-${id}`,
    );
    return booking
      ? {status: 200, body: this.renderReservation(booking, query)}
      : {status: 404};
  }

  private renderHotel(): object {
    const timeZone = this.units[0]?.timeZone;
    return {
      id: HOTEL_ID,
      name: 'Hotel Miradouro',
      timeZone,
      status: 'Live',
      taxId: PRIVATE_MARKER,
    };
  }

  private renderUnit(unit: FakeUnit, query: URLSearchParams): object {
    return {
      id: this.getPropertyExternalId(unit.id),
      name: unit.name,
      description: PRIVATE_MARKER,
      property: {id: HOTEL_ID},
      unitGroup: {
        id: 'DBL',
        ...(query.get('expand') === 'unitGroup' && {type: 'BedRoom'}),
      },
      ...unit.overrides,
    };
  }

  private renderTimeSlices(): object[] {
    const overnight = this.units.slice(0, 1).map(unit => ({
      template: 'OverNight',
      checkInTime: `${unit.checkInTime}:00`,
      checkOutTime: `${unit.checkoutTime}:00`,
    }));
    return [
      {template: 'DayUse', checkInTime: '09:00:00', checkOutTime: '18:00:00'},
      ...overnight,
    ];
  }

  private renderReservation(
    booking: FakeBooking,
    query: URLSearchParams,
  ): object {
    const {checkInTime = '15:00', checkoutTime = '11:00'} = this.units[0] ?? {};
    const assignedUnits = this.getSegments(booking).flatMap(
      ({unitId, arrivalDate, departureDate}) => {
        const from = this.formatInstant(arrivalDate, checkInTime);
        const to = this.formatInstant(departureDate, checkoutTime);
        return unitId === null
          ? []
          : {
              unit: {id: this.getPropertyExternalId(unitId)},
              timeRanges: [{from, to}],
            };
      },
    );
    return {
      id: `BOOKING-${booking.id}`,
      bookingId: 'BOOKING',
      status: STATUSES[booking.status],
      property: {id: HOTEL_ID},
      unit: assignedUnits[0]?.unit,
      arrival: this.formatInstant(
        booking.arrivalDate,
        booking.arrivalTime ?? checkInTime,
      ),
      departure: this.formatInstant(
        booking.departureDate,
        booking.departureTime ?? checkoutTime,
      ),
      ...(query.get('expand') === 'assignedUnits' && {assignedUnits}),
      primaryGuest: {
        firstName: booking.firstName ?? undefined,
        lastName: PRIVATE_MARKER,
        email: PRIVATE_MARKER,
        identificationNumber: PRIVATE_MARKER,
      },
      comment: PRIVATE_MARKER,
      ...booking.overrides,
    };
  }

  private formatInstant(date: string, time: string): string | null {
    const zone = this.units[0]?.timeZone ?? 'utc';
    return DateTime.fromISO(`${date}T${time}`, {zone}).toISO({
      suppressMilliseconds: true,
    });
  }
}

function createList(
  listName: string,
  items: object[],
  query: URLSearchParams,
): FakeReply {
  const pageSize = Math.min(
    Number(query.get('pageSize') ?? MAX_PAGE_SIZE),
    MAX_PAGE_SIZE,
  );
  const page = slicePage(items, query.get('pageNumber'), pageSize);
  return page.length === 0
    ? {status: 204}
    : {status: 200, body: {[listName]: page, count: items.length}};
}
