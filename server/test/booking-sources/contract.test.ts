import {inspect} from 'node:util';
import {describe, expect} from 'vitest';
import {FakeIcalServer} from './fakes/fake-ical-server';
import {PRIVATE_MARKER} from './fakes/fake-provider-server';
import {API_SERVERS, createSourceTest, CURRENT_BOOKING} from './source-test';

const LARGEST_PAGE_SIZE = 500;
const NEXT_BOOKING = {
  id: 2,
  unitId: 1,
  arrivalDate: '2027-03-07',
  departureDate: '2027-03-09',
};

describe.concurrent.each(
  Object.entries({ical: FakeIcalServer, ...API_SERVERS}),
)('%s', (_id, Server) => {
  const it = createSourceTest(Server);

  it('reads the dates and first name of a stay', async ({
    server,
    connection,
  }) => {
    server.addBooking(CURRENT_BOOKING);

    expect(await connection.readStays()).toEqual([
      {
        id: expect.any(String),
        unit: server.getPropertyExternalId(1),
        name: 'Ana',
        status: 'confirmed',
        arrivalDate: '2027-03-04',
        departureDate: '2027-03-07',
      },
    ]);
  });

  it('reads an account without bookings', async ({server, connection}) => {
    expect(await connection.readSnapshot()).toMatchObject({
      properties: [{externalId: server.getPropertyExternalId(1)}],
      stays: [],
      skippedRecords: [],
    });
  });

  it('reads a stay without a name', async ({server, connection}) => {
    server.addBooking({...CURRENT_BOOKING, firstName: null});

    expect(await connection.readStays()).toMatchObject([{name: null}]);
  });

  it('returns an equal snapshot when nothing changed', async ({
    server,
    connection,
  }) => {
    server.addBooking({...CURRENT_BOOKING, status: 'inHouse'});
    const firstSnapshot = await connection.readSnapshot();

    expect(await connection.readSnapshot()).toEqual(firstSnapshot);
  });

  it('passes on no field outside the allowlist', async ({
    server,
    connection,
  }) => {
    server.addBooking(CURRENT_BOOKING);
    server.addBooking({
      ...NEXT_BOOKING,
      arrivalDate: `2027-03-07${PRIVATE_MARKER}`,
    });

    const snapshot = await connection.readSnapshot();

    expect(snapshot.stays).not.toEqual([]);
    expect(JSON.stringify(snapshot)).not.toContain(PRIVATE_MARKER);
  });

  it('sends only GET requests apart from token requests', async ({
    server,
    connection,
  }) => {
    server.addBooking(CURRENT_BOOKING);
    await connection.readSnapshot();
    server.removeBooking(1);

    await connection.readSnapshot();

    const dataRequests = server.requests.filter(
      request => !request.isTokenRequest,
    );
    expect(new Set(dataRequests.map(request => request.method))).toEqual(
      new Set(['GET']),
    );
  });

  it.for([
    ['an extension', {arrivalDate: '2027-03-04', departureDate: '2027-03-10'}],
    [
      'a shift by one day',
      {arrivalDate: '2027-03-03', departureDate: '2027-03-06'},
    ],
    [
      'a move beyond the polled window',
      {arrivalDate: '2027-06-23', departureDate: '2027-06-27'},
    ],
    [
      'a move before the polled window',
      {arrivalDate: '2027-02-01', departureDate: '2027-02-03'},
    ],
  ] as const)(
    'keeps the id of a stay after %s',
    async ([, dates], {server, connection}) => {
      server.addBooking(CURRENT_BOOKING);
      const [{id}] = await connection.readStays();

      server.updateBooking(1, dates);

      expect(await connection.readStays()).toMatchObject([
        {id, status: 'confirmed', ...dates},
      ]);
    },
  );

  it('keeps consecutive stays of guests with one name apart', async ({
    server,
    connection,
  }) => {
    server.addBooking(CURRENT_BOOKING);
    server.addBooking(NEXT_BOOKING);

    const stays = await connection.readStays();

    expect(new Set(stays.map(stay => stay.id)).size).toBe(2);
  });

  it.for(['cancelled', 'noShow'] as const)(
    'cancels the stay of a %s booking',
    async (status, {server, connection}) => {
      server.addBooking(CURRENT_BOOKING);
      const [{id}] = await connection.readStays();

      server.updateBooking(1, {status});

      expect(await connection.readStays()).toMatchObject([
        {id, status: 'cancelled'},
      ]);
    },
  );

  it('does not cancel the stay of an absent booking', async ({
    server,
    connection,
  }) => {
    server.addBooking(CURRENT_BOOKING);
    await connection.readSnapshot();

    server.removeBooking(1);

    expect(await connection.readStays()).toEqual([]);
  });

  it('imports neither tentative nor unknown statuses', async ({
    server,
    connection,
  }) => {
    server.addBooking({...NEXT_BOOKING, id: 2, status: 'unknown'});
    server.addBooking({...NEXT_BOOKING, id: 3, status: 'tentative'});
    server.addBooking(CURRENT_BOOKING);

    expect(await connection.readStays()).toMatchObject([
      {arrivalDate: '2027-03-04'},
    ]);
  });

  it('does not cancel a stay whose status becomes unknown', async ({
    server,
    connection,
  }) => {
    server.addBooking(CURRENT_BOOKING);
    await connection.readSnapshot();

    server.updateBooking(1, {status: 'unknown'});

    expect(
      (await connection.readStays()).filter(stay => stay.status !== 'unknown'),
    ).toEqual([]);
  });

  it('skips and reports a malformed record, and imports the rest', async ({
    server,
    connection,
  }) => {
    server.addBooking({...NEXT_BOOKING, departureDate: '2027-03-32'});
    server.addBooking(CURRENT_BOOKING);

    expect(await connection.readSnapshot()).toMatchObject({
      stays: [{guestFirstName: 'Ana'}],
      skippedRecords: [
        {recordType: 'stay', recordId: expect.stringMatching(/2$/)},
      ],
    });
  });

  it('leaves a stay unchanged when its departure precedes its arrival', async ({
    server,
    connection,
  }) => {
    server.addBooking(CURRENT_BOOKING);
    const [stay] = await connection.readStays();

    server.updateBooking(1, {
      arrivalDate: '2027-03-06',
      departureDate: '2027-03-04',
    });

    expect(await connection.readStays()).toEqual([
      {...stay, status: 'unknown'},
    ]);
  });

  it('reads every page', async ({server, connection}) => {
    for (let id = 2; id <= LARGEST_PAGE_SIZE + 1; id++) {
      server.addBooking({
        id,
        unitId: 1,
        arrivalDate: '2027-03-20',
        departureDate: '2027-03-21',
      });
    }
    server.addBooking(CURRENT_BOOKING);

    const stays = await connection.readStays();

    expect(stays).toHaveLength(LARGEST_PAGE_SIZE + 1);
    expect(stays).toContainEqual(
      expect.objectContaining({arrivalDate: '2027-03-04'}),
    );
  });

  it('accepts a credential pasted with surrounding whitespace', ({
    server,
    connection,
  }) => {
    const entries = Object.entries(server.credential).map(([name, value]) => [
      name,
      ` ${value}\r\n`,
    ]);

    expect(
      connection.source.parseCredential(Object.fromEntries(entries)),
    ).toEqual(server.credential);
  });

  it('rejects an empty credential without a request', async ({
    server,
    connection,
  }) => {
    connection.credential = {};

    expect((await connection.readError()).failure).toMatch(
      /credentialRefused|feedUrlInvalid/,
    );
    expect(server.requests).toEqual([]);
  });

  it('describes the fields of its credential', ({server, connection}) => {
    const {fields} = connection.source.description;

    expect(fields.map(field => field.name)).toEqual(
      Object.keys(server.credential),
    );
  });

  it('reports a revoked credential', async ({server, connection}) => {
    await connection.readSnapshot();

    server.isCredentialRevoked = true;

    expect((await connection.readError()).failure).toBe('credentialRefused');
  });

  it.for([
    ['500', {status: 500}, /providerUnreachable/],
    ['429', {status: 429}, /providerRateLimited/],
    [
      '200 with HTML',
      {status: 200, body: '<html></html>'},
      /responseMalformed|feedIsWebPage/,
    ],
    [
      '200 with an error body',
      {status: 200, body: {success: false}},
      /responseMalformed/,
    ],
    ['200 with no body', {status: 200, body: ''}, /responseMalformed/],
  ] as const)(
    'fails the read on %s',
    async ([, reply, failure], {server, connection}) => {
      await connection.readSnapshot();

      server.replyOverride = reply;

      expect((await connection.readError()).failure).toMatch(failure);
    },
  );

  it.for([200, 401, 404, 429, 500])(
    'keeps body, URL and credential out of the error for status %i',
    async (status, {server, connection}) => {
      server.replyOverride = {status, body: PRIVATE_MARKER};

      const errorText = inspect(await connection.readError(), {
        depth: null,
        showHidden: true,
      });

      for (const secret of [
        PRIVATE_MARKER,
        server.origin,
        ...Object.values(server.credential),
      ]) {
        expect(errorText).not.toContain(secret);
      }
    },
  );

  it('retries after one server error', async ({server, connection}) => {
    server.addBooking(CURRENT_BOOKING);
    server.queueReply({status: 503});

    expect(await connection.readStays()).toHaveLength(1);
  });

  it('fails the read when the provider never answers', async ({
    server,
    connection,
  }) => {
    connection.options.timeoutMs = 50;
    server.beforeReply = () => new Promise(() => {});

    expect((await connection.readError()).failure).toBe('providerUnreachable');
  });
});
