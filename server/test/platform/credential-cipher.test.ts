import {randomBytes} from 'node:crypto';
import {expect, it} from 'vitest';
import type {Settings} from '../../src/config/settings';
import {CredentialCipher} from '../../src/crypto/credential-cipher';

function createCipher() {
  return new CredentialCipher({
    credentialEncryptionKey: randomBytes(32),
  } as Settings);
}

it('decrypts what it encrypted', () => {
  const cipher = createCipher();

  expect(cipher.decrypt(cipher.encrypt('clé.secrète'))).toBe('clé.secrète');
});

it('encrypts equal secrets differently', () => {
  const cipher = createCipher();

  expect(cipher.encrypt('secret')).not.toBe(cipher.encrypt('secret'));
});

it('refuses a value that another key encrypted', () => {
  const encryptedValue = createCipher().encrypt('secret');

  expect(() => createCipher().decrypt(encryptedValue)).toThrow(
    'unable to authenticate',
  );
});
