import {Injectable} from '@nestjs/common';
import {DataSource} from 'typeorm';
import {z} from 'zod';
import {BookingSourceRegistry} from '../booking-sources/booking-source.registry';
import type {
  BookingSource,
  Credential,
  KnownStay,
  SourceSnapshot,
} from '../booking-sources/booking-source.types';
import {Clock} from '../clock/clock';
import {Connection} from '../connections/connection.entity';
import {CredentialCipher} from '../crypto/credential-cipher';
import {hashToken} from '../crypto/tokens';
import {ProviderRequestLimiter} from './provider-request-limiter.service';
import {ProviderTokensService} from './provider-tokens.service';

const credentialSchema = z.record(z.string(), z.string());

export function getAccountDigest(
  source: BookingSource,
  credential: Credential,
): string {
  return hashToken(
    `${source.description.id}:${source.getAccountId(credential)}`,
  );
}

/** Calls a booking source with the shared token storage and request limits. */
@Injectable()
export class SourceReader {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly cipher: CredentialCipher,
    private readonly registry: BookingSourceRegistry,
    private readonly tokens: ProviderTokensService,
    private readonly requestLimiter: ProviderRequestLimiter,
  ) {}

  async readConnection(connection: Connection): Promise<SourceSnapshot> {
    const source = this.registry.findSource(connection.provider);
    if (source === undefined) {
      throw new Error(
        `No booking source is registered for provider=${connection.provider}`,
      );
    }
    const credential = credentialSchema.parse(
      JSON.parse(this.cipher.decrypt(connection.encryptedCredential)),
    );
    return this.readSnapshot(
      connection.hostId,
      source,
      credential,
      await this.loadKnownStays(connection.id),
    );
  }

  readSnapshot(
    hostId: string,
    source: BookingSource,
    credential: Credential,
    knownStays: KnownStay[],
  ): Promise<SourceSnapshot> {
    return source.readSnapshot({
      credential,
      knownStays,
      now: this.clock.getNow(),
      tokenStore: this.tokens.createTokenStore(
        hostId,
        getAccountDigest(source, credential),
      ),
      requestLimiter: this.requestLimiter,
      countConnections: () =>
        this.dataSource.manager.countBy(Connection, {
          provider: source.description.id,
        }),
    });
  }

  private loadKnownStays(connectionId: string): Promise<KnownStay[]> {
    return this.dataSource.query<KnownStay[]>(
      `SELECT reservation.external_id AS "externalId", property.external_id AS "propertyExternalId",
         guest_first_name AS "guestFirstName", source_arrival AS arrival, source_departure AS departure
       FROM reservation JOIN property ON property.id = reservation.property_id
       WHERE property.connection_id = $1 AND reservation.external_id IS NOT NULL
         AND LEAST(ended_at, COALESCE(late_checkout_at, departure_at)) > $2`,
      [connectionId, this.clock.getNow()],
    );
  }
}
