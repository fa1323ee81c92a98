import {InMemoryApiServer} from '../../dev/api/InMemoryApiServer';
import {
  createApiClient,
  REQUEST_RETRY_COUNT,
  REQUEST_TIMEOUT_MS,
} from '../../src/api/ApiClient';
import {getAccount, requestMagicLink} from '../../src/api/generated';

const ACCOUNT = {
  id: '6f1c1c0e-5d0b-4c53-9a55-0a4f4f1b7a01',
  email: 'host@example.com',
  createdAt: '2027-01-10T12:00:00.000Z',
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createFixture() {
  const server = new InMemoryApiServer();
  server.setRoute('GET /account', () => ACCOUNT);
  const session = {token: 'first'};
  const onUnauthorized = jest.fn();
  const client = createApiClient({
    serverUrl: server.url,
    httpAdapter: server.httpAdapter,
    getToken: () => session.token,
    onUnauthorized,
  });
  return {server, session, onUnauthorized, client};
}

async function getRejection(request) {
  const rejection = request.then(
    () => null,
    error => error,
  );
  await jest.runAllTimersAsync();
  return rejection;
}

test('sends the token as a bearer token', async () => {
  const {server, client} = createFixture();

  await getAccount({client});

  expect(server.requests[0].token).toBe('first');
});

test('rejects a reply that does not match the schema', async () => {
  const {server, client} = createFixture();
  server.setRoute('GET /account', () => ({id: 7}));

  const error = await getRejection(getAccount({client}));

  expect(error.name).toBe('ZodError');
});

test('retries a GET that times out', async () => {
  const {server, client} = createFixture();
  server.setFault({type: 'delay', delayMs: REQUEST_TIMEOUT_MS});

  const error = await getRejection(getAccount({client}));

  expect(error.code).toBe('ECONNABORTED');
  expect(server.requests).toHaveLength(1 + REQUEST_RETRY_COUNT);
});

test('does not retry a refused GET', async () => {
  const {server, client} = createFixture();
  server.setFault({type: 'refuse', statusCode: 404});

  await getRejection(getAccount({client}));

  expect(server.requests).toHaveLength(1);
});

test('does not retry a POST', async () => {
  const {server, client} = createFixture();
  server.setFault({type: 'unreachable'});

  await getRejection(requestMagicLink({client, body: {email: ACCOUNT.email}}));

  expect(server.requests).toHaveLength(1);
});

test('reports a 401 for the current token', async () => {
  const {server, client, onUnauthorized} = createFixture();
  server.setFault({type: 'refuse', statusCode: 401});

  await getRejection(getAccount({client}));

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('ignores a 401 for a token that has been replaced', async () => {
  const {server, session, client, onUnauthorized} = createFixture();
  server.setFault({type: 'refuse', statusCode: 401});
  client.instance.interceptors.request.use(config => {
    session.token = 'second';
    return config;
  });

  await getRejection(getAccount({client}));

  expect(onUnauthorized).not.toHaveBeenCalled();
});
