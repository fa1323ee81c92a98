import {pbkdf2Sync, randomBytes} from 'node:crypto';
import type {AdminPinHash} from './device.entity';

/** Low, because the TV verifies the PIN in JavaScript. The keypad's lockout is the protection. */
const ITERATION_COUNT = 1000;
const SALT_BYTES = 16;
const HASH_BYTES = 32;

export function hashAdminPin(pin: string): AdminPinHash {
  const salt = randomBytes(SALT_BYTES);
  return {
    saltHex: salt.toString('hex'),
    iterationCount: ITERATION_COUNT,
    hashHex: pbkdf2Sync(
      pin,
      salt,
      ITERATION_COUNT,
      HASH_BYTES,
      'sha256',
    ).toString('hex'),
  };
}
