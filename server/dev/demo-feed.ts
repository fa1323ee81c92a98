import {DateTime} from 'luxon';
import type {FakeIcalServer} from '../test/booking-sources/fakes/fake-ical-server';
import {DEMO_PROPERTY} from './seed-data';

const NEXT_STAY_NIGHT_COUNT = 3;

/** Returns the demo property's calendar date `dayCount` days after `now`. */
export function getLocalDate(now: Date, dayCount: number): string {
  return DateTime.fromJSDate(now, {zone: DEMO_PROPERTY.timeZone})
    .plus({days: dayCount})
    .toFormat('yyyy-MM-dd');
}

/** Edits the demo property's feed: Ana's stay, and Mateo's, which starts on her departure day. */
export class DemoFeed {
  /** Null until the seed has connected the feed. */
  propertyId: string | null = null;

  private anaBookingId = 0;
  private bookedAt = new Date();
  private departureDay = 1;

  constructor(private readonly feed: FakeIcalServer) {}

  /** Replaces both bookings with new ones, so that Ana's stay is in progress at `now`. */
  restartStay(now: Date): void {
    this.cancelStay();
    this.feed.updateBooking(this.anaBookingId + 1, {status: 'cancelled'});
    this.anaBookingId += 2;
    this.bookedAt = now;
    this.departureDay = 1;
    this.feed.addBooking({
      id: this.anaBookingId,
      unitId: 1,
      firstName: 'Ana',
      ...this.getAnaDates(),
    });
    this.feed.addBooking({
      id: this.anaBookingId + 1,
      unitId: 1,
      firstName: 'Mateo',
      ...this.getMateoDates(),
    });
  }

  extendStay(): void {
    this.departureDay += 1;
    this.feed.updateBooking(this.anaBookingId, this.getAnaDates());
    this.feed.updateBooking(this.anaBookingId + 1, this.getMateoDates());
  }

  cancelStay(): void {
    this.feed.updateBooking(this.anaBookingId, {status: 'cancelled'});
  }

  getStayExternalId(): string {
    return `booking-${this.anaBookingId}`;
  }

  private getAnaDates(): {arrivalDate: string; departureDate: string} {
    return {
      arrivalDate: getLocalDate(this.bookedAt, -2),
      departureDate: getLocalDate(this.bookedAt, this.departureDay),
    };
  }

  private getMateoDates(): {arrivalDate: string; departureDate: string} {
    return {
      arrivalDate: getLocalDate(this.bookedAt, this.departureDay),
      departureDate: getLocalDate(
        this.bookedAt,
        this.departureDay + NEXT_STAY_NIGHT_COUNT,
      ),
    };
  }
}
