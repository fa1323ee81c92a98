import type {BookingSource} from './booking-source.types';

export class BookingSourceRegistry {
  constructor(private readonly sources: BookingSource[]) {}

  listSources(): BookingSource[] {
    return this.sources;
  }

  findSource(providerId: string): BookingSource | undefined {
    return this.sources.find(source => source.description.id === providerId);
  }

  /** The English name, or the id of a provider that only a newer release has. */
  getProviderName(providerId: string): string {
    return this.findSource(providerId)?.description.name.en ?? providerId;
  }
}
