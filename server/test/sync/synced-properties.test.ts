import {describe, expect, it} from 'vitest';
import {createSourceProperty} from '../support/fake-booking-source';
import {connectFakeAccount, runDueSyncs} from './sync-fixtures';
import {
  CURRENT_STAY,
  CURRENT_CHECKOUT,
  createMateoStay,
  useStayServer,
} from './stay-fixtures';

const {source, server, connectStays} = useStayServer();

describe('a property', () => {
  it('keeps its TVs and is flagged when it disappears from the source', async () => {
    const {account, connection} = await connectStays();
    await connection.linkTv();
    account.properties = [];

    await connection.sync();

    expect(await connection.getPropertyDetail()).toMatchObject({
      deviceCount: 1,
      problems: ['missingFromSource'],
    });
  });

  it('loses the flag when it returns', async () => {
    const {account, connection} = await connectStays();
    account.properties = [];
    await connection.sync();
    account.properties = [createSourceProperty()];

    await connection.sync();

    expect((await connection.getPropertyDetail()).problems).toEqual([]);
  });

  it('is not flagged when its record is malformed', async () => {
    const {account, connection} = await connectStays();
    account.properties = [];
    account.skippedRecords = [
      {recordType: 'property', recordId: 'loft', invalidFields: ['name']},
    ];

    await connection.sync();

    expect((await connection.getPropertyDetail()).problems).toEqual([]);
  });

  it("reschedules its stays when the source's checkout time changes", async () => {
    const {account, connection} = await connectStays(CURRENT_STAY);
    account.properties = [createSourceProperty({defaultCheckoutTime: '12:30'})];

    await connection.sync();

    expect(await connection.listCheckouts()).toEqual([
      '2030-06-12T12:30:00.000Z',
    ]);
  });

  it('keeps its time zone when the source stops giving one', async () => {
    const {account, connection} = await connectStays(CURRENT_STAY);
    account.properties = [createSourceProperty({timeZone: null})];

    await connection.sync();

    expect((await connection.findProperty()).timeZone).toBe('UTC');
  });
});

describe("the host's time settings", () => {
  it('reschedule the stays without a sync', async () => {
    const {connection} = await connectStays(
      CURRENT_STAY,
      createMateoStay('2030-06-20', '2030-06-22'),
    );
    const {id} = await connection.findProperty();

    await connection.request('PATCH', `/properties/${id}`, {
      timeZone: 'America/New_York',
    });

    expect(await connection.listCheckouts()).toEqual([
      '2030-06-12T15:00:00.000Z',
      '2030-06-22T15:00:00.000Z',
    ]);
  });

  it('survive a sync', async () => {
    const {connection} = await connectStays(CURRENT_STAY);
    const {id} = await connection.findProperty();
    await connection.request('PATCH', `/properties/${id}`, {
      defaultCheckoutTime: '10:00',
    });

    await connection.sync();

    expect(await connection.listCheckouts()).toEqual([
      '2030-06-12T10:00:00.000Z',
    ]);
  });

  it('keep a late checkout', async () => {
    const {connection} = await connectStays(CURRENT_STAY);
    const [{id, propertyId}] = await connection.listReservations();
    await connection.request('PUT', `/reservations/${id}/late-checkout`, {
      checkoutAt: '2030-06-12T14:00:00Z',
    });

    await connection.request('PATCH', `/properties/${propertyId}`, {
      defaultCheckoutTime: '10:00',
    });

    expect(await connection.listCheckouts()).toEqual([
      '2030-06-12T14:00:00.000Z',
    ]);
  });

  it('are accepted during a late checkout, after the departure has passed', async () => {
    const {connection} = await connectStays(CURRENT_STAY);
    const [{id, propertyId}] = await connection.listReservations();
    await connection.request('PUT', `/reservations/${id}/late-checkout`, {
      checkoutAt: '2030-06-12T14:00:00Z',
    });
    server.clock.setNow('2030-06-12T12:00:00Z');

    const response = await connection.request(
      'PATCH',
      `/properties/${propertyId}`,
      {defaultCheckoutTime: '10:00'},
    );

    expect(response.body.currentStay.checkoutAt).toBe(
      '2030-06-12T14:00:00.000Z',
    );
  });

  it('are refused when they would end the stay in progress', async () => {
    const {connection} = await connectStays(CURRENT_STAY);
    const {id} = await connection.findProperty();
    server.clock.setNow('2030-06-12T10:30:00Z');

    const response = await connection.request('PATCH', `/properties/${id}`, {
      defaultCheckoutTime: '10:00',
    });

    expect(response.body.code).toBe('wouldEndCurrentStay');
    expect(await connection.listCheckouts()).toEqual([CURRENT_CHECKOUT]);
    expect((await connection.findProperty()).defaultCheckoutTime).toBe('11:00');
  });

  it('import the stays that waited for a time zone', async () => {
    const {connection} = await connectFakeAccount(server, source, {
      properties: [createSourceProperty({timeZone: null})],
      stays: [CURRENT_STAY],
    });
    const {id} = await connection.findProperty();

    await connection.request('PATCH', `/properties/${id}`, {
      timeZone: 'Europe/Paris',
    });
    await runDueSyncs(server);

    expect(await connection.listCheckouts()).toEqual([
      '2030-06-12T09:00:00.000Z',
    ]);
  });
});
