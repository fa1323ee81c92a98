import {beforeEach, expect, it, vi} from 'vitest';
import {PinoLogger} from '../../src/http/pino-logger';
import {JobQueue} from '../../src/jobs/job-queue';
import {signInHost} from '../support/factories';
import {useTestServer} from '../support/test-server';

const logLines: string[] = [];
const logger = new PinoLogger('debug', {write: line => logLines.push(line)});
const server = useTestServer(() => ({logger}));

beforeEach(() => {
  logLines.length = 0;
});

it('is healthy when the database answers', async () => {
  const response = await server.request('GET', '/health');

  expect(response).toMatchObject({status: 200, body: {status: 'ok'}});
});

it('forbids caching of a reply', async () => {
  const {token} = await signInHost(server);

  const {headers} = await server.request('GET', '/properties', {token});

  expect(headers.get('cache-control')).toBe('no-store');
});

it.each([
  ['/sign-in?token=PRIVATE1', '/sign-in'],
  ['/link/PRIVATE1', '/link/:code'],
  ['/properties?search=PRIVATE1', '/properties'],
])('logs only the route pattern of %s', async (path, expectedRoute) => {
  const {token} = await signInHost(server);

  await server.request('GET', path, {token});

  await expect
    .poll(() => logLines.join())
    .toContain(`"route":"${expectedRoute}"`);
  expect(logLines.join()).not.toContain('PRIVATE1');
  expect(logLines.join()).not.toContain(token);
});

it('logs a failed query without its parameters', async () => {
  const error = await server.dataSource
    .query('SELECT 1 / 0, $1::text', ['Ana'])
    .catch(queryError => queryError);

  logger.error({error, message: 'Request failed'});

  expect(logLines.join()).toContain('division by zero');
  expect(logLines.join()).not.toContain('Ana');
});

it('runs a job again that a killed instance left locked', async () => {
  const jobs = server.app.get(JobQueue);
  const task = vi.fn();
  jobs.registerTask('abandonedTask', task);
  await jobs.addJob(server.dataSource.manager, 'abandonedTask', {});
  await server.dataSource.query(
    `UPDATE graphile_worker._private_jobs SET locked_by = 'killed', locked_at = now() - interval '11 minutes'`,
  );

  await server.runDueWork();

  expect(task).toHaveBeenCalledTimes(1);
});
