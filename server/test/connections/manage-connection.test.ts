import {describe, expect, it} from 'vitest';
import {Property} from '../../src/properties/property.entity';
import {FakeIcalServer} from '../booking-sources/fakes/fake-ical-server';
import {signInHost} from '../support/factories';
import {
  createSourceProperty,
  createSourceStay,
} from '../support/fake-booking-source';
import {
  connectFakeAccount,
  connectProvider,
  saveConnection,
  startProvider,
  waitForSyncs,
} from '../sync/sync-fixtures';
import {STAY, useConnectionServer} from './connection-fixtures';

const {
  source,
  sources,
  server,
  requestAsNewHost,
  createInput,
  countConnections,
} = useConnectionServer();

const BOOKING = {
  id: 1,
  unitId: 1,
  arrivalDate: '2030-06-08',
  departureDate: '2030-06-12',
};

describe('GET /connections', () => {
  it("pages through the host's own connections", async () => {
    await connectFakeAccount(server, source);
    const host = await signInHost(server);
    const expectedIds = [];
    for (const apiKey of ['a', 'b', 'c']) {
      source.addAccount(apiKey).properties = [];
      expectedIds.push(
        (await saveConnection(server, createInput(apiKey), host)).id,
      );
    }

    const firstPage = await server.request('GET', '/connections?limit=2', host);
    const lastPage = await server.request(
      'GET',
      `/connections?limit=2&cursor=${firstPage.body.nextCursor}`,
      host,
    );

    expect(
      [...firstPage.body.items, ...lastPage.body.items].map(item => item.id),
    ).toEqual(expectedIds.sort());
    expect(lastPage.body.nextCursor).toBeNull();
  });
});

describe('PUT /connections/:id/credential', () => {
  it('restores a revoked connection with its TVs and stays', async () => {
    const {account, connection, apiKey} = await connectFakeAccount(
      server,
      source,
      {stays: [STAY]},
    );
    await connection.linkTv();
    const reservations = await connection.listReservations();
    source.accounts.delete(apiKey);
    await connection.sync();
    source.addAccount('new', account);

    const response = await connection.request(
      'PUT',
      `/connections/${connection.id}/credential`,
      createInput('new'),
    );

    expect(response.body).toMatchObject({
      status: 'ok',
      propertyCount: 1,
      deviceCount: 1,
    });
    expect(await connection.listReservations()).toEqual(reservations);
  });

  it.each([
    {apiKey: 'wrong', code: 'credentialRefused'},
    {apiKey: 'other', code: 'credentialOfOtherAccount'},
  ])('keeps the old credential after $code', async ({apiKey, code}) => {
    const {connection} = await connectFakeAccount(server, source);
    source.addAccount('other').properties = [
      createSourceProperty({externalId: 'villa'}),
    ];

    const response = await connection.request(
      'PUT',
      `/connections/${connection.id}/credential`,
      createInput(apiKey),
    );

    expect(response).toMatchObject({status: 422, body: {code}});
    expect(await connection.sync()).toMatchObject({
      status: 'ok',
      propertyCount: 1,
    });
  });

  it('discards the result of a sync that uses the old credential', async () => {
    const {account, connection} = await connectFakeAccount(server, source, {
      stays: [STAY],
    });
    const releaseReply = account.holdNextReply();
    await server.request('POST', connection.webhookPath);
    await expect.poll(() => account.readCount).toBe(2);
    source.addAccount('new').stays = [
      createSourceStay('2030-06-08', '2030-06-13'),
    ];

    await connection.request(
      'PUT',
      `/connections/${connection.id}/credential`,
      createInput('new'),
    );
    releaseReply();
    await waitForSyncs(server);

    expect(await connection.listCheckouts()).toEqual([
      '2030-06-13T11:00:00.000Z',
    ]);
  });

  it.each([
    {
      name: 'accepts a new address of the same feed',
      newBooking: BOOKING,
      status: 200,
    },
    {
      name: 'refuses a feed without the stay in progress',
      newBooking: {...BOOKING, id: 2, arrivalDate: '2030-06-09'},
      status: 422,
    },
  ])('$name', async ({newBooking, status}) => {
    const feed = await startProvider(sources, new FakeIcalServer());
    feed.addBooking(BOOKING);
    const connection = await connectProvider(server, feed);
    const newFeed = await startProvider(sources, new FakeIcalServer());
    newFeed.addBooking(newBooking);

    const response = await connection.request(
      'PUT',
      `/connections/${connection.id}/credential`,
      {credential: newFeed.credential},
    );

    expect(response.status).toBe(status);
    expect(await connection.listCheckouts()).toEqual([
      '2030-06-12T11:00:00.000Z',
    ]);
  });
});

describe('DELETE /connections/:id', () => {
  it('deletes its properties and unlinks their TVs', async () => {
    const {connection} = await connectFakeAccount(server, source, {
      stays: [STAY],
    });
    const tv = await connection.linkTv();

    await connection.request('DELETE', `/connections/${connection.id}`);

    expect(await server.dataSource.manager.count(Property)).toBe(0);
    expect(await tv.getSchedule()).toMatchObject({
      property: null,
      stays: [],
      clearRequests: [],
    });
  });

  it('is not undone by a sync in progress', async () => {
    const {account, connection} = await connectFakeAccount(server, source);
    const releaseReply = account.holdNextReply();
    await server.request('POST', connection.webhookPath);
    await expect.poll(() => account.readCount).toBe(2);

    await connection.request('DELETE', `/connections/${connection.id}`);
    releaseReply();
    await waitForSyncs(server);

    expect(await server.dataSource.manager.count(Property)).toBe(0);
  });
});

describe("another host's connection", () => {
  it.each([
    ['GET', ''],
    ['POST', '/sync'],
    ['PUT', '/credential'],
    ['DELETE', ''],
  ])('gives 404 to %s /connections/:id%s', async (method, suffix) => {
    const {account, connection, apiKey} = await connectFakeAccount(
      server,
      source,
    );

    const response = await requestAsNewHost(
      method,
      `/connections/${connection.id}${suffix}`,
      method === 'PUT' ? createInput(apiKey) : undefined,
    );

    expect(response.status).toBe(404);
    expect(account.readCount).toBe(1);
    expect(await countConnections()).toBe(1);
  });
});
