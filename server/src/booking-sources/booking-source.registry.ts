import type {BookingSource} from './booking-source.types';

export class BookingSourceRegistry {
  constructor(private readonly sources: BookingSource[]) {}

  listSources(): BookingSource[] {
    return this.sources;
  }

  findSource(providerId: string): BookingSource | undefined {
    return this.sources.find(source => source.description.id === providerId);
  }
}
