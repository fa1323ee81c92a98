import {z} from 'zod';
import {groupBy} from '../../common/group-by';
import {BookingSourceError} from '../booking-source.error';
import type {
  BookingSource,
  Credential,
  KnownStay,
  ProviderDescription,
  ReadContext,
  SourceProperty,
  SourceSnapshot,
  SourceStay,
} from '../booking-source.types';
import {
  compareArrivals,
  type DateWindow,
  getDateWindow,
  getOrderingMs,
} from '../source-values';
import type {ApiProvider, Booking, Unit} from './api-provider.types';
import {ApiReader} from './api-reader';
import {createApiTransport, type TransportOptions} from './api-transport';
import {mapBookingToStays} from './booking-stays';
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
  readonly canReadRecentStays: boolean;

  constructor(
    private readonly provider: ApiProvider,
    private readonly options: TransportOptions,
  ) {
    this.description = provider.description;
    this.canReadRecentStays = provider.listRecentBookings !== undefined;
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
    const window = getDateWindow(context.now);
    const reader = this.createReader(context);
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

    const unitsById = indexUnits(units);
    const allBookings = await this.addMissingBookings(
      reader,
      bookings,
      context.knownStays,
      window,
    );
    return {
      properties: [...unitsById.values()].filter(isProperty),
      stays: await this.mapBookings(reader, allBookings, unitsById, context),
      skippedRecords: reader.skippedRecords,
      pollIntervalMs,
    };
  }

  async readRecentStays(
    context: ReadContext,
    properties: SourceProperty[],
  ): Promise<SourceStay[]> {
    const reader = this.createReader(context);
    const bookings = await this.provider.listRecentBookings?.(
      reader,
      getDateWindow(context.now),
    );
    return this.mapBookings(
      reader,
      bookings ?? [],
      indexUnits(properties),
      context,
    );
  }

  private createReader(context: ReadContext): ApiReader {
    return new ApiReader(
      createApiTransport(this.provider, context, this.options),
    );
  }

  /** Reads by id the known bookings that left the window. Each booking is returned once. */
  private async addMissingBookings(
    reader: ApiReader,
    listedBookings: Booking[],
    knownStays: KnownStay[],
    window: DateWindow,
  ): Promise<Booking[]> {
    // The earliest arrival comes first, so that stays in progress get the limited lookups.
    const knownBookings = groupBy(
      knownStays.toSorted(compareArrivals),
      getBookingId,
    );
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

  private async mapBookings(
    reader: ApiReader,
    bookings: Booking[],
    unitsById: Map<string, Unit>,
    context: ReadContext,
  ): Promise<SourceStay[]> {
    const knownBookings = groupBy(context.knownStays, getBookingId);
    const guestStays = bookings
      .flatMap(booking =>
        mapBookingToStays(booking, {
          unitsById,
          knownStays: knownBookings.get(booking.id) ?? [],
          now: context.now,
        }),
      )
      .filter(({stay}) => isProperty(unitsById.get(stay.propertyExternalId)));
    const getGuestFirstName = this.provider.getGuestFirstName?.bind(
      this.provider,
      reader,
    );
    return getGuestFirstName
      ? addGuestNames(guestStays, context, getGuestFirstName)
      : guestStays.map(({stay}) => stay);
  }
}

function indexUnits(units: Unit[]): Map<string, Unit> {
  return new Map(units.map(unit => [unit.externalId, unit]));
}

function isProperty(unit: Unit | undefined): boolean {
  return unit !== undefined && !unit.linkedUnitIds;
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
