import {createCipheriv, createDecipheriv, randomBytes} from 'node:crypto';
import {Injectable} from '@nestjs/common';
import {Settings} from '../config/settings';

const ALGORITHM = 'aes-256-gcm';
const FORMAT_VERSION = 'v1';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Encrypts secrets at rest, in the format `v1.<nonce>.<tag>.<ciphertext>`. */
@Injectable()
export class CredentialCipher {
  constructor(private readonly settings: Settings) {}

  encrypt(plaintext: string): string {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(
      ALGORITHM,
      this.settings.credentialEncryptionKey,
      nonce,
    );
    const ciphertext = Buffer.concat([
      cipher.update(plaintext),
      cipher.final(),
    ]);
    const parts = [nonce, cipher.getAuthTag(), ciphertext].map(part =>
      part.toString('base64url'),
    );
    return [FORMAT_VERSION, ...parts].join('.');
  }

  decrypt(encryptedValue: string): string {
    const [version, ...parts] = encryptedValue.split('.');
    if (version !== FORMAT_VERSION) {
      throw new Error(`encryptedValue does not have format ${FORMAT_VERSION}`);
    }
    const [nonce, tag, ciphertext] = parts.map(part =>
      Buffer.from(part, 'base64url'),
    );
    const decipher = createDecipheriv(
      ALGORITHM,
      this.settings.credentialEncryptionKey,
      nonce,
      {authTagLength: TAG_BYTES},
    );
    decipher.setAuthTag(tag);
    return Buffer.concat([
      decipher.update(ciphertext),
      decipher.final(),
    ]).toString();
  }
}
