import {setTimeout as delay} from 'node:timers/promises';
import {Injectable, type OnModuleInit} from '@nestjs/common';
import {DataSource} from 'typeorm';
import {z} from 'zod';
import {lockHost} from '../auth/lock-host';
import type {
  AccessToken,
  TokenStore,
} from '../booking-sources/booking-source.types';
import {Ticker} from '../clock/ticker';
import {HOUR_MS} from '../common/time-units';
import {CredentialCipher} from '../crypto/credential-cipher';
import {ProviderToken} from './provider-token.entity';

/** Longer than a token request can take, so it expires only when its instance has died. */
const LOCK_DURATION = '45 seconds';
const LOCK_RETRY_INTERVAL_MS = 100;
const UNUSED_TOKEN_RETENTION = '24 hours';
const PURGE_INTERVAL_MS = HOUR_MS;

const accessTokenSchema = z.object({
  value: z.string(),
  expiresAtMs: z.number(),
  renewableAtMs: z.number(),
});

type TokenId = Pick<ProviderToken, 'hostId' | 'accountDigest' | 'key'>;

/** Keeps providers' access tokens encrypted and shared, because some allow only a few a day. */
@Injectable()
export class ProviderTokensService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly cipher: CredentialCipher,
    private readonly ticker: Ticker,
  ) {}

  onModuleInit(): void {
    this.ticker.register('purgeUnusedProviderTokens', PURGE_INTERVAL_MS, () =>
      this.purgeUnusedTokens(),
    );
  }

  createTokenStore(hostId: string, accountDigest: string): TokenStore {
    return {
      readToken: key => this.readToken({hostId, accountDigest, key}),
      updateToken: (key, update) =>
        this.updateToken({hostId, accountDigest, key}, update),
    };
  }

  private async readToken(id: TokenId): Promise<AccessToken | null> {
    const row = await this.dataSource.manager.findOneBy(ProviderToken, id);
    return row?.encryptedToken
      ? accessTokenSchema.parse(
          JSON.parse(this.cipher.decrypt(row.encryptedToken)),
        )
      : null;
  }

  /** The lock is a column, not a transaction, so that a slow provider holds no database connection. */
  private async updateToken(
    id: TokenId,
    update: (storedToken: AccessToken | null) => Promise<AccessToken>,
  ): Promise<AccessToken> {
    while (!(await this.tryLock(id))) {
      await delay(LOCK_RETRY_INTERVAL_MS);
    }
    try {
      const token = await update(await this.readToken(id));
      await this.dataSource.manager.update(ProviderToken, id, {
        encryptedToken: this.cipher.encrypt(JSON.stringify(token)),
      });
      return token;
    } finally {
      await this.dataSource.manager.update(ProviderToken, id, {
        lockedUntil: () => 'now()',
      });
    }
  }

  /** Throws 404 when the host's account has been deleted. */
  private tryLock({hostId, accountDigest, key}: TokenId): Promise<boolean> {
    return this.dataSource.transaction(async manager => {
      await lockHost(manager, hostId);
      const rows = await manager.query<unknown[]>(
        `INSERT INTO provider_token (host_id, account_digest, key, locked_until)
         VALUES ($1, $2, $3, now() + interval '${LOCK_DURATION}')
         ON CONFLICT (host_id, account_digest, key) DO UPDATE SET locked_until = excluded.locked_until
         WHERE provider_token.locked_until <= now()
         RETURNING key`,
        [hostId, accountDigest, key],
      );
      return rows.length > 0;
    });
  }

  /** Deletes the tokens of credentials that were tested and never saved. It skips those that an account's deletion has locked. */
  private async purgeUnusedTokens(): Promise<void> {
    await this.dataSource.query(
      `DELETE FROM provider_token WHERE (host_id, account_digest, key) IN (
         SELECT host_id, account_digest, key FROM provider_token token
         WHERE locked_until < now() - interval '${UNUSED_TOKEN_RETENTION}' AND NOT EXISTS (
           SELECT FROM connection WHERE host_id = token.host_id AND account_digest = token.account_digest)
         FOR UPDATE SKIP LOCKED)`,
    );
  }
}
