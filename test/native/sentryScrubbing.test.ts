import {
  scrubBreadcrumb,
  scrubEvent,
} from '../../src/native/device/shared/sentryScrubbing';

function createEvent(overrides = {}) {
  return {
    type: undefined,
    exception: {values: [{type: 'Error'}]},
    ...overrides,
  };
}

function createRequestBreadcrumb(url) {
  return {category: 'xhr', data: {method: 'GET', url, status_code: 200}};
}

describe('scrubBreadcrumb', () => {
  it.each(['touch', 'console', 'ui.click', 'navigation', undefined])(
    'drops a breadcrumb of category %s',
    category => {
      expect(scrubBreadcrumb({category, message: 'Welcome, Ana'})).toBeNull();
    },
  );

  it('keeps the method and the status of a request', () => {
    const breadcrumb = createRequestBreadcrumb('https://example.com/runs');

    expect(scrubBreadcrumb(breadcrumb).data).toEqual({
      method: 'GET',
      url: '/runs',
      status_code: 200,
    });
  });

  it.each([
    ['https://example.com/sign-in?token=secret', '/sign-in'],
    ['https://example.com/properties?search=Ana#Ana', '/properties'],
    ['https://host:secret@example.com/account', '/account'],
    ['https://example.com/link/K7QM4XTD', '/link/:id'],
    [
      'https://example.com/devices/0b0e7c1e-52f4-4a4e-9d55-1c2f0a6b7d11/link-codes',
      '/devices/:id/link-codes',
    ],
    ['not a URL?token=secret', undefined],
  ])('reduces the URL %s to %s', (url, expectedRoute) => {
    expect(scrubBreadcrumb(createRequestBreadcrumb(url)).data.url).toBe(
      expectedRoute,
    );
  });
});

describe('scrubEvent', () => {
  it.each([
    ['message', {message: 'Ana'}],
    [
      'error message',
      {exception: {values: [{type: 'Error', value: 'No stay for Ana'}]}},
    ],
    [
      'mechanism',
      {
        exception: {
          values: [{mechanism: {type: 'generic', data: {name: 'Ana'}}}],
        },
      },
    ],
    ['extra data', {extra: {__serialized__: {guestFirstName: 'Ana'}}}],
    ['request', {request: {headers: {Authorization: 'Bearer Ana'}}}],
    ['contexts', {contexts: {device: {name: 'Ana’s phone'}}}],
    ['user', {user: {username: 'Ana'}}],
    ['tags', {tags: {guest: 'Ana'}}],
  ])('removes text from the %s', (_field, overrides) => {
    const scrubbedEvent = scrubEvent(createEvent(overrides), {});

    expect(JSON.stringify(scrubbedEvent)).not.toContain('Ana');
  });

  it('keeps the type and the stack trace of the error', () => {
    const exception = {
      values: [
        {type: 'TypeError', stacktrace: {frames: [{function: 'runPass'}]}},
      ],
    };

    expect(scrubEvent(createEvent({exception}), {}).exception).toEqual(
      exception,
    );
  });

  it('keeps the operation tag', () => {
    const tags = {operation: 'checkout.clearPass'};

    expect(scrubEvent(createEvent({tags}), {}).tags).toEqual(tags);
  });

  it.each([
    ['SecurityException', 'SecurityException'],
    ['ERR_NETWORK', 'ERR_NETWORK'],
    ['No stay for Ana', undefined],
  ])('reports the error code %s as %s', (code, expectedValue) => {
    const originalException = Object.assign(new Error(), {code});

    const scrubbedEvent = scrubEvent(createEvent(), {originalException});

    expect(scrubbedEvent.exception.values[0].value).toBe(expectedValue);
  });
});
