import {z} from 'zod';
import {BookingSourceError} from '../booking-source.error';
import type {
  BookingSource,
  Credential,
  KnownStay,
  ProviderDescription,
  ReadContext,
  SourceSnapshot,
  SourceStay,
} from '../booking-source.types';
import {type DateWindow, getDateWindow, getOrderingMs} from '../source-values';
import type {ApiProvider, Booking} from './api-provider.types';
import {ApiReader} from './api-reader';
import {createApiTransport, type TransportOptions} from './api-transport';
import {type GuestStay, mapBookingToStays} from './booking-stays';
import {addGuestNames} from './guest-names';
import {getPollIntervalMs} from './poll-interval';
import {getBookingId} from './stay-periods';

const MAX_BOOKING_LOOKUP_COUNT = 10;

// Values are sent in HTTP headers, which allow printable ASCII only.
const credentialValueSchema = z
  .string()
  .trim()
  .regex(/^[ -~]+$/);

export class ApiBookingSource implements BookingSource {
  readonly description: ProviderDescription;

  constructor(
    private readonly provider: ApiProvider,
    private readonly options: TransportOptions,
  ) {
    this.description = provider.description;
  }

  parseCredential(input: Credential): Credential {
    const shape = Object.fromEntries(
      this.description.fields.map(field => [field.name, credentialValueSchema]),
    );
    const result = z.object(shape).safeParse(input);
    if (!result.success) {
      throw new BookingSourceError('credentialRefused');
    }
    return result.data;
  }

  getAccountId(credential: Credential): string {
    return credential[this.provider.accountFieldName] ?? '';
  }

  async readSnapshot(context: ReadContext): Promise<SourceSnapshot> {
    const {now} = context;
    const window = getDateWindow(now);
    const reader = new ApiReader(
      createApiTransport(this.provider, context, this.options),
    );
    const {units, bookings} = await this.provider.readAccount(reader, window);
    // Lookups are occasional, so they do not count toward the poll interval.
    const pollIntervalMs = await getPollIntervalMs(
      reader.requestCount,
      this.provider.rateLimits,
      context,
    );
    if (
      units.length === 0 &&
      reader.skippedRecords.some(skip => skip.recordType === 'property')
    ) {
      throw new BookingSourceError('responseMalformed');
    }

    const unitsById = new Map(units.map(unit => [unit.externalId, unit]));
    const properties = [...unitsById.values()].filter(
      unit => !unit.linkedUnitIds,
    );
    const propertyIds = new Set(
      properties.map(property => property.externalId),
    );
    const knownBookings = groupByBookingId(context.knownStays);
    const allBookings = await this.addMissingBookings(
      reader,
      bookings,
      knownBookings,
      window,
    );
    const guestStays = allBookings
      .flatMap(booking =>
        mapBookingToStays(booking, {
          unitsById,
          knownStays: knownBookings.get(booking.id) ?? [],
          now,
        }),
      )
      .filter(({stay}) => propertyIds.has(stay.propertyExternalId));
    const stays = await this.resolveGuestNames(reader, guestStays, context);
    return {
      properties,
      stays,
      skippedRecords: reader.skippedRecords,
      pollIntervalMs,
    };
  }

  /** Reads by id the known bookings that left the window. Each booking is returned once. */
  private async addMissingBookings(
    reader: ApiReader,
    listedBookings: Booking[],
    knownBookings: Map<string, KnownStay[]>,
    window: DateWindow,
  ): Promise<Booking[]> {
    const bookingsById = new Map(
      listedBookings.map(booking => [booking.id, booking]),
    );
    const isMissing = (id: string): boolean =>
      !bookingsById.has(id) && !isSkipped(reader, id);
    const lookupIds = [...knownBookings]
      .filter(
        ([id, stays]) =>
          isMissing(id) && stays.some(stay => isInWindow(stay, window)),
      )
      .map(([id]) => id)
      .slice(0, MAX_BOOKING_LOOKUP_COUNT);
    if (lookupIds.length > 0) {
      const foundBookings = await this.provider.getBookings(reader, lookupIds);
      foundBookings.forEach(booking => bookingsById.set(booking.id, booking));
    }
    for (const [id, stays] of knownBookings) {
      const isUnread =
        isSkipped(reader, id) || !stays.some(stay => isInWindow(stay, window));
      if (isUnread && !bookingsById.has(id)) {
        bookingsById.set(id, {id, status: 'unknown', segments: []});
      }
    }
    return [...bookingsById.values()];
  }

  private async resolveGuestNames(
    reader: ApiReader,
    guestStays: GuestStay[],
    context: ReadContext,
  ): Promise<SourceStay[]> {
    const getGuestFirstName = this.provider.getGuestFirstName?.bind(
      this.provider,
      reader,
    );
    return getGuestFirstName
      ? addGuestNames(guestStays, context, getGuestFirstName)
      : guestStays.map(({stay}) => stay);
  }
}

/** The earliest arrival comes first, so that stays in progress get the limited lookups. */
function groupByBookingId(knownStays: KnownStay[]): Map<string, KnownStay[]> {
  const groups = new Map<string, KnownStay[]>();
  const orderedStays = [...knownStays].sort(
    (first, second) =>
      getOrderingMs(first.arrival) - getOrderingMs(second.arrival),
  );
  for (const stay of orderedStays) {
    const bookingId = getBookingId(stay);
    groups.set(bookingId, [...(groups.get(bookingId) ?? []), stay]);
  }
  return groups;
}

function isSkipped({skippedRecords}: ApiReader, bookingId: string): boolean {
  return skippedRecords.some(
    skip => skip.recordType === 'stay' && skip.recordId === bookingId,
  );
}

function isInWindow(
  {arrival, departure}: KnownStay,
  window: DateWindow,
): boolean {
  return (
    getOrderingMs(departure) >= Date.parse(window.firstDepartureDate) &&
    getOrderingMs(arrival) < Date.parse(window.lastArrivalDate)
  );
}
