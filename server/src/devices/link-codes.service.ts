import {randomInt} from 'node:crypto';
import {HttpStatus, Injectable} from '@nestjs/common';
import {DataSource, type EntityManager, IsNull} from 'typeorm';
import {Clock} from '../clock/clock';
import {ApiException} from '../common/api-exception';
import {MINUTE_MS} from '../common/time-units';
import {Settings} from '../config/settings';
import {
  type RateLimitRule,
  RateLimitService,
} from '../rate-limits/rate-limit.service';
import {Device} from './device.entity';
import type {LinkCodeDto} from './device-setup.dto';
import {LinkCode} from './link-code.entity';

/** Without the look-alikes 0/O, 1/I/L, 2/Z, 5/S, 8/B and U/V. */
const CODE_ALPHABET = 'ACDEFGHJKMNPQRTWXY34679';
const CODE_LENGTH = 8;
const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const CODES_PER_DEVICE: RateLimitRule = {
  name: 'linkCodesPerDevice',
  maxCount: 60,
  windowSeconds: 600,
};

@Injectable()
export class LinkCodesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly settings: Settings,
    private readonly rateLimits: RateLimitService,
  ) {}

  async createLinkCode(deviceId: string): Promise<LinkCodeDto> {
    await this.rateLimits.consumeAttempt(CODES_PER_DEVICE, deviceId);
    const code = Array.from(
      {length: CODE_LENGTH},
      () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
    ).join('');
    const expiresAt = new Date(
      this.clock.getNow().getTime() + CODE_LIFETIME_MS,
    );
    await this.dataSource.manager.insert(LinkCode, {code, deviceId, expiresAt});
    return {code, expiresAt, url: `${this.settings.publicUrl}/link/${code}`};
  }

  /** Locks the TV that shows `typedCode`, so that only one of several concurrent links succeeds. */
  async lockDeviceByCode(
    manager: EntityManager,
    typedCode: string,
  ): Promise<{code: string; device: Device}> {
    const code = typedCode.replace(/[\s-]/g, '').toUpperCase();
    const device = await manager
      .createQueryBuilder(Device, 'device')
      .where(
        'device.id = (SELECT device_id FROM link_code WHERE code = :code)',
        {code},
      )
      .setLock('for_no_key_update')
      .getOne();
    // Read after the lock, to see a link that committed meanwhile.
    const linkCode = await manager.findOneBy(LinkCode, {code});
    if (!device || !linkCode) {
      throw new ApiException(
        HttpStatus.NOT_FOUND,
        'linkCodeUnknown',
        'No TV has this link code',
      );
    }
    if (linkCode.usedAt !== null || linkCode.expiresAt <= this.clock.getNow()) {
      throw new ApiException(
        HttpStatus.GONE,
        'linkCodeExpired',
        'The link code is expired or used',
      );
    }
    return {code, device};
  }

  /** Also the TV's earlier codes, which someone may have photographed. */
  async consumeCodes(manager: EntityManager, deviceId: string): Promise<void> {
    await manager.update(
      LinkCode,
      {deviceId, usedAt: IsNull()},
      {usedAt: this.clock.getNow()},
    );
  }
}
