import {HttpStatus, Injectable} from '@nestjs/common';
import {BookingSourceError} from '../booking-sources/booking-source.error';
import {BookingSourceRegistry} from '../booking-sources/booking-source.registry';
import type {
  BookingSource,
  Credential,
  SourceSnapshot,
  SourceStay,
} from '../booking-sources/booking-source.types';
import {Clock} from '../clock/clock';
import {
  ApiException,
  createInvalidInputException,
} from '../common/api-exception';
import {getAccountDigest, SourceReader} from '../sync/source-reader.service';
import type {ConnectionInputDto} from './connection-input.dto';
import type {ConnectionTestResultDto} from './connection.dto';

interface VerifiedCredential {
  credential: Credential;
  accountDigest: string;
  snapshot: SourceSnapshot;
}

/** Tries a credential that the host entered, without storing it. */
@Injectable()
export class ConnectionTester {
  constructor(
    private readonly clock: Clock,
    private readonly registry: BookingSourceRegistry,
    private readonly reader: SourceReader,
  ) {}

  getSource(providerId: string): BookingSource {
    const source = this.registry.findSource(providerId);
    if (source === undefined) {
      throw createInvalidInputException({
        provider: 'provider must be the id of a listed provider',
      });
    }
    return source;
  }

  async testConnection(
    hostId: string,
    input: ConnectionInputDto,
  ): Promise<ConnectionTestResultDto> {
    try {
      const {snapshot} = await this.readWithCredential(
        hostId,
        this.getSource(input.provider),
        input.credential,
      );
      const now = this.clock.getNow();
      return {
        isOk: true,
        failure: null,
        propertyCount: snapshot.properties.length,
        reservationCount: snapshot.stays.filter(stay =>
          isCurrentOrUpcoming(stay, now),
        ).length,
      };
    } catch (error) {
      if (error instanceof BookingSourceError) {
        return {
          isOk: false,
          failure: error.failure,
          propertyCount: 0,
          reservationCount: 0,
        };
      }
      throw error;
    }
  }

  /** Throws 422, with the failure as its code, when the source cannot be read. */
  async verifyCredential(
    hostId: string,
    source: BookingSource,
    input: Credential,
  ): Promise<VerifiedCredential> {
    try {
      return await this.readWithCredential(hostId, source, input);
    } catch (error) {
      throw error instanceof BookingSourceError
        ? new ApiException(
            HttpStatus.UNPROCESSABLE_ENTITY,
            error.failure,
            error.message,
          )
        : error;
    }
  }

  private async readWithCredential(
    hostId: string,
    source: BookingSource,
    input: Credential,
  ): Promise<VerifiedCredential> {
    const credential = source.parseCredential(input);
    return {
      credential,
      accountDigest: getAccountDigest(source, credential),
      snapshot: await this.reader.readSnapshot(hostId, source, credential, []),
    };
  }
}

/** Compares dates in UTC, since the count is informative and the property may have no zone yet. */
function isCurrentOrUpcoming(
  {status, departure}: SourceStay,
  now: Date,
): boolean {
  const departsAt = new Date(
    'instant' in departure ? departure.instant : `${departure.date}T23:59Z`,
  );
  return status === 'confirmed' && departsAt > now;
}
