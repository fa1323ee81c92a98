import {expect, it} from 'vitest';
import {signInHost} from '../support/factories';
import {FakeBookingSource} from '../support/fake-booking-source';
import {useTestServer} from '../support/test-server';

const source = new FakeBookingSource();
const server = useTestServer(() => ({bookingSources: [source]}));

it('completes a request in progress, and then shuts down', async () => {
  const {token} = await signInHost(server);
  const account = source.addAccount('key');
  const releaseReply = account.holdNextReply();
  const instance = await server.startInstance();
  const response = instance.request('POST', '/connections', {
    token,
    body: {provider: 'fake', credential: {apiKey: 'key'}},
  });
  await expect.poll(() => account.readCount).toBe(1);

  const shutdown = server.stopExtraInstances();
  await expect.poll(() => instance.app.getHttpServer().listening).toBe(false);
  releaseReply();

  expect((await response).status).toBe(201);
  await shutdown;
});
