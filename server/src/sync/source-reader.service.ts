import {Injectable} from '@nestjs/common';
import {DataSource} from 'typeorm';
import {z} from 'zod';
import {BookingSourceRegistry} from '../booking-sources/booking-source.registry';
import type {
  BookingSource,
  Credential,
  KnownStay,
  ReadContext,
  SourceProperty,
  SourceSnapshot,
  SourceStay,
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
    const source = this.getSource(connection);
    return source.readSnapshot(await this.loadContext(source, connection));
  }

  /** Returns no stays when the source cannot list its recent changes. */
  async readRecentStays(
    connection: Connection,
    properties: SourceProperty[],
  ): Promise<SourceStay[]> {
    const source = this.getSource(connection);
    const context = await this.loadContext(source, connection);
    return source.readRecentStays?.(context, properties) ?? [];
  }

  readSnapshot(
    hostId: string,
    source: BookingSource,
    credential: Credential,
    knownStays: KnownStay[],
  ): Promise<SourceSnapshot> {
    return source.readSnapshot(
      this.createContext(hostId, source, credential, knownStays),
    );
  }

  private getSource({provider}: Connection): BookingSource {
    const source = this.registry.findSource(provider);
    if (source === undefined) {
      throw new Error(
        `No booking source is registered for provider=${provider}`,
      );
    }
    return source;
  }

  private async loadContext(
    source: BookingSource,
    {id, hostId, encryptedCredential}: Connection,
  ): Promise<ReadContext> {
    const credential = credentialSchema.parse(
      JSON.parse(this.cipher.decrypt(encryptedCredential)),
    );
    return this.createContext(
      hostId,
      source,
      credential,
      await this.loadKnownStays(id),
    );
  }

  private createContext(
    hostId: string,
    source: BookingSource,
    credential: Credential,
    knownStays: KnownStay[],
  ): ReadContext {
    return {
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
    };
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
