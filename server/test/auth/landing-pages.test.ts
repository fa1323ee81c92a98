import {expect, it} from 'vitest';
import {useTestServer} from '../support/test-server';

const RUN_ID = '0b9d6c1e-5a53-4c0e-9d55-1f6f2f0c7a11';

const server = useTestServer();

it.each([
  ['/sign-in?token=abc_-1', 'afterstay://sign-in?token&#x3D;abc_-1'],
  ['/link/K7M2QX9P', 'afterstay://link/K7M2QX9P'],
  [`/open/runs/${RUN_ID}`, `afterstay://runs/${RUN_ID}`],
  ['/open', 'afterstay://'],
])('links %s to the app', async (path, escapedAppUrl) => {
  const response = await server.request('GET', path);

  expect(response.body).toContain(`<a href="${escapedAppUrl}">`);
});

it.each(['/sign-in?token=', '/link/'])(
  'treats markup after %s as text',
  async pathPrefix => {
    const response = await server.request(
      'GET',
      pathPrefix + encodeURIComponent('"><b>bold'),
    );

    expect(response.status).toBe(200);
    expect(response.body).not.toContain('<b>');
  },
);

it('keeps the sign-in address out of caches and referrers', async () => {
  const {headers} = await server.request('GET', '/sign-in?token=abc');

  expect(headers.get('cache-control')).toBe('no-store');
  expect(headers.get('referrer-policy')).toBe('no-referrer');
});
