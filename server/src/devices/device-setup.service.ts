import {randomUUID} from 'node:crypto';
import {Injectable} from '@nestjs/common';
import {DataSource} from 'typeorm';
import {Clock} from '../clock/clock';
import {createToken, hashToken} from '../crypto/tokens';
import {MailService} from '../mail/mail.service';
import {getAddressKey} from '../rate-limits/address-key';
import {
  type RateLimitRule,
  RateLimitService,
} from '../rate-limits/rate-limit.service';
import {Device} from './device.entity';
import type {
  DeviceRegistrationDto,
  DeviceRegistrationRequestDto,
} from './device-setup.dto';

/** Admits a hotel's 200 TVs behind one address, with their retries. */
const REGISTRATIONS_PER_ADDRESS: RateLimitRule = {
  name: 'registrationsPerAddress',
  maxCount: 500,
  windowSeconds: 3600,
};
const MAILS_PER_DEVICE: RateLimitRule = {
  name: 'setupMailsPerDevice',
  maxCount: 5,
  windowSeconds: 3600,
};
const MAILS_PER_RECIPIENT: RateLimitRule = {
  name: 'setupMailsPerRecipient',
  maxCount: 3,
  windowSeconds: 3600,
};
const MAILS_PER_ADDRESS: RateLimitRule = {
  name: 'setupMailsPerAddress',
  maxCount: 20,
  windowSeconds: 3600,
};

/** What a TV can do before a host links it. */
@Injectable()
export class DeviceSetupService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly mail: MailService,
    private readonly rateLimits: RateLimitService,
  ) {}

  async registerDevice(
    {model, appVersion}: DeviceRegistrationRequestDto,
    clientAddress: string,
  ): Promise<DeviceRegistrationDto> {
    await this.rateLimits.consumeAttempt(
      REGISTRATIONS_PER_ADDRESS,
      getAddressKey(clientAddress),
    );
    const id = randomUUID();
    const deviceToken = createToken();
    const now = this.clock.getNow();
    await this.dataSource.manager.insert(Device, {
      id,
      tokenHash: hashToken(deviceToken),
      model,
      appVersion,
      createdAt: now,
      lastSeenAt: now,
    });
    return {id, deviceToken};
  }

  async requestSetupMail(
    deviceId: string,
    email: string,
    clientAddress: string,
  ): Promise<void> {
    await this.rateLimits.consumeAttempt(MAILS_PER_DEVICE, deviceId);
    await this.rateLimits.consumeAttempt(
      MAILS_PER_ADDRESS,
      getAddressKey(clientAddress),
    );
    await this.rateLimits.consumeAttempt(MAILS_PER_RECIPIENT, email);
    await this.mail.queueSetupMail(this.dataSource.manager, email);
  }
}
