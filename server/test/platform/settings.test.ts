import {expect, it} from 'vitest';
import {parseSettings} from '../../src/config/settings';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://afterstay@localhost/afterstay',
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'Afterstay <mail@example.com>',
  PUBLIC_URL: 'https://example.com/',
  CREDENTIAL_ENCRYPTION_KEY: Buffer.alloc(32).toString('base64'),
};

it('applies the default of an empty or missing variable', () => {
  const settings = parseSettings({...ENVIRONMENT, PORT: ''});

  expect(settings).toMatchObject({port: 3000, trustedProxies: []});
});

it('normalizes the values', () => {
  const settings = parseSettings({
    ...ENVIRONMENT,
    OUTBOUND_ALLOWED_HOSTS: ' Feeds.Example.com, localhost,',
  });

  expect(settings).toMatchObject({
    publicUrl: 'https://example.com',
    outboundAllowedHosts: ['feeds.example.com', 'localhost'],
  });
});

it.each(Object.keys(ENVIRONMENT))('has no default for %s', name => {
  expect(() => parseSettings({...ENVIRONMENT, [name]: undefined})).toThrow(
    name,
  );
});

it.each([
  ['CREDENTIAL_ENCRYPTION_KEY', 'c2hvcnQ='],
  ['DATABASE_URL', 'mysql://user:secret@localhost/afterstay'],
  ['TRUSTED_PROXIES', 'true'],
])('names an invalid %s, but not its value', (name, value) => {
  const parseEnvironment = () => parseSettings({...ENVIRONMENT, [name]: value});

  expect(parseEnvironment).toThrow(name);
  expect(parseEnvironment).not.toThrow(value);
});
