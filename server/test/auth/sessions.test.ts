import {expect, it} from 'vitest';
import {signInHost} from '../support/factories';
import {useTestServer} from '../support/test-server';

const server = useTestServer();

async function getAccountStatus(token: string) {
  return (await server.request('GET', '/account', {token})).status;
}

it('ends only the session that signs out', async () => {
  const firstPhone = await signInHost(server);
  const secondPhone = await signInHost(server, firstPhone.email);

  await server.request('DELETE', '/auth/session', {token: firstPhone.token});

  expect(await getAccountStatus(firstPhone.token)).toBe(401);
  expect(await getAccountStatus(secondPhone.token)).toBe(200);
});

it('ends a session that was unused for 90 days', async () => {
  const host = await signInHost(server);

  server.clock.advance({days: 90});

  expect(await getAccountStatus(host.token)).toBe(401);
});

it('extends a session that is in use', async () => {
  const host = await signInHost(server);
  server.clock.advance({days: 60});
  await getAccountStatus(host.token);

  server.clock.advance({days: 60});

  expect(await getAccountStatus(host.token)).toBe(200);
});
