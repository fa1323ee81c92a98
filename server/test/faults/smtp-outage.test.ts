import {expect, it} from 'vitest';
import {createRentalAtCheckout} from '../support/rental';
import {useTestServer} from '../support/test-server';
import {FAILED_PASS} from '../support/tv-client';
import {listJobs, waitForMailRecipients} from './fault-fixtures';
import {startTwoProcesses} from './process-instance';
import {startTcpProxy} from './tcp-proxy';

const server = useTestServer();

it('accepts an upload while SMTP is down, and sends its alert once afterwards', async () => {
  const rental = await createRentalAtCheckout(server);
  const smtp = await startTcpProxy(server.inbox.smtpUrl);
  const [instance] = await startTwoProcesses(server, {SMTP_URL: smtp.url});
  smtp.refuseConnections();

  const response = await rental.tv
    .connectTo(instance)
    .uploadResults(rental.stay, FAILED_PASS);
  await expect
    .poll(() => listJobs(server))
    .toMatchObject([{lastError: expect.any(String)}]);
  smtp.resumeConnections();

  expect(response.status).toBe(204);
  expect(await waitForMailRecipients(server)).toEqual([rental.host.email]);
});
