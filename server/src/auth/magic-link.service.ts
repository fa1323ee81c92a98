import {HttpStatus, Injectable} from '@nestjs/common';
import {DateTime} from 'luxon';
import {DataSource, MoreThan} from 'typeorm';
import {Clock} from '../clock/clock';
import {ApiException} from '../common/api-exception';
import {Settings} from '../config/settings';
import {createToken, hashToken} from '../crypto/tokens';
import {DELETE_LOCK} from '../database/row-locks';
import {MailService} from '../mail/mail.service';
import {getAddressKey} from '../rate-limits/address-key';
import {
  type RateLimitRule,
  RateLimitService,
} from '../rate-limits/rate-limit.service';
import type {SessionDto} from './auth.dto';
import {MagicLinkToken} from './magic-link-token.entity';
import {SessionsService} from './sessions.service';

const LINK_LIFETIME_MINUTES = 15;
const LIMIT_PER_EMAIL: RateLimitRule = {
  name: 'signInEmail',
  maxCount: 5,
  windowSeconds: 900,
};
const LIMIT_PER_ADDRESS: RateLimitRule = {
  name: 'signInAddress',
  maxCount: 30,
  windowSeconds: 900,
};

@Injectable()
export class MagicLinkService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly settings: Settings,
    private readonly clock: Clock,
    private readonly rateLimits: RateLimitService,
    private readonly mail: MailService,
    private readonly sessions: SessionsService,
  ) {}

  async requestMagicLink(email: string, clientAddress: string): Promise<void> {
    await this.rateLimits.consumeAttempt(
      LIMIT_PER_ADDRESS,
      getAddressKey(clientAddress),
    );
    await this.rateLimits.consumeAttempt(LIMIT_PER_EMAIL, email);
    const token = createToken();
    const expiresAt = DateTime.fromJSDate(this.clock.getNow())
      .plus({minutes: LINK_LIFETIME_MINUTES})
      .toJSDate();
    await this.dataSource.transaction(async manager => {
      await manager.insert(MagicLinkToken, {
        tokenHash: hashToken(token),
        email,
        expiresAt,
      });
      await this.mail.queueSignInMail(
        manager,
        email,
        `${this.settings.publicUrl}/sign-in?token=${token}`,
        LINK_LIFETIME_MINUTES,
      );
    });
  }

  async verifyMagicLink(token: string): Promise<SessionDto> {
    return this.dataSource.transaction(async manager => {
      // The row lock makes a concurrent verification wait, and then find the token deleted.
      const magicLink = await manager.findOne(MagicLinkToken, {
        where: {
          tokenHash: hashToken(token),
          expiresAt: MoreThan(this.clock.getNow()),
        },
        lock: DELETE_LOCK,
      });
      if (!magicLink) {
        throw new ApiException(
          HttpStatus.GONE,
          'signInLinkExpired',
          'The sign-in token is expired, used or unknown',
        );
      }
      await manager.delete(MagicLinkToken, magicLink.tokenHash);
      return {
        sessionToken: await this.sessions.createSession(
          manager,
          magicLink.email,
        ),
      };
    });
  }
}
