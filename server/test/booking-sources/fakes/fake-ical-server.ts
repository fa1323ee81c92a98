import {FakeProviderServer} from './fake-provider-server';
import {
  type FakeBooking,
  type FakeReply,
  type FakeRequest,
  PRIVATE_MARKER,
} from './fake-provider.types';

const VRBO_PRODUCT_ID = '-//HomeAway.com, Inc.//EN';

/** Each event is a list of content lines. */
export function createCalendar(
  events: string[][],
  productId = VRBO_PRODUCT_ID,
): string {
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    `PRODID:${productId}`,
    ...events.flatMap(event => ['BEGIN:VEVENT', ...event, 'END:VEVENT']),
    'END:VCALENDAR',
  ];
  return `${lines.join('\r\n')}\r\n`;
}

/** A feed in Vrbo's format. It covers one property, so units are ignored. */
export class FakeIcalServer extends FakeProviderServer {
  readonly providerId = 'ical';

  get credential(): Record<string, string> {
    return {feedUrl: `${this.origin}/${this.secret}.ics`};
  }

  override getPropertyExternalId(): string {
    return 'feed';
  }

  protected createReply({path}: FakeRequest): FakeReply {
    if (path !== `/${this.secret}.ics`) {
      return {status: 404, body: PRIVATE_MARKER};
    }
    if (this.isCredentialRevoked) {
      return {status: 403, body: PRIVATE_MARKER};
    }
    const body = createCalendar(this.bookings.map(renderEvent));
    return {status: 200, body, headers: {'content-type': 'text/calendar'}};
  }
}

function renderEvent(booking: FakeBooking): string[] {
  const label = booking.status === 'tentative' ? 'Tentative' : 'Reserved';
  const fields = {
    UID: `booking-${booking.id}`,
    DTSTAMP: '20270301T080000Z',
    ...renderTime('DTSTART', booking.arrivalDate, booking.arrivalTime),
    ...renderTime('DTEND', booking.departureDate, booking.departureTime),
    SUMMARY: booking.firstName
      ? `${label} - ${booking.firstName} ${PRIVATE_MARKER}`
      : label,
    DESCRIPTION: PRIVATE_MARKER,
    ...(['cancelled', 'noShow'].includes(booking.status) && {
      STATUS: 'CANCELLED',
    }),
    ...(booking.status === 'unknown' && {STATUS: 'X-FUTURE-VALUE'}),
    ...booking.overrides,
  };
  return Object.entries(fields).map(([name, value]) => `${name}:${value}`);
}

function renderTime(
  name: string,
  date: string,
  time?: string,
): Record<string, string> {
  const digits = date.replaceAll('-', '');
  return time
    ? {[name]: `${digits}T${time.replace(':', '')}00`}
    : {[`${name};VALUE=DATE`]: digits};
}
